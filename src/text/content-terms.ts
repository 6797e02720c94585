/** The terms of a text that carry its meaning, for ranking and grounding. */
import { eng } from 'stopword';
import { extractTerms } from './normalizer';

const STOP_TERMS = new Map([['en', new Set(eng.flatMap(extractTerms))]]);

/** `language` is a Whisper code, or null when it is unknown. */
export function extractContentTerms(
  text: string,
  language: string | null,
): string[] {
  const stopTerms = STOP_TERMS.get(language ?? 'en');
  return extractTerms(text).filter(term => !stopTerms?.has(term));
}
