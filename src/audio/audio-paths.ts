/** Audio paths are stored relative: iOS moves the app container on update. */
import type { FileSystem } from '../device/file-system';

export const AUDIO_DIRECTORY = 'audio';

export function buildAudioPath(noteId: string, extension: string): string {
  return `${AUDIO_DIRECTORY}/${noteId}.${extension}`;
}

export function resolveDataPath(
  fileSystem: FileSystem,
  relativePath: string,
): string {
  return `${fileSystem.dataDirectory}/${relativePath}`;
}

/** Has no effect for the empty `audioPath` of a note without audio. */
export async function removeAudioFile(
  fileSystem: FileSystem,
  audioPath: string,
): Promise<void> {
  if (audioPath !== '') {
    await fileSystem.removePath(resolveDataPath(fileSystem, audioPath));
  }
}
