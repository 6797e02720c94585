/** Real speech through trained models. It reads a LibriSpeech clip from SAYLEAF_DATA. */
import { join } from 'node:path';
import { loadClips } from '../../bench/data/speech';
import { alignTexts, computeErrorPercent } from '../../bench/speech/error-rate';
import { convertAudioFile } from '../../dev/sample-data/synthetic-audio';
import { expect, test } from '../browser/support/fixtures';

const MAX_ERROR_PERCENT = 25;
const LEADING_SILENCE_SECONDS = 5;

const INPUTS = {
  'microphone.wav': async (app, path) => {
    const durationSec = await app.setMicrophoneFile(path);
    await app.pressButtons('Record');
    await app.waitForRecordedSeconds(Math.ceil(durationSec));
    await app.pressButtons('Stop');
  },
  'import.mp3': (app, path) => app.chooseFiles('Import audio', path),
  'import.m4a': (app, path) => app.chooseFiles('Import audio', path),
};

for (const [fileName, addNote] of Object.entries(INPUTS)) {
  test(`${fileName} becomes a correct, timed transcript that survives a restart`, async ({
    app,
    page,
  }) => {
    const clip = loadClips('en-read').find(
      ({ seconds }) => seconds > 10 && seconds < 15,
    );
    const path = convertAudioFile(clip.path, join(app.directory, fileName), [
      '-af',
      `adelay=${LEADING_SILENCE_SECONDS}s`,
    ]);
    await app.launchApp({ hasModels: false });
    await app.pressButtons('Download');
    await expect(app.findText(/No notes yet/)).toBeVisible();

    await addNote(app, path);
    await expect(app.findButton('Edit')).toBeVisible();
    await app.restartApp();
    await app.pressButtons(/Transcribed$/);

    await expect(page.getByTestId('segment').first()).toHaveText(/^0:0[456]/);
    const lines = await page.getByTestId('segment').allTextContents();
    const transcript = lines
      .map(line => line.replace(/^\d+:\d\d/, ''))
      .join(' ');
    expect(
      computeErrorPercent([alignTexts(clip.text, transcript)]),
    ).toBeLessThan(MAX_ERROR_PERCENT);
  });
}
