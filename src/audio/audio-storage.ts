/** The audio directory as a whole: its sizes and its orphan files. */
import type { Device } from '../device/device';
import type { Note } from '../notes/types';
import type { Database } from '../storage/database';
import { removeOrphanFiles } from '../storage/orphan-files';
import { AUDIO_DIRECTORY, resolveDataPath } from './audio-paths';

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

export class AudioStorage {
  readonly directory: string;

  constructor(private readonly config: AudioStorageConfig) {
    this.directory = resolveDataPath(config.device.fileSystem, AUDIO_DIRECTORY);
  }

  /** Call it at launch, before anything can create a file ahead of its note. */
  async removeOrphanAudio(): Promise<void> {
    const { device, database } = this.config;
    await device.fileSystem.createDirectory(this.directory);
    // One row crosses the bridge far faster than 10,000.
    const [row] = await database.executeSql<{ audioPaths: string }>(
      "SELECT json_group_array(audioPath) AS audioPaths FROM notes WHERE audioPath <> ''",
    );
    const audioPaths: string[] = JSON.parse(row!.audioPaths);
    await removeOrphanFiles(
      device.fileSystem,
      this.directory,
      audioPaths.map(audioPath =>
        resolveDataPath(device.fileSystem, audioPath),
      ),
    );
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
