import { existsSync } from 'node:fs';
import type { Engine, EngineOptions } from '../../src/device/engine';

const BYTES_PER_TOKEN = 4;

export function estimateTokenCount(text: string): number {
  return Math.ceil(Buffer.byteLength(text) / BYTES_PER_TOKEN);
}

/** Loads no weights, but enforces the real engines' calling order. */
export class CannedEngine implements Engine {
  loadedOptions: EngineOptions | null = null;

  async loadModel(modelPath: string, options: EngineOptions): Promise<void> {
    if (!existsSync(modelPath)) {
      throw new Error(`No model file exists at modelPath=${modelPath}`);
    }
    this.loadedOptions = options;
  }

  async unloadModel(): Promise<void> {
    this.loadedOptions = null;
  }

  async countTokens(texts: string[]): Promise<number[]> {
    this.assertModelLoaded();
    return texts.map(estimateTokenCount);
  }

  protected assertModelLoaded(): void {
    if (!this.loadedOptions) {
      throw new Error('No model is loaded: call loadModel first');
    }
  }
}
