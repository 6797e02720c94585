/** Checks the model runtime's formatting, generated code and memory safety. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { buildRuntime, listFiles } from '../dev/runtime/build-runtime';
import { ROOT_DIRECTORY } from '../dev/runtime/cmake';
import {
  MODULE_DIRECTORY,
  runProgram,
  withTemporaryDirectory,
} from '../modules/model-runtime/scripts/source-packages';

const CPP_DIRECTORIES = [
  'dev/runtime',
  'modules/model-runtime/android/src',
  'modules/model-runtime/cpp',
  'modules/model-runtime/ios',
];

async function findFiles(
  directories: string[],
  pattern: RegExp,
): Promise<string[]> {
  const listings = await Promise.all(
    directories.map(name => listFiles(path.join(ROOT_DIRECTORY, name))),
  );
  return listings.flat().filter(file => pattern.test(file));
}

async function checkFormatting(): Promise<void> {
  const files = await findFiles(CPP_DIRECTORIES, /\.[ch]pp$/);
  await runProgram('clang-format', ['--dry-run', '--Werror', ...files]);
}

async function readTree(directory: string): Promise<Record<string, string>> {
  const contents: Record<string, string> = {};
  for (const file of await listFiles(directory)) {
    contents[path.relative(directory, file)] = await readFile(file, 'utf8');
  }
  return contents;
}

function checkGeneratedCode(): Promise<void> {
  return withTemporaryDirectory(async directory => {
    await runProgram('npm', ['run', 'codegen', '--', '--out', directory], {
      cwd: MODULE_DIRECTORY,
    });
    assert.deepEqual(
      await readTree(path.join(MODULE_DIRECTORY, 'nitrogen/generated')),
      await readTree(directory),
      'nitrogen/generated is stale. Run `npm run codegen -w @sayleaf/model-runtime`.',
    );
  });
}

function findCompilerLibrary(name: string): string {
  return execFileSync('c++', [`-print-file-name=${name}`], {
    encoding: 'utf8',
  }).trim();
}

/** Needs Linux and GCC. */
async function runSanitizedTests(): Promise<void> {
  process.env.SAYLEAF_SANITIZE = '1';
  await buildRuntime();
  const testFiles = await findFiles(['test/runtime'], /\.test\.ts$/);
  execFileSync(
    process.execPath,
    [
      '--import',
      'tsx',
      '--test',
      '--test-concurrency=2',
      '--test-reporter=spec',
      ...testFiles,
    ],
    {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
      env: {
        ...process.env,
        // Node is not instrumented, so ASan's runtime has to be loaded first.
        LD_PRELOAD: ['libasan.so', 'libstdc++.so']
          .map(findCompilerLibrary)
          .join(':'),
        // Node does not free its own memory at exit.
        ASAN_OPTIONS: 'detect_leaks=0',
      },
    },
  );
}

async function checkRuntime(): Promise<void> {
  await checkFormatting();
  await checkGeneratedCode();
  await runSanitizedTests();
}

checkRuntime().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
