import fc from 'fast-check';
import { createTestNotebook, seedNote } from '../../test/support/test-notebook';
import { countWords } from '../text/word-count';
import { RetrievalService } from './retrieval-service';

let notebook;
let retrieval;

beforeEach(async () => {
  // A Wednesday.
  jest.useFakeTimers({ now: new Date(2027, 0, 13, 15), advanceTimers: true });
  notebook = await createTestNotebook();
  retrieval = new RetrievalService({
    database: notebook.database,
    systemInfo: { firstWeekday: 1 },
  });
});

afterEach(() => jest.useRealTimers());

function addNote(text, { day = 4, ...fields } = {}) {
  const createdAt = new Date(2027, 0, day, 12).toISOString();
  return seedNote(notebook.notes, [text], { createdAt, ...fields });
}

async function retrieveTexts(question, previousQuestions) {
  const chunks = await retrieval.retrieveChunks(question, previousQuestions);
  return chunks.map(chunk => chunk.text);
}

test('returns the matching chunk as a spec record', async () => {
  const note = await addNote('budget review Friday');
  await addNote('The cat is asleep');
  expect(await retrieval.retrieveChunks('When is the budget review?')).toEqual([
    {
      id: expect.any(String),
      noteId: note.id,
      segmentStartIndex: 0,
      segmentEndIndex: 0,
      text: 'budget review Friday',
    },
  ]);
});

test('returns nothing when only stop words match', async () => {
  await addNote('The cat is asleep');
  expect(await retrieveTexts('What is the capital of Peru?')).toEqual([]);
});

test('returns nothing when a chunk covers little of the question', async () => {
  await addNote('We raised more capital.');
  expect(
    await retrieveTexts('Which Inca emperor founded the capital city of Peru?'),
  ).toEqual([]);
});

test.each([
  ['de', 'Die Rechnungen kommen am Freitag.', 'Wann kommt die Rechnung?'],
  ['es', 'Las facturas llegan el viernes.', '¿Cuándo llega la factura?'],
  ['ru', 'Обсуждение бюджета в пятницу.', 'Что с бюджетом?'],
  ['ar', 'مراجعة الميزانية يوم الجمعة', 'متى نراجع ميزانية؟'],
  ['zh', '明天下午开预算会议', '预算会议是什么时候？'],
  ['ja', '予算の会議は金曜日です。', '予算の会議はいつですか？'],
  ['ko', '예산 회의를 금요일에 합니다.', '예산 회의는 언제입니까?'],
  ['th', 'ประชุมงบประมาณวันศุกร์', 'ประชุมงบประมาณเมื่อไหร่'],
  [null, 'Die Rechnungen sind schon da.', 'Wo ist die Rechnung?'],
])('matches a question in language %s', async (language, text, question) => {
  await addNote(text, { language });
  await addNote('The cat is asleep');
  expect(await retrieveTexts(question)).toEqual([text]);
});

test('matches a note by its title', async () => {
  await addNote('We will hire two people.', { title: 'Berlin offsite' });
  expect(await retrieveTexts('Summarize the Berlin offsite')).toEqual([
    'We will hire two people.',
  ]);
});

test('does not require the speaker to be named in the note', async () => {
  await addNote('The budget is too small.');
  const question = 'What did Anna Maria Lopez Garcia say about the budget?';
  expect(await retrieveTexts(question)).toHaveLength(1);
});

test('uses a framing word as the topic when there is no other', async () => {
  await addNote('The meeting is at noon.', { title: 'Noon' });
  expect(await retrieveTexts('When is the meeting?')).toHaveLength(1);
});

test('prefers the newer of two equal matches', async () => {
  await addNote('The door code is 1111.', { day: 4 });
  await addNote('The door code is 2222.', { day: 5 });
  const [first] = await retrieveTexts('What is the door code?');
  expect(first).toBe('The door code is 2222.');
});

test('returns at most 8 chunks and 1,200 words', async () => {
  await addNote('budget '.repeat(5000));
  const texts = await retrieveTexts('budget');
  expect(texts).toHaveLength(8);
  expect(countWords(texts.join(' '))).toBeLessThanOrEqual(1200);
});

