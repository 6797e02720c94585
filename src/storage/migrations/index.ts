import { notebookMigration } from './001-notebook';
import { outputsMigration } from './002-outputs';
import { searchAndChatMigration } from './003-search-and-chat';
import { dictionaryMigration } from './004-dictionary';
import { marksAndPromptsMigration } from './005-marks-and-prompts';
import type { Migration } from './migration';

/** Append only. `PRAGMA user_version` counts the migrations already applied. */
export const MIGRATIONS: readonly Migration[] = [
  notebookMigration,
  outputsMigration,
  searchAndChatMigration,
  dictionaryMigration,
  marksAndPromptsMigration,
];
