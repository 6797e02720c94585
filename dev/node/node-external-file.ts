import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ExternalFile } from '../../src/device/sharing';

/** Presents a local file as if the user had picked it. */
export function createNodeExternalFile(path: string): ExternalFile {
  return {
    name: basename(path),
    sizeBytes: statSync(path, { throwIfNoEntry: false })?.size ?? null,
    // Unlike copyFile, a stream does not inherit a read-only source's mode.
    copyToPath: destinationPath =>
      pipeline(
        createReadStream(path, { highWaterMark: 1 << 18 }),
        createWriteStream(destinationPath),
      ),
    releaseFile: async () => {},
  };
}
