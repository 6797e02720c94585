/**
 * Maintains the search and retrieval indexes inside the caller's transaction.
 * Each function has no effect when the note does not exist.
 */
import type { SqlExecutor } from '../storage/sql-executor';
import {
  deleteChunks,
  deleteTitleTerms,
  writeChunks,
  writeTitleTerms,
} from './retrieval-index';
import {
  deleteSlots,
  writeBlockRows,
  writeOutputRows,
  writeTitleRow,
} from './search-index';
import { FIRST_OUTPUT_SLOT, getBlockSlot, SLOT_COUNT } from './search-rows';
import type { IndexedNote, SegmentRange } from './types';

async function findIndexedNote(
  transaction: SqlExecutor,
  noteId: string,
): Promise<IndexedNote | undefined> {
  const [note] = await transaction.executeSql<IndexedNote>(
    'SELECT noteKey, id, title, language FROM notes WHERE id = ?',
    [noteId],
  );
  return note;
}

function getRangeToEnd(
  noteId: string,
  segmentStartIndex: number,
): SegmentRange {
  return {
    noteId,
    segmentStartIndex,
    segmentEndIndex: Number.MAX_SAFE_INTEGER,
  };
}

/** Call it before deleting the note's row. */
export async function unindexNote(
  transaction: SqlExecutor,
  noteId: string,
): Promise<void> {
  const note = await findIndexedNote(transaction, noteId);
  if (note) {
    await deleteSlots(transaction, note, 0, SLOT_COUNT);
    await deleteTitleTerms(transaction, note);
    await deleteChunks(transaction, getRangeToEnd(noteId, 0));
  }
}

export async function indexTitle(
  transaction: SqlExecutor,
  noteId: string,
): Promise<void> {
  const note = await findIndexedNote(transaction, noteId);
  if (note) {
    await writeTitleRow(transaction, note);
    await writeTitleTerms(transaction, note);
  }
}

/** Call it after any change to `outputs.text`, deletion included. */
export async function indexOutputs(
  transaction: SqlExecutor,
  noteId: string,
): Promise<void> {
  const note = await findIndexedNote(transaction, noteId);
  if (note) {
    await writeOutputRows(transaction, note);
  }
}

/** Reindexes from `firstChangedIndex` to the end of the transcript. */
export async function indexTranscript(
  transaction: SqlExecutor,
  noteId: string,
  firstChangedIndex: number,
): Promise<void> {
  const note = await findIndexedNote(transaction, noteId);
  if (note) {
    const startSlot = getBlockSlot(firstChangedIndex);
    await writeBlockRows(transaction, note, startSlot, FIRST_OUTPUT_SLOT);
    // The preceding segment's chunk may have room for the new segments.
    await writeChunks(
      transaction,
      getRangeToEnd(noteId, firstChangedIndex - 1),
    );
  }
}

export async function indexEditedSegments(
  transaction: SqlExecutor,
  noteId: string,
  segmentIndexes: number[],
): Promise<void> {
  const note = await findIndexedNote(transaction, noteId);
  if (!note) {
    return;
  }
  for (const slot of new Set(segmentIndexes.map(getBlockSlot))) {
    const indexes = segmentIndexes.filter(
      index => getBlockSlot(index) === slot,
    );
    await writeBlockRows(transaction, note, slot, slot + 1);
    await writeChunks(transaction, {
      noteId,
      segmentStartIndex: Math.min(...indexes),
      segmentEndIndex: Math.max(...indexes),
    });
  }
}
