/** Runs the tests on the SQLite source and flags that the Android app compiles. */
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { cpSync, existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { readText, resolvePath, runCommand } from './commands';
import { readGradleProperty } from './project-files';

const PHONE_LIBRARY = 'node_modules/react-native-nitro-sqlite';
const NODE_LIBRARY = 'node_modules/better-sqlite3';

/** Mirrors the library's sqlite-flags.gradle for its default configuration. */
function readAndroidFlags(): string[] {
  assert(
    !('nitroSQLite' in JSON.parse(readText('package.json'))),
    'readAndroidFlags does not support nitroSQLite in package.json',
  );
  const script = readText(PHONE_LIBRARY, 'android/sqlite-flags.gradle');
  const performanceFlags = script.match(/(?<=")-DSQLITE_\w+=\w+(?=")/g);
  assert(performanceFlags, 'sqlite-flags.gradle lists no performance flags');
  return [
    '-DSQLITE_THREADSAFE=1',
    ...performanceFlags,
    readGradleProperty('nitroSqliteFlags'),
  ];
}

/** better-sqlite3 adds only SQLITE_ENABLE_COLUMN_METADATA, which it needs to link. */
function buildBinding(): string {
  const flags = readAndroidFlags().join(' ');
  const inputs = [
    flags,
    process.version,
    readText(PHONE_LIBRARY, 'package.json'),
    readText(NODE_LIBRARY, 'package.json'),
  ];
  const cacheKey = createHash('sha256')
    .update(inputs.join('\n'))
    .digest('hex')
    .slice(0, 12);
  // gyp splits paths at spaces, which the project's own path may contain.
  const directory = `${tmpdir()}/sayleaf-phone-sqlite-${cacheKey}`;
  const bindingPath = `${directory}/build/Release/better_sqlite3.node`;
  if (existsSync(bindingPath)) {
    return bindingPath;
  }

  for (const name of ['binding.gyp', 'deps', 'src']) {
    cpSync(resolvePath(NODE_LIBRARY, name), `${directory}/${name}`, {
      recursive: true,
    });
  }
  cpSync(resolvePath(PHONE_LIBRARY, 'cpp/sqlite'), `${directory}/sqlite`, {
    recursive: true,
  });
  runCommand(
    'npx',
    [
      'node-gyp',
      'rebuild',
      '--loglevel=error',
      '--jobs=2',
      `--directory=${directory}`,
      `--nodedir=${resolvePath(process.execPath, '../..')}`,
      `--sqlite3=${directory}/sqlite`,
    ],
    { CFLAGS: `${flags} -O1`, CXXFLAGS: '-O1 -w', MAKEFLAGS: '--silent' },
  );
  return bindingPath;
}

export function checkPhoneSqlite(): void {
  runCommand('npx', ['jest', 'src', 'test/contracts/sql-driver'], {
    SAYLEAF_SQLITE_BINDING: buildBinding(),
  });
}
