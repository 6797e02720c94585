import fc from 'fast-check';
import { createTestNotebook, seedNote } from '../../test/support/test-notebook';
import { indexOutputs } from './note-index';
import { SearchService } from './search-service';

const FIRST_PAGE = { limit: 20, offset: 0 };

let notebook;
let search;

beforeEach(async () => {
  notebook = await createTestNotebook();
  search = new SearchService(notebook.database);
});

function addNote(texts, fields) {
  return seedNote(notebook.notes, texts, fields);
}

function saveOutput(noteId, kind, text) {
  return notebook.database.runTransaction([], async transaction => {
    await transaction.executeSql(
      `INSERT OR REPLACE INTO outputs (id, noteId, kind, text, status, createdAt)
       VALUES (?, ?, ?, ?, 'done', '')`,
      [noteId + kind, noteId, kind, text],
    );
    await indexOutputs(transaction, noteId);
  });
}

async function findFirstResult(query) {
  return (await search.searchNotes(query, FIRST_PAGE))[0];
}

function listHighlights({ text, highlights }) {
  return highlights.map(({ start, end }) => text.slice(start, end));
}

test.each([
  ['The budget review', 'BUDG', ['budget']],
  ['The budget review', 'r', ['review']],
  ['明天下午开预算会议', '预算', ['预算']],
  ['明日のミーティングは三時です', 'ミーティ', ['ミーティ']],
  ['ประชุมงบประมาณพรุ่งนี้', 'งบ', ['งบ']],
  ['Привет мир', 'прив', ['Привет']],
  ['Café Zoë', 'cafe zoe', ['Café', 'Zoë']],
  ['예산 회의는 금요일입니다', '회의', ['회의는']],
  ['We don’t ship', "don't", ['don’t']],
  ['Ticket POL-358 is open', 'pol-35', ['POL-358']],
  ['Ubuntu 20.04 or 22', '20.04', ['20.04']],
  ['A cat or a dog', 'dog OR', ['or', 'dog']],
])('finds %s by %s', async (text, query, expectedHighlights) => {
  await addNote([text], { title: '1' });
  const { snippet } = await findFirstResult(query);
  expect(listHighlights(snippet)).toEqual(expectedHighlights);
});

test.each([
  ['The budget review', 'udget'],
  ['The budget review', 'budget peru'],
  ['20 people and 04 rooms', '20.04'],
  ['预先计算', '预算'],
  ['Anything', '"'],
  ['Anything', '*'],
  ['Anything', ''],
])('does not find %s by %s', async (text, query) => {
  await addNote([text]);
  expect(await search.searchNotes(query, FIRST_PAGE)).toEqual([]);
});

test('finds any text by itself', async () => {
  const note = await addNote(['']);
  const units = fc.oneof(
    fc.constantFrom(...'"*:^()-+ ', ' NEAR', ' AND ', '½', '™'),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: units }), async suffix => {
      const text = `word ${suffix}`;
      await notebook.transcripts.editSegments(note.id, [{ index: 0, text }]);
      expect((await findFirstResult(text)).note.id).toBe(note.id);
    }),
  );
});

test('matches words in different parts of one note', async () => {
  const note = await addNote(['The budget is final.'], { title: 'Berlin' });
  await saveOutput(note.id, 'keyPoints', '- Approval granted');
  await addNote(['Berlin has a budget.']);
  expect(await search.searchNoteIds('berl budg approv')).toEqual([note.id]);
});

test('targets the segment that matches the most of the query', async () => {
  const texts = Array(100).fill('The budget came up.');
  texts[70] = 'The budget review is on Friday.';
  await addNote(texts, { title: 'Budget review' });
  expect(await findFirstResult('budget rev')).toMatchObject({
    target: { type: 'segment', segmentIndex: 70 },
    snippet: { text: texts[70] },
  });
});

test('targets the title when only the title matches', async () => {
  await addNote(['Hello.'], { title: 'Berlin offsite' });
  expect(await findFirstResult('offs')).toMatchObject({
    target: { type: 'title' },
    snippet: { text: 'Berlin offsite' },
  });
});

test('targets an output and shows its matching sentence', async () => {
  const note = await addNote(['Hello.']);
  await saveOutput(note.id, 'formal', 'Greetings. Approval is granted.');
  expect(await findFirstResult('approv')).toMatchObject({
    target: { type: 'output', kind: 'formal' },
    snippet: { text: 'Approval is granted.' },
  });
});

test('reindexes a regenerated output and keeps the others', async () => {
  const note = await addNote(['Hello.']);
  await saveOutput(note.id, 'formal', 'Alpha');
  await saveOutput(note.id, 'polished', 'Beta');
  await saveOutput(note.id, 'formal', 'Gamma');
  expect(await search.searchNoteIds('alpha')).toEqual([]);
  expect(await search.searchNoteIds('beta gamma')).toEqual([note.id]);
});

test('ignores the title output, which the user may have replaced', async () => {
  const note = await addNote(['Hello.']);
  await saveOutput(note.id, 'title', 'Greeting');
  expect(await search.searchNoteIds('greeting')).toEqual([]);
});

test('cuts a long segment around the match', async () => {
  await addNote([`${'before '.repeat(50)}budget${' after'.repeat(50)}`]);
  const { snippet } = await findFirstResult('budget');
  expect(snippet.text).toMatch(/^…(before ){3}budget( after)+ ?…$/);
  expect(listHighlights(snippet)).toEqual(['budget']);
});

test('pages from newest to oldest', async () => {
  for (const day of [2, 4, 1, 3]) {
    const createdAt = `2027-01-0${day}T12:00:00.000Z`;
    await addNote(['Budget'], { title: `Day ${day}`, createdAt });
  }
  const results = await search.searchNotes('b', { limit: 2, offset: 1 });
  expect(results.map(result => result.note.title)).toEqual(['Day 3', 'Day 2']);
});

test('accepts hundreds of words', async () => {
  const text = Array.from({ length: 500 }, (_, index) => index).join(' ');
  const note = await addNote([text]);
  expect((await findFirstResult(text)).note.id).toBe(note.id);
});

test('rejects a query over 2,000 characters', async () => {
  await expect(search.searchNoteIds('a'.repeat(2001))).rejects.toMatchObject({
    textKey: 'error.searchTooLong',
  });
});
