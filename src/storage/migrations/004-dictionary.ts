import type { Migration } from './migration';

export const dictionaryMigration: Migration = [
  // SQLite's NOCASE folds ASCII only, so the app computes `uniqueKey`.
  `CREATE TABLE dictionary_terms (
    id TEXT PRIMARY KEY NOT NULL,
    term TEXT NOT NULL,
    uniqueKey TEXT NOT NULL UNIQUE,
    soundsLike TEXT,
    createdAt TEXT NOT NULL
  )`,
];
