/** Stands in for the runtime's BinaryFiles, so recording needs no compiler. */
import { constants, createReadStream } from 'node:fs';
import * as fs from 'node:fs/promises';
import type { BinaryFiles } from '../../src/device/file-system';

async function runWithOpenFile<Result>(
  path: string,
  flags: number,
  work: (file: fs.FileHandle) => Promise<Result>,
): Promise<Result> {
  const file = await fs.open(path, flags);
  try {
    return await work(file);
  } finally {
    await file.close();
  }
}

export function createNodeBinaryFiles(): BinaryFiles {
  return {
    readBytes: (path, offset, byteCount) =>
      runWithOpenFile(path, constants.O_RDONLY, async file => {
        const bytes = new Uint8Array(byteCount);
        const { bytesRead } = await file.read(bytes, 0, byteCount, offset);
        return bytes.buffer.slice(0, bytesRead);
      }),
    writeBytes: (path, offset, bytes) =>
      runWithOpenFile(
        path,
        constants.O_WRONLY | constants.O_CREAT,
        async file => {
          const { byteLength } = bytes;
          const { bytesWritten } = await file.write(
            new Uint8Array(bytes),
            0,
            byteLength,
            offset,
          );
          if (bytesWritten !== byteLength) {
            throw new Error(
              `Short write: bytesWritten=${bytesWritten}, byteLength=${byteLength}`,
            );
          }
        },
      ),
    appendFile: (sourcePath, destinationPath) =>
      fs.writeFile(destinationPath, createReadStream(sourcePath), {
        flag: 'a',
      }),
    truncateFile: (path, sizeBytes) => fs.truncate(path, sizeBytes),
    syncFile: path =>
      runWithOpenFile(path, constants.O_WRONLY, file => file.sync()),
    renameFile: (sourcePath, destinationPath) =>
      fs.rename(sourcePath, destinationPath),
  };
}
