/** Judges one decoding attempt of a window. */
import type { WindowSegment, WindowTranscript } from '../device/transcriber';
import { extractTerms } from '../text/normalizer';
import { hasLoop } from './repetition';

// OpenAI's thresholds for a failed decode and for a window without speech.
const MIN_LOG_PROBABILITY = -1;
const NO_SPEECH_PROBABILITY = 0.6;
/** Greedy decoding is trusted above this. Below it, the beam search checks. */
const CONFIDENT_LOG_PROBABILITY = -0.7;

/** A caption for a sound, such as "[Music]" or "(applause)". */
const SOUND_CAPTION_PATTERN =
  /^\s*(?:\[[^\]]*\]|\([^)]*\)|（[^）]*）|\*[^*]*\*)\s*$/;

/** From best to worst. */
export const VERDICTS = [
  'confident',
  'acceptable',
  'noSpeech',
  'doubtful',
  'broken',
] as const;
export type Verdict = (typeof VERDICTS)[number];

export interface WindowReview {
  verdict: Verdict;
  logProbability: number;
  /** The segments that hold words. */
  segments: WindowSegment[];
}

function computeLogProbability(segments: readonly WindowSegment[]): number {
  const characterCount = segments.reduce(
    (sum, segment) => sum + segment.text.length,
    0,
  );
  const weightedSum = segments.reduce(
    (sum, segment) => sum + segment.averageLogProbability * segment.text.length,
    0,
  );
  return characterCount === 0 ? -Infinity : weightedSum / characterCount;
}

/** On unclear audio, Whisper tends to recite its prompt. */
function isHintEchoed(
  segments: readonly WindowSegment[],
  promptHint: string,
): boolean {
  const hintTerms = new Set(extractTerms(promptHint));
  return segments.some(segment =>
    extractTerms(segment.text).every(term => hintTerms.has(term)),
  );
}

function selectVerdict(
  transcript: WindowTranscript,
  logProbability: number,
  promptHint: string,
): Verdict {
  const { segments, isTruncated, noSpeechProbability } = transcript;
  if (
    noSpeechProbability > NO_SPEECH_PROBABILITY &&
    logProbability < MIN_LOG_PROBABILITY
  ) {
    return 'noSpeech';
  }
  if (isTruncated || hasLoop(segments) || isHintEchoed(segments, promptHint)) {
    return 'broken';
  }
  if (logProbability < MIN_LOG_PROBABILITY) {
    return 'doubtful';
  }
  const isConfident =
    logProbability >= CONFIDENT_LOG_PROBABILITY &&
    noSpeechProbability <= NO_SPEECH_PROBABILITY;
  return isConfident ? 'confident' : 'acceptable';
}

export function reviewWindow(
  transcript: WindowTranscript,
  promptHint: string,
): WindowReview {
  const segments = transcript.segments.filter(
    segment =>
      extractTerms(segment.text).length > 0 &&
      !SOUND_CAPTION_PATTERN.test(segment.text),
  );
  const logProbability = computeLogProbability(segments);
  return {
    verdict: selectVerdict(
      { ...transcript, segments },
      logProbability,
      promptHint,
    ),
    logProbability,
    segments,
  };
}

export function selectBetterReview(
  first: WindowReview,
  second: WindowReview,
): WindowReview {
  const rankDifference =
    VERDICTS.indexOf(first.verdict) - VERDICTS.indexOf(second.verdict);
  if (rankDifference !== 0) {
    return rankDifference < 0 ? first : second;
  }
  return first.logProbability > second.logProbability ? first : second;
}
