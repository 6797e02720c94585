/** Speech detection and speech-to-text over ranges of an audio file. */
import type { Engine, EngineCallOptions } from './engine';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface WindowRequest {
  /** Ascending file ranges, concatenated into one window of at most 30 s. */
  ranges: TimeRange[];
  /** A Whisper language code, or 'auto' to detect it from this window. */
  language: string;
  /** Text that conditions the decoder, or '' for none. */
  promptHint: string;
  /** 1 decodes greedily. */
  beamSize: number;
  /** Decoding runs once at this temperature. Retries are the caller's. */
  temperature: number;
  /** Encoder frames of 20 ms: a multiple of 256, or 1500 for the full size. */
  audioContextSize: number;
  maxTokenCount: number;
}

/** Times are offsets into the concatenated window, not into the file. */
export interface WindowSegment extends TimeRange {
  text: string;
  averageLogProbability: number;
}

export interface WindowTranscript {
  /** May stop short of the window's end. The caller continues from there. */
  segments: WindowSegment[];
  language: string;
  /** 1 when the request named the language. */
  languageProbability: number;
  noSpeechProbability: number;
  /** True when decoding hit `maxTokenCount` or did not converge. */
  isTruncated: boolean;
}

export interface AudioSource {
  /**
   * Returns the speech probability of each whole 32 ms frame in `range`, so
   * fewer frames where the file ends. Earlier calls do not affect the result,
   * and no model has to be loaded.
   */
  detectSpeech(range: TimeRange): Promise<number[]>;
  transcribeWindow(
    request: WindowRequest,
    options: EngineCallOptions,
  ): Promise<WindowTranscript>;
  closeAudio(): Promise<void>;
}

export interface Transcriber extends Engine {
  /** A WAV file that the recorder is still appending to is valid input. */
  openAudio(path: string): Promise<AudioSource>;
}
