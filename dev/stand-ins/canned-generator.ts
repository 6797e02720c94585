import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type {
  GenerationOptions,
  GenerationRequest,
  GenerationResult,
  Generator,
} from '../../src/device/generator';
import { CannedEngine, estimateTokenCount } from './canned-engine';

export type CannedResponder = (
  request: GenerationRequest,
) => string | Promise<string>;

/** Streams the text that `createResponse` returns, word by word. */
export class CannedGenerator extends CannedEngine implements Generator {
  contextTokenCount = 4096;
  wordDelayMs = 0;
  readonly requests: GenerationRequest[] = [];

  constructor(public createResponse: CannedResponder) {
    super();
  }

  async generateText(
    request: GenerationRequest,
    { signal, onText, onProgress }: GenerationOptions,
  ): Promise<GenerationResult> {
    this.assertModelLoaded();
    this.requests.push(request);
    const promptTokenCount = estimateTokenCount(
      request.systemMessage + request.userMessage + request.responsePrefix,
    );
    if (promptTokenCount + request.maxTokenCount > this.contextTokenCount) {
      throw new Error(
        `promptTokenCount=${promptTokenCount} plus maxTokenCount=${request.maxTokenCount} ` +
          `exceeds contextTokenCount=${this.contextTokenCount}`,
      );
    }

    const response = await this.createResponse(request);
    signal.throwIfAborted();
    onProgress?.(1);
    let text = '';
    for (const word of response.split(/(?<=\s)/)) {
      if (estimateTokenCount(text + word) > request.maxTokenCount) {
        break;
      }
      await (this.wordDelayMs > 0 ? sleep(this.wordDelayMs) : setImmediate());
      signal.throwIfAborted();
      text += word;
      onText?.(text);
    }
    return {
      text,
      finishReason: text === response ? 'stop' : 'length',
      promptTokenCount,
      cachedTokenCount: 0,
      generatedTokenCount: estimateTokenCount(text),
      acceptedDraftTokenCount: 0,
    };
  }
}
