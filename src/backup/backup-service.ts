/** Runs one backup or restore at a time, and publishes its progress. */
import { createStore } from 'zustand/vanilla';
import { AbortError } from '../common/abort';
import { AppError } from '../common/app-error';
import { MINUTE_MS } from '../common/units';
import type { ExternalFile } from '../device/sharing';
import { BackgroundLease } from '../engines/background-lease';
import { assertFreeSpace } from '../storage/free-space';
import { listBackupEntries } from './backup-reader';
import { BackupRestorer } from './backup-restorer';
import { BackupWriter } from './backup-writer';
import { OperationProgress } from './operation-progress';
import { parsePassphrase } from './passphrase';
import type {
  BackupConfig,
  BackupPhase,
  BackupSummary,
  RestoreSummary,
} from './types';

export interface BackupState {
  phase: BackupPhase;
  /** The completed fraction of `phase`, in steps of 0.01. */
  progress: number;
  /** The display name of the picked backup that awaits its passphrase. */
  selectedFileName: string | null;
}

function buildBackupFileName(date: Date): string {
  const localTime = new Date(
    date.getTime() - date.getTimezoneOffset() * MINUTE_MS,
  );
  return `Sayleaf-backup-${localTime.toISOString().slice(0, 10)}.zip`;
}

function ignoreCancellation(error: unknown): null {
  if (error instanceof AbortError) {
    return null;
  }
  throw error;
}

export class BackupService {
  readonly state = createStore<BackupState>(() => ({
    phase: 'idle',
    progress: 0,
    selectedFileName: null,
  }));
  private readonly lease: BackgroundLease;
  private readonly selectedFilePath: string;
  private controller = new AbortController();

  constructor(private readonly config: BackupConfig) {
    this.selectedFilePath = `${config.device.fileSystem.cacheDirectory}/selected-backup.zip`;
    this.lease = new BackgroundLease({
      backgroundTasks: config.device.backgroundTasks,
      kind: 'processing',
      onError: config.onError,
    });
  }

  createBackup(
    destinationPath: string,
    passphrase: string,
  ): Promise<BackupSummary> {
    return this.runOperation('collecting', progress =>
      new BackupWriter(this.config, progress).writeBackup(
        destinationPath,
        parsePassphrase(passphrase),
      ),
    );
  }

  restoreBackup(
    archivePath: string,
    passphrase: string,
  ): Promise<RestoreSummary> {
    return this.runOperation('opening', progress =>
      new BackupRestorer(this.config, progress).restoreBackup(
        archivePath,
        parsePassphrase(passphrase),
      ),
    );
  }

  /** Backs up to where the user chooses. Resolves null when they cancel. */
  saveBackup(passphrase: string): Promise<BackupSummary | null> {
    const { fileSystem, filePicker } = this.config.device;
    const path = `${fileSystem.cacheDirectory}/${buildBackupFileName(new Date())}`;
    return this.runOperation('collecting', async progress => {
      try {
        const writer = new BackupWriter(this.config, progress);
        const summary = await writer.writeBackup(
          path,
          parsePassphrase(passphrase),
        );
        progress.startPhase('saving');
        const isSaved = await filePicker.saveFile(path, 'application/zip');
        return isSaved ? summary : null;
      } finally {
        await fileSystem.removePath(path);
      }
    }).catch(ignoreCancellation);
  }

  /**
   * Lets the user pick a backup, and refuses any other file before they type
   * a passphrase. Resolves false when they cancel.
   */
  async selectBackupFile(): Promise<boolean> {
    const file = await this.config.device.filePicker.pickZipFile();
    if (!file) {
      return false;
    }
    try {
      await this.runOperation('opening', () => this.copySelectedFile(file));
      return true;
    } finally {
      await file.releaseFile();
    }
  }

  /**
   * Resolves null when the user cancels. After that or a failure, the file
   * stays selected for another attempt.
   */
  async restoreSelectedFile(
    passphrase: string,
  ): Promise<RestoreSummary | null> {
    if (this.state.getState().selectedFileName === null) {
      throw new AppError('backup.error.noFileSelected');
    }
    const summary = await this.restoreBackup(
      this.selectedFilePath,
      passphrase,
    ).catch(ignoreCancellation);
    if (summary) {
      await this.removeSelectedFile();
    }
    return summary;
  }

  /** Has no effect while an operation runs, since it may be reading the file. */
  async discardSelectedFile(): Promise<void> {
    if (this.state.getState().phase === 'idle') {
      await this.removeSelectedFile();
    }
  }

  /** Notes that a restore has already added stay in the notebook. */
  cancelOperation(): void {
    this.controller.abort();
  }

  private async removeSelectedFile(): Promise<void> {
    this.state.setState({ selectedFileName: null });
    await this.config.device.fileSystem.removePath(this.selectedFilePath);
  }

  private async copySelectedFile(file: ExternalFile): Promise<void> {
    const { device } = this.config;
    await this.removeSelectedFile();
    try {
      await assertFreeSpace(device.fileSystem, file.sizeBytes ?? 0);
      await file.copyToPath(this.selectedFilePath);
      await listBackupEntries(device, this.selectedFilePath);
      this.state.setState({ selectedFileName: file.name });
    } catch (error) {
      await this.removeSelectedFile();
      throw error;
    }
  }

  private async runOperation<Result>(
    firstPhase: BackupPhase,
    work: (progress: OperationProgress) => Promise<Result>,
  ): Promise<Result> {
    if (this.state.getState().phase !== 'idle') {
      throw new AppError('backup.error.busy');
    }
    this.controller = new AbortController();
    this.publishProgress(firstPhase, 0);
    this.lease.acquireLease();
    try {
      await this.config.waitForAudioCleanup?.();
      return await work(
        new OperationProgress(this.controller.signal, (phase, fraction) =>
          this.publishProgress(phase, fraction),
        ),
      );
    } finally {
      this.lease.releaseLease();
      this.state.setState({ phase: 'idle', progress: 0 });
    }
  }

  private publishProgress(phase: BackupPhase, fraction: number): void {
    const progress = Math.floor(fraction * 100) / 100;
    const current = this.state.getState();
    if (phase !== current.phase || progress > current.progress) {
      this.state.setState({ phase, progress });
      this.lease.reportProgress(progress);
    }
  }
}
