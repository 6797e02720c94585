/** The rules for a dictionary entry, shared by the form and the store. */
import { AppError } from '../common/app-error';
import type { TextKey, TextParams } from '../i18n/text';
import type { TermContent } from './types';

export const MAX_TERM_LENGTH = 60;
export const MAX_SOUNDS_LIKE_LENGTH = 120;
export const MAX_TERM_COUNT = 2000;

export interface TermInput {
  term: string;
  soundsLike?: string | null;
}

/** A rejected entry. The form shows the message beside `field`. */
export class TermFieldError extends AppError {
  constructor(
    readonly field: keyof TermContent,
    textKey: TextKey,
    textParams?: TextParams,
  ) {
    super(textKey, textParams);
  }
}

function normalizeField(value: string): string {
  return value
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();
}

/** Returns both fields as single trimmed lines, or throws a TermFieldError. */
export function parseTermInput(input: TermInput): TermContent {
  const term = normalizeField(input.term);
  const soundsLike = normalizeField(input.soundsLike ?? '');
  if (term === '') {
    throw new TermFieldError('term', 'dictionary.error.termEmpty');
  }
  if ([...term].length > MAX_TERM_LENGTH) {
    throw new TermFieldError('term', 'dictionary.error.termTooLong', {
      limit: MAX_TERM_LENGTH,
    });
  }
  if ([...soundsLike].length > MAX_SOUNDS_LIKE_LENGTH) {
    throw new TermFieldError(
      'soundsLike',
      'dictionary.error.soundsLikeTooLong',
      { limit: MAX_SOUNDS_LIKE_LENGTH },
    );
  }
  return { term, soundsLike: soundsLike === '' ? null : soundsLike };
}

/** Ignores case but not accents: "Rene" and "René" can be two people. */
export function getUniqueKey(term: string): string {
  return term.toLowerCase();
}
