/** Selects the 32 ms frames worth transcribing from their speech probabilities. */

/** Lower than Silero's usual 0.5, so that distant speakers are kept. */
export const ONSET_PROBABILITY = 0.35;
const SUSTAIN_PROBABILITY = 0.15;
const MIN_ONSET_FRAME_COUNT = 3;
/** Covers soft consonants that the detector misses at either end. */
export const PADDING_FRAME_COUNT = 10;
/** Shorter pauses stay in: Whisper takes its punctuation from them. */
const MIN_SKIPPED_FRAME_COUNT = 16;
/** Later audio can change the selection only this close to the end. */
export const LOOKAHEAD_FRAME_COUNT =
  2 * PADDING_FRAME_COUNT + MIN_SKIPPED_FRAME_COUNT + MIN_ONSET_FRAME_COUNT;

interface FrameRange {
  start: number;
  /** Exclusive. */
  end: number;
}

function findSpeechRuns(probabilities: readonly number[]): FrameRange[] {
  const runs: FrameRange[] = [];
  let start = 0;
  let onsetFrameCount = 0;
  // The index past the last frame reads as silence and closes an open run.
  for (let index = 0; index <= probabilities.length; index++) {
    const probability = probabilities[index] ?? 0;
    if (probability >= ONSET_PROBABILITY) {
      onsetFrameCount += 1;
    } else if (probability < SUSTAIN_PROBABILITY) {
      if (onsetFrameCount >= MIN_ONSET_FRAME_COUNT) {
        runs.push({ start, end: index });
      }
      start = index + 1;
      onsetFrameCount = 0;
    }
  }
  return runs;
}

/** Returns ascending indexes into `probabilities`. */
export function selectSpeechFrames(probabilities: readonly number[]): number[] {
  const frames: number[] = [];
  for (const run of findSpeechRuns(probabilities)) {
    const paddedStart = Math.max(0, run.start - PADDING_FRAME_COUNT);
    const paddedEnd = Math.min(
      probabilities.length,
      run.end + PADDING_FRAME_COUNT,
    );
    const previousEnd = (frames.at(-1) ?? -Infinity) + 1;
    const start =
      paddedStart - previousEnd < MIN_SKIPPED_FRAME_COUNT
        ? previousEnd
        : paddedStart;
    for (let frame = start; frame < paddedEnd; frame++) {
      frames.push(frame);
    }
  }
  return frames;
}
