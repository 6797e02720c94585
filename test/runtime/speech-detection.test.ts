import assert from 'node:assert/strict';
import { appendFile, writeFile } from 'node:fs/promises';
import { before, test } from 'node:test';
import { loadNodeRuntime } from '../../dev/runtime/load-runtime';
import type { Transcriber } from '../../src/device/transcriber';
import {
  assertClose,
  createTemporaryPath,
  synthesizeAudio,
} from './support/fixtures';
import {
  createSilence,
  encodePcm,
  encodeWavHeader,
  synthesizeVoice,
} from './support/voice';

const FRAME_MS = 32;
const FIRST_BLOCK = { startMs: 0, endMs: 8192 };

let transcriber: Transcriber;

before(async () => {
  ({ transcriber } = await loadNodeRuntime());
});

async function writeRecording(...parts: number[][]): Promise<string> {
  const path = createTemporaryPath('recording.wav');
  await writeFile(path, [encodeWavHeader(), ...parts.map(encodePcm)]);
  return path;
}

/** Runs detection on each range in order and returns the last result. */
async function detectSpeech(
  path: string,
  ranges = [FIRST_BLOCK],
): Promise<number[]> {
  const source = await transcriber.openAudio(path);
  const results = await Promise.all(ranges.map(source.detectSpeech));
  await source.closeAudio();
  return results.at(-1)!;
}

function findOnsetMs(probabilities: number[]): number {
  return probabilities.findIndex(probability => probability > 0.5) * FRAME_MS;
}

test('finds the start of a voice after silence', async () => {
  const path = await writeRecording(createSilence(2), synthesizeVoice(3));
  assertClose(findOnsetMs(await detectSpeech(path)), 2000, 200);
});

test('gives a voice at -40 dB the probabilities of one at -20 dB', async () => {
  const expected = await detectSpeech(
    await writeRecording(synthesizeVoice(2, 0.1)),
  );
  const actual = await detectSpeech(
    await writeRecording(synthesizeVoice(2, 0.01)),
  );
  expected.forEach((probability, frame) =>
    assertClose(actual[frame], probability, 0.15),
  );
});

test('finds no speech in noise', async () => {
  const path = await synthesizeAudio(
    'noise.wav',
    'anoisesrc=d=8:c=pink:a=0.01:seed=1',
  );
  assertClose(Math.max(...(await detectSpeech(path))), 0, 0.4);
});

test('returns whole frames only, up to the end of the file', async () => {
  const probabilities = await detectSpeech(
    await writeRecording(createSilence(1)),
  );
  assert.equal(probabilities.length, Math.floor(1000 / FRAME_MS));
});

for (const extension of ['wav', 'mp3', 'flac', 'ogg', 'm4a']) {
  test(`seeking in ${extension} gives the same result as reading in order`, async () => {
    const recordingPath = await writeRecording(
      createSilence(14),
      synthesizeVoice(3),
    );
    const path = await synthesizeAudio(
      `voice.${extension}`,
      `amovie=${recordingPath},aresample=22050`,
    );
    const range = { startMs: 13_500, endMs: 17_000 };

    const expected = await detectSpeech(path, [
      { startMs: 0, endMs: 13_500 },
      range,
    ]);

    assert.ok(findOnsetMs(expected) > 0);
    assert.deepEqual(
      await detectSpeech(path, [{ startMs: 60_000, endMs: 61_000 }, range]),
      expected,
    );
  });

  test(`a range past the end of ${extension} has no frames`, async () => {
    const path = await synthesizeAudio(`tone.${extension}`, 'sine=d=4');
    assert.deepEqual(
      await detectSpeech(path, [{ startMs: 60_000, endMs: 61_000 }]),
      [],
    );
  });
}

test('an open recording includes audio appended later', async () => {
  const path = await writeRecording();
  const source = await transcriber.openAudio(path);
  assert.equal((await source.detectSpeech(FIRST_BLOCK)).length, 0);

  await appendFile(path, encodePcm(createSilence(4)));

  assert.equal(
    (await source.detectSpeech(FIRST_BLOCK)).length,
    4000 / FRAME_MS,
  );
});

test('an open recording reads the same after it is finalized', async () => {
  const samples = synthesizeVoice(2);
  const path = await writeRecording(samples);
  const source = await transcriber.openAudio(path);
  const expected = await source.detectSpeech(FIRST_BLOCK);

  await writeFile(path, encodeWavHeader(2 * samples.length), { flag: 'r+' });

  assert.deepEqual(await source.detectSpeech(FIRST_BLOCK), expected);
});

test('a closed source rejects', async () => {
  const source = await transcriber.openAudio(await writeRecording());
  await source.closeAudio();
  await assert.rejects(source.detectSpeech(FIRST_BLOCK), /closed/);
});
