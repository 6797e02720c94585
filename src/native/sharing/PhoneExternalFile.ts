/** Wraps a picked or shared URI as an ExternalFile. */
import type { SharedFile } from '@sayleaf/system';
import type { FileSystem } from '../../device/file-system';
import type { ExternalFile } from '../../device/sharing';
import type { PhonePlatform } from '../phone-platform';
import { decodeFileUri, getFileName } from './file-uri';

export type ExternalFileFactory = (file: SharedFile) => ExternalFile;

export function createExternalFileFactory(
  platform: PhonePlatform,
  fileSystem: FileSystem,
): ExternalFileFactory {
  return ({ uri, name, size }) => {
    const source = decodeFileUri(uri);
    return {
      name: name ?? getFileName(source),
      sizeBytes: size,
      copyToPath: destinationPath =>
        fileSystem.copyFile(source, destinationPath),
      async releaseFile() {
        // iOS hands over a copy. On Android the URI names the user's original.
        if (platform === 'ios') {
          await fileSystem.removePath(source);
        }
      },
    };
  };
}
