/** Turns typed text into FTS5 phrases. No input is ever query syntax. */
import { AppError } from '../common/app-error';
import { extractTerms } from '../text/normalizer';

export const MAX_QUERY_LENGTH = 2000;
/** Bounds the statement's size. Further, shorter words hardly narrow a search. */
const MAX_PHRASE_COUNT = 32;
const WORD_SEPARATOR = /[\s，、。；]+/;

export function isQueryTooLong(query: string): boolean {
  return [...query].length > MAX_QUERY_LENGTH;
}

/**
 * Returns one phrase for each typed word, longest first. A phrase is folded
 * terms separated by spaces: "POL-358" becomes "pol 358".
 */
export function parseSearchQuery(query: string): string[] {
  if (isQueryTooLong(query)) {
    throw new AppError('error.searchTooLong', { limit: MAX_QUERY_LENGTH });
  }
  const phrases = query
    .split(WORD_SEPARATOR)
    .map(word => extractTerms(word).join(' ').trim())
    .filter(phrase => phrase !== '');
  return [...new Set(phrases)]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_PHRASE_COUNT);
}

export function quotePhrase(phrase: string): string {
  return `"${phrase.replace(/"/g, '""')}"`;
}

export function quotePrefix(phrase: string): string {
  return `${quotePhrase(phrase)}*`;
}
