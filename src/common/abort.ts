/** React Native's AbortSignal has no `reason`, `throwIfAborted` or `any`. */
import type { Unsubscribe } from '../device/subscription';

export class AbortError extends Error {
  constructor() {
    super('The operation was aborted by its signal');
    this.name = 'AbortError';
  }
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new AbortError();
  }
}

export function addAbortListener(
  signal: AbortSignal,
  listener: () => void,
): Unsubscribe {
  signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}
