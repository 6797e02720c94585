/** A child process that exits while the engine is generating. */
import { loadNodeRuntime } from '../../../dev/runtime/load-runtime';
import {
  ENGINE_OPTIONS,
  createCallOptions,
  createGenerationRequest,
} from './fixtures';

async function exitOnFirstToken(modelPath: string): Promise<void> {
  const { generator } = await loadNodeRuntime();
  await generator.loadModel(modelPath, ENGINE_OPTIONS);
  await generator.generateText(
    createGenerationRequest({
      grammar: 'root ::= [a-z] root',
      maxTokenCount: 3900,
    }),
    { ...createCallOptions(), onText: () => process.exit(7) },
  );
}

exitOnFirstToken(process.argv[2]!);
