/** Usage: child.ts SCENARIO ROOT_DIRECTORY INPUT_DIRECTORY */
import { writeSync } from 'node:fs';
import { join } from 'node:path';
import { SCENARIOS, startCrashApp } from './scenarios';

function exitWithError(error) {
  console.error(error);
  process.exit(1);
}

/** Synchronous, so that a kill cannot lose a message. */
function sendMessage(message) {
  writeSync(1, `${JSON.stringify(message)}\n`);
}

async function runScenario([scenarioName, rootDirectory, inputDirectory]) {
  const { app } = await startCrashApp(rootDirectory, exitWithError);
  const context = {
    app,
    inputDirectory,
    backupPath: join(rootDirectory, 'backup.zip'),
    reportAudio: (noteId, durationSec) => sendMessage({ noteId, durationSec }),
  };
  await SCENARIOS[scenarioName].prepareApp?.(context);
  sendMessage({ isReady: true });
  while (true) {
    await SCENARIOS[scenarioName].runIteration(context);
  }
}

runScenario(process.argv.slice(2)).catch(exitWithError);
