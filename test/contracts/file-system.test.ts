import type { FileSystem } from '../../src/device/file-system';
import { HARNESSES } from './harnesses';

describe.each(HARNESSES)('FileSystem (%s)', (_name, createHarness) => {
  let fileSystem: FileSystem;
  let path: string;

  beforeEach(async () => {
    fileSystem = createHarness().device.fileSystem;
    await fileSystem.prepareDirectories();
    path = `${fileSystem.dataDirectory}/Réunion #2 100%`;
  });

  test('reads back Unicode text', async () => {
    await fileSystem.writeText(path, 'Grüße 预算');
    expect(await fileSystem.readText(path)).toBe('Grüße 预算');
  });

  test('keeps files when the directories are prepared again', async () => {
    await fileSystem.writeText(path, 'abc');
    await fileSystem.prepareDirectories();
    expect(await fileSystem.getFileSize(path)).toBe(3);
  });

  test('returns null as the size of a missing file', async () => {
    expect(await fileSystem.getFileSize(path)).toBeNull();
  });

  test('lists files with their sizes', async () => {
    await fileSystem.writeText(`${fileSystem.cacheDirectory}/a.txt`, 'abc');
    expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([
      { name: 'a.txt', sizeBytes: 3, isDirectory: false },
    ]);
  });

  test('creates missing parent directories', async () => {
    await fileSystem.createDirectory(`${path}/child`);
    expect(await fileSystem.listDirectory(path)).toMatchObject([
      { name: 'child', isDirectory: true },
    ]);
  });

  test('removes a directory with its content', async () => {
    await fileSystem.createDirectory(`${path}/child`);
    await fileSystem.removePath(path);
    expect(await fileSystem.listDirectory(fileSystem.dataDirectory)).toEqual(
      [],
    );
  });

  test('accepts the removal of a missing path', async () => {
    await expect(fileSystem.removePath(path)).resolves.toBeUndefined();
  });

  test('replaces the destination of a copy', async () => {
    await fileSystem.writeText(path, 'new');
    await fileSystem.writeText(`${path}.copy`, 'older and longer');
    await fileSystem.copyFile(path, `${path}.copy`);
    expect(await fileSystem.readText(`${path}.copy`)).toBe('new');
  });

  test('computes SHA-256 as lowercase hex', async () => {
    await fileSystem.writeText(path, 'abc');
    expect(await fileSystem.computeSha256(path)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('reports free space', async () => {
    expect(await fileSystem.getFreeBytes()).toBeGreaterThan(0);
  });
});
