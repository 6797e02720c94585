import { BYTES_PER_SAMPLE, convertSamplesToMs } from '../audio/wav-format';
import { HOUR_MS, MEGABYTE, MINUTE_MS, SECOND_MS } from '../common/units';
import type { RecordingMode } from '../notes/types';
import { RESERVED_FREE_BYTES } from '../storage/free-space';

export const MIN_RECORDING_MS = SECOND_MS;
export const LOW_STORAGE_BYTES = 200 * MEGABYTE;

export const TIME_LIMIT_MS: Record<RecordingMode, number> = {
  quick: 30 * MINUTE_MS,
  meeting: 4 * HOUR_MS,
};

const LIMIT_WARNING_MS: Record<RecordingMode, number> = {
  quick: 2 * MINUTE_MS,
  meeting: 5 * MINUTE_MS,
};

export function isNearTimeLimit(
  mode: RecordingMode,
  durationMs: number,
): boolean {
  return TIME_LIMIT_MS[mode] - durationMs <= LIMIT_WARNING_MS[mode];
}

export function computeRecordableMs(freeBytes: number): number {
  return convertSamplesToMs(
    Math.max(0, freeBytes - RESERVED_FREE_BYTES) / BYTES_PER_SAMPLE,
  );
}
