/** Process and file helpers. Relative paths start at the repository root. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';

const ROOT_DIRECTORY = resolve(__dirname, '../..');

export function resolvePath(...segments: string[]): string {
  return resolve(ROOT_DIRECTORY, ...segments);
}

export function readText(...segments: string[]): string {
  return readFileSync(resolvePath(...segments), 'utf8');
}

/** Returns the absolute path of an emptied directory under build/. */
export function resetBuildDirectory(name: string): string {
  const directory = resolvePath('build', name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Shows the command's output and throws unless it exits with 0. */
export function runCommand(
  command: string,
  args: string[],
  variables: Record<string, string> = {},
): void {
  execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...variables },
    stdio: 'inherit',
  });
}

export function captureOutput(command: string, args: string[]): string {
  return execFileSync(command, args, { cwd: ROOT_DIRECTORY, encoding: 'utf8' });
}

/** Lists the files that match a Git pathspec and are not ignored. */
export function listSourceFiles(...pathspecs: string[]): string[] {
  const paths = captureOutput('git', [
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard',
    '--',
    ...pathspecs,
  ])
    .split('\0')
    .filter(path => path !== '' && existsSync(resolvePath(path)));
  assert(paths.length > 0, `No file matches pathspecs=${pathspecs}`);
  return paths;
}
