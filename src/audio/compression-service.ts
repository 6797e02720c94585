/** Replaces the WAV of each transcribed recording with a verified AAC copy. */
import type { ErrorHandler } from '../common/app-error';
import { WorkerLoop } from '../common/worker-loop';
import type { Device } from '../device/device';
import type { Note } from '../notes/types';
import type { Database } from '../storage/database';
import { assertFreeSpace } from '../storage/free-space';
import { isSameAudio } from './audio-comparison';
import {
  buildAudioPath,
  removeAudioFile,
  resolveDataPath,
} from './audio-paths';

/** 18 MB an hour, against 115 MB for WAV. */
const BITS_PER_SECOND = 40_000;

export interface CompressionServiceConfig {
  device: Pick<Device, 'audioCodec' | 'fileSystem' | 'binaryFiles'>;
  database: Database;
  /** False while anything else may be reading or replacing the note's audio. */
  canReplaceAudio(noteId: string): boolean;
  onError: ErrorHandler;
}

type Recording = Pick<Note, 'id' | 'audioPath' | 'durationSec'>;

export class CompressionService {
  private readonly worker: WorkerLoop;
  /** These notes keep their WAV and are tried again at the next launch. */
  private readonly failedNoteIds = new Set<string>();

  constructor(private readonly config: CompressionServiceConfig) {
    this.worker = new WorkerLoop(
      () => this.compressNextRecording(),
      config.onError,
    );
  }

  requestCompression(): void {
    this.worker.requestWork();
  }

  waitForIdle(): Promise<void> {
    return this.worker.waitForIdle();
  }

  private async compressNextRecording(): Promise<boolean> {
    const { device, database } = this.config;
    const recordings = await database.executeSql<Recording>(
      `SELECT id, audioPath, durationSec FROM notes INDEXED BY uncompressed_recordings
       WHERE status = 'transcribed' AND source = 'record' AND audioPath GLOB '*.wav'`,
    );
    const recording = recordings.find(
      ({ id }) =>
        !this.failedNoteIds.has(id) && this.config.canReplaceAudio(id),
    );
    if (!recording) {
      return false;
    }

    const copyPath = resolveDataPath(
      device.fileSystem,
      buildAudioPath(recording.id, 'partial.m4a'),
    );
    try {
      // Compression is optional, so a failure only means that the WAV stays.
      const isVerified = await this.encodeVerifiedCopy(
        recording,
        copyPath,
      ).catch(() => false);
      if (!isVerified) {
        this.failedNoteIds.add(recording.id);
      } else if (this.config.canReplaceAudio(recording.id)) {
        await this.replaceAudio(recording, copyPath);
      }
    } finally {
      await device.fileSystem.removePath(copyPath);
    }
    return true;
  }

  private async encodeVerifiedCopy(
    recording: Recording,
    copyPath: string,
  ): Promise<boolean> {
    const { audioCodec, fileSystem, binaryFiles } = this.config.device;
    const originalPath = resolveDataPath(fileSystem, recording.audioPath);
    await assertFreeSpace(
      fileSystem,
      (recording.durationSec * BITS_PER_SECOND) / 8,
    );
    await audioCodec.encodeAac(originalPath, copyPath, BITS_PER_SECOND);
    await binaryFiles.syncFile(copyPath);
    return isSameAudio(audioCodec, originalPath, copyPath);
  }

  /** After a crash at any point, launch cleanup removes the unreferenced file. */
  private async replaceAudio(
    recording: Recording,
    copyPath: string,
  ): Promise<void> {
    const { device, database } = this.config;
    const audioPath = buildAudioPath(recording.id, 'm4a');
    const isReplaced = await database.runTransaction(
      [['notes']],
      async transaction => {
        // `updatedAt` stays: restore reads it as the time of the user's last change.
        const updatedRows = await transaction.executeSql(
          `UPDATE notes SET audioPath = ?
         WHERE id = ? AND audioPath = ? AND status = 'transcribed' RETURNING id`,
          [audioPath, recording.id, recording.audioPath],
        );
        if (updatedRows.length > 0) {
          await device.binaryFiles.renameFile(
            copyPath,
            resolveDataPath(device.fileSystem, audioPath),
          );
        }
        return updatedRows.length > 0;
      },
    );
    if (isReplaced) {
      await removeAudioFile(device.fileSystem, recording.audioPath);
    }
  }
}
