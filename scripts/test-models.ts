/**
 * Runs the browser tests on trained models. Each argument names a shipped pair
 * to download and test. Without one, it uses MODELS_DIR or else the Light pair.
 */
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { installModels, startNodeApp, stopNodeApp } from '../dev/node/node-app';
import { BUILD_DIRECTORY } from '../dev/runtime/cmake';
import { loadNodeRuntime } from '../dev/runtime/load-runtime';
import { MODEL_CATALOG } from '../src/models/model-catalog';

/** Uses the app's own downloader, which also verifies each size and hash. */
async function downloadPair(pairId: string): Promise<string> {
  const pair = MODEL_CATALOG.find(({ id }) => id === pairId);
  if (!pair) {
    throw new Error(`MODEL_CATALOG has no pair with id=${pairId}`);
  }
  const app = await startNodeApp({
    rootDirectory: join(BUILD_DIRECTORY, 'models', pair.id),
    engines: {
      modelCatalog: [pair],
      loadParts: () => loadNodeRuntime(),
      closeEngineSet: async () => {},
    },
    onError: console.error,
  });
  console.log(`Preparing the ${pair.id} pair in ${app.models.directory}`);
  await installModels(app).finally(() => stopNodeApp(app));
  return app.models.directory;
}

function runBrowserTests(modelsDirectory: string): void {
  execFileSync('npx', ['playwright', 'test', '--project=real'], {
    stdio: 'inherit',
    env: { ...process.env, MODELS_DIR: modelsDirectory },
  });
}

async function testModels(pairIds: string[]): Promise<void> {
  if (pairIds.length === 0) {
    runBrowserTests(process.env.MODELS_DIR ?? (await downloadPair('light')));
  }
  for (const pairId of pairIds) {
    runBrowserTests(await downloadPair(pairId));
  }
}

testModels(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
