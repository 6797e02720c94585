import type { Migration } from './migration';

/**
 * The app tokenizes, so `terms` holds folded terms separated by spaces.
 * Without secure-delete, FTS5 keeps a deleted row's terms until a merge. With
 * it, a delete seeks each term in every index segment, so the other options
 * keep the segments few and their pages small.
 */
function createIndexTable(name: string, definition: string): string[] {
  return [
    `CREATE VIRTUAL TABLE ${name} USING fts5(${definition}, tokenize = 'ascii')`,
    `INSERT INTO ${name} (${name}, rank) VALUES
      ('secure-delete', 1), ('automerge', 2), ('crisismerge', 4), ('pgsz', 1000)`,
  ];
}

export const searchAndChatMigration: Migration = [
  // src/search/search-rows.ts defines the rowid.
  ...createIndexTable(
    'search_index',
    `terms, outputKind UNINDEXED, outputText UNINDEXED,
     prefix = '1 2 3', columnsize = 0`,
  ),
  `CREATE TABLE chunks (
    chunkKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    segmentStartIndex INTEGER NOT NULL,
    segmentEndIndex INTEGER NOT NULL,
    language TEXT NOT NULL,
    text TEXT NOT NULL
  )`,
  'CREATE INDEX chunks_by_note ON chunks (noteId, segmentEndIndex, segmentStartIndex)',
  'CREATE INDEX chunks_by_language ON chunks (language)',
  // Content terms for retrieval. The rowids are chunkKey and noteKey.
  ...createIndexTable('chunk_index', 'terms'),
  ...createIndexTable('title_index', 'terms'),
  `CREATE TABLE conversations (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE messages (
    messageKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    conversationId TEXT NOT NULL REFERENCES conversations (id) ON DELETE CASCADE,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    kind TEXT NOT NULL CHECK (kind IN ('question', 'answer', 'quote', 'noMatch')),
    text TEXT NOT NULL,
    citations TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  'CREATE INDEX messages_by_conversation ON messages (conversationId)',
];
