/** Writes `chunks`, `chunk_index` and `title_index`, which serve Ask. */
import { createId } from '../common/records';
import { insertRows, type SqlExecutor } from '../storage/sql-executor';
import { extractContentTerms } from '../text/content-terms';
import { extractTerms } from '../text/normalizer';
import { detectLanguage } from '../text/stop-words';
import { buildChunks } from './chunker';
import { listSegmentRange } from './segment-range';
import type { IndexedNote, SegmentRange } from './types';

export async function deleteTitleTerms(
  transaction: SqlExecutor,
  note: IndexedNote,
): Promise<void> {
  await transaction.executeSql(
    'DELETE FROM title_index WHERE rowid = CAST(? AS INTEGER)',
    [note.noteKey],
  );
}

export async function writeTitleTerms(
  transaction: SqlExecutor,
  note: IndexedNote,
): Promise<void> {
  await deleteTitleTerms(transaction, note);
  const terms = extractContentTerms(note.title, note.language ?? 'en');
  await insertRows(transaction, 'title_index', [
    { rowid: note.noteKey, terms: terms.join(' ') },
  ]);
}

/** Deletes the chunks that overlap `range` and returns it extended by them. */
export async function deleteChunks(
  transaction: SqlExecutor,
  range: SegmentRange,
): Promise<SegmentRange> {
  const chunks = await transaction.executeSql<
    SegmentRange & { chunkKey: number }
  >(
    `DELETE FROM chunks
     WHERE noteId = ? AND segmentEndIndex >= ? AND segmentStartIndex <= ?
     RETURNING chunkKey, noteId, segmentStartIndex, segmentEndIndex`,
    [range.noteId, range.segmentStartIndex, range.segmentEndIndex],
  );
  if (chunks.length > 0) {
    await transaction.executeSql(
      'DELETE FROM chunk_index WHERE rowid IN (SELECT value FROM json_each(?))',
      [JSON.stringify(chunks.map(chunk => chunk.chunkKey))],
    );
  }
  const ranges = [range, ...chunks];
  return {
    noteId: range.noteId,
    segmentStartIndex: Math.min(...ranges.map(item => item.segmentStartIndex)),
    segmentEndIndex: Math.max(...ranges.map(item => item.segmentEndIndex)),
  };
}

/** Rebuilds the chunks that overlap `range` from the current segments. */
export async function writeChunks(
  transaction: SqlExecutor,
  range: SegmentRange,
): Promise<void> {
  const extendedRange = await deleteChunks(transaction, range);
  const segments = await listSegmentRange(transaction, extendedRange);
  const [row] = await transaction.executeSql<{ lastKey: number | null }>(
    'SELECT max(chunkKey) AS lastKey FROM chunks',
  );
  const chunks = buildChunks(segments).map((chunk, offset) => ({
    ...chunk,
    chunkKey: (row?.lastKey ?? 0) + 1 + offset,
    id: createId(),
    noteId: range.noteId,
    language: chunk.language ?? detectLanguage(extractTerms(chunk.text)),
  }));
  await insertRows(transaction, 'chunks', chunks);
  await insertRows(
    transaction,
    'chunk_index',
    chunks.map(chunk => ({
      rowid: chunk.chunkKey,
      terms: extractContentTerms(chunk.text, chunk.language).join(' '),
    })),
  );
}
