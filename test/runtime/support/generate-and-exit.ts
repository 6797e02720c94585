/** A child process that prints one response and then has nothing to wait for. */
import { loadNodeRuntime } from '../../../dev/runtime/load-runtime';
import {
  ENGINE_OPTIONS,
  createCallOptions,
  createGenerationRequest,
} from './fixtures';

async function printResponse(modelPath: string): Promise<void> {
  const { generator } = await loadNodeRuntime();
  await generator.loadModel(modelPath, ENGINE_OPTIONS);
  const { text } = await generator.generateText(
    createGenerationRequest(),
    createCallOptions(),
  );
  process.stdout.write(text);
}

printResponse(process.argv[2]!);
