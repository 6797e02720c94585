import type { Migration } from './migration';

export const marksAndPromptsMigration: Migration = [
  `CREATE TABLE marks (
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    positionMs INTEGER NOT NULL,
    PRIMARY KEY (noteId, positionMs)
  ) WITHOUT ROWID`,
  `CREATE TABLE custom_prompts (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    instruction TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  // A cache: `levels` is a JSON array that can be recomputed from the audio.
  `CREATE TABLE waveforms (
    noteId TEXT PRIMARY KEY NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    levels TEXT NOT NULL
  )`,
  `CREATE INDEX uncompressed_recordings ON notes (createdAt)
    WHERE status = 'transcribed' AND source = 'record' AND audioPath GLOB '*.wav'`,
];
