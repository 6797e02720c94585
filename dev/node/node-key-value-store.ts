import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import type { KeyValueStore } from '../../src/device/key-value-store';

/** One file per key. Calls are synchronous, so they apply in order. */
export function createNodeKeyValueStore(rootDirectory: string): KeyValueStore {
  const directory = join(rootDirectory, 'sayleaf-preferences');
  const getPath = (key: string): string =>
    join(directory, encodeURIComponent(key));
  return {
    async getItem(key) {
      return existsSync(getPath(key))
        ? readFileSync(getPath(key), 'utf8')
        : null;
    },
    async setItem(key, value) {
      mkdirSync(directory, { recursive: true });
      writeFileSync(`${getPath(key)}.tmp`, value);
      renameSync(`${getPath(key)}.tmp`, getPath(key));
    },
    async removeItem(key) {
      rmSync(getPath(key), { force: true });
    },
  };
}
