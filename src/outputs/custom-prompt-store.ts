/** The user's own prompts. Each is a further output tab on every note. */
import { AppError, FieldError } from '../common/app-error';
import { createId, getTimestamp } from '../common/records';
import { getText } from '../i18n/text';
import { updateNoteRow } from '../notes/note-rows';
import { indexOutputs } from '../search/note-index';
import type { Database } from '../storage/database';
import { insertRows, type SqlExecutor } from '../storage/sql-executor';
import { foldText } from '../text/normalizer';
import {
  getCustomKind,
  TAB_KINDS,
  type CustomKind,
  type CustomPrompt,
} from './types';

export const MAX_PROMPT_NAME_LENGTH = 30;
export const MAX_PROMPT_INSTRUCTION_LENGTH = 500;

export type CustomPromptInput = Pick<CustomPrompt, 'name' | 'instruction'>;

function parsePromptInput(input: CustomPromptInput): CustomPromptInput {
  const name = input.name.replace(/\s+/g, ' ').trim();
  const instruction = input.instruction.trim();
  if (name === '') {
    throw new FieldError('name', 'error.promptNameEmpty');
  }
  if ([...name].length > MAX_PROMPT_NAME_LENGTH) {
    throw new FieldError('name', 'error.promptNameTooLong', {
      limit: MAX_PROMPT_NAME_LENGTH,
    });
  }
  if (instruction === '') {
    throw new FieldError('instruction', 'error.promptInstructionEmpty');
  }
  if ([...instruction].length > MAX_PROMPT_INSTRUCTION_LENGTH) {
    throw new FieldError('instruction', 'error.promptInstructionTooLong', {
      limit: MAX_PROMPT_INSTRUCTION_LENGTH,
    });
  }
  return { name, instruction };
}

async function assertNameAvailable(
  transaction: SqlExecutor,
  promptId: string,
  name: string,
): Promise<void> {
  const otherPrompts = await transaction.executeSql<{ name: string }>(
    'SELECT name FROM custom_prompts WHERE id <> ?',
    [promptId],
  );
  const tabNames = [
    ...TAB_KINDS.map(kind => getText(`output.kind.${kind}`)),
    ...otherPrompts.map(prompt => prompt.name),
  ];
  if (tabNames.map(foldText).includes(foldText(name))) {
    throw new FieldError('name', 'error.promptNameTaken');
  }
}

export class CustomPromptStore {
  constructor(private readonly database: Database) {}

  /** Oldest first. */
  listPrompts(): Promise<CustomPrompt[]> {
    return this.database.executeSql<CustomPrompt>(
      'SELECT * FROM custom_prompts ORDER BY createdAt, rowid',
    );
  }

  async getPromptByKind(kind: CustomKind): Promise<CustomPrompt> {
    const prompts = await this.listPrompts();
    const prompt = prompts.find(({ id }) => getCustomKind(id) === kind);
    if (!prompt) {
      throw new AppError('error.promptMissing');
    }
    return prompt;
  }

  /** Rejects with a FieldError for invalid input. */
  async addPrompt(input: CustomPromptInput): Promise<CustomPrompt> {
    const prompt = {
      id: createId(),
      ...parsePromptInput(input),
      createdAt: getTimestamp(),
    };
    await this.database.runTransaction(
      [['customPrompts']],
      async transaction => {
        await assertNameAvailable(transaction, prompt.id, prompt.name);
        await insertRows(transaction, 'custom_prompts', [prompt]);
      },
    );
    return prompt;
  }

  /** Rejects with a FieldError for invalid input. Outputs are kept. */
  async editPrompt(promptId: string, input: CustomPromptInput): Promise<void> {
    const { name, instruction } = parsePromptInput(input);
    await this.database.runTransaction(
      [['customPrompts']],
      async transaction => {
        await assertNameAvailable(transaction, promptId, name);
        const updatedRows = await transaction.executeSql(
          'UPDATE custom_prompts SET name = ?, instruction = ? WHERE id = ? RETURNING id',
          [name, instruction, promptId],
        );
        if (updatedRows.length === 0) {
          throw new AppError('error.promptMissing');
        }
      },
    );
  }

  /** Also deletes the prompt's outputs. OutputService stops those in progress. */
  async deletePrompt(promptId: string): Promise<void> {
    const kind = getCustomKind(promptId);
    await this.database.runErasingTransaction(
      [['customPrompts'], ['outputs']],
      async transaction => {
        await transaction.executeSql(
          'DELETE FROM custom_prompts WHERE id = ?',
          [promptId],
        );
        await transaction.executeSql(
          'DELETE FROM output_steps WHERE kind = ?',
          [kind],
        );
        const deletedRows = await transaction.executeSql<{ noteId: string }>(
          'DELETE FROM outputs WHERE kind = ? RETURNING noteId',
          [kind],
        );
        for (const { noteId } of deletedRows) {
          await indexOutputs(transaction, noteId);
          await updateNoteRow(transaction, noteId, {});
        }
      },
    );
  }
}
