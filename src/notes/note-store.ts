/** Reads and writes note records, keeping the search index in step. */
import { AppError } from '../common/app-error';
import { indexTitle, indexTranscript, unindexNote } from '../search/note-index';
import type { Database } from '../storage/database';
import { insertRows, type SqlExecutor } from '../storage/sql-executor';
import {
  insertSegmentRows,
  NOTE_COLUMNS,
  parseNoteRow,
  serializeNoteFields,
  updateNoteRow,
  type NoteFields,
  type NoteRow,
} from './note-rows';
import { parseTitle } from './title';
import type { Note, NoteListItem, NoteStatus, SegmentContent } from './types';

const LIST_ITEM_COLUMNS = `${NOTE_COLUMNS}, coalesce((
  SELECT text FROM segments WHERE noteId = notes.id AND text <> '' ORDER BY [index] LIMIT 1
), '') AS firstLine`;

export async function insertIndexedNote(
  transaction: SqlExecutor,
  note: Note,
  segments: readonly SegmentContent[],
): Promise<void> {
  await insertRows(transaction, 'notes', [serializeNoteFields(note)]);
  await indexTitle(transaction, note.id);
  if (segments.length > 0) {
    await insertSegmentRows(transaction, note.id, 0, segments);
    await indexTranscript(transaction, note.id, 0);
  }
}

export async function deleteIndexedNote(
  transaction: SqlExecutor,
  noteId: string,
): Promise<void> {
  await unindexNote(transaction, noteId);
  await transaction.executeSql('DELETE FROM notes WHERE id = ?', [noteId]);
}

export class NoteStore {
  constructor(private readonly database: Database) {}

  async findNote(noteId: string): Promise<Note | null> {
    const [row] = await this.database.executeSql<NoteRow>(
      `SELECT ${NOTE_COLUMNS} FROM notes WHERE id = ?`,
      [noteId],
    );
    return row ? parseNoteRow(row) : null;
  }

  async getNote(noteId: string): Promise<Note> {
    const note = await this.findNote(noteId);
    if (!note) {
      throw new AppError('error.noteMissing');
    }
    return note;
  }

  /** Newest first. A negative `limit` returns every note. */
  listNotes(limit = -1, offset = 0): Promise<NoteListItem[]> {
    return this.selectListItems(
      'ORDER BY createdAt DESC, noteKey DESC LIMIT ? OFFSET ?',
      [limit, offset],
    );
  }

  /** Newest first. */
  listNotesById(noteIds: readonly string[]): Promise<NoteListItem[]> {
    return this.selectListItems(
      'WHERE id IN (SELECT value FROM json_each(?)) ORDER BY createdAt DESC',
      [JSON.stringify(noteIds)],
    );
  }

  /** Oldest first. */
  listNotesByStatus(statuses: readonly NoteStatus[]): Promise<NoteListItem[]> {
    return this.selectListItems(
      'WHERE status IN (SELECT value FROM json_each(?)) ORDER BY createdAt, noteKey',
      [JSON.stringify(statuses)],
    );
  }

  insertNote(
    note: Note,
    segments: readonly SegmentContent[] = [],
  ): Promise<void> {
    return this.database.runTransaction([['notes']], transaction =>
      insertIndexedNote(transaction, note, segments),
    );
  }

  /** Returns false when the note does not exist. */
  updateNote(
    noteId: string,
    fields: Omit<NoteFields, 'title'>,
  ): Promise<boolean> {
    return this.database.runTransaction([['notes']], transaction =>
      updateNoteRow(transaction, noteId, fields),
    );
  }

  async renameNote(noteId: string, input: string): Promise<void> {
    const title = parseTitle(input);
    await this.database.runErasingTransaction(
      [['notes']],
      async transaction => {
        if (
          !(await updateNoteRow(transaction, noteId, {
            title,
            titleIsAuto: false,
          }))
        ) {
          throw new AppError('error.noteMissing');
        }
        await indexTitle(transaction, noteId);
      },
    );
  }

  /** Has no effect once the user has edited the title. */
  applyAutoTitle(noteId: string, title: string): Promise<void> {
    return this.database.runTransaction([['notes']], async transaction => {
      const updatedRows = await transaction.executeSql(
        'UPDATE notes SET title = ? WHERE id = ? AND titleIsAuto = 1 RETURNING id',
        [title, noteId],
      );
      if (updatedRows.length > 0) {
        await indexTitle(transaction, noteId);
      }
    });
  }

  /** Returns the audio path that the transcribed note no longer references. */
  detachAudio(noteId: string): Promise<string> {
    return this.database.runTransaction([['notes']], async transaction => {
      const [row] = await transaction.executeSql<Pick<Note, 'audioPath'>>(
        "SELECT audioPath FROM notes WHERE id = ? AND status = 'transcribed'",
        [noteId],
      );
      if (!row) {
        throw new AppError('note.error.notTranscribed');
      }
      await updateNoteRow(transaction, noteId, { audioPath: '' });
      return row.audioPath;
    });
  }

  /** Returns the audio paths that the deleted notes referenced. */
  async deleteNotes(noteIds: readonly string[]): Promise<string[]> {
    const rows = await this.database.runErasingTransaction(
      [['notes'], ['messages']],
      async transaction => {
        const audioRows = await transaction.executeSql<Pick<Note, 'audioPath'>>(
          'SELECT audioPath FROM notes WHERE id IN (SELECT value FROM json_each(?))',
          [JSON.stringify(noteIds)],
        );
        for (const noteId of noteIds) {
          await deleteIndexedNote(transaction, noteId);
        }
        return audioRows;
      },
    );
    return rows.map(row => row.audioPath);
  }

  private async selectListItems(
    clauses: string,
    params: readonly (string | number)[],
  ): Promise<NoteListItem[]> {
    const rows = await this.database.executeSql<
      NoteRow & { firstLine: string }
    >(`SELECT ${LIST_ITEM_COLUMNS} FROM notes ${clauses}`, params);
    return rows.map(row => ({
      ...parseNoteRow(row),
      firstLine: row.firstLine,
    }));
  }
}
