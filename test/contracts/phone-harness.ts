import { copyFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { SharedFile } from '@sayleaf/system';
import type { PhonePlatform } from '../../src/native/phone-platform';
import { createFakePhone } from '../phone/fake-phone';
import { createTemporaryDirectory } from '../support/cleanup';
import type { DeviceHarness } from './device-harness';

export function createPhoneHarness(platform: PhonePlatform): DeviceHarness {
  const phone = createFakePhone(platform);
  const { system } = phone;

  /** Android grants a content URI for the original. iOS makes a copy. */
  function createUri(path: string): string {
    if (platform === 'android') {
      const uri = `content://provider/document/audio%3A${phone.fs.contentPaths.size}`;
      phone.fs.contentPaths.set(uri, path);
      return uri;
    }
    const copyPath = join(createTemporaryDirectory(), basename(path));
    copyFileSync(path, copyPath);
    return pathToFileURL(copyPath).href;
  }

  function describeFile(path: string): SharedFile {
    return {
      uri: createUri(path),
      name: basename(path),
      size: statSync(path).size,
    };
  }

  return {
    device: phone.device,

    setNetworkStatus(status) {
      system.networkStatus = status;
      system.events.emit('networkChange', status);
    },
    moveToBackground() {
      if (platform === 'ios') {
        phone.appState.changeState('inactive');
      }
      phone.appState.changeState('background');
    },
    drainBattery() {
      system.isBatteryLow = true;
    },
    sendMemoryWarning: () => system.events.emit('memoryWarning'),
    refuseBackgroundTasks() {
      system.grantsBackgroundTasks = false;
    },
    expireBackgroundTasks() {
      system.taskIds.forEach(taskId =>
        system.events.emit('backgroundTaskExpire', taskId),
      );
      system.taskIds.clear();
    },
    countBackgroundTasks: () => system.taskIds.size,

    denyMicrophone() {
      phone.permissions.grantsMicrophone = false;
    },
    deliverSamples: samples => phone.recorder.deliverSamples(samples),
    startCall() {
      system.isInCall = true;
      phone.audioManager.startCall();
    },
    endCall() {
      system.isInCall = false;
      phone.audioManager.endCall();
    },
    getNotifications: () => ({ status: system.status, alert: system.alert }),
    pressAction: action => system.events.emit('recordingAction', action),

    advancePlayback: phone.audioOutput.advanceClock,
    getSpokenTexts: () => phone.tts.spokenTexts,
    finishUtterance: () => phone.tts.endUtterance('tts-finish'),

    selectFiles(paths) {
      phone.picker.selection = paths.map(describeFile);
    },
    selectSavePath(path) {
      phone.picker.savePath = path;
    },
    shareFilesWithApp(paths) {
      system.sharedFiles.push(...paths.map(describeFile));
      system.events.emit('filesShared');
    },
    getSharedTexts: () => phone.share.sheets.map(sheet => sheet.message),
    getSharedPaths: () =>
      phone.share.sheets.map(sheet => fileURLToPath(sheet.url)),
    getClipboardText: () => phone.clipboard.text,
  };
}
