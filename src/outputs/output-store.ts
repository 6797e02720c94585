/** Reads outputs and applies the user's changes to them. */
import { updateNoteRow } from '../notes/note-rows';
import type { Database } from '../storage/database';
import type { SqlExecutor } from '../storage/sql-executor';
import type { Output, OutputKind } from './types';

interface OutputRow extends Omit<
  Output,
  'items' | 'pieces' | 'hasResult' | 'isOutdated'
> {
  items: string;
  pieces: string;
  hasResult: number;
  isOutdated: number;
}

const SELECT_OUTPUTS_SQL = `
  SELECT outputs.id, noteId, kind, text, outputs.status, outputs.createdAt,
    items, pieces, outputs.errorMessage,
    outputs.transcriptRevision IS NOT NULL AS hasResult,
    outputs.transcriptRevision IS NOT NULL AND (
      outputs.transcriptRevision <> notes.transcriptRevision
      OR (kind = 'keyPoints' AND EXISTS (
        SELECT 1 FROM marks WHERE marks.noteId = notes.id
        AND positionMs NOT IN (SELECT value FROM json_each(markPositions))
      ))
    ) AS isOutdated
  FROM outputs JOIN notes ON notes.id = noteId WHERE noteId = ?`;

function parseOutputRow(row: OutputRow): Output {
  return {
    ...row,
    items: JSON.parse(row.items),
    pieces: JSON.parse(row.pieces),
    hasResult: row.hasResult === 1,
    isOutdated: row.isOutdated === 1,
  };
}

export async function selectOutput(
  executor: SqlExecutor,
  noteId: string,
  kind: OutputKind,
): Promise<Output | null> {
  const [row] = await executor.executeSql<OutputRow>(
    `${SELECT_OUTPUTS_SQL} AND kind = ?`,
    [noteId, kind],
  );
  return row ? parseOutputRow(row) : null;
}

export class OutputStore {
  constructor(private readonly database: Database) {}

  /** Changes with the note's 'outputs', 'segments' and 'marks' topics. */
  async listOutputs(noteId: string): Promise<Output[]> {
    const rows = await this.database.executeSql<OutputRow>(
      `${SELECT_OUTPUTS_SQL} ORDER BY outputs.rowid`,
      [noteId],
    );
    return rows.map(parseOutputRow);
  }

  findOutput(noteId: string, kind: OutputKind): Promise<Output | null> {
    return selectOutput(this.database, noteId, kind);
  }

  /** Ticks an action item. Has no effect once a new result has replaced it. */
  setItemDone(noteId: string, itemId: string, isDone: boolean): Promise<void> {
    return this.database.runTransaction(
      [['outputs', noteId]],
      async transaction => {
        const output = await selectOutput(transaction, noteId, 'actionItems');
        if (!output?.items.some(item => item.id === itemId)) {
          return;
        }
        const items = output.items.map(item =>
          item.id === itemId ? { ...item, isDone } : item,
        );
        await transaction.executeSql(
          'UPDATE outputs SET items = ? WHERE id = ?',
          [JSON.stringify(items), output.id],
        );
        await updateNoteRow(transaction, noteId, {});
      },
    );
  }
}
