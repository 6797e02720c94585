import { readFileSync } from 'node:fs';
import { PLANNING_NOTE } from '../../dev/sample-data/sample-notebook';
import { expect, test } from './support/fixtures';

async function openNote(app, fields = {}) {
  await app.launchApp({ notes: [{ ...PLANNING_NOTE, ...fields }] });
  await app.pressButtons(/Spring launch/);
}

async function generateOutput(app, tabName) {
  await app.selectTab(tabName);
  await app.pressButtons('Generate');
  await expect(app.findButton('Regenerate')).toBeVisible();
}

async function addPrompt(app, name) {
  await app.pressButtons('Your prompts', 'Add prompt');
  await app.fillField('Tab name', name);
  await app.fillField('Instruction', 'List what was decided.');
  await app.pressButtons('Save', 'Back');
}

test('the highlight follows playback from a tapped segment', async ({
  app,
  page,
}) => {
  await openNote(app);

  await app.pressButtons(/The budget review/);

  await expect(page.getByTestId('current-segment')).toContainText(
    'supplier quotes',
  );
});

test('the scrubber seeks and scrolls the transcript', async ({ app, page }) => {
  await openNote(app, {
    lines: Array.from({ length: 41 }, (_, index) => `Line ${index}.`),
  });
  await expect(app.findText('Line 0.')).toBeVisible();

  await page.getByRole('slider').click();

  await expect(page.getByTestId('current-segment')).toContainText('Line 20.');
  await expect(page.getByTestId('current-segment')).toBeInViewport();
});

test('a time chip plays the moment of its item', async ({ app, page }) => {
  await openNote(app);
  await generateOutput(app, 'Action items');

  await app.pressButtons('Play from 0:18', 'Pause');

  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuenow',
    /^(1[89]|2\d)$/,
  );
});

test('a ticked action item stays ticked after Regenerate', async ({
  app,
  page,
}) => {
  await openNote(app);
  await generateOutput(app, 'Action items');
  const item = page.getByRole('checkbox', { name: /supplier quotes/ });
  await item.click();
  app.engines.generator.wordDelayMs = 30;

  await app.pressButtons('Regenerate');

  await expect(item).toBeHidden();
  await expect(item).toBeChecked();
});

test('stopping Regenerate shows the earlier result', async ({ app }) => {
  await openNote(app);
  await generateOutput(app, 'Short summary');
  app.engines.generator.wordDelayMs = 1000;

  await app.pressButtons('Regenerate', 'Stop');

  await expect(app.findText(/budget review is on Friday/)).toBeVisible();
});

test('a Markdown image or link from the model stays text', async ({
  app,
  page,
}) => {
  const line =
    'The plan is ![chart](/chart.png) and the [agenda](/agenda) is ready.';
  await openNote(app, { lines: [line] });
  app.engines.generator.createResponse = () => line;

  await generateOutput(app, 'Short summary');

  await expect(app.findText(line)).toBeVisible();
  await expect(page.locator('img, a')).toHaveCount(0);
});

test('a saved prompt becomes a working tab', async ({ app }) => {
  await openNote(app);
  await addPrompt(app, 'Decisions');

  await generateOutput(app, 'Decisions');

  expect(app.engines.generator.requests.at(-1).userMessage).toContain(
    'List what was decided.',
  );
});

test('correcting a name fixes the rest of the note and adds the term', async ({
  app,
}) => {
  await openNote(app, {
    lines: ['Please ask Shivon about it.', 'Then Shivon will decide.'],
  });
  await app.pressButtons('Edit', /Please ask/);
  await app.fillField('Text', 'Please ask Siobhán about it.');

  await app.pressButtons('Save', 'Yes, always');

  await expect(app.findText('Then Siobhán will decide.')).toBeVisible();
  await app.pressButtons('Back', 'Menu', 'Dictionary');
  await expect(app.findButton('Siobhán')).toBeVisible();
});

test('Cancel asks before discarding typed text', async ({ app, page }) => {
  await openNote(app);
  await app.pressButtons('Note options', 'Rename');
  await app.fillField('Title', 'Half a thought');

  await app.pressButtons('Cancel', 'Keep editing');

  await expect(page.getByLabel('Title')).toHaveValue('Half a thought');
});

test('Transcribe again asks before replacing edits', async ({ app, page }) => {
  await openNote(app, { isTranscriptEdited: true });

  await app.pressButtons('Note options', 'Transcribe again');
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(app.findText('Replace your edits?')).toBeVisible();
});

test('Copy puts the transcript on the clipboard', async ({ app, page }) => {
  await openNote(app);

  await app.pressButtons('Copy');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(PLANNING_NOTE.lines.join(' '));
});

test('a second tap stops Read aloud', async ({ app, page }) => {
  await openNote(app);

  await app.pressButtons('Read aloud', 'Stop reading');

  expect(
    await page.evaluate(() =>
      window.sayleaf.device.speechSynthesizer.requests.map(
        request => request.signal.aborted,
      ),
    ),
  ).toEqual([true]);
});

test('Share as text hands over the transcript', async ({ app }) => {
  await openNote(app);

  const path = await app.captureDownload(() =>
    app.pressButtons('Note options', 'Share as text'),
  );

  expect(readFileSync(path, 'utf8')).toContain(PLANNING_NOTE.lines[2]);
});

test('Export hands over subtitles', async ({ app }) => {
  await openNote(app);

  const path = await app.captureDownload(() =>
    app.pressButtons('Note options', 'Export', /^SRT/),
  );

  expect(readFileSync(path, 'utf8')).toContain(
    `00:00:12,000 --> 00:00:18,000\n${PLANNING_NOTE.lines[2]}`,
  );
});
