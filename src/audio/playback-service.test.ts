import {
  PLANNING_NOTE,
  seedSampleNote,
} from '../../dev/sample-data/sample-notebook';
import { startTestApp } from '../../test/support/test-app';

let app;
let note;

beforeEach(async () => {
  app = await startTestApp({ hasModels: false });
  note = await seedSampleNote(app, PLANNING_NOTE);
});

test('Play starts at a position chosen while paused', async () => {
  await app.playback.seekNote(note.id, 12_000);

  await app.playback.playNote(note.id);

  expect(app.device.player.status).toEqual({
    isPlaying: true,
    positionMs: 12_000,
  });
});

test('Play after the end starts from the beginning', async () => {
  await app.playback.playNote(note.id);
  app.device.player.advanceClock(60_000);

  await app.playback.playNote(note.id);

  expect(app.playback.state.getState()).toMatchObject({
    isPlaying: true,
    positionMs: 0,
  });
});

test('the chosen speed applies to the next track', async () => {
  await app.playback.changeRate(1.5);

  await app.playback.playNote(note.id);

  expect(app.device.player.rate).toBe(1.5);
});

test('starting a recording stops playback', async () => {
  await app.playback.playNote(note.id);

  await app.recorder.startRecording();

  expect(app.device.player.status.isPlaying).toBe(false);
});

test('playback is refused during a recording', async () => {
  await app.recorder.startRecording();

  await expect(app.playback.playNote(note.id)).rejects.toMatchObject({
    textKey: 'error.recordingInProgress',
  });
});

test('Play and Read aloud at the same moment leave the recorder usable', async () => {
  await app.playback.playNote(note.id);
  await app.playback.pausePlayback();
  app.database.runTransaction(
    [],
    () => new Promise(resolve => setTimeout(resolve, 50)),
  );

  await Promise.all([
    app.playback.playNote(note.id),
    app.readAloud.toggleReadAloud({
      id: 'text',
      text: 'Hello.',
      language: 'en',
    }),
  ]);

  expect(await app.recorder.startRecording()).toEqual({ type: 'started' });
});
