/** Field values that every stored record uses. */
import { v4 as createUuid } from 'uuid';

export function createId(): string {
  return createUuid();
}

/** ISO 8601 in UTC, which sorts chronologically as text. */
export function getTimestamp(): string {
  return new Date().toISOString();
}
