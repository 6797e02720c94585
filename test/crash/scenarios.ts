/** Work that a child process repeats until it is killed. */
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { startCannedEngines } from '../../dev/engines/canned-engines';
import { recordAudioFile } from '../../dev/headless/audio-commands';
import {
  installModels,
  startNodeApp,
  waitForBackgroundWork,
} from '../../dev/node/node-app';
import { createNodeExternalFile } from '../../dev/node/node-external-file';
import { loadNodeRuntime } from '../../dev/runtime/load-runtime';
import { synthesizeTone } from '../../dev/sample-data/synthetic-audio';

export const PASSPHRASE = 'crash test passphrase';

/** The phone's file writer and codec, with canned text. */
export async function startCrashApp(rootDirectory, onError) {
  const cannedEngines = await startCannedEngines();
  const { binaryFiles, audioCodec } = await loadNodeRuntime();
  const engines = {
    ...cannedEngines,
    loadParts: async () => ({
      ...(await cannedEngines.loadParts()),
      binaryFiles,
      audioCodec,
    }),
  };
  return {
    app: await startNodeApp({ rootDirectory, engines, onError }),
    engines,
  };
}

async function importNote({ app, inputDirectory, reportAudio }, fileName) {
  const note = await app.imports.importFile(
    createNodeExternalFile(join(inputDirectory, fileName)),
  );
  reportAudio(note.id, note.durationSec);
}

async function createBackupOfThreeNotes(context) {
  await installModels(context.app);
  for (let index = 0; index < 3; index++) {
    await importNote(context, 'short.wav');
  }
  await waitForBackgroundWork(context.app);
  await context.app.backup.createBackup(context.backupPath, PASSPHRASE);
}

/** `reportAudio` promises the parent that a note has at least that much audio. */
export const SCENARIOS = {
  recording: {
    prepareApp: ({ app }) => installModels(app),
    async runIteration({ app, reportAudio }) {
      await app.recorder.startRecording();
      const { noteId } = app.recorder.state.getState();
      for (let bufferCount = 1; bufferCount <= 45; bufferCount++) {
        await sleep(100);
        app.device.microphone.deliverSamples(synthesizeTone(0.1));
        reportAudio(noteId, bufferCount / 10);
      }
      await app.recorder.stopRecording();
    },
    maxKillDelayMs: 5500,
  },
  import: {
    runIteration: context => importNote(context, 'short.wav'),
    maxKillDelayMs: 150,
  },
  transcription: {
    prepareApp: ({ app }) => installModels(app),
    async runIteration(context) {
      await importNote(context, 'long.wav');
      await waitForBackgroundWork(context.app);
    },
    maxKillDelayMs: 600,
  },
  download: {
    async runIteration({ app }) {
      await installModels(app);
      await app.downloads.selectPair(app.device.modelCatalog[0], {
        forceDownload: true,
      });
    },
    maxKillDelayMs: 600,
  },
  compression: {
    prepareApp: ({ app }) => installModels(app),
    async runIteration({ app, inputDirectory, reportAudio }) {
      const { note } = await recordAudioFile(app, {
        file: join(inputDirectory, 'short.wav'),
        speed: 1000,
      });
      reportAudio(note.id, note.durationSec);
      await waitForBackgroundWork(app);
    },
    maxKillDelayMs: 1200,
  },
  backup: {
    prepareApp: createBackupOfThreeNotes,
    runIteration: ({ app, backupPath }) =>
      app.backup.createBackup(backupPath, PASSPHRASE),
    maxKillDelayMs: 400,
  },
  restore: {
    prepareApp: createBackupOfThreeNotes,
    async runIteration({ app, backupPath }) {
      await app.noteService.deleteNotes(
        (await app.notes.listNotes()).map(note => note.id),
      );
      await app.backup.restoreBackup(backupPath, PASSPHRASE);
    },
    maxKillDelayMs: 400,
  },
};
