/** Looks up interface text in the current interface language. */
import { createStore } from 'zustand/vanilla';
import { de } from './locales/de';
import { en } from './locales/en';

export type TextKey = keyof typeof en;
export type TextParams = Record<string, string | number>;
export type InterfaceLanguage = 'en' | 'de';

export interface LocaleState {
  language: InterfaceLanguage;
  /** The BCP 47 tag that formats dates and numbers. */
  formatLocale: string;
}

const CATALOGS: Record<InterfaceLanguage, Record<TextKey, string>> = { en, de };

export const localeStore = createStore<LocaleState>(() => ({
  language: 'en',
  formatLocale: 'en',
}));

export function applyInterfaceLanguage(
  preference: InterfaceLanguage | 'system',
  systemLocale: string,
): void {
  const systemLanguage = systemLocale.split('-')[0];
  const defaultLanguage = systemLanguage === 'de' ? 'de' : 'en';
  const language = preference === 'system' ? defaultLanguage : preference;
  const formatLocale = systemLanguage === language ? systemLocale : language;
  localeStore.setState({ language, formatLocale });
}

export function getTextInLanguage(
  language: InterfaceLanguage,
  key: TextKey,
  params: TextParams = {},
): string {
  return CATALOGS[language][key].replace(/\{(\w+)\}/g, (placeholder, name) =>
    String(params[name] ?? placeholder),
  );
}

export function getText(key: TextKey, params?: TextParams): string {
  return getTextInLanguage(localeStore.getState().language, key, params);
}