test('treats any question as plain text', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...'"*:()- ', ' NOT '),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async question => {
      expect(await retrieveTexts(question)).toEqual([]);
    }),
  );
});

describe('date words', () => {
  test('select a day when the question has no topic', async () => {
    await addNote('We will ship in blue.', { day: 12 });
    await addNote('We decided on red.', { day: 11 });
    expect(await retrieveTexts('What did we decide yesterday?')).toEqual([
      'We will ship in blue.',
    ]);
  });

  test('sample a long note from start to end', async () => {
    await seedNote(notebook.notes, Array(60).fill('word '.repeat(100)));
    const chunks = await retrieval.retrieveChunks('What did we discuss today?');
    const thirds = chunks.map(chunk =>
      Math.floor(chunk.segmentStartIndex / 20),
    );
    expect(new Set(thirds)).toEqual(new Set([0, 1, 2]));
  });

  test('filter a topic', async () => {
    await addNote('Das Budget steigt.', { day: 6, language: 'de' });
    await addNote('Das Budget sinkt.', { day: 12, language: 'de' });
    const question = 'Was haben wir letzte Woche zum Budget besprochen?';
    expect(await retrieveTexts(question)).toEqual(['Das Budget steigt.']);
  });

  test('match nothing when no note has that date', async () => {
    await addNote('The budget is final.');
    expect(await retrieveTexts('What was the budget yesterday?')).toEqual([]);
  });

  test('are content when a note mentions them with the topic', async () => {
    await addNote('budget review Friday at ten', { day: 11 });
    await addNote('The budget review needs slides.', { day: 8 });
    const [first] = await retrieveTexts('When is the budget review Friday?');
    expect(first).toBe('budget review Friday at ten');
  });

  test('filter by weekday when no note mentions it', async () => {
    await addNote('The budget grows.', { day: 8 });
    await addNote('The budget shrinks.', { day: 11 });
    expect(await retrieveTexts('What was the budget on Friday?')).toEqual([
      'The budget grows.',
    ]);
  });

  test('do not hide a note that names another weekday', async () => {
    await addNote('The budget review is on Thursday.');
    expect(await retrieveTexts('Is the budget review on Friday?')).toHaveLength(
      1,
    );
  });
});

describe('follow-ups', () => {
  const REVIEW_TEXT = 'The budget review is on Friday. Anna leads it.';
  const DENTIST_TEXT = 'The dentist leads a class.';
  const FIRST_QUESTION = 'When is the budget review?';

  beforeEach(async () => {
    await addNote(REVIEW_TEXT);
    await addNote(DENTIST_TEXT);
  });

  test.each([
    'Who leads it?',
    'And where?',
    'Who is organizing that?',
    'What did Omar say about it?',
  ])('%s keeps the previous topic', async question => {
    const [first] = await retrieveTexts(question, [FIRST_QUESTION]);
    expect(first).toBe(REVIEW_TEXT);
  });

  test('a question about a meeting is not a follow-up', async () => {
    await addNote('The meeting is at noon.');
    expect(
      await retrieveTexts('When is the meeting?', [FIRST_QUESTION]),
    ).toEqual(['The meeting is at noon.']);
  });

  test('a chain keeps the topic', async () => {
    expect(await retrieveTexts('Why?', [FIRST_QUESTION, 'And where?'])).toEqual(
      [REVIEW_TEXT],
    );
  });

  test('a new topic replaces the previous one', async () => {
    expect(
      await retrieveTexts('What about the dentist?', [FIRST_QUESTION]),
    ).toEqual([DENTIST_TEXT]);
  });

  test('"this week" is a date and not a back reference', async () => {
    await addNote('We ship in blue.', { day: 12 });
    expect(
      await retrieveTexts('What did we decide this week?', [FIRST_QUESTION]),
    ).toEqual(['We ship in blue.']);
  });

  test.each([
    'What is the capital of Peru?',
    'And the capital of Peru?',
    'Is it raining in Peru?',
  ])('%s is still refused', async question => {
    expect(await retrieveTexts(question, [FIRST_QUESTION])).toEqual([]);
  });
});
