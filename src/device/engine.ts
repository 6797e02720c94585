/** What Transcriber and Generator have in common. */

export interface EngineOptions {
  threadCount: number;
  /** Metal on iOS, which is allowed in the foreground only. */
  useGpu: boolean;
  /** Trades some speed for a smaller working set. */
  conserveMemory: boolean;
}

export interface EngineCallOptions {
  /** Aborting makes the call reject promptly. The model stays loaded. */
  signal: AbortSignal;
  /** `fraction` rises from 0 to 1 while the input is processed. */
  onProgress?(fraction: number): void;
}

export interface Engine {
  /** Replaces the loaded model. Rejects for a missing or damaged file. */
  loadModel(modelPath: string, options: EngineOptions): Promise<void>;
  unloadModel(): Promise<void>;
  /** Counts each text as plain text with the loaded model's tokenizer. */
  countTokens(texts: string[]): Promise<number[]>;
}
