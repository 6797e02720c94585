import {
  copyFileSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import { createNodeArchiver } from '../../dev/node/node-archiver';
import { createNodeExternalFile } from '../../dev/node/node-external-file';
import { createTemporaryDirectory } from '../../test/support/cleanup';
import { createTestNotebook, seedNote } from '../../test/support/test-notebook';
import { BackupService } from './backup-service';

const PASSPHRASE = 'café horse';

let notebook;
let device;
let service;
let note;
let archivePath;

beforeEach(async () => {
  notebook = await createTestNotebook({ archiver: createNodeArchiver() });
  device = notebook.device;
  service = new BackupService({ ...notebook, cancelNoteWork: async () => {} });
  note = await seedNote(notebook.notes, ['Secret words.'], {
    title: 'Secret title',
  });
  archivePath = `${createTemporaryDirectory()}/backup.zip`;
});

function listCacheFiles() {
  return readdirSync(device.fileSystem.cacheDirectory);
}

describe('creating a backup', () => {
  test('no title or text is readable without the passphrase', async () => {
    await service.createBackup(archivePath, PASSPHRASE);
    expect(readFileSync(archivePath, 'latin1')).not.toContain('Secret');
  });

  test('the archive holds a Markdown file for the note', async () => {
    const outputDirectory = createTemporaryDirectory();
    await service.createBackup(archivePath, PASSPHRASE);
    await device.archiver.extractArchive(
      { archivePath, outputDirectory, passphrase: PASSPHRASE },
      { signal: new AbortController().signal, onProgress: () => {} },
    );
    expect(readFileSync(`${outputDirectory}/${note.id}.md`, 'utf8')).toContain(
      '**0:00** Secret words.',
    );
  });

  test.each([
    ['passphraseEmpty', ' '],
    ['passphraseTooLong', 'é'.repeat(50)],
  ])('%s is refused', async (reason, passphrase) => {
    await expect(
      service.createBackup(archivePath, passphrase),
    ).rejects.toMatchObject({ textKey: `backup.error.${reason}` });
  });

  test('a missing audio file is reported and its text is included', async () => {
    await notebook.notes.updateNote(note.id, {
      audioPath: `audio/${note.id}.wav`,
    });
    expect(await service.createBackup(archivePath, PASSPHRASE)).toMatchObject({
      noteCount: 1,
      missingAudioCount: 1,
    });
  });

  test('a full disk is refused', async () => {
    device.fileSystem.getFreeBytes = async () => 0;
    await expect(
      service.createBackup(archivePath, PASSPHRASE),
    ).rejects.toMatchObject({ textKey: 'error.storageFull' });
  });

  test('an incomplete archive does not replace an earlier backup', async () => {
    const { createArchive } = device.archiver;
    device.archiver.createArchive = (request, options) =>
      createArchive(
        { ...request, sourcePaths: request.sourcePaths.slice(0, -1) },
        options,
      );
    writeFileSync(archivePath, 'earlier backup');
    await expect(
      service.createBackup(archivePath, PASSPHRASE),
    ).rejects.toMatchObject({ textKey: 'backup.error.writeFailed' });
    expect(readFileSync(archivePath, 'utf8')).toBe('earlier backup');
    expect(readdirSync(dirname(archivePath))).toEqual(['backup.zip']);
  });

  test('a second operation is refused while one runs', async () => {
    const backup = service.createBackup(archivePath, PASSPHRASE);
    await expect(
      service.restoreBackup(archivePath, PASSPHRASE),
    ).rejects.toMatchObject({ textKey: 'backup.error.busy' });
    await backup;
  });
});

describe('saving through the picker', () => {
  test('the saved file restores, and the cache is left empty', async () => {
    device.filePicker.onSave = async path => copyFileSync(path, archivePath);
    await service.saveBackup(PASSPHRASE);
    expect(await service.restoreBackup(archivePath, PASSPHRASE)).toMatchObject({
      keptNoteCount: 1,
    });
    expect(listCacheFiles()).toEqual([]);
  });

  test('the state passes through each phase', async () => {
    const phases = new Set();
    service.state.subscribe(state => phases.add(state.phase));
    await service.saveBackup(PASSPHRASE);
    expect([...phases]).toEqual(['collecting', 'encrypting', 'saving', 'idle']);
  });

  test('cancelling the picker resolves null', async () => {
    expect(await service.saveBackup(PASSPHRASE)).toBeNull();
  });

  test('cancelling the encryption leaves no file', async () => {
    device.filePicker.onSave = async () => {};
    service.state.subscribe(
      state => state.phase === 'encrypting' && service.cancelOperation(),
    );
    expect(await service.saveBackup(PASSPHRASE)).toBeNull();
    expect(listCacheFiles()).toEqual([]);
  });
});

describe('restoring through the picker', () => {
  beforeEach(async () => {
    await service.createBackup(archivePath, PASSPHRASE);
    await notebook.notes.deleteNotes([note.id]);
    device.filePicker.nextFiles = [createNodeExternalFile(archivePath)];
  });

  test('the passphrase can be retried without picking again', async () => {
    await service.selectBackupFile();
    await expect(service.restoreSelectedFile('wrong')).rejects.toMatchObject({
      textKey: 'backup.error.wrongPassphrase',
    });
    expect(await service.restoreSelectedFile(PASSPHRASE)).toMatchObject({
      addedNoteCount: 1,
    });
  });

  test('decomposed accents open the backup', async () => {
    await service.selectBackupFile();
    expect(
      await service.restoreSelectedFile(PASSPHRASE.normalize('NFD')),
    ).toMatchObject({ addedNoteCount: 1 });
  });

  test('the selected copy is removed after the restore', async () => {
    await service.selectBackupFile();
    await service.restoreSelectedFile(PASSPHRASE);
    expect(listCacheFiles()).toEqual([]);
  });

  test('another file is refused before a passphrase is needed', async () => {
    writeFileSync(archivePath, 'Hello');
    await expect(service.selectBackupFile()).rejects.toMatchObject({
      textKey: 'backup.error.foreign',
    });
    expect(listCacheFiles()).toEqual([]);
  });
});
