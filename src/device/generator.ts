/** Text generation with the local language model. */
import type { Engine, EngineCallOptions } from './engine';

export interface GenerationRequest {
  /**
   * Both messages go through the model's own chat template and are tokenized
   * as plain text, so a control token inside them has no effect.
   */
  systemMessage: string;
  userMessage: string;
  /** Trusted text that opens the model's turn. Control tokens are parsed. */
  responsePrefix: string;
  maxTokenCount: number;
  /** 0 decodes greedily. */
  temperature: number;
  seed: number;
  /** 1 disables the penalty. */
  repetitionPenalty: number;
  /** GBNF with a `root` rule that constrains the response. */
  grammar?: string;
  /** Text the response is expected to resemble, used as speculative draft. */
  draftText?: string;
}

export interface GenerationResult {
  /** Excludes `responsePrefix`. */
  text: string;
  finishReason: 'stop' | 'length';
  promptTokenCount: number;
  /** Prompt tokens reused from the previous call's cache. */
  cachedTokenCount: number;
  generatedTokenCount: number;
  acceptedDraftTokenCount: number;
}

export interface GenerationOptions extends EngineCallOptions {
  /** Receives the whole response so far, always in complete characters. */
  onText?(text: string): void;
}

export interface Generator extends Engine {
  /** The prompt and `maxTokenCount` together must fit in this many tokens. */
  readonly contextTokenCount: number;
  generateText(
    request: GenerationRequest,
    options: GenerationOptions,
  ): Promise<GenerationResult>;
}
