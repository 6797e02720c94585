/** Reads and merges the settings, the dictionary and the custom prompts. */
import { insertTerms, selectTerms } from '../dictionary/dictionary-store';
import { getUniqueKey, MAX_TERM_COUNT } from '../dictionary/term-input';
import type { DictionaryTerm } from '../dictionary/types';
import {
  CustomPromptStore,
  MAX_PROMPT_NAME_LENGTH,
} from '../outputs/custom-prompt-store';
import type { CustomPrompt } from '../outputs/types';
import { insertRows, type SqlExecutor } from '../storage/sql-executor';
import { foldText } from '../text/normalizer';
import {
  preferencesRecordSchema,
  type PreferencesRecord,
} from './record-schemas';
import type { BackupConfig, PreferencesSummary } from './types';

export async function readPreferencesRecord({
  database,
  settings,
}: BackupConfig): Promise<PreferencesRecord> {
  return preferencesRecordSchema.parse({
    settings: settings.getChosenSettings(),
    dictionary: await selectTerms(database),
    customPrompts: await new CustomPromptStore(database).listPrompts(),
  });
}

async function mergeTerms(
  transaction: SqlExecutor,
  terms: readonly DictionaryTerm[],
): Promise<Omit<PreferencesSummary, 'addedPromptCount'>> {
  const localTerms = await selectTerms(transaction);
  const ids = new Set(localTerms.map(entry => entry.id));
  const uniqueKeys = new Set(localTerms.map(entry => getUniqueKey(entry.term)));
  const missingTerms = terms.filter(
    entry => !ids.has(entry.id) && !uniqueKeys.has(getUniqueKey(entry.term)),
  );
  const addedTerms = missingTerms.slice(0, MAX_TERM_COUNT - localTerms.length);
  await insertTerms(transaction, addedTerms);
  return {
    addedTermCount: addedTerms.length,
    omittedTermCount: missingTerms.length - addedTerms.length,
  };
}

function buildUniqueName(
  name: string,
  prompts: readonly CustomPrompt[],
): string {
  const takenNames = new Set(prompts.map(prompt => foldText(prompt.name)));
  let uniqueName = name;
  for (
    let copyNumber = 2;
    takenNames.has(foldText(uniqueName));
    copyNumber += 1
  ) {
    const suffix = ` ${copyNumber}`;
    uniqueName =
      [...name].slice(0, MAX_PROMPT_NAME_LENGTH - suffix.length).join('') +
      suffix;
  }
  return uniqueName;
}

/** A prompt whose name is taken gets a number, so its outputs keep their tab. */
async function mergePrompts(
  transaction: SqlExecutor,
  prompts: readonly CustomPrompt[],
): Promise<number> {
  const localPrompts = await transaction.executeSql<CustomPrompt>(
    'SELECT * FROM custom_prompts',
  );
  const addedPrompts: PreferencesRecord['customPrompts'] = [];
  for (const prompt of prompts) {
    if (!localPrompts.some(({ id }) => id === prompt.id)) {
      const name = buildUniqueName(prompt.name, [
        ...localPrompts,
        ...addedPrompts,
      ]);
      addedPrompts.push({ ...prompt, name });
    }
  }
  await insertRows(transaction, 'custom_prompts', addedPrompts);
  return addedPrompts.length;
}

/** Adds what is missing. Anything chosen or entered on this device is kept. */
export async function mergePreferencesRecord(
  { database, settings }: BackupConfig,
  record: PreferencesRecord,
): Promise<PreferencesSummary> {
  const summary = await database.runTransaction(
    [['dictionary'], ['customPrompts']],
    async transaction => ({
      ...(await mergeTerms(transaction, record.dictionary)),
      addedPromptCount: await mergePrompts(transaction, record.customPrompts),
    }),
  );
  await settings.updateSettings({
    ...record.settings,
    ...settings.getChosenSettings(),
  });
  return summary;
}
