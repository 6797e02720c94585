import { copyFile } from 'node:fs/promises';
import { createNodeExternalFile } from '../../dev/node/node-external-file';
import { createNodeFileSystem } from '../../dev/node/node-file-system';
import { createNodeKeyValueStore } from '../../dev/node/node-key-value-store';
import { createNodeRangeDownloader } from '../../dev/node/node-range-downloader';
import { createNodeSqlDriver } from '../../dev/node/node-sql-driver';
import { createSimulatedPhone } from '../../dev/stand-ins/simulated-phone';
import { createTemporaryDirectory } from '../support/cleanup';
import type { DeviceHarness } from './device-harness';

export function createStandInHarness(): DeviceHarness {
  const rootDirectory = createTemporaryDirectory();
  const fileSystem = createNodeFileSystem(rootDirectory);
  const phone = createSimulatedPhone();
  return {
    device: {
      ...phone,
      fileSystem,
      keyValueStore: createNodeKeyValueStore(rootDirectory),
      rangeDownloader: createNodeRangeDownloader(),
      sqlDriver: createNodeSqlDriver(fileSystem.dataDirectory),
    },

    setNetworkStatus: status => phone.networkGate.setStatus(status),
    moveToBackground: () => phone.systemMonitor.setForeground(false),
    drainBattery() {
      phone.systemMonitor.resourceStatus.isBatteryLow = true;
    },
    sendMemoryWarning: () => phone.systemMonitor.sendMemoryWarning(),
    refuseBackgroundTasks() {
      phone.backgroundTasks.isGranted = false;
    },
    expireBackgroundTasks: () => phone.backgroundTasks.expireTasks(),
    countBackgroundTasks: () => phone.backgroundTasks.activeRequests.size,

    denyMicrophone() {
      phone.microphone.isPermissionGranted = false;
    },
    deliverSamples: samples => phone.microphone.deliverSamples(samples),
    startCall: () => phone.microphone.startCall(),
    endCall: () => phone.microphone.endCall(),
    getNotifications: () => phone.recordingNotifications.state.getState(),
    pressAction: action => phone.recordingNotifications.pressAction(action),

    advancePlayback: elapsedMs => phone.player.advanceClock(elapsedMs),
    getSpokenTexts: () =>
      phone.speechSynthesizer.requests.flatMap(request => request.utterances),
    finishUtterance: () => phone.speechSynthesizer.finishSpeech(),

    selectFiles(paths) {
      phone.filePicker.nextFiles = paths.map(path =>
        createNodeExternalFile(path),
      );
    },
    selectSavePath(savePath) {
      phone.filePicker.onSave = path => copyFile(path, savePath);
    },
    shareFilesWithApp: paths =>
      phone.shareInbox.receiveFiles(
        paths.map(path => createNodeExternalFile(path)),
      ),
    getSharedTexts: () => phone.shareSheet.sharedTexts.map(({ text }) => text),
    getSharedPaths: () => phone.shareSheet.sharedFiles.map(({ path }) => path),
    getClipboardText: () => phone.clipboard.text,
  };
}
