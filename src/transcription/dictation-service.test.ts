import { readdirSync } from 'node:fs';
import {
  synthesizeSilence,
  synthesizeTone,
} from '../../dev/sample-data/synthetic-audio';
import { listAudioFiles, startTestApp } from '../../test/support/test-app';
import { waitUntil } from '../../test/support/wait-until';

let app;

beforeEach(async () => {
  app = await startTestApp();
  app.engines.transcriber.lines = ['When is the review?'];
});

async function dictateSamples(
  samples,
  endDictation = () => app.dictation.finishListening(),
) {
  const text = app.dictation.dictateText();
  await waitUntil(() => app.dictation.state.getState().phase === 'listening');
  app.device.microphone.deliverSamples(samples);
  endDictation();
  return text;
}

test('speech becomes the question', async () => {
  expect(await dictateSamples(synthesizeTone(2))).toBe('When is the review?');
});

test('the audio is not kept', async () => {
  await dictateSamples(synthesizeTone(2));

  expect([
    ...readdirSync(app.device.fileSystem.cacheDirectory),
    ...listAudioFiles(app),
  ]).toEqual([]);
});

test('silence is reported', async () => {
  await expect(dictateSamples(synthesizeSilence(2))).rejects.toMatchObject({
    textKey: 'dictation.error.noSpeech',
  });
});

test('leaving the app cancels listening', async () => {
  expect(
    await dictateSamples(synthesizeTone(2), () =>
      app.device.systemMonitor.setForeground(false),
    ),
  ).toBeNull();
});
