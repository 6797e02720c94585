/** The whole app without screens, on canned engines and real files. */
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { startCannedEngines } from '../../dev/engines/canned-engines';
import { importAudioFile } from '../../dev/headless/audio-commands';
import {
  installModels,
  startNodeApp,
  stopNodeApp,
} from '../../dev/node/node-app';
import { writeWavFile } from '../../dev/sample-data/synthetic-audio';
import { addCleanup, createTemporaryDirectory } from './cleanup';

/** `restartApp` resolves to a new app on the same files and engines. */
export async function startTestApp({ hasModels = true, systemInfo = {} } = {}) {
  const rootDirectory = createTemporaryDirectory();
  const engines = await startCannedEngines();
  const errors = [];
  let app;

  async function launchApp() {
    app = await startNodeApp({
      rootDirectory,
      engines,
      systemInfo,
      onError: error => errors.push(error),
    });
    return { ...app, rootDirectory, engines, errors, restartApp };
  }

  async function restartApp(changeFiles = () => {}) {
    await stopNodeApp(app);
    await changeFiles();
    return launchApp();
  }

  addCleanup(async () => {
    await stopNodeApp(app);
    await engines.closeEngineSet();
    expect(errors).toEqual([]);
  });
  const testApp = await launchApp();
  if (hasModels) {
    await installModels(testApp);
  }
  return testApp;
}

export function createWavFile(...parts) {
  return writeWavFile(join(createTemporaryDirectory(), 'input.wav'), ...parts);
}

/** Resolves to the note and its segments once transcription has ended. */
export function importSamples(app, ...parts) {
  return importAudioFile(app, createWavFile(...parts));
}

export function listAudioFiles(app) {
  return readdirSync(app.audioStorage.directory);
}
