/** Merges a verified archive into the notebook, one transaction for each record. */
import { AUDIO_DIRECTORY, resolveDataPath } from '../audio/audio-paths';
import { createId } from '../common/records';
import {
  CONVERSATION_FILE_SUFFIX,
  listFileNames,
  NOTE_FILE_SUFFIX,
  PREFERENCES_FILE_NAME,
} from './backup-format';
import { BackupReader } from './backup-reader';
import { mergeConversationRecord } from './conversation-records';
import { mergeNoteRecord } from './note-records';
import type { OperationProgress } from './operation-progress';
import { mergePreferencesRecord } from './preferences-records';
import {
  conversationRecordSchema,
  noteRecordSchema,
  preferencesRecordSchema,
} from './record-schemas';
import type { BackupConfig, RestoreSummary } from './types';

type NoteCounts = Pick<
  RestoreSummary,
  'addedNoteCount' | 'updatedNoteCount' | 'keptNoteCount'
>;

export class BackupRestorer {
  private readonly stagingDirectory: string;

  constructor(
    private readonly config: BackupConfig,
    private readonly progress: OperationProgress,
  ) {
    // The system purges the cache when storage runs low, as it may during a
    // restore. Launch cleanup also covers the audio directory after a crash.
    this.stagingDirectory = resolveDataPath(
      config.device.fileSystem,
      `${AUDIO_DIRECTORY}/restore-${createId()}`,
    );
  }

  async restoreBackup(
    archivePath: string,
    passphrase: string,
  ): Promise<RestoreSummary> {
    const { device } = this.config;
    const reader = new BackupReader(
      device,
      { archivePath, passphrase, outputDirectory: this.stagingDirectory },
      this.progress,
    );
    try {
      await device.fileSystem.createDirectory(this.stagingDirectory);
      const manifest = await reader.extractBackup();
      const preferences = await reader.readRecord(
        PREFERENCES_FILE_NAME,
        preferencesRecordSchema,
      );
      // Outputs refer to prompts and citations to notes, hence this order.
      return {
        ...(await mergePreferencesRecord(this.config, preferences)),
        ...(await this.mergeNotes(
          reader,
          listFileNames(manifest, NOTE_FILE_SUFFIX),
        )),
        conversationCount: await this.mergeConversations(
          reader,
          listFileNames(manifest, CONVERSATION_FILE_SUFFIX),
        ),
      };
    } finally {
      // One event for everything keeps screens from reloading after each note.
      this.config.database.changes.emitEvent(null);
      await device.fileSystem.removePath(this.stagingDirectory);
    }
  }

  private async mergeNotes(
    reader: BackupReader,
    fileNames: readonly string[],
  ): Promise<NoteCounts> {
    const counts = { added: 0, updated: 0, kept: 0 };
    for (const name of this.progress.trackItems('restoring', fileNames)) {
      const record = await reader.readRecord(name, noteRecordSchema);
      const result = await mergeNoteRecord(
        this.config,
        record,
        this.stagingDirectory,
      );
      counts[result] += 1;
    }
    await this.config.database.purgeDeletedData();
    return {
      addedNoteCount: counts.added,
      updatedNoteCount: counts.updated,
      keptNoteCount: counts.kept,
    };
  }

  private async mergeConversations(
    reader: BackupReader,
    fileNames: readonly string[],
  ): Promise<number> {
    let changedCount = 0;
    for (const name of fileNames) {
      const record = await reader.readRecord(name, conversationRecordSchema);
      const isChanged = await this.config.database.runTransaction(
        [],
        transaction => mergeConversationRecord(transaction, record),
      );
      changedCount += Number(isChanged);
    }
    return changedCount;
  }
}
