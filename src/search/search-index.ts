/** Writes `search_index`, which serves search as you type. */
import { insertRows, type SqlExecutor } from '../storage/sql-executor';
import { splitSentences } from '../text/sentences';
import {
  BLOCK_SEGMENT_COUNT,
  FIRST_OUTPUT_SLOT,
  getFirstSegmentIndex,
  ROWID_RANGE_SQL,
  serializeLines,
  SLOT_COUNT,
  TITLE_SLOT,
} from './search-rows';
import { listSegmentRange } from './segment-range';
import type { IndexedNote } from './types';

function getRowid(note: IndexedNote, slot: number): number {
  return note.noteKey * SLOT_COUNT + slot;
}

/** `endSlot` is exclusive. */
export async function deleteSlots(
  transaction: SqlExecutor,
  note: IndexedNote,
  startSlot: number,
  endSlot: number,
): Promise<void> {
  await transaction.executeSql(
    `DELETE FROM search_index WHERE ${ROWID_RANGE_SQL}`,
    [getRowid(note, startSlot), getRowid(note, endSlot)],
  );
}

export async function writeTitleRow(
  transaction: SqlExecutor,
  note: IndexedNote,
): Promise<void> {
  await deleteSlots(transaction, note, TITLE_SLOT, TITLE_SLOT + 1);
  await insertRows(transaction, 'search_index', [
    { rowid: getRowid(note, TITLE_SLOT), terms: serializeLines([note.title]) },
  ]);
}

/** `endSlot` is exclusive. */
export async function writeBlockRows(
  transaction: SqlExecutor,
  note: IndexedNote,
  startSlot: number,
  endSlot: number,
): Promise<void> {
  await deleteSlots(transaction, note, startSlot, endSlot);
  const segments = await listSegmentRange(transaction, {
    noteId: note.id,
    segmentStartIndex: getFirstSegmentIndex(startSlot),
    segmentEndIndex: getFirstSegmentIndex(endSlot) - 1,
  });
  const lines = segments.map(segment => segment.text);
  const rows: { rowid: number; terms: string }[] = [];
  for (let offset = 0; offset < lines.length; offset += BLOCK_SEGMENT_COUNT) {
    rows.push({
      rowid: getRowid(note, startSlot + rows.length),
      terms: serializeLines(lines.slice(offset, offset + BLOCK_SEGMENT_COUNT)),
    });
  }
  await insertRows(transaction, 'search_index', rows);
}

/** Skips unchanged outputs: a rewrite is as long as its transcript. */
export async function writeOutputRows(
  transaction: SqlExecutor,
  note: IndexedNote,
): Promise<void> {
  const startRowid = getRowid(note, FIRST_OUTPUT_SLOT);
  const rowidRange = [startRowid, getRowid(note, SLOT_COUNT)];
  await transaction.executeSql(
    `DELETE FROM search_index WHERE ${ROWID_RANGE_SQL} AND NOT EXISTS (
       SELECT 1 FROM outputs WHERE noteId = ? AND kind = outputKind AND text = outputText
     )`,
    [...rowidRange, note.id],
  );
  const currentRows = await transaction.executeSql<{
    rowid: number;
    outputKind: string;
  }>(
    `SELECT rowid, outputKind FROM search_index WHERE ${ROWID_RANGE_SQL}`,
    rowidRange,
  );
  const outputs = await transaction.executeSql<{ kind: string; text: string }>(
    `SELECT kind, text FROM outputs
     WHERE noteId = ? AND text <> '' AND kind <> 'title'
       AND kind NOT IN (SELECT value FROM json_each(?))`,
    [note.id, JSON.stringify(currentRows.map(row => row.outputKind))],
  );
  const nextRowid = Math.max(
    startRowid,
    ...currentRows.map(row => row.rowid + 1),
  );
  await insertRows(
    transaction,
    'search_index',
    outputs.map((output, offset) => ({
      rowid: nextRowid + offset,
      terms: serializeLines(splitSentences(output.text)),
      outputKind: output.kind,
      outputText: output.text,
    })),
  );
}
