/**
 * The transcription languages that can be chosen, by Whisper code. Automatic
 * detection also covers Whisper's other languages.
 */
export interface Language {
  code: string;
  /** Names the language in prompts. */
  englishName: string;
  /** Names the language in pickers, whatever the interface language. */
  nativeName: string;
}

export const AUTO_LANGUAGE = 'auto';

export const LANGUAGES: readonly Language[] = [
  { code: 'id', englishName: 'Indonesian', nativeName: 'Bahasa Indonesia' },
  { code: 'ms', englishName: 'Malay', nativeName: 'Bahasa Melayu' },
  { code: 'ca', englishName: 'Catalan', nativeName: 'Català' },
  { code: 'cs', englishName: 'Czech', nativeName: 'Čeština' },
  { code: 'da', englishName: 'Danish', nativeName: 'Dansk' },
  { code: 'de', englishName: 'German', nativeName: 'Deutsch' },
  { code: 'en', englishName: 'English', nativeName: 'English' },
  { code: 'es', englishName: 'Spanish', nativeName: 'Español' },
  { code: 'fr', englishName: 'French', nativeName: 'Français' },
  { code: 'hr', englishName: 'Croatian', nativeName: 'Hrvatski' },
  { code: 'it', englishName: 'Italian', nativeName: 'Italiano' },
  { code: 'hu', englishName: 'Hungarian', nativeName: 'Magyar' },
  { code: 'nl', englishName: 'Dutch', nativeName: 'Nederlands' },
  { code: 'no', englishName: 'Norwegian', nativeName: 'Norsk' },
  { code: 'pl', englishName: 'Polish', nativeName: 'Polski' },
  { code: 'pt', englishName: 'Portuguese', nativeName: 'Português' },
  { code: 'ro', englishName: 'Romanian', nativeName: 'Română' },
  { code: 'sk', englishName: 'Slovak', nativeName: 'Slovenčina' },
  { code: 'fi', englishName: 'Finnish', nativeName: 'Suomi' },
  { code: 'sv', englishName: 'Swedish', nativeName: 'Svenska' },
  { code: 'tl', englishName: 'Tagalog', nativeName: 'Tagalog' },
  { code: 'vi', englishName: 'Vietnamese', nativeName: 'Tiếng Việt' },
  { code: 'tr', englishName: 'Turkish', nativeName: 'Türkçe' },
  { code: 'el', englishName: 'Greek', nativeName: 'Ελληνικά' },
  { code: 'bg', englishName: 'Bulgarian', nativeName: 'Български' },
  { code: 'ru', englishName: 'Russian', nativeName: 'Русский' },
  { code: 'uk', englishName: 'Ukrainian', nativeName: 'Українська' },
  { code: 'he', englishName: 'Hebrew', nativeName: 'עברית' },
  { code: 'ar', englishName: 'Arabic', nativeName: 'العربية' },
  { code: 'fa', englishName: 'Persian', nativeName: 'فارسی' },
  { code: 'ur', englishName: 'Urdu', nativeName: 'اردو' },
  { code: 'hi', englishName: 'Hindi', nativeName: 'हिन्दी' },
  { code: 'ta', englishName: 'Tamil', nativeName: 'தமிழ்' },
  { code: 'th', englishName: 'Thai', nativeName: 'ไทย' },
  { code: 'zh', englishName: 'Chinese', nativeName: '中文' },
  { code: 'ja', englishName: 'Japanese', nativeName: '日本語' },
  { code: 'ko', englishName: 'Korean', nativeName: '한국어' },
];

export function findLanguage(code: string | null): Language | undefined {
  return LANGUAGES.find(language => language.code === code);
}
