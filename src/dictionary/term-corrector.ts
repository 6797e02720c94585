/** Replaces misheard names and terms in transcribed text. */
import { extractTerms, tokenizeText } from '../text/normalizer';
import type { TermContent } from './types';

/** `language` is a Whisper code, or null when it is unknown. */
export type TermCorrector = (text: string, language: string | null) => string;

export function createTermCorrector(
  terms: readonly TermContent[],
): TermCorrector {
  const termsByHint = new Map(
    terms.map(({ term, soundsLike }) => [
      extractTerms(soundsLike ?? '').join(''),
      term,
    ]),
  );
  return text =>
    tokenizeText(text).reduceRight((result, token) => {
      const term = termsByHint.get(token.term);
      return term
        ? result.slice(0, token.start) + term + result.slice(token.end)
        : result;
    }, text);
}
