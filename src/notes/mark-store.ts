/** Audio positions that the user marked while recording or listening. */
import type { Database } from '../storage/database';
import { updateNoteRow } from './note-rows';

export class MarkStore {
  constructor(private readonly database: Database) {}

  /** Returns ascending positions in milliseconds. */
  async listMarks(noteId: string): Promise<number[]> {
    const rows = await this.database.executeSql<{ positionMs: number }>(
      'SELECT positionMs FROM marks WHERE noteId = ? ORDER BY positionMs',
      [noteId],
    );
    return rows.map(row => row.positionMs);
  }

  addMark(noteId: string, positionMs: number): Promise<void> {
    return this.changeMark(
      'INSERT OR IGNORE INTO marks (noteId, positionMs) VALUES (?, ?)',
      noteId,
      Math.round(positionMs),
    );
  }

  removeMark(noteId: string, positionMs: number): Promise<void> {
    return this.changeMark(
      'DELETE FROM marks WHERE noteId = ? AND positionMs = ?',
      noteId,
      positionMs,
    );
  }

  private changeMark(
    sql: string,
    noteId: string,
    positionMs: number,
  ): Promise<void> {
    return this.database.runTransaction(
      [['marks', noteId]],
      async transaction => {
        await transaction.executeSql(sql, [noteId, positionMs]);
        await updateNoteRow(transaction, noteId, {});
      },
    );
  }
}
