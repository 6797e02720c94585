/** The scrubber's bar heights, measured once for each note. */
import { SECOND_MS } from '../common/units';
import type { Device } from '../device/device';
import type { Note } from '../notes/types';
import type { Database } from '../storage/database';
import { resolveDataPath } from './audio-paths';

const BAR_COUNT = 128;

export interface WaveformStoreConfig {
  device: Pick<Device, 'audioCodec' | 'fileSystem'>;
  database: Database;
}

export class WaveformStore {
  constructor(private readonly config: WaveformStoreConfig) {}

  /** Returns heights from 0 to 1, relative to the note's loudest part. */
  async getWaveform(note: Note): Promise<number[]> {
    const { device, database } = this.config;
    const [row] = await database.executeSql<{ levels: string }>(
      'SELECT levels FROM waveforms WHERE noteId = ?',
      [note.id],
    );
    if (row) {
      return JSON.parse(row.levels);
    }

    const rmsLevels = await device.audioCodec.measureLevels(
      resolveDataPath(device.fileSystem, note.audioPath),
      Math.ceil((note.durationSec * SECOND_MS) / BAR_COUNT),
    );
    const peak = Math.max(...rmsLevels, Number.EPSILON);
    const levels = Array.from(rmsLevels, rms =>
      Number((rms / peak).toFixed(2)),
    );
    await database.executeSql(
      'INSERT OR REPLACE INTO waveforms (noteId, levels) SELECT id, ? FROM notes WHERE id = ?',
      [JSON.stringify(levels), note.id],
    );
    return levels;
  }
}
