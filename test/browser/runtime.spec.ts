/** The real engines behind the screens, on weights that emit a fixed script. */
import { join } from 'node:path';
import {
  convertAudioFile,
  synthesizeSilence,
  writeWavFile,
} from '../../dev/sample-data/synthetic-audio';
import { writeQwenModel } from '../../dev/synthetic-models/qwen-model';
import { writeWhisperCheckpoint } from '../../dev/synthetic-models/whisper-model';
import {
  getTimestampToken,
  tokenizeWhisperText,
} from '../../dev/synthetic-models/whisper-script';
import { synthesizeVoice } from '../runtime/support/voice';
import { expect, test } from './support/fixtures';

const SCRIPTED_LINE = 'The budget review is at 10:30.';

test.use({
  // Playwright requires a destructuring pattern here.
  modelPaths: async ({}, runTest) =>
    runTest({
      stt: await writeWhisperCheckpoint({
        shape: 'minimal',
        script: [
          getTimestampToken(0),
          ...tokenizeWhisperText(` ${SCRIPTED_LINE}`),
          getTimestampToken(3200),
        ],
      }),
      llm: await writeQwenModel({
        shape: 'minimal',
        script: ['Budget', ' review'],
      }),
    }),
});

function createVoiceFile(app, fileName) {
  const sourcePath = writeWavFile(
    join(app.directory, 'voice.wav'),
    synthesizeSilence(2.5),
    Float32Array.from(synthesizeVoice(3)),
  );
  return convertAudioFile(sourcePath, join(app.directory, fileName), [
    '-ar',
    '44100',
    '-ac',
    '2',
  ]);
}

test.beforeEach(async ({ app }) => {
  await app.launchApp({ hasModels: false });
  await app.pressButtons('Download');
  await expect(app.findText(/No notes yet/)).toBeVisible();
});

for (const fileName of ['memo.mp3', 'memo.m4a']) {
  test(`${fileName} gets a segment where its voice starts`, async ({
    app,
    page,
  }) => {
    await app.chooseFiles('Import audio', createVoiceFile(app, fileName));

    await expect(page.getByTestId('segment')).toHaveText(
      `0:02${SCRIPTED_LINE}`,
    );
  });
}

test('a recording gets its title from the language model', async ({ app }) => {
  await app.setMicrophoneFile(createVoiceFile(app, 'microphone.wav'));
  await app.pressButtons('Record');
  await app.waitForRecordedSeconds(6);

  await app.pressButtons('Stop');

  await expect(app.findText('Budget review')).toBeVisible();
});
