import { PLANNING_NOTE } from '../../dev/sample-data/sample-notebook';
import { expect, test } from './support/fixtures';

const QUESTION = 'When is the budget review?';

async function openAsk(app, fields = {}) {
  await app.launchApp({ notes: [{ ...PLANNING_NOTE, ...fields }] });
  await app.pressButtons('Ask');
}

async function startConversation(app, fields) {
  await openAsk(app, fields);
  await app.askQuestion(QUESTION);
  await expect(app.findButton(/^1 · /)).toBeVisible();
}

test('a citation deep in a long note is scrolled into view, ready to play', async ({
  app,
  page,
}) => {
  const lines = Array.from({ length: 100 }, (_, index) =>
    index === 80
      ? 'The budget review is on Friday.'
      : `Remark number ${index}.`,
  );
  await startConversation(app, { lines });

  await app.pressButtons(/^1 · /);

  await expect(page.getByTestId('current-segment')).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    '8:00',
  );
});

test('a spoken question gets an answer that is read aloud', async ({
  app,
  page,
}) => {
  await openAsk(app);
  await app.setMicrophoneFile(app.createSpeechFile([QUESTION]));
  await app.pressButtons('Ask by voice');
  await expect(app.findText('Listening…')).toBeVisible();
  await page.waitForTimeout(2000);

  await app.pressButtons('Finish question');

  await expect
    .poll(() =>
      page.evaluate(
        () => window.sayleaf.device.speechSynthesizer.requests[0]?.utterances,
      ),
    )
    .toEqual([PLANNING_NOTE.lines[2]]);
});

test('a failed answer can be retried', async ({ app }) => {
  await openAsk(app);
  const { generator } = app.engines;
  const { createResponse } = generator;
  generator.createResponse = () => Promise.reject(new Error('Out of memory'));
  await app.askQuestion(QUESTION);
  await expect(app.findText(/Out of memory/)).toBeVisible();
  generator.createResponse = createResponse;

  await app.pressButtons('Retry');

  await expect(app.findButton(/^1 · /)).toBeVisible();
});

test('a conversation can be renamed', async ({ app }) => {
  await startConversation(app);
  await app.pressButtons('Conversations', /^Options for/, 'Rename');
  await app.fillField('Title', 'Dates');

  await app.pressButtons('Save', 'Conversations');

  await expect(app.findText('Dates')).toBeVisible();
});

test('a conversation can be deleted', async ({ app }) => {
  await startConversation(app);
  await app.pressButtons('Conversations', /^Options for/, 'Delete');
  await expect(app.findText('Delete this conversation?')).toBeVisible();

  await app.pressButtons('Delete', 'Conversations');

  await expect(
    app.findText('Your earlier questions appear here.'),
  ).toBeVisible();
});

test('a question past the limit is refused and stays in the field', async ({
  app,
  page,
}) => {
  await openAsk(app);

  await app.askQuestion('x'.repeat(2001));

  await expect(app.findText(/at most 2000 characters/)).toBeVisible();
  await expect(page.getByLabel('Ask a question')).toHaveValue('x'.repeat(2001));
});
