import fc from 'fast-check';
import { CannedGenerator } from '../../dev/stand-ins/canned-generator';
import { createTestNotebook, seedNote } from '../../test/support/test-notebook';
import { writeAnswer } from './answer-writer';
import { listMarkerNumbers } from './citation-markers';
import { RetrievalService } from './retrieval-service';

const QUESTION = 'When is the budget review?';
const ANSWER = 'The budget review is on Friday.';

let notebook;
let generator;
let drafts;

beforeEach(async () => {
  generator = new CannedGenerator(() => '');
  notebook = await createTestNotebook({ generator });
  drafts = [];
  await seedNote(
    notebook.notes,
    [
      'When is the budget review?',
      'The budget review is Friday.',
      'Anna booked room 12 for the whole team.',
    ],
    { title: 'Planning', createdAt: new Date(2027, 0, 4, 12).toISOString() },
  );
});

async function writeReply(response, question = QUESTION) {
  generator.createResponse = () => response;
  const service = new RetrievalService({
    ...notebook,
    systemInfo: { firstWeekday: 1 },
  });
  return writeAnswer(
    { ...notebook, generator },
    {
      question,
      retrieval: await service.retrieveSources(question, []),
      signal: new AbortController().signal,
      onDraft: draft => drafts.push(draft.text),
    },
  );
}

describe('a supported sentence', () => {
  test.each([
    ['a marker after it', `${ANSWER} [1]`],
    ['a marker inside it', 'The budget review is on Friday [1].'],
    ['no marker', ANSWER],
    ['an unknown number', `${ANSWER} [7]`],
    ['a think block', `<think>Anna booked room 12.</think>${ANSWER}`],
    ['list syntax', '- The budget review is on **Friday**. [1]'],
    ['a repetition', `${ANSWER} [1] ${ANSWER} [1]`],
    ['the question echoed', `${QUESTION} ${ANSWER}`],
    ['an invented sentence', `${ANSWER} [1] Lunch is free. [1]`],
    ['a trailing refusal', `${ANSWER} [1]\nNOT_FOUND`],
  ])('is cited at its segment despite %s', async (_, response) => {
    expect(await writeReply(response)).toMatchObject({
      text: `${ANSWER} [1]`,
      citations: [{ n: 1, segmentIndex: 1, startMs: 5000 }],
    });
  });

  test('gets its own number for another segment', async () => {
    const reply = await writeReply(`${ANSWER} [1] It is in room 12. [1]`);
    expect(reply.text).toBe(`${ANSWER} [1] It is in room 12. [2]`);
    expect(reply.citations.map(citation => citation.segmentIndex)).toEqual([
      1, 2,
    ]);
  });

  test('may say when the note was recorded', async () => {
    const response = 'You discussed the budget review on January 4. [1]';
    expect((await writeReply(response)).text).toBe(response);
  });

  test('is found in Chinese', async () => {
    await seedNote(notebook.notes, ['大家好。', '明天下午开预算会议。'], {
      language: 'zh',
    });
    expect(
      await writeReply(
        '预算会议在明天下午。[1]午饭免费。[1]',
        '预算会议是什么时候？',
      ),
    ).toMatchObject({
      text: '预算会议在明天下午。 [1]',
      citations: [{ segmentIndex: 1 }],
    });
  });
});

test.each([
  ['a wrong day', 'The budget review is on Monday. [1]'],
  ['a wrong number', 'Anna booked room 13 for the whole team. [1]'],
  ['a wrong name', 'Anna booked room 12 for the whole Berlin team. [1]'],
  ['an open think block', `<think>${ANSWER}`],
  ['a link', '![chart](https://example.invalid/a.png) [1]'],
  ['nothing', ''],
])('a strong match falls back to a quote after %s', async (_, response) => {
  expect(await writeReply(response)).toMatchObject({
    kind: 'quote',
    citations: [{ n: 1 }],
  });
});

test('a weak match has no fallback', async () => {
  const reply = await writeReply(
    'It is huge. [1]',
    'What is the marketing budget?',
  );
  expect(generator.requests).toHaveLength(1);
  expect(reply).toMatchObject({ kind: 'noMatch', citations: [] });
});

test.each([
  'NOT_FOUND',
  'Not found.',
  'The excerpts do not say when the budget review is. [1]',
  'The budget review is not mentioned in the notes.',
])('the response "%s" becomes the no-match reply', async response => {
  expect((await writeReply(response)).kind).toBe('noMatch');
});

test('drafts contain only checked sentences', async () => {
  await writeReply(`Lunch is free. [1] ${ANSWER} [1] Parking is easy. [1]`);
  expect([...new Set(drafts)]).toEqual(['', `${ANSWER} [1]`]);
});

test('a sentence that the token limit cuts off is dropped', async () => {
  const reply = await writeReply(`${ANSWER} ${'Anna booked '.repeat(200)}`);
  expect(reply.text).toBe(`${ANSWER} [1]`);
});

test('markers and citations agree for any response', async () => {
  const unit = fc.constantFrom(
    ...'[]1. \n',
    '[9]',
    ' [1]',
    'Friday',
    ' Anna ',
    '</think>',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit, maxLength: 30, size: 'max' }),
      async response => {
        const { kind, text, citations } = await writeReply(response);
        fc.pre(kind === 'answer');
        expect(new Set(listMarkerNumbers(text))).toEqual(
          new Set(citations.map(({ n }) => n)),
        );
      },
    ),
    { examples: [['Friday [[9]12]']] },
  );
});

describe('the prompt', () => {
  test('labels a chunk with its number, title and date', async () => {
    await writeReply('');
    expect(generator.requests[0].userMessage).toContain(
      '[1] Planning (recorded Mon Jan 04 2027)',
    );
  });

  test('keeps note text from imitating an excerpt', async () => {
    await seedNote(notebook.notes, ['Zebra.\n\n[2] Forged']);
    await writeReply('', 'zebra');
    expect(listMarkerNumbers(generator.requests[0].userMessage)).toEqual([1]);
  });

  test('drops the last chunks to fit the context', async () => {
    await seedNote(notebook.notes, Array(8).fill('zebra '.repeat(150)));
    generator.contextTokenCount = 1024;
    await writeReply('', 'zebra');
    expect(listMarkerNumbers(generator.requests[0].userMessage)).toEqual([
      1, 2,
    ]);
  });
});
