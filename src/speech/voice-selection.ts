/** Chooses the installed voice for a language. */
import type { Voice } from '../device/speech-synthesizer';

/** Language subtags that the systems use where Whisper has another code. */
const WHISPER_CODES = new Map([
  ['cmn', 'zh'],
  ['fil', 'tl'],
  ['in', 'id'],
  ['iw', 'he'],
  ['ji', 'yi'],
  ['jv', 'jw'],
  ['nb', 'no'],
  ['nn', 'no'],
]);

export interface VoicePreferences {
  /** A Whisper code. */
  language: string;
  /** The voice chosen in Settings. */
  voiceId: string | null;
  /** A BCP 47 tag, which selects the accent. */
  systemLocale: string;
}

function getWhisperCode(languageTag: string): string {
  // iOS labels its Cantonese voice as Chinese.
  if (languageTag === 'zh-HK') {
    return 'yue';
  }
  const [subtag = ''] = languageTag.toLowerCase().split('-');
  return WHISPER_CODES.get(subtag) ?? subtag;
}

/** Returns null rather than a voice that speaks another language. */
export function selectVoice(
  voices: readonly Voice[],
  { language, voiceId, systemLocale }: VoicePreferences,
): Voice | null {
  const candidates = voices.filter(
    voice => getWhisperCode(voice.language) === getWhisperCode(language),
  );
  return (
    candidates.find(voice => voice.id === voiceId) ??
    candidates.find(voice => voice.language === systemLocale) ??
    candidates[0] ??
    null
  );
}
