import { createHash } from 'node:crypto';
import {
  readdirSync,
  readFileSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import {
  openBackupConfig,
  seedNotebook,
} from '../../bench/backup/notebook-fixture';
import { takeSnapshot } from '../../bench/backup/notebook-snapshot';
import {
  addCleanup,
  createTemporaryDirectory,
} from '../../test/support/cleanup';
import { RESERVED_FREE_BYTES } from '../storage/free-space';
import { BackupService } from './backup-service';

const PASSPHRASE = 'correct horse';
const AUDIO_BYTES = 20_000;

let archivePath;
let target;

async function openSeededNotebook() {
  const directory = createTemporaryDirectory();
  await seedNotebook(directory, AUDIO_BYTES, 2);
  const config = await openBackupConfig(directory);
  addCleanup(() => config.database.closeDatabase());
  return config;
}

beforeEach(async () => {
  archivePath = `${createTemporaryDirectory()}/backup.zip`;
  await new BackupService(await openSeededNotebook()).createBackup(
    archivePath,
    PASSPHRASE,
  );
  target = await openSeededNotebook();
});

async function writeZip(contentByName, password) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { password, level: 0 });
  for (const [name, content] of Object.entries(contentByName)) {
    await writer.add(
      name,
      new Uint8ArrayReader(new Uint8Array(Buffer.from(content))),
    );
  }
  writeFileSync(archivePath, await writer.close());
}

async function readZip() {
  const outputDirectory = createTemporaryDirectory();
  await target.device.archiver.extractArchive(
    { archivePath, outputDirectory, passphrase: PASSPHRASE },
    { signal: new AbortController().signal, onProgress: () => {} },
  );
  return Object.fromEntries(
    readdirSync(outputDirectory).map(name => [
      name,
      readFileSync(`${outputDirectory}/${name}`),
    ]),
  );
}

/** Calls `editArchive` with the parsed manifest and all entries, then repacks. */
async function rewriteArchive(editArchive) {
  const entries = await readZip();
  const manifest = JSON.parse(entries['manifest.json']);
  editArchive(manifest, entries);
  await writeZip(
    { ...entries, 'manifest.json': JSON.stringify(manifest) },
    PASSPHRASE,
  );
}

/** Keeps the manifest consistent, so that only the record is invalid. */
function rewriteLastNote(editJson) {
  return rewriteArchive((manifest, entries) => {
    const file = manifest.files.findLast(({ name }) =>
      name.endsWith('.note.json'),
    );
    const json = editJson(entries[file.name].toString());
    entries[file.name] = json;
    file.sizeBytes = Buffer.byteLength(json);
    file.sha256 = createHash('sha256').update(json).digest('hex');
  });
}

function findAudioName(entries) {
  return Object.keys(entries).find(name => name.endsWith('.m4a'));
}

async function expectRefusal(textKey, passphrase = PASSPHRASE) {
  const snapshot = await takeSnapshot(target);
  await expect(
    new BackupService(target).restoreBackup(archivePath, passphrase),
  ).rejects.toMatchObject({ textKey });
  expect(await takeSnapshot(target)).toEqual(snapshot);
}

test('an archive that was repacked unchanged is accepted', async () => {
  await rewriteLastNote(json => json);
  expect(
    await new BackupService(target).restoreBackup(archivePath, PASSPHRASE),
  ).toMatchObject({ addedNoteCount: 2 });
});

test('a wrong passphrase is refused', () =>
  expectRefusal('backup.error.wrongPassphrase', 'wrong'));

test('a newer format is refused', async () => {
  await writeZip(
    { 'manifest.json': '{"format":"sayleaf-backup","version":2}' },
    PASSPHRASE,
  );
  await expectRefusal('backup.error.newerVersion');
});

test('an archive too large for the disk is refused', async () => {
  target.device.fileSystem.getFreeBytes = async () =>
    RESERVED_FREE_BYTES + AUDIO_BYTES / 2;
  await expectRefusal('error.storageFull');
});

test.each(['../outside.txt', 'a/../../outside.txt', '..\\outside.txt'])(
  'the entry name %s is refused',
  async name => {
    await rewriteArchive((_manifest, entries) =>
      Object.assign(entries, { [name]: 'text' }),
    );
    await expectRefusal('backup.error.unsafePath');
  },
);

test('an absolute entry name is refused', async () => {
  await writeZip(
    { [`${createTemporaryDirectory()}/outside.txt`]: 'text' },
    PASSPHRASE,
  );
  await expectRefusal('backup.error.unsafePath');
});

test.each([
  ['an empty file', () => writeFileSync(archivePath, '')],
  ['a text file', () => writeFileSync(archivePath, 'Hello')],
  ['another zip', () => writeZip({ 'photo.jpg': 'text' }, PASSPHRASE)],
  [
    "another app's manifest",
    () => writeZip({ 'manifest.json': '{"version":1}' }, PASSPHRASE),
  ],
  ['an unencrypted copy', async () => writeZip(await readZip())],
])('%s is refused as foreign', async (_description, prepareArchive) => {
  await prepareArchive();
  await expectRefusal('backup.error.foreign');
});

test.each([
  ['a truncated archive', () => truncateSync(archivePath, AUDIO_BYTES)],
  [
    'overwritten ciphertext',
    () =>
      writeFileSync(archivePath, readFileSync(archivePath).fill(0, 5000, 5016)),
  ],
  [
    'a missing entry',
    () =>
      rewriteArchive(
        (_manifest, entries) => delete entries[findAudioName(entries)],
      ),
  ],
  [
    'audio with another hash',
    () =>
      rewriteArchive((_manifest, entries) =>
        entries[findAudioName(entries)].reverse(),
      ),
  ],
  ['a note that is not JSON', () => rewriteLastNote(json => json.slice(1))],
  [
    'a note with an unknown status',
    () => rewriteLastNote(json => json.replace('"transcribed"', '"other"')),
  ],
  [
    'a note whose id is a path',
    () => rewriteLastNote(json => json.replace('"id":"', '"id":"../')),
  ],
  [
    'a note whose audio is absent',
    () => rewriteLastNote(json => json.replace('"m4a"', '"wav"')),
  ],
])('%s is refused as damaged', async (_description, prepareArchive) => {
  await prepareArchive();
  await expectRefusal('backup.error.damaged');
});
