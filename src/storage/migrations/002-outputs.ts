import type { Migration } from './migration';

export const outputsMigration: Migration = [
  `CREATE TABLE outputs (
    id TEXT PRIMARY KEY NOT NULL,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    text TEXT NOT NULL,
    status TEXT NOT NULL CHECK (
      status IN ('pending', 'generating', 'done', 'failed')
    ),
    createdAt TEXT NOT NULL,
    UNIQUE (noteId, kind)
  )`,
];
