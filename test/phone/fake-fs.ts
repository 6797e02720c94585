/** @dr.pogodin/react-native-fs over a real directory. */
import { existsSync, mkdirSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { computeSha256 } from '../../dev/node/node-file-system';
import type { PhonePlatform } from '../../src/native/phone-platform';
import { createFakeDownloader } from './fake-fs-downloader';

export function createFakeFs(platform: PhonePlatform, rootDirectory: string) {
  const backupExcludedPaths = new Set<string>();
  /** Maps each Android content URI to the file that its provider serves. */
  const contentPaths = new Map<string, string>();
  mkdirSync(`${rootDirectory}/Documents`);
  mkdirSync(`${rootDirectory}/Caches`);

  function assertWritableTarget(path: string): void {
    if (platform === 'ios' && existsSync(path)) {
      throw new Error(`An item already exists at path=${path}`);
    }
  }

  async function readEntry(directory: string, name: string) {
    const stats = await fs.stat(`${directory}/${name}`);
    return { name, size: stats.size, isDirectory: () => stats.isDirectory() };
  }

  return {
    ...createFakeDownloader(platform),
    backupExcludedPaths,
    contentPaths,
    DocumentDirectoryPath: `${rootDirectory}/Documents`,
    CachesDirectoryPath: `${rootDirectory}/Caches`,
    exists: async (path: string) => existsSync(path),
    stat: (path: string) => fs.stat(path),
    unlink: (path: string) => fs.rm(path, { recursive: true }),
    readFile: fs.readFile,
    writeFile: fs.writeFile,
    hash: computeSha256,
    async mkdir(
      path: string,
      options?: { NSURLIsExcludedFromBackupKey: boolean },
    ) {
      await fs.mkdir(path, { recursive: true });
      if (platform === 'ios' && options?.NSURLIsExcludedFromBackupKey) {
        backupExcludedPaths.add(path);
      }
    },
    async readDir(path: string) {
      const names = await fs.readdir(path);
      return Promise.all(names.map(name => readEntry(path, name)));
    },
    async copyFile(source: string, destinationPath: string) {
      assertWritableTarget(destinationPath);
      // The library strips the scheme but does not percent-decode.
      await fs.copyFile(
        contentPaths.get(source) ?? source.replace('file://', ''),
        destinationPath,
      );
    },
    async moveFile(sourcePath: string, destinationPath: string) {
      assertWritableTarget(destinationPath);
      await fs.rename(sourcePath, destinationPath);
    },
    async getFSInfo() {
      const { bfree, bsize } = await fs.statfs(rootDirectory);
      return { freeSpace: bfree * bsize };
    },
  };
}
