/** The twelve acceptance checks. They run on canned and on real engines. */
import Sqlite from 'better-sqlite3';
import {
  PLANNING_NOTE,
  SAMPLE_NOTES,
} from '../../dev/sample-data/sample-notebook';
import { expect, test } from './support/fixtures';

const BUDGET_LINE = 'The budget review is on Friday.';
const TWO_NOTES = SAMPLE_NOTES.slice(0, 2);
const EMPTY_HOME_TEXT = 'No notes yet — tap the mic to record or import audio.';

function selectValues(app, sql) {
  const database = new Sqlite(app.getDataPath('notebook.sqlite'), {
    readonly: true,
  });
  const values = database.prepare(sql).pluck().all();
  database.close();
  return values;
}

test('1: the download is blocked on cellular', async ({ app }) => {
  await app.launchApp({
    hasModels: false,
    simulation: { networkType: 'cellular' },
  });

  await expect(
    app.findText('Connect to Wi-Fi to download the model'),
  ).toBeVisible();
  await expect(app.findButton('Download')).toBeDisabled();
});

test('2: a verified download leads to an empty Home', async ({ app }) => {
  await app.launchApp({ hasModels: false });

  await app.pressButtons('Download');

  await expect(app.findText(EMPTY_HOME_TEXT)).toBeVisible();
  expect(
    selectValues(
      app,
      'SELECT state FROM model_assets WHERE downloadedBytes = sizeBytes',
    ),
  ).toEqual(['ready', 'ready']);
});

test('3: a 20-second recording is transcribed offline', async ({ app }) => {
  await app.launchApp({ simulation: { networkType: 'none' } });

  await app.recordSpeech([BUDGET_LINE], { durationSec: 20 });
  await expect(app.page.getByTestId('segment').first()).toContainText(
    /budget review/i,
  );
  await app.pressButtons('Back');

  await expect(app.findText('Today')).toBeVisible();
  await expect(app.findText('Transcribed')).toBeVisible();
});

test('4: a denied microphone shows an explanation and creates no note', async ({
  app,
}) => {
  await app.launchApp({ simulation: { isMicrophoneAllowed: false } });

  await app.pressButtons('Record');

  await expect(app.findText(/needs the microphone/)).toBeVisible();
  await expect(app.findButton('Open settings')).toBeVisible();
  expect(selectValues(app, 'SELECT id FROM notes')).toEqual([]);
});

test('5: an imported mp3 gets a transcript', async ({ app }) => {
  await app.launchApp();

  await app.chooseFiles(
    'Import audio',
    app.createSpeechFile([BUDGET_LINE], { fileName: 'memo.mp3' }),
  );

  await expect(app.page.getByTestId('segment').first()).toContainText(
    /budget review/i,
  );
  expect(selectValues(app, 'SELECT source FROM notes')).toEqual(['import']);
});

test('6: key points are shown again after a restart', async ({ app }) => {
  await app.launchApp({ notes: [PLANNING_NOTE] });
  await app.pressButtons(/Spring launch/);
  await app.selectTab('Key points');
  await app.pressButtons('Generate');
  const firstItem = app.page.getByTestId('output-item').first();
  await expect(firstItem).toBeVisible();
  const expectedText = await firstItem.textContent();

  await app.restartApp();
  await app.pressButtons(/Spring launch/);
  await app.selectTab('Key points');

  await expect(firstItem).toHaveText(expectedText);
});

test('7: auto-title keeps a title that the user edited', async ({ app }) => {
  await app.launchApp({ hasModels: false });
  await app.pressButtons('Record now, download later');
  await app.chooseFiles(
    'Import audio',
    app.createSpeechFile([BUDGET_LINE], { fileName: 'first.wav' }),
  );
  await app.pressButtons('Note options', 'Rename');
  await app.fillField('Title', 'My own title');
  await app.pressButtons('Save', 'Back');
  // This later note shows when auto-title has run.
  await app.chooseFiles(
    'Import audio',
    app.createSpeechFile([BUDGET_LINE], { fileName: 'second.wav' }),
  );
  await expect(app.findButton('Note options')).toBeVisible();

  await app.pressButtons('Open model setup', 'Download');

  await expect
    .poll(() => selectValues(app, 'SELECT title FROM notes ORDER BY noteKey'))
    .toEqual(['My own title', expect.stringMatching(/budget/i)]);
});

test('8: a dictionary name is spelled exactly', async ({ app }) => {
  await app.launchApp();
  await app.pressButtons('Menu', 'Dictionary', 'Add term');
  await app.fillField('Name or term', 'Kwame Osei');
  await app.pressButtons('Save', 'Back');

  await app.recordSpeech(['Please send the report to kwami o say today.']);

  await expect(app.page.getByTestId('segment').first()).toContainText(
    'Kwame Osei',
  );
});

test('9: a citation opens the note at the cited segment', async ({ app }) => {
  await app.launchApp({ notes: TWO_NOTES });
  await app.pressButtons('Ask');

  await app.askQuestion('When is the budget review?');
  await expect(app.findButton(/^1 · .*Spring launch/)).toBeVisible();
  await app.pressButtons(/^1 · .*Spring launch/);

  await expect(app.page.getByTestId('current-segment')).toContainText(
    'budget review is on Friday',
  );
});

test('10: an unrelated question gets the no-match reply', async ({ app }) => {
  await app.launchApp({ notes: TWO_NOTES });
  await app.pressButtons('Ask');

  await app.askQuestion('What is the capital of Peru?');

  await expect(
    app.findText("I couldn't find that in your notes"),
  ).toBeVisible();
  await expect(app.findButton(/^1 · /)).toBeHidden();
});

test('11: a prefix search lists the matching note', async ({ app }) => {
  await app.launchApp({ notes: TWO_NOTES });

  await app.fillField('Search notes', 'budg');

  await expect(app.findButton(/Spring launch.*budget review/)).toBeVisible();
  await expect(app.findButton(/Balcony garden/)).toBeHidden();
});

test('12: deleting a cited note removes its audio and marks the citation', async ({
  app,
}) => {
  await app.launchApp({ notes: [PLANNING_NOTE] });
  await app.pressButtons('Ask');
  await app.askQuestion('When is the budget review?');
  await expect(app.findButton(/^1 · /)).toBeVisible();

  await app.pressButtons(/^1 · /, 'Note options', 'Delete note');

  await expect(app.findText(EMPTY_HOME_TEXT)).toBeVisible();
  await expect.poll(() => app.listAudioFiles()).toEqual([]);
  await app.pressButtons('Ask', 'Conversations', /^When is the budget review/);
  await expect(app.findText('1 · Source deleted')).toBeVisible();
});
