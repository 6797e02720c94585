/** Conversion between note records and their table rows. */
import { createId, getTimestamp } from '../common/records';
import type { SqlValue } from '../device/sql';
import { insertRows, type SqlExecutor } from '../storage/sql-executor';
import type { Note, SegmentContent } from './types';

export const NOTE_COLUMNS = `id, title, titleIsAuto, createdAt, durationSec, source,
  mode, audioPath, language, status, errorMessage, updatedAt, requestedLanguage,
  transcribedMs, transcriptRevision, isTranscriptEdited`;

export interface NoteRow extends Omit<
  Note,
  'titleIsAuto' | 'isTranscriptEdited'
> {
  titleIsAuto: number;
  isTranscriptEdited: number;
}

export type NoteFields = Partial<Omit<Note, 'id'>> & {
  /** Transcription attempts that started since a window was last saved. */
  attemptCount?: number;
};

export function buildNote(
  fields: Pick<Note, 'title' | 'source' | 'status'> & Partial<Note>,
): Note {
  const now = getTimestamp();
  return {
    id: createId(),
    titleIsAuto: true,
    createdAt: now,
    durationSec: 0,
    mode: 'quick',
    audioPath: '',
    language: null,
    errorMessage: null,
    updatedAt: now,
    requestedLanguage: null,
    transcribedMs: 0,
    transcriptRevision: 0,
    isTranscriptEdited: false,
    ...fields,
  };
}

export function parseNoteRow(row: NoteRow): Note {
  return {
    ...row,
    titleIsAuto: row.titleIsAuto === 1,
    isTranscriptEdited: row.isTranscriptEdited === 1,
  };
}

export function serializeNoteFields(
  fields: NoteFields,
): Record<string, SqlValue> {
  return Object.fromEntries(
    Object.entries(fields).map(([column, value]) => [
      column,
      typeof value === 'boolean' ? Number(value) : value,
    ]),
  );
}

/** Also sets `updatedAt`. Returns false when the note does not exist. */
export async function updateNoteRow(
  executor: SqlExecutor,
  noteId: string,
  fields: NoteFields,
): Promise<boolean> {
  const values = serializeNoteFields({ updatedAt: getTimestamp(), ...fields });
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  const rows = await executor.executeSql(
    `UPDATE notes SET ${assignments.join(', ')} WHERE id = ? RETURNING id`,
    [...Object.values(values), noteId],
  );
  return rows.length > 0;
}

export function insertSegmentRows(
  executor: SqlExecutor,
  noteId: string,
  firstIndex: number,
  segments: readonly SegmentContent[],
): Promise<void> {
  return insertRows(
    executor,
    'segments',
    segments.map(({ startMs, endMs, text, language }, offset) => ({
      id: createId(),
      noteId,
      index: firstIndex + offset,
      startMs,
      endMs,
      text,
      language,
    })),
  );
}
