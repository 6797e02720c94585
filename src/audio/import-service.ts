/** Copies picked or shared audio into the notebook. */
import { createStore } from 'zustand/vanilla';
import {
  AppError,
  describeError,
  type ErrorHandler,
} from '../common/app-error';
import { Emitter } from '../common/emitter';
import { createId } from '../common/records';
import { SerialQueue } from '../common/serial-queue';
import { GIGABYTE, HOUR_MS, SECOND_MS } from '../common/units';
import type { Device } from '../device/device';
import type { ExternalFile } from '../device/sharing';
import { getText } from '../i18n/text';
import { buildNote } from '../notes/note-rows';
import type { NoteStore } from '../notes/note-store';
import { MAX_TITLE_LENGTH } from '../notes/title';
import type { Note } from '../notes/types';
import { TIME_LIMIT_MS } from '../recording/recording-limits';
import { assertFreeSpace } from '../storage/free-space';
import { detectAudioFormat } from './audio-format';
import {
  buildAudioPath,
  removeAudioFile,
  resolveDataPath,
} from './audio-paths';

const MAX_IMPORT_BYTES = 4 * GIGABYTE;
const MAX_IMPORT_MS = 12 * HOUR_MS;
const CONVERSION_BITS_PER_SECOND = 48_000;

export interface ImportFailure {
  fileName: string;
  message: string;
}

export interface ImportState {
  pendingCount: number;
  /** Shown until the user dismisses them. */
  failures: ImportFailure[];
}

export interface ImportServiceConfig {
  device: Pick<Device, 'fileSystem' | 'binaryFiles' | 'audioCodec'>;
  notes: NoteStore;
  onError: ErrorHandler;
}

function deriveTitle(fileName: string): string {
  const baseName = fileName
    .replace(/\.\w{1,5}$/, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
  return (
    [...baseName].slice(0, MAX_TITLE_LENGTH).join('') ||
    getText('import.defaultTitle')
  );
}

function assertSizeAllowed(sizeBytes: number | null): void {
  if (sizeBytes !== null && sizeBytes > MAX_IMPORT_BYTES) {
    throw new AppError('import.error.tooLarge');
  }
}

export class ImportService {
  readonly state = createStore<ImportState>(() => ({
    pendingCount: 0,
    failures: [],
  }));
  readonly importedNotes = new Emitter<Note>();
  private readonly queue = new SerialQueue();

  constructor(private readonly config: ImportServiceConfig) {}

  /** Imports what it can and lists the rest in `state.failures`. */
  async importFiles(files: readonly ExternalFile[]): Promise<Note[]> {
    const results = await Promise.all(
      files.map(file =>
        this.importFile(file).catch(error => {
          const failure = {
            fileName: file.name,
            message: describeError(error),
          };
          this.state.setState(state => ({
            failures: [...state.failures, failure],
          }));
          return [];
        }),
      ),
    );
    return results.flat();
  }

  importFile(file: ExternalFile): Promise<Note> {
    const { fileSystem } = this.config.device;
    this.changePendingCount(1);
    return this.queue.runTask(async () => {
      const noteId = createId();
      // Inside the audio directory, so launch cleanup removes it after a crash.
      const workDirectory = resolveDataPath(
        fileSystem,
        buildAudioPath(noteId, 'import'),
      );
      try {
        assertSizeAllowed(file.sizeBytes);
        await assertFreeSpace(fileSystem, file.sizeBytes ?? 0);
        await fileSystem.createDirectory(workDirectory);
        return await this.createNote(noteId, file, workDirectory);
      } finally {
        this.changePendingCount(-1);
        await fileSystem.removePath(workDirectory).catch(this.config.onError);
        await file.releaseFile().catch(this.config.onError);
      }
    });
  }

  dismissFailures(): void {
    this.state.setState({ failures: [] });
  }

  waitForIdle(): Promise<void> {
    return this.queue.waitForIdle();
  }

  private async createNote(
    noteId: string,
    file: ExternalFile,
    workDirectory: string,
  ): Promise<Note> {
    const { device, notes } = this.config;
    const audio = await this.prepareAudio(file, workDirectory).catch(
      async error => {
        if (error instanceof AppError) {
          throw error;
        }
        await assertFreeSpace(device.fileSystem, 0);
        throw new AppError('import.error.unreadable');
      },
    );
    const note = buildNote({
      id: noteId,
      title: deriveTitle(file.name),
      source: 'import',
      status: 'saved',
      mode: audio.durationMs > TIME_LIMIT_MS.quick ? 'meeting' : 'quick',
      durationSec: audio.durationMs / SECOND_MS,
      audioPath: buildAudioPath(noteId, audio.extension),
    });
    await device.binaryFiles.renameFile(
      audio.path,
      resolveDataPath(device.fileSystem, note.audioPath),
    );
    try {
      await notes.insertNote(note);
    } catch (error) {
      await removeAudioFile(device.fileSystem, note.audioPath);
      throw error;
    }
    this.importedNotes.emitEvent(note);
    return note;
  }

  /** Leaves a validated, playable file in `workDirectory`. */
  private async prepareAudio(
    file: ExternalFile,
    workDirectory: string,
  ): Promise<{ path: string; extension: string; durationMs: number }> {
    const { fileSystem, binaryFiles, audioCodec } = this.config.device;
    const copyPath = `${workDirectory}/copy`;
    await file.copyToPath(copyPath);
    assertSizeAllowed(await fileSystem.getFileSize(copyPath));

    const { extension, isPlayable } = await detectAudioFormat(
      (offset, byteCount) => binaryFiles.readBytes(copyPath, offset, byteCount),
    );
    const originalPath = `${copyPath}.${extension}`;
    await binaryFiles.renameFile(copyPath, originalPath);
    const durationMs = await audioCodec.measureDurationMs(originalPath);
    if (durationMs > MAX_IMPORT_MS) {
      throw new AppError('import.error.tooLong');
    }

    const path = isPlayable ? originalPath : `${workDirectory}/converted.m4a`;
    if (!isPlayable) {
      await audioCodec.encodeAac(
        originalPath,
        path,
        CONVERSION_BITS_PER_SECOND,
      );
    }
    await binaryFiles.syncFile(path);
    return { path, extension: isPlayable ? extension : 'm4a', durationMs };
  }

  private changePendingCount(difference: number): void {
    this.state.setState(state => ({
      pendingCount: state.pendingCount + difference,
    }));
  }
}
