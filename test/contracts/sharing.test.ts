import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { ExternalFile } from '../../src/device/sharing';
import { createTemporaryDirectory } from '../support/cleanup';
import { waitUntil } from '../support/wait-until';
import { HARNESSES } from './harnesses';

const FILE_NAME = 'Réunion #2 100%.MP3';

function createFile(name = FILE_NAME): string {
  const path = `${createTemporaryDirectory()}/${name}`;
  writeFileSync(path, 'audio');
  return path;
}

async function readExternalFile(file: ExternalFile): Promise<string> {
  const path = `${createTemporaryDirectory()}/copy`;
  await file.copyToPath(path);
  return readFileSync(path, 'utf8');
}

describe.each(HARNESSES)('FilePicker (%s)', (_name, createHarness) => {
  test('describes every picked file', async () => {
    const { device, selectFiles } = createHarness();
    selectFiles([createFile(), createFile('second.wav')]);
    expect(await device.filePicker.pickAudioFiles()).toMatchObject([
      { name: FILE_NAME, sizeBytes: 5 },
      { name: 'second.wav', sizeBytes: 5 },
    ]);
  });

  test('copies a file whose name needs percent-encoding', async () => {
    const { device, selectFiles } = createHarness();
    selectFiles([createFile()]);
    const [file] = await device.filePicker.pickAudioFiles();
    expect(await readExternalFile(file)).toBe('audio');
  });

  test("keeps the user's original when the file is released", async () => {
    const { device, selectFiles } = createHarness();
    const originalPath = createFile('backup.zip');
    selectFiles([originalPath]);
    const file = await device.filePicker.pickZipFile();
    await file.releaseFile();
    expect(existsSync(originalPath)).toBe(true);
  });

  test('saves a copy where the user chooses', async () => {
    const { device, selectSavePath } = createHarness();
    const savePath = `${createTemporaryDirectory()}/saved`;
    selectSavePath(savePath);
    expect(await device.filePicker.saveFile(createFile(), 'audio/mpeg')).toBe(
      true,
    );
    expect(readFileSync(savePath, 'utf8')).toBe('audio');
  });

  test('resolves an empty result when the user cancels', async () => {
    const { filePicker } = createHarness().device;
    expect(await filePicker.pickAudioFiles()).toEqual([]);
    expect(await filePicker.pickZipFile()).toBeNull();
    expect(await filePicker.saveFile(createFile(), 'audio/mpeg')).toBe(false);
  });
});

describe.each(HARNESSES)('ShareInbox (%s)', (_name, createHarness) => {
  test('delivers the launch file and later files once each', async () => {
    const { device, shareFilesWithApp } = createHarness();
    const names: string[] = [];
    shareFilesWithApp([createFile('launch.opus')]);
    device.shareInbox.addFilesListener(files =>
      names.push(...files.map(file => file.name)),
    );
    await waitUntil(() => names.length > 0);
    shareFilesWithApp([createFile('later.m4a')]);
    await waitUntil(() => names.length > 1);
    expect(names).toEqual(['launch.opus', 'later.m4a']);
  });

  test('delivers readable files', async () => {
    const { device, shareFilesWithApp } = createHarness();
    shareFilesWithApp([createFile()]);
    const [file] = await new Promise<ExternalFile[]>(resolve =>
      device.shareInbox.addFilesListener(resolve),
    );
    expect(await readExternalFile(file)).toBe('audio');
  });
});

describe.each(HARNESSES)('ShareSheet (%s)', (_name, createHarness) => {
  test('offers text', async () => {
    const { device, getSharedTexts } = createHarness();
    await device.shareSheet.shareText('Budget', 'Review on Friday');
    expect(getSharedTexts()).toEqual(['Review on Friday']);
  });

  test('offers a file whose name needs percent-encoding', async () => {
    const { device, getSharedPaths } = createHarness();
    const path = `${device.fileSystem.cacheDirectory}/${FILE_NAME}`;
    await device.shareSheet.shareFile(path, 'audio/mpeg');
    expect(getSharedPaths()).toEqual([path]);
  });
});

describe.each(HARNESSES)('Clipboard (%s)', (_name, createHarness) => {
  test('holds the copied text', async () => {
    const { device, getClipboardText } = createHarness();
    await device.clipboard.copyText('Review on Friday');
    expect(getClipboardText()).toBe('Review on Friday');
  });
});
