import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const cleanups = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

/** Runs `cleanup` after the current test, most recently added first. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'sayleaf test '));
  addCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
