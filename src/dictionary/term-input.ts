/** The rules for a dictionary entry, shared by the form and the store. */
import { FieldError } from '../common/app-error';
import type { TermContent } from './types';

export const MAX_TERM_LENGTH = 60;
export const MAX_SOUNDS_LIKE_LENGTH = 120;
export const MAX_TERM_COUNT = 2000;

export interface TermInput {
  term: string;
  soundsLike?: string | null;
}

function normalizeField(value: string): string {
  return value
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();
}

/** Returns both fields as single trimmed lines, or throws a FieldError. */
export function parseTermInput(input: TermInput): TermContent {
  const term = normalizeField(input.term);
  const soundsLike = normalizeField(input.soundsLike ?? '');
  if (term === '') {
    throw new FieldError('term', 'dictionary.error.termEmpty');
  }
  if ([...term].length > MAX_TERM_LENGTH) {
    throw new FieldError('term', 'dictionary.error.termTooLong', {
      limit: MAX_TERM_LENGTH,
    });
  }
  if ([...soundsLike].length > MAX_SOUNDS_LIKE_LENGTH) {
    throw new FieldError('soundsLike', 'dictionary.error.soundsLikeTooLong', {
      limit: MAX_SOUNDS_LIKE_LENGTH,
    });
  }
  return { term, soundsLike: soundsLike === '' ? null : soundsLike };
}

/** Ignores case but not accents: "Rene" and "René" can be two people. */
export function getUniqueKey(term: string): string {
  return term.toLowerCase();
}
