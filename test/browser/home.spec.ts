import { rmSync, writeFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_NOTES } from '../../dev/sample-data/sample-notebook';
import { expect, test } from './support/fixtures';

const TWO_NOTES = SAMPLE_NOTES.slice(0, 2);

async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('Undo brings back a note that was swiped away', async ({ app, page }) => {
  await app.launchApp({ notes: TWO_NOTES });
  await app.findButton(/Balcony/).hover();
  await swipeLeft(page, app.findButton(/Balcony/));
  await expect(app.findButton(/Balcony/)).toBeHidden();

  await app.pressButtons('Undo');

  await expect(app.findButton(/Balcony/)).toBeInViewport();
  expect(app.listAudioFiles()).toHaveLength(2);
});

test('several selected notes are deleted together', async ({ app, page }) => {
  await app.launchApp({ notes: SAMPLE_NOTES.slice(0, 3) });
  await app.findButton(/Balcony/).click({ delay: 1500 });
  await page.getByRole('checkbox', { name: /Spring launch/ }).click();

  await app.pressButtons('Delete', 'Dismiss');

  await expect.poll(() => app.listAudioFiles()).toHaveLength(1);
});

test('scrolling reaches notes beyond the first page', async ({ app, page }) => {
  const notes = Array.from({ length: 100 }, (_, index) => ({
    title: `Note ${index + 1}`,
    lines: ['Text.'],
    audioPath: '',
  }));
  await app.launchApp({ notes });
  await app.findText('Note 2').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.findText('Note 100')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a note moves to Yesterday at midnight', async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp({ notes: TWO_NOTES });
  await expect(app.findText('Today')).toBeVisible();

  await page.clock.fastForward('24:00:00');

  await expect(app.findText('Yesterday')).toBeVisible();
});

test('a search result opens the note at the matching segment', async ({
  app,
  page,
}) => {
  await app.launchApp({ notes: TWO_NOTES });
  await app.fillField('Search notes', 'photogr');

  await app.pressButtons(/photographer/);

  await expect(page.getByTestId('current-segment')).toContainText(
    'photographer',
  );
});

test('one bad file does not stop an import of several', async ({ app }) => {
  await app.launchApp({ hasModels: false });
  await app.pressButtons('Record now, download later');
  const badPath = join(app.directory, 'letter.wav');
  writeFileSync(badPath, 'Not audio');

  await app.chooseFiles(
    'Import audio',
    badPath,
    app.createSpeechFile([], { fileName: 'interview.m4a' }),
  );

  await expect(
    app.findText(/letter.wav\s+This file can't be read\./),
  ).toBeVisible();
  await expect(app.findButton(/^interview/)).toBeVisible();
});

test('a voice note shared from another app is transcribed', async ({
  app,
  page,
}) => {
  await app.launchApp();
  const bytes = [
    ...readFileSync(
      app.createSpeechFile(['See you at the station.'], {
        fileName: 'voice.opus',
      }),
    ),
  ];

  await page.evaluate(content => {
    const copyToPath = path =>
      fetch(`/file?${new URLSearchParams({ path })}`, {
        method: 'PUT',
        body: new Uint8Array(content),
      });
    window.sayleaf.device.shareInbox.receiveFiles([
      {
        name: 'PTT-0001',
        sizeBytes: null,
        copyToPath,
        releaseFile: async () => {},
      },
    ]);
  }, bytes);

  await expect(
    app.findButton(/See you at the station.*Transcribed/),
  ).toBeVisible();
});

test('a missing model file brings back setup with the notes reachable', async ({
  app,
}) => {
  await app.launchApp({ notes: TWO_NOTES });
  await expect(app.findText('Ready')).toBeVisible();
  rmSync(app.getDataPath('models/light-stt'));

  await app.restartApp();
  await app.pressButtons('Record now, download later');

  await expect(app.findButton(/Spring launch/)).toBeVisible();
});

test('the dev panel labels canned engines and controls the network', async ({
  app,
  page,
}) => {
  await app.launchApp({ hasModels: false, pageName: 'index.html' });

  await page
    .getByRole('combobox', { name: 'Network' })
    .selectOption('cellular');

  await expect(app.findText('Canned engines.')).toBeVisible();
  await expect(
    page.frameLocator('iframe').getByText('Connect to Wi-Fi'),
  ).toBeVisible();
});
