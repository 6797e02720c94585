import type { ModelKind } from '../device/model-catalog';

/**
 * From first to last: transcription of a running recording, a few seconds of
 * work that the user is watching, longer work that the user asked for, and
 * work that started by itself.
 */
export const JOB_PRIORITIES = [
  'live',
  'urgent',
  'interactive',
  'backlog',
] as const;
export type JobPriority = (typeof JOB_PRIORITIES)[number];

export interface JobOptions {
  modelKind: ModelKind;
  priority: JobPriority;
  /** Aborting rejects the running or waiting step with an AbortError. */
  signal: AbortSignal;
}

export interface EngineJob {
  /**
   * Runs `step` with the model loaded and the engines to itself. Other jobs
   * may run between steps. A step that the system suspends runs again from
   * its start, so it must have no side effect that cannot be repeated.
   */
  runStep<Result>(
    step: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result>;
  /** Feeds the system's progress display for background work. */
  reportProgress(fraction: number): void;
}

export interface ModelProvider {
  /** Returns null until a verified model of that kind is installed. */
  getModelPath(kind: ModelKind): string | null;
  /** Rechecks the file after the engine failed to load it. */
  verifyModel(kind: ModelKind): Promise<void>;
}
