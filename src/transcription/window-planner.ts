/** Packs speech into windows for Whisper, skipping silence and cutting at pauses. */
import type { TimeRange } from '../device/transcriber';
import {
  LOOKAHEAD_FRAME_COUNT,
  ONSET_PROBABILITY,
  selectSpeechFrames,
} from './speech-frames';
import { BLOCK_FRAME_COUNT, FRAME_MS, type SpeechMap } from './speech-map';

/** Under 30 s, so that Whisper can close the last segment with a timestamp. */
export const MAX_WINDOW_MS = 29_500;
/** Bounds the file span of one window, and so the audio held in memory. */
const MAX_SPAN_FRAME_COUNT = 14 * BLOCK_FRAME_COUNT;
/** A window is cut no earlier than at this fraction of its capacity. */
const MIN_FILL_FRACTION = 0.6;
const PAUSE_RADIUS_FRAME_COUNT = 5;
/** The speech probability that a cut may trade for a completely full window. */
const EARLY_CUT_PENALTY = 0.35;

export interface WindowPlan {
  /** Empty when the span holds no speech. */
  ranges: TimeRange[];
  /** The file position at which the window's last word ends. */
  speechEndMs: number;
  /** Where the next window's span starts. */
  endMs: number;
  /** True when the end of the file, rather than a cut, ended this window. */
  isAtEndOfFile: boolean;
}

export interface PlanRequest {
  startMs: number;
  maxWindowMs: number;
}

function measureSpeechAround(
  probabilities: readonly number[],
  frame: number,
): number {
  const neighbors = probabilities.slice(
    Math.max(0, frame - PAUSE_RADIUS_FRAME_COUNT),
    frame + PAUSE_RADIUS_FRAME_COUNT,
  );
  return (
    neighbors.reduce((sum, probability) => sum + probability, 0) /
    neighbors.length
  );
}

/** Returns the frame among `candidates` that lies in the clearest late pause. */
function findCutFrame(
  probabilities: readonly number[],
  candidates: readonly number[],
): number {
  let best = { frame: 0, cost: Infinity };
  candidates.forEach((frame, index) => {
    const earliness = 1 - index / candidates.length;
    const cost =
      measureSpeechAround(probabilities, frame) + earliness * EARLY_CUT_PENALTY;
    if (cost < best.cost) {
      best = { frame, cost };
    }
  });
  return best.frame;
}

/** Returns the exclusive end of the window, or null if it still has room. */
function findWindowEnd(
  probabilities: readonly number[],
  frames: readonly number[],
  maxFrameCount: number,
): number | null {
  if (frames.length > maxFrameCount) {
    return findCutFrame(
      probabilities,
      frames.slice(
        Math.ceil(maxFrameCount * MIN_FILL_FRACTION),
        maxFrameCount + 1,
      ),
    );
  }
  if (probabilities.length >= MAX_SPAN_FRAME_COUNT) {
    const firstCandidate =
      probabilities.length - LOOKAHEAD_FRAME_COUNT - BLOCK_FRAME_COUNT;
    const candidates = Array.from(
      { length: BLOCK_FRAME_COUNT },
      (_, index) => firstCandidate + index,
    );
    return findCutFrame(probabilities, candidates);
  }
  return null;
}

function convertFramesToRanges(
  frames: readonly number[],
  firstFrame: number,
): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const frame of frames) {
    const startMs = (firstFrame + frame) * FRAME_MS;
    const lastRange = ranges.at(-1);
    if (lastRange?.endMs === startMs) {
      lastRange.endMs += FRAME_MS;
    } else {
      ranges.push({ startMs, endMs: startMs + FRAME_MS });
    }
  }
  return ranges;
}

export async function planWindow(
  speechMap: Pick<SpeechMap, 'getBlock'>,
  request: PlanRequest,
): Promise<WindowPlan> {
  const firstFrame = Math.ceil(request.startMs / FRAME_MS);
  const maxFrameCount = Math.floor(request.maxWindowMs / FRAME_MS);
  const probabilities: number[] = [];

  for (
    let blockIndex = Math.floor(firstFrame / BLOCK_FRAME_COUNT);
    ;
    blockIndex++
  ) {
    const block = await speechMap.getBlock(blockIndex);
    probabilities.push(
      ...block.slice(Math.max(0, firstFrame - blockIndex * BLOCK_FRAME_COUNT)),
    );
    const frames = selectSpeechFrames(probabilities);
    const cutFrame = findWindowEnd(probabilities, frames, maxFrameCount);
    if (cutFrame !== null || block.length < BLOCK_FRAME_COUNT) {
      const endFrame = cutFrame ?? probabilities.length;
      const windowFrames = frames.filter(frame => frame < endFrame);
      const spokenFrames = windowFrames.filter(
        frame => probabilities[frame]! >= ONSET_PROBABILITY,
      );
      return {
        ranges: convertFramesToRanges(windowFrames, firstFrame),
        speechEndMs: (firstFrame + (spokenFrames.at(-1) ?? 0)) * FRAME_MS,
        endMs: (firstFrame + endFrame) * FRAME_MS,
        isAtEndOfFile: cutFrame === null,
      };
    }
  }
}
