import { waitForTranscription } from '../../dev/node/node-app';
import {
  PLANNING_NOTE,
  seedSampleNote,
} from '../../dev/sample-data/sample-notebook';
import { listAudioFiles, startTestApp } from '../../test/support/test-app';

let app;
let note;

beforeEach(async () => {
  app = await startTestApp();
  note = await seedSampleNote(app, PLANNING_NOTE);
});

test('Transcribe again replaces the transcript in the chosen language', async () => {
  app.engines.transcriber.lines = ['Guten Morgen.'];

  await app.noteService.transcribeAgain(note.id, 'de');

  expect((await waitForTranscription(app, note.id)).language).toBe('de');
  expect(await app.search.searchNoteIds('packaging')).toEqual([]);
  expect(await app.search.searchNoteIds('guten')).toEqual([note.id]);
});

test('Remove audio deletes the file and keeps the text', async () => {
  await app.noteService.removeAudio(note.id);

  expect(listAudioFiles(app)).toEqual([]);
  expect(await app.transcripts.listSegments(note.id)).toHaveLength(
    PLANNING_NOTE.lines.length,
  );
});

test('Remove audio is refused for a note that is not transcribed', async () => {
  await app.notes.updateNote(note.id, { status: 'failed' });

  await expect(app.noteService.removeAudio(note.id)).rejects.toMatchObject({
    textKey: 'note.error.notTranscribed',
  });

  expect(listAudioFiles(app)).toHaveLength(1);
});

test('Transcribe again is refused once the audio is gone', async () => {
  await app.noteService.removeAudio(note.id);

  await expect(
    app.noteService.transcribeAgain(note.id, 'auto'),
  ).rejects.toMatchObject({ textKey: 'error.audioRemoved' });
});

test('Transcribe again keeps the transcript while the model is missing', async () => {
  jest.spyOn(app.models, 'getModelPath').mockReturnValue(null);

  await expect(
    app.noteService.transcribeAgain(note.id, 'de'),
  ).rejects.toMatchObject({ textKey: 'error.modelMissing' });

  expect(await app.transcripts.listSegments(note.id)).not.toEqual([]);
});

test('deleting a note removes its exported files', async () => {
  const { fileSystem } = app.device;
  await app.exportService.shareNoteAsFile(note.id, 'md');

  await app.noteService.deleteNotes([note.id]);

  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
});

test('deleting a note without audio leaves the other notes alone', async () => {
  const otherNote = await seedSampleNote(app, PLANNING_NOTE);
  await app.noteService.removeAudio(note.id);

  await app.noteService.deleteNotes([note.id]);

  expect(listAudioFiles(app)).toEqual([`${otherNote.id}.wav`]);
});

test.each([
  [' \n', 'error.titleEmpty'],
  ['x'.repeat(201), 'error.titleTooLong'],
])('an invalid title is refused (%#)', async (title, textKey) => {
  await expect(app.notes.renameNote(note.id, title)).rejects.toMatchObject({
    textKey,
  });
});
