import { AppError } from '../common/app-error';

export const MAX_TITLE_LENGTH = 200;

/** Returns `input` as a single trimmed line, or throws an AppError. */
export function parseTitle(input: string): string {
  const title = input.replace(/\s+/g, ' ').trim();
  if (title === '') {
    throw new AppError('error.titleEmpty');
  }
  if ([...title].length > MAX_TITLE_LENGTH) {
    throw new AppError('error.titleTooLong', { limit: MAX_TITLE_LENGTH });
  }
  return title;
}
