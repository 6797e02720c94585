/** Decodes a window greedily, and again with beam search if confidence is low. */
import { SECOND_MS } from '../common/units';
import type {
  TimeRange,
  WindowRequest,
  WindowSegment,
  WindowTranscript,
} from '../device/transcriber';
import {
  classifyAttempt,
  isFinalQuality,
  joinTerms,
  selectBestAttempt,
  type DecodeAttempt,
} from './decode-quality';
import { removeLoops } from './repetition';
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
/** A less certain detection does not replace the established language. */
const MIN_LANGUAGE_PROBABILITY = 0.7;
const MIN_SPLITTABLE_WINDOW_MS = 10 * SECOND_MS;

export interface DecodeRequest {
  ranges: TimeRange[];
  /** A Whisper code, or 'auto'. */
  language: string;
  /** The last language that was detected confidently. */
  establishedLanguage: string | null;
  promptHint: string;
  /** A preview is never retried or split, since a saved window replaces it. */
  isPreview: boolean;
}

export interface DecodedWindow {
  segments: WindowSegment[];
  /** The window offset up to which the audio was decoded. */
  decodedMs: number;
  language: string;
  isLanguageConfident: boolean;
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
  const fullContextRequest = {
    ...fastRequest,
    language,
    audioContextSize: FULL_AUDIO_CONTEXT_SIZE,
  };
  const promptHints = [...new Set([fastRequest.promptHint, ''])];
  return [
    ...promptHints.map(promptHint => ({
      ...fullContextRequest,
      promptHint,
      beamSize: BEAM_SIZE,
    })),
    ...RETRY_TEMPERATURES.map(temperature => ({
      ...fullContextRequest,
      promptHint: '',
      temperature,
    })),
  ];
}

/** Repeats the decode when the detected language is not reliable. */
async function resolveLanguage(
  transcribeWindow: WindowTranscriber,
  request: DecodeRequest,
  transcript: WindowTranscript,
): Promise<WindowTranscript> {
  const { establishedLanguage, isPreview } = request;
  const fastRequest = buildFastRequest(request);
  if (
    transcript.language === establishedLanguage ||
    transcript.languageProbability >= MIN_LANGUAGE_PROBABILITY
  ) {
    return transcript;
  }
  if (establishedLanguage !== null) {
    return transcribeWindow({ ...fastRequest, language: establishedLanguage });
  }
  // Whisper learned to detect languages at the full context size.
  return !isPreview && fastRequest.audioContextSize < FULL_AUDIO_CONTEXT_SIZE
    ? transcribeWindow({
        ...fastRequest,
        audioContextSize: FULL_AUDIO_CONTEXT_SIZE,
      })
    : transcript;
}

function needsShorterWindow(
  request: DecodeRequest,
  transcript: WindowTranscript,
): boolean {
  // A window gets one language, so speech in the other one would be translated.
  const hasLanguageChanged =
    request.establishedLanguage !== null &&
    transcript.language !== request.establishedLanguage;
  // Scripts such as Devanagari can use up the tokens before the first timestamp.
  const hasNoResumePoint =
    transcript.isTruncated && transcript.segments.length === 1;
  const isSplittable =
    !request.isPreview &&
    sumDurationsMs(request.ranges) > MIN_SPLITTABLE_WINDOW_MS;
  return isSplittable && (hasLanguageChanged || hasNoResumePoint);
}

/** A decoder loop varies between attempts. Real repetition does not. */
function doAttemptsAgree(attempts: readonly DecodeAttempt[]): boolean {
  const texts = attempts.map(attempt =>
    joinTerms(attempt.segments.map(segment => segment.text).join(' ')),
  );
  return attempts.length > 1 && new Set(texts).size === 1;
}

/** Resolves null when the caller should try again with a shorter window. */
export async function decodeWindow(
  transcribeWindow: WindowTranscriber,
  request: DecodeRequest,
): Promise<DecodedWindow | null> {
  const fastRequest = buildFastRequest(request);
  const firstTranscript = await transcribeWindow(fastRequest);
  if (needsShorterWindow(request, firstTranscript)) {
    return null;
  }

  const transcript = await resolveLanguage(
    transcribeWindow,
    request,
    firstTranscript,
  );
  const attempts = [classifyAttempt(transcript, request.promptHint)];
  if (
    !request.isPreview &&
    selectBestAttempt(attempts).quality !== 'confident'
  ) {
    for (const retryRequest of listRetryRequests(
      fastRequest,
      transcript.language,
    )) {
      attempts.push(
        classifyAttempt(
          await transcribeWindow(retryRequest),
          retryRequest.promptHint,
        ),
      );
      if (isFinalQuality(selectBestAttempt(attempts).quality)) {
        break;
      }
    }
  }

  const { segments, decodedMs } = selectBestAttempt(attempts);
  return {
    segments:
      doAttemptsAgree(attempts) && !transcript.isTruncated
        ? segments
        : removeLoops(segments),
    decodedMs,
    language: transcript.language,
    isLanguageConfident:
      transcript.languageProbability >= MIN_LANGUAGE_PROBABILITY,
  };
}
