import type { Migration } from './migration';

export const searchAndChatMigration: Migration = [
  `CREATE TABLE chunks (
    chunkKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    segmentStartIndex INTEGER NOT NULL,
    segmentEndIndex INTEGER NOT NULL,
    text TEXT NOT NULL
  )`,
  "CREATE VIRTUAL TABLE note_index USING fts5(terms, tokenize = 'ascii')",
  'CREATE INDEX chunks_by_note ON chunks (noteId, segmentStartIndex)',
  `CREATE TABLE conversations (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE messages (
    id TEXT PRIMARY KEY NOT NULL,
    conversationId TEXT NOT NULL REFERENCES conversations (id) ON DELETE CASCADE,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    text TEXT NOT NULL,
    citations TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  'CREATE INDEX messages_by_conversation ON messages (conversationId, createdAt)',
];
