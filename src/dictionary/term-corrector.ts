/** Replaces misheard names and terms in transcribed text. */
import { TermIndex } from './term-index';
import { findTermMatches } from './term-matcher';
import type { TermContent } from './types';

/** `language` is a Whisper code, or null when it is unknown. */
export type TermCorrector = (text: string, language: string | null) => string;

/** Indexes `terms` once. Reuse the result until the dictionary changes. */
export function createTermCorrector(
  terms: readonly TermContent[],
): TermCorrector {
  if (terms.length === 0) {
    // Avoids loading a word list.
    return text => text;
  }
  const index = new TermIndex(terms);
  return (text, language) => {
    let correctedText = '';
    let offset = 0;
    for (const { term, start, end } of findTermMatches(index, text, language)) {
      correctedText += text.slice(offset, start) + term;
      offset = end;
    }
    return correctedText + text.slice(offset);
  };
}
