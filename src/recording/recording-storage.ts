/** Turns a note in 'recording' status into a saved one, after Stop or a crash. */
import { removeAudioFile, resolveDataPath } from '../audio/audio-paths';
import { convertSamplesToMs } from '../audio/wav-format';
import { finalizeWavFile } from '../audio/wav-writer';
import { SECOND_MS } from '../common/units';
import type { Device } from '../device/device';
import type { NoteStore } from '../notes/note-store';
import type { Note } from '../notes/types';
import { MIN_RECORDING_MS } from './recording-limits';

export interface RecordingStorage {
  device: Pick<Device, 'fileSystem' | 'binaryFiles'>;
  notes: NoteStore;
}

export async function deleteRecording(
  { device, notes }: RecordingStorage,
  note: Note,
): Promise<void> {
  await notes.deleteNotes([note.id]);
  await removeAudioFile(device.fileSystem, note.audioPath);
}

/** Returns false when the recording was too short and has been deleted. */
export async function saveRecording(
  storage: RecordingStorage,
  note: Note,
): Promise<boolean> {
  const { device, notes } = storage;
  const path = resolveDataPath(device.fileSystem, note.audioPath);
  const durationMs = convertSamplesToMs(await finalizeWavFile(device, path));
  if (durationMs < MIN_RECORDING_MS) {
    await deleteRecording(storage, note);
    return false;
  }
  return notes.updateNote(note.id, {
    status: 'saved',
    durationSec: durationMs / SECOND_MS,
  });
}
