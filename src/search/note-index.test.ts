import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { createTestNotebook, seedNote } from '../../test/support/test-notebook';
import { DATABASE_FILE_NAME } from '../storage/database';
import { extractTerms } from '../text/normalizer';
import {
  indexEditedSegments,
  indexOutputs,
  indexTranscript,
} from './note-index';

// The index stores a term without the prefix that it shares with the previous
// term, so these words begin with letters that begin no other.
const SECRET_WORDS = ['zqxjkv', 'qzvxkj', 'xqjzvk'];

let notebook;

beforeEach(async () => {
  notebook = await createTestNotebook();
});

function buildTexts(count) {
  return Array.from(
    { length: count },
    (_, index) => `We reviewed item${index} of the budget and moved on.`,
  );
}

function appendTexts(noteId, texts) {
  const segments = texts.map(text => ({
    startMs: 0,
    endMs: 0,
    text,
    language: 'en',
  }));
  return notebook.transcripts.appendWindow(noteId, segments, 0);
}

function listStoredSecrets() {
  const directory = notebook.device.fileSystem.dataDirectory;
  const bytes = Buffer.concat(
    readdirSync(directory)
      .filter(name => name.startsWith(DATABASE_FILE_NAME))
      .map(name => readFileSync(join(directory, name))),
  );
  return SECRET_WORDS.filter(word => bytes.includes(word));
}

async function countReadRows(work) {
  let rowCount = 0;
  await notebook.database.runTransaction([], transaction =>
    work({
      async executeSql(sql, params) {
        const rows = await transaction.executeSql(sql, params);
        rowCount += rows.length;
        return rows;
      },
    }),
  );
  return rowCount;
}

describe('the database files', () => {
  const [titleWord, segmentWord, outputWord] = SECRET_WORDS;
  let note;

  beforeEach(async () => {
    note = await seedNote(notebook.notes, [segmentWord], { title: titleWord });
    await notebook.database.runTransaction([], async transaction => {
      await transaction.executeSql(
        `INSERT INTO outputs (id, noteId, kind, text, status, createdAt)
         VALUES ('1', ?, 'formal', ?, 'done', '')`,
        [note.id, outputWord],
      );
      await indexOutputs(transaction, note.id);
    });
    // Enough transactions for FTS5 to merge its segments.
    for (const text of buildTexts(80)) {
      await appendTexts(note.id, [text]);
    }
    await seedNote(notebook.notes, buildTexts(500));
  });

  test('contain the words of an existing note', () => {
    expect(listStoredSecrets()).toEqual(SECRET_WORDS);
  });

  test('contain no word of a deleted note', async () => {
    await notebook.notes.deleteNotes([note.id]);
    expect(listStoredSecrets()).toEqual([]);
  });

  test('contain no word that an edit removed', async () => {
    await notebook.transcripts.editSegments(note.id, [
      { index: 0, text: 'Hi' },
    ]);
    await notebook.notes.renameNote(note.id, 'Renamed');
    expect(listStoredSecrets()).toEqual([outputWord]);
  });

  test('contain no word of a reset transcript', async () => {
    await notebook.transcripts.resetTranscript(note.id, 'de');
    expect(listStoredSecrets()).not.toContain(segmentWord);
  });
});

test('chunks mirror the transcript after any appends and edits', async () => {
  const changes = fc.array(
    fc.record({
      isEdit: fc.boolean(),
      index: fc.nat(8),
      wordCount: fc.nat(200),
    }),
    {
      minLength: 10,
    },
  );
  await fc.assert(
    fc.asyncProperty(changes, async steps => {
      const note = await seedNote(notebook.notes, []);
      for (const [stepIndex, { isEdit, index, wordCount }] of steps.entries()) {
        const text = `w${stepIndex} `.repeat(wordCount);
        await (isEdit
          ? notebook.transcripts.editSegments(note.id, [{ index, text }])
          : appendTexts(note.id, [text]));
      }
      const chunks = await notebook.database.executeSql(
        `SELECT terms FROM chunks JOIN chunk_index ON chunk_index.rowid = chunkKey
         WHERE noteId = ? ORDER BY segmentStartIndex, chunkKey`,
        [note.id],
      );
      const segments = await notebook.transcripts.listSegments(note.id);
      expect(chunks.flatMap(chunk => extractTerms(chunk.terms))).toEqual(
        segments.flatMap(segment => extractTerms(segment.text)),
      );
    }),
    { numRuns: 15 },
  );
});

test.each([
  [
    'an append',
    (transaction, noteId) => indexTranscript(transaction, noteId, 2995),
  ],
  [
    'an edit',
    (transaction, noteId) => indexEditedSegments(transaction, noteId, [40]),
  ],
])('%s reads only nearby rows of a long note', async (_, reindex) => {
  const note = await seedNote(notebook.notes, buildTexts(3000));
  expect(
    await countReadRows(transaction => reindex(transaction, note.id)),
  ).toBeLessThan(100);
});
