import type { ErrorHandler } from '../common/app-error';
import type { Device } from '../device/device';
import type { SettingsStore } from '../settings/settings-store';
import type { Database } from '../storage/database';

export interface BackupConfig {
  device: Pick<
    Device,
    'archiver' | 'fileSystem' | 'binaryFiles' | 'filePicker' | 'backgroundTasks'
  >;
  database: Database;
  settings: SettingsStore;
  /** Resolves once nothing reads or writes the note, which is then replaced. */
  cancelNoteWork(noteId: string): Promise<void>;
  /** Resolves once no cleanup can remove audio that has no note yet. */
  waitForAudioCleanup?(): Promise<void>;
  onError: ErrorHandler;
}

export type BackupPhase =
  | 'idle'
  // Backup
  | 'collecting'
  | 'encrypting'
  | 'saving'
  // Restore
  | 'opening'
  | 'decrypting'
  | 'verifying'
  | 'restoring';

export interface BackupSummary {
  noteCount: number;
  conversationCount: number;
  /** Notes whose audio file was not on the disk. Their text is included. */
  missingAudioCount: number;
  sizeBytes: number;
}

export interface PreferencesSummary {
  addedTermCount: number;
  /** Terms that did not fit within the dictionary's limit. */
  omittedTermCount: number;
  addedPromptCount: number;
}

export interface RestoreSummary extends PreferencesSummary {
  addedNoteCount: number;
  /** Notes that the backup held in a newer version. */
  updatedNoteCount: number;
  /** Notes that were already here, in the same or a newer version. */
  keptNoteCount: number;
  /** Conversations that were added or that gained messages. */
  conversationCount: number;
}
