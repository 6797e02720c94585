import type { RecordingMode } from '../notes/types';

export interface RecordingState {
  phase: 'idle' | 'starting' | 'recording' | 'paused' | 'stopping';
  noteId: string | null;
  mode: RecordingMode;
  /** Counted in samples, because timers stop in the background. */
  durationMs: number;
  /** The most recent bar heights from 0 to 1, oldest first. */
  levels: readonly number[];
  /** True when a call, rather than the user, paused the recording. */
  isInterrupted: boolean;
  /** True when the microphone delivers only zeros, or nothing. */
  isInputSilent: boolean;
}

export type StartResult =
  | { type: 'started' }
  | { type: 'permissionDenied' }
  | { type: 'lowStorage'; freeBytes: number; recordableMs: number };

export type StopReason = 'user' | 'timeLimit' | 'storageFull' | 'discard';

export interface RecordingOutcome {
  reason: StopReason | 'saveFailed';
  noteId: string;
  /** False when the recording was discarded or too short. */
  isSaved: boolean;
}
