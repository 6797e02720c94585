/** The audio directory as a whole: its sizes and its orphan files. */
import { SerialQueue } from '../common/serial-queue';
import type { Device } from '../device/device';
import type { Note } from '../notes/types';
import type { Database } from '../storage/database';
import type { SqlExecutor } from '../storage/sql-executor';
import {
  AUDIO_DIRECTORY,
  removeAudioFile,
  resolveDataPath,
} from './audio-paths';

export interface NoteAudioSize extends Pick<
  Note,
  'id' | 'title' | 'createdAt' | 'status' | 'audioPath'
> {
  sizeBytes: number;
}

export interface AudioStorageConfig {
  device: Pick<Device, 'fileSystem'>;
  database: Database;
}

async function selectUnreferencedPaths(
  executor: SqlExecutor,
  audioPaths: readonly string[],
): Promise<string[]> {
  const rows = await executor.executeSql<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT audioPath FROM notes)',
    [JSON.stringify(audioPaths)],
  );
  return rows.map(row => row.value);
}

export class AudioStorage {
  readonly directory: string;
  private readonly cleanups = new SerialQueue();

  constructor(private readonly config: AudioStorageConfig) {
    this.directory = resolveDataPath(config.device.fileSystem, AUDIO_DIRECTORY);
  }

  /**
   * Removes the files that no note references. A writer creates its file ahead
   * of the note, so `waitForWriters` must resolve once none is between the two.
   */
  removeOrphanAudio(waitForWriters: () => Promise<void>): Promise<void> {
    const { device, database } = this.config;
    return this.cleanups.runTask(async () => {
      await device.fileSystem.createDirectory(this.directory);
      const entries = await device.fileSystem.listDirectory(this.directory);
      const candidates = await selectUnreferencedPaths(
        database,
        entries.map(entry => `${AUDIO_DIRECTORY}/${entry.name}`),
      );
      if (candidates.length === 0) {
        return;
      }
      await waitForWriters();
      await database.runTransaction([], async transaction => {
        for (const audioPath of await selectUnreferencedPaths(
          transaction,
          candidates,
        )) {
          await removeAudioFile(device.fileSystem, audioPath);
        }
      });
    });
  }

  waitForIdle(): Promise<void> {
    return this.cleanups.waitForIdle();
  }

  /** Lists the notes that have audio, largest first. */
  async listNotesBySize(): Promise<NoteAudioSize[]> {
    const { device, database } = this.config;
    const entries = await device.fileSystem.listDirectory(this.directory);
    const sizesByPath = new Map(
      entries.map(entry => [
        `${AUDIO_DIRECTORY}/${entry.name}`,
        entry.sizeBytes,
      ]),
    );
    const notes = await database.executeSql<Omit<NoteAudioSize, 'sizeBytes'>>(
      "SELECT id, title, createdAt, status, audioPath FROM notes WHERE audioPath <> ''",
    );
    return notes
      .map(note => ({
        ...note,
        sizeBytes: sizesByPath.get(note.audioPath) ?? 0,
      }))
      .sort((first, second) => second.sizeBytes - first.sizeBytes);
  }
}
