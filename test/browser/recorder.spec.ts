import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.setMicrophoneFile(
    app.createSpeechFile(['The venue is booked.'], { durationSec: 60 }),
  );
  await app.pressButtons('Record');
  await app.waitForRecordedSeconds(1);
});

test('words appear while recording', async ({ app }) => {
  await expect(app.findText(/The venue is booked/)).toBeVisible();
});

test('recording continues on other screens, with a bar that leads back', async ({
  app,
}) => {
  await app.pressButtons('Back');

  await app.pressButtons(/^Recording 0:(0[4-9]|[1-5]\d)/);

  await expect(app.findButton('Stop')).toBeVisible();
});

test('Discard deletes the recording after asking', async ({ app }) => {
  await app.pressButtons('Discard');
  await expect(app.findText('Discard this recording?')).toBeVisible();

  await app.pressButtons('Discard');

  await expect(app.findText(/No notes yet/)).toBeVisible();
  expect(app.listAudioFiles()).toEqual([]);
});

test('Resume continues a recording after a call', async ({ app }) => {
  await app.updateSimulation({ isInCall: true });
  await expect(app.findText('Paused')).toBeVisible();
  await app.updateSimulation({ isInCall: false });

  await app.pressButtons('Resume');

  await expect(app.findText('Recording')).toBeVisible();
});

test('a mark shows in the transcript and on the scrubber', async ({
  app,
  page,
}) => {
  await app.pressButtons('Mark', 'Stop');

  await expect(app.findButton(/^Marked at/)).toBeVisible();
  await expect(page.getByTestId('scrubber-mark')).toBeVisible();
});
