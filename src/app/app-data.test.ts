import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  PLANNING_NOTE,
  seedSampleNote,
} from '../../dev/sample-data/sample-notebook';
import { synthesizeTone } from '../../dev/sample-data/synthetic-audio';
import {
  importSamples,
  listAudioFiles,
  startTestApp,
} from '../../test/support/test-app';
import { deleteAllData } from './app-data';

function listFilesContaining(directory, text) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(
      entry =>
        entry.isFile() &&
        readFileSync(join(entry.parentPath, entry.name)).includes(text),
    )
    .map(entry => entry.name);
}

test('Delete all data leaves no note text on disk', async () => {
  const app = await startTestApp();
  const note = await seedSampleNote(app, PLANNING_NOTE);
  await app.outputService.generateOutput(note.id, 'polished');
  await app.ask.askQuestion({ question: 'When is the budget review?' });
  await app.exportService.shareNoteAsFile(note.id, 'md');
  expect(listFilesContaining(app.rootDirectory, 'budget')).not.toEqual([]);

  await deleteAllData(app);

  expect(listFilesContaining(app.rootDirectory, 'budget')).toEqual([]);
});

test('Delete all data also removes a running recording', async () => {
  const app = await startTestApp();
  await app.recorder.startRecording();
  app.device.microphone.deliverSamples(synthesizeTone(5));

  await deleteAllData(app);

  expect(app.recorder.state.getState().phase).toBe('idle');
  expect(listAudioFiles(app)).toEqual([]);
});

test('the models still work after Delete all data and a restart', async () => {
  const app = await startTestApp();
  await deleteAllData(app);

  const { note } = await importSamples(
    await app.restartApp(),
    synthesizeTone(2),
  );

  expect(note.status).toBe('transcribed');
});
