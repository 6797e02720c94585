/** Maps offsets in a packed window back to positions in the file. */
import type { TimeRange } from '../device/transcriber';
import { PADDING_FRAME_COUNT } from './speech-frames';
import { FRAME_MS } from './speech-map';

/**
 * Whisper puts a boundary anywhere in the pause where two ranges meet. Within
 * this distance, a start belongs to the later range and an end to the earlier.
 */
const RANGE_BOUNDARY_TOLERANCE_MS = PADDING_FRAME_COUNT * FRAME_MS + 250;

export function sumDurationsMs(ranges: readonly TimeRange[]): number {
  return ranges.reduce((sum, range) => sum + range.endMs - range.startMs, 0);
}

/** The range is chosen at `offsetMs + biasMs`, and the result clamped to it. */
export function mapOffsetToFile(
  ranges: readonly TimeRange[],
  offsetMs: number,
  biasMs = 0,
): number {
  let rangeOffsetMs = 0;
  for (const range of ranges) {
    const durationMs = range.endMs - range.startMs;
    if (
      offsetMs + biasMs < rangeOffsetMs + durationMs ||
      range === ranges.at(-1)
    ) {
      return (
        range.startMs +
        Math.max(0, Math.min(durationMs, offsetMs - rangeOffsetMs))
      );
    }
    rangeOffsetMs += durationMs;
  }
  throw new Error('Cannot map offsetMs because ranges is empty');
}

/** Returns segments whose times never decrease and never overlap. */
export function mapSegmentsToFile<Item extends TimeRange>(
  ranges: readonly TimeRange[],
  segments: readonly Item[],
): Item[] {
  let previousEndMs = 0;
  return segments.map(segment => {
    const biasMs = Math.min(
      RANGE_BOUNDARY_TOLERANCE_MS,
      Math.abs(segment.endMs - segment.startMs) / 2,
    );
    const startMs = Math.max(
      previousEndMs,
      mapOffsetToFile(ranges, segment.startMs, biasMs),
    );
    const endMs = Math.max(
      startMs,
      mapOffsetToFile(ranges, segment.endMs, -biasMs),
    );
    previousEndMs = endMs;
    return {
      ...segment,
      startMs: Math.round(startMs),
      endMs: Math.round(endMs),
    };
  });
}
