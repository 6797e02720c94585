import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { DirectoryEntry, FileSystem } from '../../src/device/file-system';

async function createDirectory(path: string): Promise<void> {
  await fs.mkdir(path, { recursive: true, mode: 0o700 });
}

async function getFileSize(path: string): Promise<number | null> {
  return statSync(path, { throwIfNoEntry: false })?.size ?? null;
}

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const entries = await fs.readdir(path, { withFileTypes: true });
  return Promise.all(
    entries.map(async entry => ({
      name: entry.name,
      sizeBytes: (await getFileSize(join(path, entry.name))) ?? 0,
      isDirectory: entry.isDirectory(),
    })),
  );
}

export async function computeSha256(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: 1 << 20 }), hash);
  return hash.digest('hex');
}

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const dataDirectory = join(rootDirectory, 'sayleaf-data');
  const cacheDirectory = join(rootDirectory, 'sayleaf-cache');
  return {
    dataDirectory,
    cacheDirectory,
    async prepareDirectories() {
      await createDirectory(dataDirectory);
      await createDirectory(cacheDirectory);
    },
    createDirectory,
    listDirectory,
    getFileSize,
    removePath: path => fs.rm(path, { recursive: true, force: true }),
    copyFile: (sourcePath, destinationPath) =>
      fs.copyFile(sourcePath, destinationPath),
    readText: path => fs.readFile(path, 'utf8'),
    writeText: (path, text) => fs.writeFile(path, text),
    computeSha256,
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
