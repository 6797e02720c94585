/** Decodes a window quickly, and again with more care when the result is doubtful. */
import { SECOND_MS } from '../common/units';
import type {
  TimeRange,
  WindowRequest,
  WindowSegment,
  WindowTranscript,
} from '../device/transcriber';
import { AUTO_LANGUAGE } from '../settings/languages';
import { removeLoops } from './repetition';
import {
  reviewWindow,
  selectBetterReview,
  type WindowReview,
} from './window-review';
import { sumDurationsMs } from './window-timeline';

const FULL_AUDIO_CONTEXT_SIZE = 1500;
const ENCODER_FRAME_MS = 20;
// Whisper loops when its context is much shorter than this or has no margin.
const MIN_AUDIO_CONTEXT_SIZE = 512;
const AUDIO_CONTEXT_MARGIN = 128;
/** Flash attention pads to this. Other sizes let earlier audio leak in. */
const AUDIO_CONTEXT_ALIGNMENT = 256;

/** Whisper's decoder emits at most half of its 448-token context. */
const MAX_TOKEN_COUNT = 220;
/** Above the fastest speech in the scripts that need the most tokens. */
const MAX_TOKENS_PER_SECOND = 25;
const MIN_TOKEN_COUNT = 48;

const BEAM_SIZE = 5;
const RETRY_TEMPERATURES = [0.2, 0.5, 0.8];
/** A less certain detection does not override the previous window's language. */
const MIN_LANGUAGE_SWITCH_PROBABILITY = 0.7;

export interface DecodeRequest {
  ranges: TimeRange[];
  /** A Whisper code, or AUTO_LANGUAGE. */
  language: string;
  previousLanguage: string | null;
  promptHint: string;
  /** False for live previews, which a careful pass replaces anyway. */
  allowRetries: boolean;
}

export interface DecodedWindow {
  segments: WindowSegment[];
  language: string;
}

export type WindowTranscriber = (
  request: WindowRequest,
) => Promise<WindowTranscript>;

export function selectAudioContextSize(durationMs: number): number {
  const requiredSize = Math.max(
    MIN_AUDIO_CONTEXT_SIZE,
    durationMs / ENCODER_FRAME_MS + AUDIO_CONTEXT_MARGIN,
  );
  return Math.min(
    FULL_AUDIO_CONTEXT_SIZE,
    Math.ceil(requiredSize / AUDIO_CONTEXT_ALIGNMENT) * AUDIO_CONTEXT_ALIGNMENT,
  );
}

function buildFastRequest({
  ranges,
  language,
  promptHint,
}: DecodeRequest): WindowRequest {
  const durationMs = sumDurationsMs(ranges);
  const tokenCount =
    MIN_TOKEN_COUNT +
    Math.ceil((durationMs / SECOND_MS) * MAX_TOKENS_PER_SECOND);
  return {
    ranges,
    language,
    promptHint,
    beamSize: 1,
    temperature: 0,
    audioContextSize: selectAudioContextSize(durationMs),
    maxTokenCount: Math.min(MAX_TOKEN_COUNT, tokenCount),
  };
}

function listRetryRequests(
  fastRequest: WindowRequest,
  language: string,
): WindowRequest[] {
  const carefulRequest = {
    ...fastRequest,
    language,
    audioContextSize: FULL_AUDIO_CONTEXT_SIZE,
  };
  const promptHints = [...new Set([fastRequest.promptHint, ''])];
  return [
    ...promptHints.map(promptHint => ({
      ...carefulRequest,
      promptHint,
      beamSize: BEAM_SIZE,
    })),
    ...RETRY_TEMPERATURES.map(temperature => ({
      ...carefulRequest,
      promptHint: '',
      temperature,
    })),
  ];
}

function isLanguageSettled(
  transcript: WindowTranscript,
  previousLanguage: string | null,
): boolean {
  return (
    transcript.language === previousLanguage ||
    transcript.languageProbability >= MIN_LANGUAGE_SWITCH_PROBABILITY
  );
}

async function transcribeInSettledLanguage(
  transcribeWindow: WindowTranscriber,
  request: DecodeRequest,
  fastRequest: WindowRequest,
): Promise<WindowTranscript> {
  const transcript = await transcribeWindow(fastRequest);
  if (
    request.language !== AUTO_LANGUAGE ||
    isLanguageSettled(transcript, request.previousLanguage)
  ) {
    return transcript;
  }
  if (request.previousLanguage) {
    return transcribeWindow({
      ...fastRequest,
      language: request.previousLanguage,
    });
  }
  // Whisper learned to detect languages at the full context size.
  return request.allowRetries &&
    fastRequest.audioContextSize < FULL_AUDIO_CONTEXT_SIZE
    ? transcribeWindow({
        ...fastRequest,
        audioContextSize: FULL_AUDIO_CONTEXT_SIZE,
      })
    : transcript;
}

async function retryUntilAcceptable(
  transcribeWindow: WindowTranscriber,
  requests: readonly WindowRequest[],
  firstReview: WindowReview,
): Promise<WindowReview> {
  let bestReview = firstReview;
  for (const request of requests) {
    const review = reviewWindow(
      await transcribeWindow(request),
      request.promptHint,
    );
    bestReview = selectBetterReview(bestReview, review);
    if (bestReview.verdict !== 'doubtful' && bestReview.verdict !== 'broken') {
      break;
    }
  }
  return bestReview;
}

export async function decodeWindow(
  transcribeWindow: WindowTranscriber,
  request: DecodeRequest,
): Promise<DecodedWindow> {
  const fastRequest = buildFastRequest(request);
  const transcript = await transcribeInSettledLanguage(
    transcribeWindow,
    request,
    fastRequest,
  );
  let review = reviewWindow(transcript, request.promptHint);
  if (review.verdict !== 'confident' && request.allowRetries) {
    review = await retryUntilAcceptable(
      transcribeWindow,
      listRetryRequests(fastRequest, transcript.language),
      review,
    );
  }
  return {
    segments: review.verdict === 'noSpeech' ? [] : removeLoops(review.segments),
    language: transcript.language,
  };
}
