/** Storage, network and sharing behaviour that only the phone adapters have. */
import { existsSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { createTemporaryDirectory } from '../support/cleanup';
import { createFakePhone } from './fake-phone';

test('iOS excludes the data directory from backups', async () => {
  const { device, fs } = createFakePhone('ios');
  await device.fileSystem.prepareDirectories();
  expect([...fs.backupExcludedPaths]).toEqual([
    device.fileSystem.dataDirectory,
  ]);
});

test("free space excludes Android's reserved blocks", async () => {
  const { device, fs } = createFakePhone('android');
  fs.getFSInfo = async () => ({ freeSpace: 100_000_000 });
  expect(await device.fileSystem.getFreeBytes()).toBe(0);
});

test('the watchdog rejects a download job that never settles', async () => {
  const { device, fs } = createFakePhone('ios');
  fs.downloadFile = () => ({ jobId: 0, promise: new Promise(() => {}) });
  const download = device.rangeDownloader.downloadRange({
    url: 'https://models.invalid/model.bin',
    firstByte: 0,
    lastByte: 7,
    destinationPath: `${createTemporaryDirectory()}/range`,
    stallTimeoutMs: 10,
    signal: new AbortController().signal,
  });
  await expect(download).rejects.toThrow('watchdogMs');
});

test('repeated network events with the same status are reported once', () => {
  const { device, system } = createFakePhone('android');
  const listener = jest.fn();
  device.networkGate.addChangeListener(listener);
  system.events.emit('networkChange', { type: 'wifi', isMetered: false });
  system.events.emit('networkChange', { type: 'wifi', isMetered: false });
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a burst of task progress reaches the system once', async () => {
  const { device, system } = createFakePhone('android');
  const task = await device.backgroundTasks.startTask({
    kind: 'processing',
    title: 'Transcribing',
    onExpire: jest.fn(),
  });
  task.reportProgress(0.1);
  task.reportProgress(0.2);
  expect(system.reportedFractions).toEqual([0.1]);
});

test.each([
  ['ios', false],
  ['android', true],
] as const)(
  'after releasing a picked file URI on %s, the file exists: %s',
  async (platform, isKept) => {
    const { device, picker } = createFakePhone(platform);
    const path = `${createTemporaryDirectory()}/voice note.m4a`;
    writeFileSync(path, 'audio');
    picker.selection = [
      { uri: pathToFileURL(path).href, name: null, size: null },
    ];
    const [file] = await device.filePicker.pickAudioFiles();
    await file.releaseFile();
    expect(existsSync(path)).toBe(isKept);
  },
);

test('a save that the picker resolves with an error rejects', async () => {
  const { device, picker } = createFakePhone('android');
  const directory = createTemporaryDirectory();
  picker.savePath = `${directory}/saved.zip`;
  await expect(
    device.filePicker.saveFile(`${directory}/absent.zip`, 'application/zip'),
  ).rejects.toThrow('saveDocuments failed');
});
