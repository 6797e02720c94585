/** Reads a whole note from the database, and merges one into it. */
import { buildAudioPath, resolveDataPath } from '../audio/audio-paths';
import { NOTE_COLUMNS, parseNoteRow, type NoteRow } from '../notes/note-rows';
import { deleteIndexedNote, insertIndexedNote } from '../notes/note-store';
import { indexOutputs, indexTranscript } from '../search/note-index';
import { insertRows, type SqlExecutor } from '../storage/sql-executor';
import { noteRecordSchema, type NoteRecord } from './record-schemas';
import type { BackupConfig } from './types';

export type NoteMergeResult = 'added' | 'updated' | 'kept';

type OutputRow = Record<
  'status' | 'items' | 'pieces' | 'markPositions',
  string
>;

export function getAudioFileName({
  note,
  audioExtension,
}: NoteRecord): string | null {
  return audioExtension && `${note.id}.${audioExtension}`;
}

/** Returns the value for `Note.audioPath`. */
export function getAudioPath({ note, audioExtension }: NoteRecord): string {
  return audioExtension ? buildAudioPath(note.id, audioExtension) : '';
}

async function findNoteRow(
  executor: SqlExecutor,
  noteId: string,
): Promise<NoteRow | undefined> {
  const [row] = await executor.executeSql<NoteRow>(
    `SELECT ${NOTE_COLUMNS} FROM notes WHERE id = ?`,
    [noteId],
  );
  return row;
}

/** An unfinished run is left out, and any earlier result of it is kept. */
async function readOutputs(
  transaction: SqlExecutor,
  noteId: string,
): Promise<unknown[]> {
  const rows = await transaction.executeSql<OutputRow>(
    `SELECT * FROM outputs WHERE noteId = ?
     AND (status IN ('done', 'failed') OR transcriptRevision IS NOT NULL) ORDER BY rowid`,
    [noteId],
  );
  return rows.map(row => ({
    ...row,
    status: row.status === 'failed' ? 'failed' : 'done',
    items: JSON.parse(row.items),
    pieces: JSON.parse(row.pieces),
    markPositions: JSON.parse(row.markPositions),
  }));
}

/** Returns null when the note is being recorded or was deleted. */
export async function readNoteRecord(
  transaction: SqlExecutor,
  noteId: string,
): Promise<NoteRecord | null> {
  const row = await findNoteRow(transaction, noteId);
  if (!row || row.status === 'recording') {
    return null;
  }
  const marks = await transaction.executeSql<{ positionMs: number }>(
    'SELECT positionMs FROM marks WHERE noteId = ? ORDER BY positionMs',
    [noteId],
  );
  return noteRecordSchema.parse({
    note: {
      ...parseNoteRow(row),
      status: row.status === 'transcribing' ? 'saved' : row.status,
    },
    audioExtension: row.audioPath.split('.').at(-1) || null,
    segments: await transaction.executeSql(
      'SELECT * FROM segments WHERE noteId = ? ORDER BY [index]',
      [noteId],
    ),
    marks: marks.map(mark => mark.positionMs),
    outputs: await readOutputs(transaction, noteId),
  });
}

async function insertNoteRecord(
  transaction: SqlExecutor,
  { note, segments, marks, outputs }: NoteRecord,
  audioPath: string,
): Promise<void> {
  const noteId = note.id;
  await insertIndexedNote(transaction, { ...note, audioPath }, []);
  await insertRows(
    transaction,
    'segments',
    segments.map((segment, index) => ({ ...segment, noteId, index })),
  );
  await insertRows(
    transaction,
    'marks',
    marks.map(positionMs => ({ noteId, positionMs })),
  );
  await insertRows(
    transaction,
    'outputs',
    outputs.map(output => ({
      ...output,
      noteId,
      items: JSON.stringify(output.items),
      pieces: JSON.stringify(output.pieces),
      markPositions: JSON.stringify(output.markPositions),
    })),
  );
  await indexTranscript(transaction, noteId, 0);
  await indexOutputs(transaction, noteId);
}

/** After a crash before the commit, launch cleanup removes the moved file. */
async function moveAudioFile(
  { device }: BackupConfig,
  record: NoteRecord,
  stagingDirectory: string,
): Promise<string> {
  const audioPath = getAudioPath(record);
  if (audioPath !== '') {
    const stagedPath = `${stagingDirectory}/${getAudioFileName(record)}`;
    await device.binaryFiles.syncFile(stagedPath);
    await device.binaryFiles.renameFile(
      stagedPath,
      resolveDataPath(device.fileSystem, audioPath),
    );
  }
  return audioPath;
}

function isUpToDate(
  localRow: NoteRow | undefined,
  { note }: NoteRecord,
): boolean {
  return (
    localRow !== undefined &&
    Date.parse(localRow.updatedAt) >= Date.parse(note.updatedAt)
  );
}

/** Adds the note, or replaces an older version of it. Emits no change event. */
export async function mergeNoteRecord(
  config: BackupConfig,
  record: NoteRecord,
  stagingDirectory: string,
): Promise<NoteMergeResult> {
  const noteId = record.note.id;
  const initialRow = await findNoteRow(config.database, noteId);
  if (initialRow && !isUpToDate(initialRow, record)) {
    await config.cancelNoteWork(noteId);
  }
  return config.database.runTransaction([], async transaction => {
    // The user may have edited the note while its work was being cancelled.
    const localRow = await findNoteRow(transaction, noteId);
    if (isUpToDate(localRow, record)) {
      return 'kept';
    }
    // A note's sound never changes, so a local file of it is always kept.
    const audioPath =
      localRow?.audioPath ||
      (await moveAudioFile(config, record, stagingDirectory));
    await deleteIndexedNote(transaction, noteId);
    await insertNoteRecord(transaction, record, audioPath);
    return localRow ? 'updated' : 'added';
  });
}
