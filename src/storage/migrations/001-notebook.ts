import type { Migration } from './migration';

export const notebookMigration: Migration = [
  `CREATE TABLE notes (
    noteKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    titleIsAuto INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    durationSec REAL NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('record', 'import')),
    mode TEXT NOT NULL CHECK (mode IN ('quick', 'meeting')),
    audioPath TEXT NOT NULL,
    language TEXT,
    status TEXT NOT NULL CHECK (
      status IN ('recording', 'saved', 'transcribing', 'transcribed', 'failed')
    ),
    errorMessage TEXT,
    updatedAt TEXT NOT NULL,
    requestedLanguage TEXT,
    transcribedMs INTEGER NOT NULL DEFAULT 0,
    transcriptRevision INTEGER NOT NULL DEFAULT 0,
    isTranscriptEdited INTEGER NOT NULL DEFAULT 0,
    attemptCount INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX notes_by_date ON notes (createdAt)',
  'CREATE INDEX notes_by_status ON notes (status, createdAt)',
  `CREATE TABLE segments (
    id TEXT NOT NULL,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    [index] INTEGER NOT NULL,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL,
    text TEXT NOT NULL,
    language TEXT,
    PRIMARY KEY (noteId, [index])
  ) WITHOUT ROWID`,
  `CREATE TABLE model_assets (
    kind TEXT NOT NULL CHECK (kind IN ('llm', 'stt')),
    fileName TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    downloadedBytes INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (
      state IN ('absent', 'downloading', 'paused', 'verifying', 'ready', 'corrupt')
    )
  )`,
];
