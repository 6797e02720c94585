import type { SegmentContent } from './types';

/** Returns the last segment that starts at or before `positionMs`, or 0. */
export function findSegmentIndexAt(
  segments: readonly Pick<SegmentContent, 'startMs'>[],
  positionMs: number,
): number {
  let low = 0;
  let high = segments.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (segments[middle]!.startMs <= positionMs) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
