import type { Migration } from './migration';

export const outputsMigration: Migration = [
  // `items`, `pieces` and `markPositions` are JSON arrays. `transcriptRevision`
  // and `markPositions` record the result's inputs. The revision is NULL until
  // a run has succeeded.
  `CREATE TABLE outputs (
    id TEXT PRIMARY KEY NOT NULL,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    text TEXT NOT NULL,
    status TEXT NOT NULL CHECK (
      status IN ('pending', 'generating', 'done', 'failed')
    ),
    createdAt TEXT NOT NULL,
    items TEXT NOT NULL DEFAULT '[]',
    pieces TEXT NOT NULL DEFAULT '[]',
    transcriptRevision INTEGER,
    markPositions TEXT NOT NULL DEFAULT '[]',
    errorMessage TEXT,
    requestCount INTEGER NOT NULL DEFAULT 1,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    UNIQUE (noteId, kind)
  )`,
  'CREATE INDEX outputs_by_status ON outputs (status)',
  // A cache of usable model responses. Backups can omit it.
  `CREATE TABLE output_steps (
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    promptHash TEXT NOT NULL,
    transcriptRevision INTEGER NOT NULL,
    text TEXT NOT NULL,
    finishReason TEXT NOT NULL,
    isConsumed INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (noteId, kind, promptHash)
  )`,
];
