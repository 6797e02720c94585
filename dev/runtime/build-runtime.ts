/** Builds the model runtime as a Node addon. */
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, readdir, rename, rm } from 'node:fs/promises';
import { cpus } from 'node:os';
import path from 'node:path';
import {
  BUILD_DIRECTORY,
  ROOT_DIRECTORY,
  buildCmakeProject,
  withDirectoryLock,
} from './cmake';
import type { BuildOptions } from './cmake';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'runtime');
const INPUT_DIRECTORIES = [
  'dev/runtime/cpp',
  'modules/model-runtime/cmake',
  'modules/model-runtime/cpp',
  'modules/model-runtime/nitrogen/generated/shared',
  'modules/model-runtime/third_party/stamps',
];
const INPUT_FILES = [
  'dev/runtime/CMakeLists.txt',
  'modules/model-runtime/CMakeLists.txt',
  'node_modules/react-native/package.json',
  'node_modules/react-native-nitro-modules/package.json',
];

/** Returns the absolute path of every file under `directory`, sorted. */
export async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort();
}

async function hashInputs(): Promise<string> {
  const listings = await Promise.all(
    INPUT_DIRECTORIES.map(name => listFiles(path.join(ROOT_DIRECTORY, name))),
  );
  const contents = await Promise.all(
    [...INPUT_FILES, ...listings.flat()].map(file =>
      readFile(path.resolve(ROOT_DIRECTORY, file)),
    ),
  );
  // The addon is compiled for this CPU's instruction set.
  const hash = createHash('sha256').update(cpus()[0]?.model ?? '');
  return hash.update(Buffer.concat(contents)).digest('hex').slice(0, 16);
}

async function compileAddon(
  target: string,
  addonPath: string,
  options: BuildOptions,
): Promise<void> {
  const buildDirectory = path.join(OUTPUT_DIRECTORY, 'cmake');
  await buildCmakeProject(
    { sourceDirectory: __dirname, buildDirectory, targets: [target] },
    options,
  );
  for (const name of await readdir(OUTPUT_DIRECTORY)) {
    if (name.startsWith(`${target}-`)) {
      await rm(path.join(OUTPUT_DIRECTORY, name));
    }
  }
  await rename(path.join(buildDirectory, `${target}.node`), addonPath);
}

/**
 * Returns the path of an addon that matches the sources, building it if needed.
 * SAYLEAF_SANITIZE=1 selects the build with ASan and UBSan.
 */
export async function buildRuntime(
  options: BuildOptions = {},
): Promise<string> {
  const target =
    process.env.SAYLEAF_SANITIZE === '1' ? 'sanitized-runtime' : 'runtime';
  const addonPath = path.join(
    OUTPUT_DIRECTORY,
    `${target}-${await hashInputs()}.node`,
  );
  if (!existsSync(addonPath)) {
    await withDirectoryLock(OUTPUT_DIRECTORY, async () => {
      // The previous holder of the lock may have built it.
      if (!existsSync(addonPath)) {
        await compileAddon(target, addonPath, options);
      }
    });
  }
  options.onProgress?.(1);
  return addonPath;
}
