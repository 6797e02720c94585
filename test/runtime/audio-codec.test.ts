import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { stat, truncate, writeFile } from 'node:fs/promises';
import { before, test } from 'node:test';
import { loadNodeRuntime } from '../../dev/runtime/load-runtime';
import type { AudioCodec } from '../../src/device/audio-codec';
import {
  assertClose,
  createTemporaryPath,
  synthesizeAudio,
} from './support/fixtures';
import { createSilence, encodePcm, encodeWavHeader } from './support/voice';

const TONE = '0.5*sin(2*PI*440*t)';
const TONE_LEVEL = 0.5 / Math.SQRT2;

let audioCodec: AudioCodec;

before(async () => {
  ({ audioCodec } = await loadNodeRuntime());
});

/** The level of the second of three seconds, away from any edge effect. */
async function measureSteadyLevel(expression: string, sampleRate = 48_000) {
  const path = await synthesizeAudio(
    'tone.wav',
    `aevalsrc=${expression}:d=3:s=${sampleRate}`,
  );
  return (await audioCodec.measureLevels(path, 1000))[1];
}

for (const [fileName, codec] of [
  ['8-bit.wav', 'pcm_u8'],
  ['24-bit.wav', 'pcm_s24le'],
  ['float.wav', 'pcm_f32le'],
  ['mu-law.wav', 'pcm_mulaw'],
  ['adpcm.wav', 'adpcm_ima_wav'],
  ['Réunion #2 100%.MP3', 'mp3'],
  ['lossless.flac', 'flac'],
  ['vorbis.ogg', 'libvorbis'],
  ['opus.ogg', 'libopus'],
  ['-y $HOME; "quoted".m4a', 'aac'],
] as const) {
  test(`decodes ${fileName} at its length and level`, async () => {
    const path = await synthesizeAudio(
      fileName,
      `aevalsrc=${TONE}|${TONE}:d=2.5`,
      ['-c:a', codec],
    );
    assertClose(await audioCodec.measureDurationMs(path), 2500, 60);
    assertClose(
      (await audioCodec.measureLevels(path, 1000))[1],
      TONE_LEVEL,
      0.025,
    );
  });
}

test('measureLevels returns one level per bucket, including a partial one', async () => {
  const path = await synthesizeAudio(
    'step.wav',
    "aevalsrc='0.25*floor(t)':d=2.5:s=16000",
  );
  assert.deepEqual(
    await audioCodec.measureLevels(path, 1000),
    Float32Array.of(0, 0.25, 0.5),
  );
});

for (const sampleRate of [22_050, 44_101, 96_000]) {
  test(`resampling from ${sampleRate} Hz preserves 6.5 kHz`, async () => {
    assertClose(
      await measureSteadyLevel('0.5*sin(2*PI*6500*t)', sampleRate),
      TONE_LEVEL,
      0.001,
    );
  });
}

test('resampling attenuates 9 kHz by 70 dB instead of aliasing it', async () => {
  assertClose(
    await measureSteadyLevel('0.5*sin(2*PI*9000*t)', 44_100),
    0,
    TONE_LEVEL * 10 ** (-70 / 20),
  );
});

test('upsampling from 8 kHz preserves the level', async () => {
  assertClose(await measureSteadyLevel(TONE, 8000), TONE_LEVEL, 0.001);
});

test('the mono mix keeps audio that is in one channel only', async () => {
  assertClose(await measureSteadyLevel(`0|${TONE}`), TONE_LEVEL / 2, 0.001);
});

test('the mono mix does not cancel antiphase channels', async () => {
  assertClose(await measureSteadyLevel(`${TONE}|-${TONE}`), TONE_LEVEL, 0.001);
});

for (const fileName of ['cut.wav', 'cut.mp3', 'cut.flac']) {
  test(`the duration of ${fileName} ignores a header that overstates it`, async () => {
    const path = await synthesizeAudio(fileName, 'anoisesrc=d=8:seed=1');
    await truncate(path, Math.floor((await stat(path)).size / 2));
    assertClose(await audioCodec.measureDurationMs(path), 4000, 200);
  });
}

test('the duration of an unfinalized recording follows its file size', async () => {
  const path = createTemporaryPath('recording.wav');
  await writeFile(path, [encodeWavHeader(), encodePcm(createSilence(1.5))]);
  assert.equal(await audioCodec.measureDurationMs(path), 1500);
});

for (const [fileName, content] of [
  ['empty.wav', ''],
  ['empty.m4a', ''],
  ['text.wav', 'Not audio. '.repeat(500)],
  ['text.mp3', 'Not audio. '.repeat(500)],
  ['text.aac', 'Not audio. '.repeat(500)],
  ['header-only.wav', encodeWavHeader()],
] as const) {
  test(`measureDurationMs rejects ${fileName}`, async () => {
    const path = createTemporaryPath(fileName);
    await writeFile(path, content);
    await assert.rejects(audioCodec.measureDurationMs(path), /audio/);
  });
}

test('measureDurationMs rejects a video without sound', async () => {
  const path = await synthesizeAudio('video.mp4', 'color=d=1:s=32x32', [
    '-c:v',
    'mpeg4',
  ]);
  await assert.rejects(audioCodec.measureDurationMs(path), /no audio track/);
});

test('encodeAac preserves the length and the level', async () => {
  const sourcePath = await synthesizeAudio(
    'tone.wav',
    `aevalsrc=${TONE}:d=3:s=16000`,
  );
  const path = createTemporaryPath('tone.m4a');
  await audioCodec.encodeAac(sourcePath, path, 32_000);
  assertClose(await audioCodec.measureDurationMs(path), 3000, 70);
  assertClose(
    (await audioCodec.measureLevels(path, 1000))[1],
    TONE_LEVEL,
    0.01,
  );
});

test('encodeAac rejects an unwritable destination', async () => {
  const sourcePath = await synthesizeAudio('tone.wav', 'sine=d=10');
  const path = createTemporaryPath('missing/tone.m4a');
  await assert.rejects(audioCodec.encodeAac(sourcePath, path, 32_000));
  assert.equal(existsSync(path), false);
});

test('an aborted encodeAac rejects and leaves no file', async () => {
  const sourcePath = await synthesizeAudio('tone.wav', 'sine=d=10');
  const path = createTemporaryPath('aborted.m4a');
  await assert.rejects(
    audioCodec.encodeAac(sourcePath, path, 32_000, AbortSignal.abort()),
    /aborted/,
  );
  assert.equal(existsSync(path), false);
});
