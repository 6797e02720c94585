/** The transcription queue is the notes table, read by status. */
import { getText } from '../i18n/text';
import { NOTE_COLUMNS, parseNoteRow, type NoteRow } from '../notes/note-rows';
import type { Note } from '../notes/types';
import type { Database } from '../storage/database';

const MAX_ATTEMPT_COUNT = 3;

export class QueueStore {
  constructor(private readonly database: Database) {}

  /** Fails a note that has ended the process repeatedly without progress. */
  async recoverInterruptedNotes(): Promise<void> {
    await this.database.runTransaction([['notes']], async transaction => {
      await transaction.executeSql(
        `UPDATE notes SET status = 'failed', errorMessage = ?
         WHERE status = 'transcribing' AND attemptCount >= ?`,
        [getText('transcription.error.crashed'), MAX_ATTEMPT_COUNT],
      );
      await transaction.executeSql(
        "UPDATE notes SET status = 'saved' WHERE status = 'transcribing'",
      );
    });
  }

  /** Takes `preferredNoteId` if it is waiting, and otherwise the oldest note. */
  async claimNextNote(preferredNoteId: string | null): Promise<Note | null> {
    const [row] = await this.database.runTransaction([['notes']], transaction =>
      transaction.executeSql<NoteRow>(
        `UPDATE notes SET status = 'transcribing', attemptCount = attemptCount + 1
         WHERE id = (
           SELECT id FROM notes WHERE status = 'saved'
           ORDER BY id IS ? DESC, createdAt, noteKey LIMIT 1
         ) RETURNING ${NOTE_COLUMNS}`,
        [preferredNoteId],
      ),
    );
    return row ? parseNoteRow(row) : null;
  }

  /** Has no effect unless the note has `currentStatus`. */
  async requeueNote(
    noteId: string,
    currentStatus: 'failed' | 'transcribing',
  ): Promise<void> {
    await this.database.runTransaction([['notes']], transaction =>
      transaction.executeSql(
        `UPDATE notes SET status = 'saved', errorMessage = NULL, attemptCount = 0
         WHERE id = ? AND status = ?`,
        [noteId, currentStatus],
      ),
    );
  }
}
