/** What screens show of a run before its result is saved. */
import type { OutputKind } from './types';

export interface OutputProgress {
  /** Rises from 0 to 1 over the whole run. */
  fraction: number;
  /** Finished paragraphs. The array changes only when one is added. */
  pieces: readonly string[];
  /** The response being written. It is short, and not yet checked. */
  streamingText: string;
}

/** Has an entry, by `getOutputKey`, for each queued or generating output. */
export type OutputState = Record<string, OutputProgress>;

export const INITIAL_PROGRESS: OutputProgress = {
  fraction: 0,
  pieces: [],
  streamingText: '',
};

export function getOutputKey(noteId: string, kind: OutputKind): string {
  return `${noteId}/${kind}`;
}
