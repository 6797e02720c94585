/** A note's segments. Each change updates the index in the same transaction. */
import { indexEditedSegments, indexTranscript } from '../search/note-index';
import type { ChangeKey, Database } from '../storage/database';
import { insertSegmentRows, updateNoteRow } from './note-rows';
import type { Segment, SegmentContent } from './types';

export type SegmentEdit = Pick<Segment, 'index' | 'text'>;

const INCREMENT_REVISION_SQL =
  'UPDATE notes SET transcriptRevision = transcriptRevision + 1 WHERE id = ?';

function getChangeKeys(noteId: string): ChangeKey[] {
  return [['notes'], ['segments', noteId]];
}

export class TranscriptStore {
  constructor(private readonly database: Database) {}

  listSegments(noteId: string): Promise<Segment[]> {
    return this.database.executeSql<Segment>(
      'SELECT * FROM segments WHERE noteId = ? ORDER BY [index]',
      [noteId],
    );
  }

  async findLastSegment(noteId: string): Promise<Segment | null> {
    const [segment] = await this.database.executeSql<Segment>(
      'SELECT * FROM segments WHERE noteId = ? ORDER BY [index] DESC LIMIT 1',
      [noteId],
    );
    return segment ?? null;
  }

  async findDominantLanguage(noteId: string): Promise<string | null> {
    const [row] = await this.database.executeSql<Pick<Segment, 'language'>>(
      `SELECT language FROM segments WHERE noteId = ?
       GROUP BY language ORDER BY sum(endMs - startMs) DESC LIMIT 1`,
      [noteId],
    );
    return row?.language ?? null;
  }

  /** Saves segments with the resume position, so a crash cannot repeat them. */
  appendWindow(
    noteId: string,
    segments: readonly SegmentContent[],
    transcribedMs: number,
  ): Promise<void> {
    return this.database.runTransaction(
      getChangeKeys(noteId),
      async transaction => {
        const noteExists = await updateNoteRow(transaction, noteId, {
          transcribedMs,
          attemptCount: 0,
        });
        if (!noteExists || segments.length === 0) {
          return;
        }
        const [row] = await transaction.executeSql<{
          lastIndex: number | null;
        }>('SELECT max([index]) AS lastIndex FROM segments WHERE noteId = ?', [
          noteId,
        ]);
        const firstIndex = (row?.lastIndex ?? -1) + 1;
        await insertSegmentRows(transaction, noteId, firstIndex, segments);
        await indexTranscript(transaction, noteId, firstIndex);
      },
    );
  }

  /** Changes text only. Times and indexes stay, so citations stay valid. */
  editSegments(noteId: string, edits: readonly SegmentEdit[]): Promise<void> {
    return this.database.runErasingTransaction(
      getChangeKeys(noteId),
      async transaction => {
        for (const edit of edits) {
          await transaction.executeSql(
            'UPDATE segments SET text = ? WHERE noteId = ? AND [index] = ?',
            [edit.text.trim(), noteId, edit.index],
          );
        }
        await updateNoteRow(transaction, noteId, { isTranscriptEdited: true });
        await transaction.executeSql(INCREMENT_REVISION_SQL, [noteId]);
        await indexEditedSegments(
          transaction,
          noteId,
          edits.map(edit => edit.index),
        );
      },
    );
  }

  /** Deletes the transcript and returns the note to the transcription queue. */
  resetTranscript(noteId: string, requestedLanguage: string): Promise<void> {
    return this.database.runErasingTransaction(
      getChangeKeys(noteId),
      async transaction => {
        await transaction.executeSql('DELETE FROM segments WHERE noteId = ?', [
          noteId,
        ]);
        await updateNoteRow(transaction, noteId, {
          status: 'saved',
          errorMessage: null,
          requestedLanguage,
          transcribedMs: 0,
          attemptCount: 0,
          isTranscriptEdited: false,
        });
        await transaction.executeSql(INCREMENT_REVISION_SQL, [noteId]);
        await indexTranscript(transaction, noteId, 0);
      },
    );
  }
}
