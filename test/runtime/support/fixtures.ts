/** Audio files, default requests and assertions for the runtime's tests. */
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runProgram } from '../../../modules/model-runtime/scripts/source-packages';
import type {
  EngineCallOptions,
  EngineOptions,
} from '../../../src/device/engine';
import type { GenerationRequest } from '../../../src/device/generator';
import type { WindowRequest } from '../../../src/device/transcriber';

const ROOT_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'sayleaf runtime-'));
process.on('exit', () => rmSync(ROOT_DIRECTORY, { recursive: true }));

export const ENGINE_OPTIONS: EngineOptions = {
  threadCount: 1,
  useGpu: false,
  conserveMemory: false,
};

/** Returns a path in a new, empty directory. */
export function createTemporaryPath(fileName: string): string {
  return path.join(mkdtempSync(ROOT_DIRECTORY + path.sep), fileName);
}

/** Renders an ffmpeg filter graph in the format that `fileName` implies. */
export async function synthesizeAudio(
  fileName: string,
  filterGraph: string,
  outputArguments: string[] = [],
): Promise<string> {
  const outputPath = createTemporaryPath(fileName);
  await runProgram('ffmpeg', [
    ...['-nostdin', '-f', 'lavfi', '-i', filterGraph, '-bitexact'],
    ...outputArguments,
    outputPath,
  ]);
  return outputPath;
}

export function createCallOptions(): EngineCallOptions {
  return { signal: new AbortController().signal };
}

export function createWindowRequest(
  overrides: Partial<WindowRequest> = {},
): WindowRequest {
  return {
    ranges: [{ startMs: 0, endMs: 5000 }],
    language: 'auto',
    promptHint: '',
    beamSize: 1,
    temperature: 0,
    audioContextSize: 256,
    maxTokenCount: 200,
    ...overrides,
  };
}

export function createGenerationRequest(
  overrides: Partial<GenerationRequest> = {},
): GenerationRequest {
  return {
    systemMessage: 'Summarise the note.',
    userMessage: 'The budget review is on Friday.',
    responsePrefix: '',
    maxTokenCount: 40,
    temperature: 0,
    seed: 1,
    repetitionPenalty: 1,
    ...overrides,
  };
}

export function assertClose(
  actual: number | undefined,
  expected: number,
  tolerance: number,
): void {
  assert.ok(
    actual !== undefined && Math.abs(actual - expected) <= tolerance,
    `Expected ${expected} ± ${tolerance}, got ${actual}`,
  );
}
