/** Keeps generated model files under build/. */
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { listFiles } from '../runtime/build-runtime';
import { BUILD_DIRECTORY } from '../runtime/cmake';

const CACHE_DIRECTORY = path.join(BUILD_DIRECTORY, 'synthetic-models');

/** Reuses a file generated from equal `options` by the same source code. */
export async function writeCachedModel(
  extension: string,
  options: object,
  generateChunks: () => Iterable<Uint8Array>,
): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify(options));
  for (const sourcePath of await listFiles(__dirname)) {
    hash.update(await readFile(sourcePath));
  }
  const modelPath = path.join(
    CACHE_DIRECTORY,
    `${hash.digest('hex').slice(0, 16)}.${extension}`,
  );
  if (!existsSync(modelPath)) {
    const partialPath = `${modelPath}.${randomUUID()}`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(partialPath, generateChunks());
    await rename(partialPath, modelPath);
  }
  return modelPath;
}
