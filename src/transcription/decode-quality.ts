/** Classifies one decoding attempt of a window. */
import type { WindowSegment, WindowTranscript } from '../device/transcriber';
import { extractTerms } from '../text/normalizer';
import { hasLoop } from './repetition';

// OpenAI's thresholds for a failed decode and for a window without speech.
const MIN_LOG_PROBABILITY = -1;
const NO_SPEECH_PROBABILITY = 0.6;
/** Above this, only confident text counts as speech. */
const CLEAR_NO_SPEECH_PROBABILITY = 0.85;
/** A greedy decode below this is repeated with beam search. */
const CONFIDENT_LOG_PROBABILITY = -0.7;
/** Text below this is noise, whatever the no-speech probability. */
const NOISE_LOG_PROBABILITY = -2;

/** "[Music]" and notes anywhere, and "(applause)" or "*cough*" as a whole segment. */
const SOUND_CAPTION_PATTERN =
  /\[[^\]]*\]|[♪♫]|^\s*(?:\([^)]*\)|（[^）]*）|\*[^*]*\*)\s*$/g;

/** From best to worst. A looping or echoing decode still has a usable part. */
const QUALITIES = [
  'confident',
  'acceptable',
  'noSpeech',
  'hintEcho',
  'loop',
  'lowConfidence',
  'empty',
] as const;
export type DecodeQuality = (typeof QUALITIES)[number];

export interface DecodeAttempt {
  quality: DecodeQuality;
  logProbability: number;
  /** The segments that hold words. */
  segments: WindowSegment[];
  /** The window offset up to which the audio was decoded. */
  decodedMs: number;
}

function removeCaptions(segments: readonly WindowSegment[]): WindowSegment[] {
  return segments
    .map(segment => ({
      ...segment,
      text: segment.text
        .replace(SOUND_CAPTION_PATTERN, '')
        .replace(/\s+/g, ' ')
        .trim(),
    }))
    .filter(segment => extractTerms(segment.text).length > 0);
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

/** Padded with spaces, so that `includes` matches whole words. */
export function joinTerms(text: string): string {
  return ` ${extractTerms(text).join(' ')} `;
}

/** An echo repeats consecutive hint entries. One entry alone may be real speech. */
function isHintEcho({ text }: WindowSegment, promptHint: string): boolean {
  const terms = joinTerms(text);
  return (
    joinTerms(promptHint).includes(terms) &&
    !promptHint.split(',').some(entry => joinTerms(entry).includes(terms))
  );
}

function classifyQuality(
  segments: readonly WindowSegment[],
  noSpeechProbability: number,
  promptHint: string,
): DecodeQuality {
  const logProbability = computeLogProbability(segments);
  const minSpeechLogProbability =
    noSpeechProbability > CLEAR_NO_SPEECH_PROBABILITY
      ? CONFIDENT_LOG_PROBABILITY
      : MIN_LOG_PROBABILITY;
  if (
    noSpeechProbability > NO_SPEECH_PROBABILITY &&
    logProbability < minSpeechLogProbability
  ) {
    return 'noSpeech';
  }
  if (logProbability < MIN_LOG_PROBABILITY) {
    return logProbability < NOISE_LOG_PROBABILITY ? 'empty' : 'lowConfidence';
  }
  if (hasLoop(segments)) {
    return 'loop';
  }
  if (segments.some(segment => isHintEcho(segment, promptHint))) {
    return 'hintEcho';
  }
  return logProbability >= CONFIDENT_LOG_PROBABILITY &&
    noSpeechProbability <= NO_SPEECH_PROBABILITY
    ? 'confident'
    : 'acceptable';
}

export function classifyAttempt(
  transcript: WindowTranscript,
  promptHint: string,
): DecodeAttempt {
  // At the token limit the last segment is cut off, yet timed to the window's end.
  const isLastSegmentCut =
    transcript.isTruncated && transcript.segments.length > 1;
  const completeSegments = isLastSegmentCut
    ? transcript.segments.slice(0, -1)
    : transcript.segments;
  const segments = removeCaptions(completeSegments);
  const hasOnlyCaptions = segments.length === 0 && completeSegments.length > 0;
  const quality = hasOnlyCaptions
    ? 'noSpeech'
    : classifyQuality(segments, transcript.noSpeechProbability, promptHint);
  return {
    quality,
    logProbability: computeLogProbability(segments),
    segments:
      quality === 'noSpeech' || quality === 'empty'
        ? []
        : segments.filter(segment => !isHintEcho(segment, promptHint)),
    decodedMs: completeSegments.at(-1)?.endMs ?? 0,
  };
}

export function isFinalQuality(quality: DecodeQuality): boolean {
  return QUALITIES.indexOf(quality) <= QUALITIES.indexOf('noSpeech');
}

export function selectBestAttempt(
  attempts: readonly DecodeAttempt[],
): DecodeAttempt {
  return attempts.reduce((best, attempt) => {
    const rankDifference =
      QUALITIES.indexOf(attempt.quality) - QUALITIES.indexOf(best.quality);
    const isBetter =
      rankDifference === 0
        ? attempt.logProbability >= best.logProbability
        : rankDifference < 0;
    return isBetter ? attempt : best;
  });
}
