import { PLANNING_NOTE } from '../../dev/sample-data/sample-notebook';
import { expect, test } from './support/fixtures';

const PASSPHRASE = 'green leaf in march';

test.beforeEach(async ({ app }) => {
  await app.launchApp({ notes: [PLANNING_NOTE] });
  await app.pressButtons('Menu', 'Settings');
});

async function saveBackup(app) {
  await app.pressButtons('Backup', /^Back up/);
  await app.fillField('Passphrase', PASSPHRASE);
  await app.fillField('Repeat passphrase', PASSPHRASE);
  const path = await app.captureDownload(() =>
    app.pressButtons('Create backup'),
  );
  await app.pressButtons('Close', 'Backup');
  return path;
}

async function restoreBackup(app, path, passphrase) {
  await app.pressButtons('Backup');
  await app.chooseFiles(/^Restore a backup/, path);
  await app.fillField('Passphrase', passphrase);
  await app.pressButtons('Restore');
}

async function deleteAllData(app) {
  await app.pressButtons('Storage', 'Delete all data');
  await expect(app.findText('Delete all data?')).toBeVisible();
  await app.pressButtons('Delete all data');
  await expect(app.findText('All data deleted')).toBeVisible();
}

test('Delete all data empties Home', async ({ app }) => {
  await deleteAllData(app);

  await app.pressButtons('Back');

  await expect(app.findText(/No notes yet/)).toBeVisible();
});

test('a backup restores the notebook into an empty app', async ({ app }) => {
  const path = await saveBackup(app);
  await deleteAllData(app);

  await restoreBackup(app, path, PASSPHRASE);
  await app.pressButtons('Close', 'Back');

  await expect(app.findButton(/Spring launch/)).toBeVisible();
  expect(app.listAudioFiles()).toHaveLength(1);
});

test('a wrong passphrase is named and asked for again', async ({ app }) => {
  await restoreBackup(app, await saveBackup(app), 'another phrase');

  await expect(
    app.findText("That passphrase doesn't open this backup."),
  ).toBeVisible();
  await expect(app.findButton('Restore')).toBeEnabled();
});

test('Remove audio keeps the text', async ({ app, page }) => {
  await app.pressButtons(
    'Storage',
    /^Free up space/,
    'Remove audio, keep text',
    'Remove audio',
  );
  await expect.poll(() => app.listAudioFiles()).toEqual([]);

  await app.pressButtons('Back', 'Back', /Spring launch/);

  await expect(page.getByTestId('segment')).toHaveCount(
    PLANNING_NOTE.lines.length,
  );
});

test('the interface switches to German in place', async ({ app, page }) => {
  await app.pressButtons('Appearance');

  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(app.findText('Sprache der App')).toBeVisible();
});

test('the theme override survives a restart', async ({ app, page }) => {
  await app.pressButtons('Appearance');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await app.restartApp();

  await expect(app.findButton(/Spring launch/)).toHaveCSS(
    'background-color',
    'rgb(44, 44, 46)',
  );
});
