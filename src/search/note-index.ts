/** Maintains the full-text index inside the caller's transaction. */
import type { SqlExecutor } from '../storage/sql-executor';
import { extractTerms } from '../text/normalizer';

const NOTE_KEY_SQL = '(SELECT noteKey FROM notes WHERE id = ?)';

export async function unindexNote(
  transaction: SqlExecutor,
  noteId: string,
): Promise<void> {
  await transaction.executeSql(
    `DELETE FROM note_index WHERE rowid = ${NOTE_KEY_SQL}`,
    [noteId],
  );
}

async function indexNote(
  transaction: SqlExecutor,
  noteId: string,
): Promise<void> {
  const rows = await transaction.executeSql<{ text: string }>(
    `SELECT title AS text FROM notes WHERE id = ?
     UNION ALL SELECT text FROM segments WHERE noteId = ?
     UNION ALL SELECT text FROM outputs WHERE noteId = ?`,
    [noteId, noteId, noteId],
  );
  await unindexNote(transaction, noteId);
  await transaction.executeSql(
    `INSERT INTO note_index (rowid, terms) VALUES (${NOTE_KEY_SQL}, ?)`,
    [noteId, rows.flatMap(row => extractTerms(row.text)).join(' ')],
  );
}

export const indexTitle = indexNote;
export const indexOutputs = indexNote;
export const indexTranscript: (
  transaction: SqlExecutor,
  noteId: string,
  firstChangedIndex: number,
) => Promise<void> = indexNote;
export const indexEditedSegments: (
  transaction: SqlExecutor,
  noteId: string,
  segmentIndexes: number[],
) => Promise<void> = indexNote;
