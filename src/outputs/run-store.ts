/** An output's status changes. Only `saveResult` touches its content. */
import { createId, getTimestamp } from '../common/records';
import type { SqlValue } from '../device/sql';
import { updateNoteRow } from '../notes/note-rows';
import { indexOutputs } from '../search/note-index';
import type { Database } from '../storage/database';
import { carryOverTicks } from './item-matching';
import { selectOutput } from './output-store';
import { consumeSteps, type RunScope } from './step-cache';
import type { OutputContent, OutputKind } from './types';

export interface OutputTarget {
  noteId: string;
  kind: OutputKind;
}

export interface RunCounts {
  requestCount: number;
  /** Runs that started since the request, or since a step was last saved. */
  attemptCount: number;
}

export interface RunResult extends RunScope {
  content: OutputContent;
  language: string;
  markPositions: readonly number[];
}

const IS_UNFINISHED = "status IN ('pending', 'generating')";

export class RunStore {
  constructor(private readonly database: Database) {}

  listUnfinished(): Promise<OutputTarget[]> {
    return this.database.executeSql<OutputTarget>(
      `SELECT noteId, kind FROM outputs WHERE ${IS_UNFINISHED} ORDER BY rowid`,
    );
  }

  /** Records a new request, which a relaunch resumes. */
  async markRequested({ noteId, kind }: OutputTarget): Promise<void> {
    await this.database.runTransaction([['outputs', noteId]], transaction =>
      transaction.executeSql(
        `INSERT INTO outputs (id, noteId, kind, text, status, createdAt)
         SELECT ?, id, ?, '', 'pending', ? FROM notes WHERE id = ?
         ON CONFLICT (noteId, kind) DO UPDATE SET status = 'pending',
           errorMessage = NULL, attemptCount = 0, requestCount = requestCount + 1`,
        [createId(), kind, getTimestamp(), noteId],
      ),
    );
  }

  /** Returns null when the output is finished or was deleted. */
  recordAttempt(target: OutputTarget): Promise<RunCounts | null> {
    return this.updateUnfinished(
      target,
      "status = 'pending', attemptCount = attemptCount + 1",
    );
  }

  async markStatus(
    target: OutputTarget,
    status: 'pending' | 'generating',
  ): Promise<void> {
    await this.updateUnfinished(target, 'status = ?', [status]);
  }

  async markFailed(target: OutputTarget, errorMessage: string): Promise<void> {
    await this.updateUnfinished(target, "status = 'failed', errorMessage = ?", [
      errorMessage,
    ]);
  }

  /** Returns the output to its earlier result, or deletes it if it has none. */
  withdrawRequest({ noteId, kind }: OutputTarget): Promise<void> {
    const condition = `noteId = ? AND kind = ? AND ${IS_UNFINISHED}`;
    return this.database.runTransaction(
      [['outputs', noteId]],
      async transaction => {
        await transaction.executeSql(
          `DELETE FROM outputs WHERE ${condition} AND transcriptRevision IS NULL`,
          [noteId, kind],
        );
        await transaction.executeSql(
          `UPDATE outputs SET status = 'done' WHERE ${condition}`,
          [noteId, kind],
        );
      },
    );
  }

  /** Reads the ticks in the same transaction, so one set during the run is kept. */
  saveResult(result: RunResult): Promise<void> {
    const { noteId, kind, content, language } = result;
    return this.database.runTransaction(
      [['outputs', noteId]],
      async transaction => {
        const previous = await selectOutput(transaction, noteId, kind);
        if (!previous) {
          return;
        }
        const items = carryOverTicks(previous.items, content.items, language);
        await transaction.executeSql(
          `UPDATE outputs SET status = 'done', text = ?, items = ?, pieces = ?,
           transcriptRevision = ?, markPositions = ?, createdAt = ? WHERE id = ?`,
          [
            content.text,
            JSON.stringify(items),
            JSON.stringify(content.pieces),
            result.transcriptRevision,
            JSON.stringify(result.markPositions),
            getTimestamp(),
            previous.id,
          ],
        );
        await consumeSteps(transaction, result);
        await indexOutputs(transaction, noteId);
        await updateNoteRow(transaction, noteId, {});
      },
    );
  }

  private async updateUnfinished(
    { noteId, kind }: OutputTarget,
    assignments: string,
    params: readonly SqlValue[] = [],
  ): Promise<RunCounts | null> {
    const [counts] = await this.database.runTransaction(
      [['outputs', noteId]],
      transaction =>
        transaction.executeSql<RunCounts>(
          `UPDATE outputs SET ${assignments}
           WHERE noteId = ? AND kind = ? AND ${IS_UNFINISHED}
           RETURNING requestCount, attemptCount`,
          [...params, noteId, kind],
        ),
    );
    return counts ?? null;
  }
}
