/** One run's access to the language model: budgets, retries and progress. */
import { assertNotAborted } from '../common/abort';
import type { Generator } from '../device/generator';
import { RESPONSE_PREFIX, stripThinking } from '../engines/response-text';
import type { EngineJob } from '../engines/types';
import type { OutputProgress } from './output-progress';
import { chunkPassages } from './passage-chunks';
import {
  buildUserMessage,
  FIXED_PROMPTS,
  SYSTEM_MESSAGE,
  type Prompt,
} from './prompts';
import { formatStreamingList, type ModelResponse } from './response-parser';
import type { StepCache } from './step-cache';
import type { ListKind, Passage } from './types';

/** Covers the chat template's markup and the response prefix. */
const TEMPLATE_TOKEN_COUNT = 64;
const ATTEMPTS_PER_REQUEST = 2;
/** Qwen3's recommended value with thinking off. */
const SAMPLING_TEMPERATURE = 0.7;
const REPETITION_PENALTY = 1.05;

export interface ModelRequest<Result> {
  sourceText: string;
  prompt: Prompt;
  draftText?: string;
  sharedKind?: ListKind;
  /** True for intermediate work, which is not streamed. */
  isHidden?: boolean;
  /** Returns null for an unusable response. */
  parseResponse(response: ModelResponse): Result | null;
}

export interface ModelSessionConfig {
  generator: Generator;
  job: EngineJob;
  signal: AbortSignal;
  stepCache: StepCache;
  /** A Whisper code. */
  language: string;
  /** How often this output has been requested, this run included. */
  requestCount: number;
  onProgress(changes: Partial<OutputProgress>): void;
}

export class ModelSession {
  readonly language: string;
  private fraction = 0;

  constructor(private readonly config: ModelSessionConfig) {
    this.language = config.language;
  }

  /** Returns the most source tokens that fit beside each of `prompts`. */
  async measureSourceBudget(prompts: readonly Prompt[]): Promise<number> {
    const tokenCounts = await this.countTokens(
      prompts.map(
        ({ instruction }) =>
          SYSTEM_MESSAGE + buildUserMessage('', instruction, this.language),
      ),
    );
    const reservedCounts = prompts.map(
      ({ maxTokenCount }, index) =>
        TEMPLATE_TOKEN_COUNT + (tokenCounts[index] ?? 0) + maxTokenCount,
    );
    return (
      this.config.generator.contextTokenCount - Math.max(...reservedCounts)
    );
  }

  /** By default a chunk suits every fixed prompt, so all kinds split alike. */
  async splitIntoChunks(
    passages: readonly Passage[],
    maxTokenCount?: number,
  ): Promise<Passage[][]> {
    return chunkPassages(
      passages,
      maxTokenCount ?? (await this.measureSourceBudget(FIXED_PROMPTS)),
      texts => this.countTokens(texts),
    );
  }

  /** Maps `inputs` in order, advancing by `share` of the remaining progress. */
  async mapWithProgress<Input, Result>(
    inputs: readonly Input[],
    share: number,
    mapInput: (input: Input) => Promise<Result>,
  ): Promise<Result[]> {
    const increment = ((1 - this.fraction) * share) / inputs.length;
    const results: Result[] = [];
    for (const input of inputs) {
      results.push(await mapInput(input));
      this.fraction = Math.min(1, this.fraction + increment);
      this.config.job.reportProgress(this.fraction);
      this.config.onProgress({ fraction: this.fraction });
    }
    return results;
  }

  reportPieces(pieces: readonly string[]): void {
    this.config.onProgress({ pieces, streamingText: '' });
  }

  /** Returns null when every attempt gave an unusable response. */
  async requestResult<Result>(
    request: ModelRequest<Result>,
  ): Promise<Result | null> {
    const { stepCache, requestCount, signal } = this.config;
    const { sourceText, prompt, sharedKind, parseResponse } = request;
    assertNotAborted(signal);
    const userMessage = buildUserMessage(
      sourceText,
      prompt.instruction,
      this.language,
    );
    const stepKey = { userMessage, sharedKind };
    const savedResponse = await stepCache.findResponse(stepKey);
    const savedResult = savedResponse && parseResponse(savedResponse);
    if (savedResult !== null) {
      return savedResult;
    }

    for (let attempt = 0; attempt < ATTEMPTS_PER_REQUEST; attempt += 1) {
      const seed = (requestCount - 1) * ATTEMPTS_PER_REQUEST + attempt;
      const response = await this.generateResponse(request, userMessage, seed);
      const result = response.text === '' ? null : parseResponse(response);
      if (result !== null) {
        await stepCache.saveResponse(stepKey, response);
        return result;
      }
    }
    return null;
  }

  private countTokens(texts: string[]): Promise<number[]> {
    const { job, generator } = this.config;
    return job.runStep(() => generator.countTokens(texts));
  }

  private async generateResponse(
    { prompt, draftText, isHidden }: ModelRequest<unknown>,
    userMessage: string,
    seed: number,
  ): Promise<ModelResponse> {
    const { job, generator, onProgress } = this.config;
    function streamText(partialText: string): void {
      const text = stripThinking(partialText) ?? '';
      onProgress({
        streamingText: prompt.grammar ? formatStreamingList(text) : text,
      });
    }

    const { text, finishReason } = await job.runStep(signal =>
      generator.generateText(
        {
          systemMessage: SYSTEM_MESSAGE,
          userMessage,
          responsePrefix: RESPONSE_PREFIX,
          maxTokenCount: prompt.maxTokenCount,
          // The first attempt is greedy. Retries and Regenerate must differ.
          temperature: seed === 0 ? 0 : SAMPLING_TEMPERATURE,
          seed,
          // A rewrite is meant to repeat its source.
          repetitionPenalty: draftText === undefined ? REPETITION_PENALTY : 1,
          grammar: prompt.grammar,
          draftText,
        },
        { signal, onText: isHidden ? undefined : streamText },
      ),
    );
    return { text: stripThinking(text) ?? '', finishReason };
  }
}
