/** Dialogs that several screens open. */
import { getText } from '../../i18n/text';
import {
  AUTO_LANGUAGE,
  findLanguage,
  LANGUAGES,
} from '../../settings/languages';
import { showMenu } from './choice-dialogs';
import { showForm } from './FormDialog';

export async function showRenameForm(
  currentTitle: string,
  onRename: (title: string) => Promise<void>,
): Promise<void> {
  await showForm({
    title: getText('action.rename'),
    fields: {
      title: { label: getText('form.title'), selectTextOnFocus: true },
    },
    initialValues: { title: currentTitle },
    onSubmit: ({ title }) => onRename(title),
  });
}

export function getLanguageLabel(code: string): string {
  return findLanguage(code)?.nativeName ?? getText('language.auto');
}

export function showLanguageMenu(
  title: string,
  selectedCode: string,
  onSelect: (code: string) => Promise<void>,
): Promise<void> {
  const codes = [AUTO_LANGUAGE, ...LANGUAGES.map(language => language.code)];
  return showMenu(
    title,
    codes.map(code => ({
      label: getLanguageLabel(code),
      isSelected: code === selectedCode,
      onPress: () => onSelect(code),
    })),
  );
}
