/**
 * Saved model responses of one run. They let it resume after a crash, a failure
 * or Stop, and let all kinds share the lists made for each chunk.
 */
import { v5 as hashName } from 'uuid';
import type { Database } from '../storage/database';
import type { SqlExecutor } from '../storage/sql-executor';
import type { ModelResponse } from './response-parser';
import type { ListKind, OutputKind } from './types';

export interface RunScope {
  noteId: string;
  kind: OutputKind;
  transcriptRevision: number;
}

export interface StepKey {
  userMessage: string;
  /** The kind that owns a step which other kinds also use. */
  sharedKind?: ListKind;
}

/** Makes the next run of the kind start afresh. Other kinds keep its lists. */
export async function consumeSteps(
  transaction: SqlExecutor,
  { noteId, kind, transcriptRevision }: RunScope,
): Promise<void> {
  await transaction.executeSql(
    'UPDATE output_steps SET isConsumed = 1 WHERE noteId = ? AND kind = ?',
    [noteId, kind],
  );
  await transaction.executeSql(
    `DELETE FROM output_steps WHERE noteId = ? AND (transcriptRevision <> ?
     OR (isConsumed AND kind NOT IN ('keyPoints', 'actionItems')))`,
    [noteId, transcriptRevision],
  );
}

export class StepCache {
  constructor(
    private readonly database: Database,
    private readonly scope: RunScope,
  ) {}

  async findResponse(key: StepKey): Promise<ModelResponse | null> {
    const [response] = await this.database.executeSql<ModelResponse>(
      `SELECT text, finishReason FROM output_steps
       WHERE noteId = ? AND kind = ? AND promptHash = ?
       AND NOT (isConsumed AND kind = ?)`,
      [...this.getPrimaryKey(key), this.scope.kind],
    );
    return response ?? null;
  }

  /** Also resets the output's attempt count, since the run has advanced. */
  saveResponse(key: StepKey, response: ModelResponse): Promise<void> {
    const { noteId, kind, transcriptRevision } = this.scope;
    return this.database.runTransaction([], async transaction => {
      const outputRows = await transaction.executeSql(
        'UPDATE outputs SET attemptCount = 0 WHERE noteId = ? AND kind = ? RETURNING id',
        [noteId, kind],
      );
      if (outputRows.length > 0) {
        await transaction.executeSql(
          `INSERT OR REPLACE INTO output_steps
           (noteId, kind, promptHash, transcriptRevision, text, finishReason)
           VALUES (?, ?, ?, ?, ?, ?)`,
          [
            ...this.getPrimaryKey(key),
            transcriptRevision,
            response.text,
            response.finishReason,
          ],
        );
      }
    });
  }

  private getPrimaryKey({ userMessage, sharedKind }: StepKey): string[] {
    // JSON escapes lone surrogates, on which the hash function throws.
    const promptHash = hashName(JSON.stringify(userMessage), hashName.URL);
    return [this.scope.noteId, sharedKind ?? this.scope.kind, promptHash];
  }
}
