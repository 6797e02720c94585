/** Writes one archive. Text is staged a note at a time, and audio is read in place. */
import { resolveDataPath } from '../audio/audio-paths';
import { ConversationStore } from '../chat/conversation-store';
import { AbortError } from '../common/abort';
import { AppError } from '../common/app-error';
import { createId, getTimestamp } from '../common/records';
import { renderMarkdown } from '../export/markdown-renderer';
import type { CustomPrompt } from '../outputs/types';
import { assertFreeSpace } from '../storage/free-space';
import {
  CONVERSATION_FILE_SUFFIX,
  FORMAT_NAME,
  FORMAT_VERSION,
  listFileNames,
  MANIFEST_FILE_NAME,
  matchesManifest,
  NOTE_FILE_SUFFIX,
  PREFERENCES_FILE_NAME,
  type Manifest,
} from './backup-format';
import { readConversationRecord } from './conversation-records';
import { getAudioPath, readNoteRecord } from './note-records';
import type { OperationProgress } from './operation-progress';
import { readPreferencesRecord } from './preferences-records';
import type { NoteRecord } from './record-schemas';
import type { BackupConfig, BackupSummary } from './types';

/** An upper bound for an entry's two headers, salt and authentication code. */
const ENTRY_OVERHEAD_BYTES = 512;

function renderRecordMarkdown(
  record: NoteRecord,
  customPrompts: readonly CustomPrompt[],
): string {
  return renderMarkdown({
    ...record,
    customPrompts,
    note: { ...record.note, audioPath: getAudioPath(record) },
    outputs: record.outputs.map(output => ({
      ...output,
      noteId: record.note.id,
      hasResult: output.transcriptRevision !== null,
      isOutdated: output.transcriptRevision !== record.note.transcriptRevision,
    })),
  });
}

export class BackupWriter {
  private readonly stagingDirectory: string;
  private readonly sourcePaths: string[] = [];
  private readonly manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: getTimestamp(),
    files: [],
  };
  private missingAudioCount = 0;

  constructor(
    private readonly config: BackupConfig,
    private readonly progress: OperationProgress,
  ) {
    this.stagingDirectory = `${config.device.fileSystem.cacheDirectory}/backup-${createId()}`;
  }

  /** Replaces `destinationPath` only once the new archive is complete. */
  async writeBackup(
    destinationPath: string,
    passphrase: string,
  ): Promise<BackupSummary> {
    const { fileSystem, binaryFiles } = this.config.device;
    const partialPath = `${destinationPath}.partial`;
    try {
      await fileSystem.removePath(partialPath);
      await fileSystem.createDirectory(this.stagingDirectory);
      await this.stageNotebook();
      await this.writeArchive(partialPath, passphrase);
      await binaryFiles.syncFile(partialPath);
      await binaryFiles.renameFile(partialPath, destinationPath);
    } catch (error) {
      // The libraries have no error code for a full disk.
      if (!(error instanceof AppError || error instanceof AbortError)) {
        await assertFreeSpace(fileSystem, 0);
      }
      throw error;
    } finally {
      await fileSystem.removePath(this.stagingDirectory);
      await fileSystem.removePath(partialPath);
    }
    return {
      noteCount: listFileNames(this.manifest, NOTE_FILE_SUFFIX).length,
      conversationCount: listFileNames(this.manifest, CONVERSATION_FILE_SUFFIX)
        .length,
      missingAudioCount: this.missingAudioCount,
      sizeBytes: (await fileSystem.getFileSize(destinationPath)) ?? 0,
    };
  }

  private async stageNotebook(): Promise<void> {
    const preferences = await readPreferencesRecord(this.config);
    await this.stageText(PREFERENCES_FILE_NAME, JSON.stringify(preferences));
    // Conversations go first, so that every note they cite is listed below.
    await this.stageConversations();
    const notes = await this.config.database.executeSql<{ id: string }>(
      'SELECT id FROM notes ORDER BY noteKey',
    );
    for (const { id } of this.progress.trackItems('collecting', notes)) {
      await this.stageNote(id, preferences.customPrompts);
    }
  }

  private async stageConversations(): Promise<void> {
    const { database } = this.config;
    const conversations = await new ConversationStore(
      database,
    ).listConversations();
    // Restoring the least recent first reproduces the list's order.
    for (const { id } of conversations.reverse()) {
      const record = await database.runTransaction([], transaction =>
        readConversationRecord(transaction, id),
      );
      if (record) {
        await this.stageText(
          id + CONVERSATION_FILE_SUFFIX,
          JSON.stringify(record),
        );
      }
    }
  }

  private async stageNote(
    noteId: string,
    customPrompts: readonly CustomPrompt[],
  ): Promise<void> {
    const { database, device } = this.config;
    const record = await database.runTransaction([], transaction =>
      readNoteRecord(transaction, noteId),
    );
    if (!record) {
      return;
    }
    const audioPath = getAudioPath(record);
    if (
      audioPath !== '' &&
      !(await this.addFile(resolveDataPath(device.fileSystem, audioPath)))
    ) {
      record.audioExtension = null;
      this.missingAudioCount += 1;
    }
    await this.stageText(noteId + NOTE_FILE_SUFFIX, JSON.stringify(record));
    await this.stageText(
      `${noteId}.md`,
      renderRecordMarkdown(record, customPrompts),
    );
  }

  private async stageText(name: string, text: string): Promise<void> {
    const path = `${this.stagingDirectory}/${name}`;
    await this.config.device.fileSystem.writeText(path, text);
    if (!(await this.addFile(path))) {
      throw new AppError('backup.error.writeFailed');
    }
  }

  /** Returns false when `path` does not exist. */
  private async addFile(path: string): Promise<boolean> {
    const { fileSystem } = this.config.device;
    const sizeBytes = await fileSystem.getFileSize(path);
    if (sizeBytes === null) {
      return false;
    }
    this.manifest.files.push({
      name: path.slice(path.lastIndexOf('/') + 1),
      sizeBytes,
      sha256: await fileSystem.computeSha256(path),
    });
    this.sourcePaths.push(path);
    return true;
  }

  private async writeArchive(
    archivePath: string,
    passphrase: string,
  ): Promise<void> {
    const { fileSystem, archiver } = this.config.device;
    const manifestPath = `${this.stagingDirectory}/${MANIFEST_FILE_NAME}`;
    await fileSystem.writeText(manifestPath, JSON.stringify(this.manifest));
    await assertFreeSpace(
      fileSystem,
      this.manifest.files.reduce(
        (sum, file) => sum + file.sizeBytes + ENTRY_OVERHEAD_BYTES,
        0,
      ),
    );
    await archiver.createArchive(
      {
        archivePath,
        passphrase,
        sourcePaths: [manifestPath, ...this.sourcePaths],
      },
      this.progress.startPhase('encrypting'),
    );
    // On iOS a failed read or write truncates the entry without an error.
    const entries = await archiver.listEntries(archivePath);
    if (!entries || !matchesManifest(entries, this.manifest)) {
      throw new AppError('backup.error.writeFailed');
    }
  }
}
