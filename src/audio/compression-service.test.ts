import { statSync } from 'node:fs';
import { recordAudioFile } from '../../dev/headless/audio-commands';
import { waitForBackgroundWork } from '../../dev/node/node-app';
import {
  synthesizeSilence,
  synthesizeTone,
} from '../../dev/sample-data/synthetic-audio';
import {
  createWavFile,
  importSamples,
  listAudioFiles,
  startTestApp,
} from '../../test/support/test-app';
import { resolveDataPath } from './audio-paths';

const SAMPLES = synthesizeTone(30);

async function recordAndCompress(app) {
  const { note } = await recordAudioFile(app, {
    file: createWavFile(SAMPLES),
    speed: 1000,
  });
  await waitForBackgroundWork(app);
  return app.notes.getNote(note.id);
}

test('a transcribed recording shrinks to under 25 MB an hour', async () => {
  const app = await startTestApp();

  const note = await recordAndCompress(app);

  const { size } = statSync(
    resolveDataPath(app.device.fileSystem, note.audioPath),
  );
  expect(listAudioFiles(app)).toEqual([`${note.id}.m4a`]);
  expect((size / note.durationSec) * 3600).toBeLessThan(25e6);
});

test.each([
  ['is shorter', () => [SAMPLES.subarray(0, 29 * 16_000)]],
  ['is silent', () => [synthesizeSilence(30)]],
  ['has a dropout', () => [SAMPLES.slice().fill(0, 160_000, 168_000)]],
])('the WAV stays when the copy %s', async (_, createParts) => {
  const app = await startTestApp();
  const { encodeAac } = app.device.audioCodec;
  app.device.audioCodec.encodeAac = (_sourcePath, ...rest) =>
    encodeAac(createWavFile(...createParts()), ...rest);

  const note = await recordAndCompress(app);

  expect(listAudioFiles(app)).toEqual([`${note.id}.wav`]);
});

test('an imported WAV is kept as the user gave it', async () => {
  const app = await startTestApp();

  const { note } = await importSamples(app, SAMPLES);
  await waitForBackgroundWork(app);

  expect(listAudioFiles(app)).toEqual([`${note.id}.wav`]);
});
