/** Runs CMake without writing to this process's stdout. */
import { spawn } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { lock } from 'proper-lockfile';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');

const JOB_COUNT = Math.max(2, availableParallelism() - 1);
const REPORTED_LINE_COUNT = 60;

export interface BuildOptions {
  onProgress?(fraction: number): void;
}

export interface CmakeProject {
  sourceDirectory: string;
  buildDirectory: string;
  targets: string[];
  variables?: Record<string, string>;
}

function describeFailure(outputLines: string[]): string {
  const output = outputLines.slice(-REPORTED_LINE_COUNT).join('\n');
  const isToolMissing = /CMAKE_(C_COMPILER|CXX_COMPILER|MAKE_PROGRAM)\b/.test(
    output,
  );
  return isToolMissing
    ? `cmake found no C++ compiler or no make program:\n${output}`
    : `cmake failed:\n${output}`;
}

function runCmake(args: string[], options: BuildOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    const child = spawn('cmake', args, { stdio: ['ignore', 'pipe', 'pipe'] });
    const outputLines: string[] = [];
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        const percentage = /^\[ *(\d+)%\]/.exec(line)?.[1];
        if (percentage) {
          options.onProgress?.(Number(percentage) / 100);
        } else {
          outputLines.push(line);
        }
      });
    }
    child.on('error', cause =>
      reject(new Error('cmake is not installed or not on PATH', { cause })),
    );
    child.on('close', exitCode =>
      exitCode === 0
        ? resolve()
        : reject(new Error(describeFailure(outputLines))),
    );
  });
}

/** Configures a release build and brings `project.targets` up to date. */
export async function buildCmakeProject(
  project: CmakeProject,
  options: BuildOptions = {},
): Promise<void> {
  const { sourceDirectory, buildDirectory, targets, variables } = project;
  const definitions = Object.entries({
    CMAKE_BUILD_TYPE: 'Release',
    ...variables,
  }).map(([name, value]) => `-D${name}=${value}`);
  await runCmake(
    ['-S', sourceDirectory, '-B', buildDirectory, ...definitions],
    options,
  );
  await runCmake(
    ['--build', buildDirectory, `-j${JOB_COUNT}`, '--target', ...targets],
    options,
  );
}

/** Creates `directory` and runs `callback` while no other process holds it. */
export async function withDirectoryLock<Result>(
  directory: string,
  callback: () => Promise<Result>,
): Promise<Result> {
  await mkdir(directory, { recursive: true });
  const releaseLock = await lock(directory, {
    stale: 30_000,
    retries: { retries: 7200, minTimeout: 500, maxTimeout: 500 },
  });
  try {
    return await callback();
  } finally {
    await releaseLock();
  }
}
