/** FileSystem over @dr.pogodin/react-native-fs. */
import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { MEGABYTE } from '../../common/units';
import type { FileSystem } from '../../device/file-system';

export type FsLibrary = typeof ReactNativeFs;

/** Inside Documents on iOS and `filesDir` on Android. */
export const DATA_DIRECTORY_NAME = 'sayleaf-data';
/** Android counts the blocks reserved for the system, 128 MiB, as free. */
const RESERVED_BYTES = 135 * MEGABYTE;
/** An iOS copy otherwise keeps a class that may be unreadable while locked. */
const FILE_PROTECTION = 'NSFileProtectionCompleteUntilFirstUserAuthentication';

export function createPhoneFileSystem(fs: FsLibrary): FileSystem {
  const dataDirectory = `${fs.DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`;
  const cacheDirectory = `${fs.CachesDirectoryPath}/sayleaf-cache`;

  async function removePath(path: string): Promise<void> {
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  }

  return {
    dataDirectory,
    cacheDirectory,
    async prepareDirectories() {
      // Android's exclusion is declared in the manifest.
      await fs.mkdir(dataDirectory, { NSURLIsExcludedFromBackupKey: true });
      await fs.mkdir(cacheDirectory);
    },
    createDirectory: path => fs.mkdir(path),
    async listDirectory(path) {
      const entries = await fs.readDir(path);
      return entries.map(entry => ({
        name: entry.name,
        sizeBytes: entry.size,
        isDirectory: entry.isDirectory(),
      }));
    },
    async getFileSize(path) {
      return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
    },
    removePath,
    async copyFile(sourcePath, destinationPath) {
      // iOS refuses an existing destination.
      await removePath(destinationPath);
      await fs.copyFile(sourcePath, destinationPath, {
        NSFileProtectionKey: FILE_PROTECTION,
      });
    },
    readText: path => fs.readFile(path, 'utf8'),
    writeText: (path, text) => fs.writeFile(path, text, 'utf8'),
    computeSha256: path => fs.hash(path, 'sha256'),
    async getFreeBytes() {
      const { freeSpace } = await fs.getFSInfo();
      return Math.max(freeSpace - RESERVED_BYTES, 0);
    },
  };
}
