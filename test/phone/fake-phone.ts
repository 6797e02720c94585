/** The real src/native adapters over fakes of every phone library. */
import { createElement } from 'react';
import { create as createRenderer } from 'react-test-renderer';
import { createPhoneAdapters } from '../../src/native/phone-adapters';
import type { PhonePlatform } from '../../src/native/phone-platform';
import { addCleanup, createTemporaryDirectory } from '../support/cleanup';
import { createFakeAudioOutput } from './fake-audio-output';
import { FakeAudioRecorder } from './fake-audio-recorder';
import {
  FakeAudioManager,
  FakePlaybackNotificationManager,
} from './fake-audio-session';
import { FakeEvents } from './fake-events';
import { createFakeFs } from './fake-fs';
import { FakePermissions } from './fake-permissions';
import { FakePicker, FakeShare } from './fake-sheets';
import { createFakeAsyncStorage, createFakeSqlite } from './fake-storage';
import { FakeSystemModule } from './fake-system-module';
import { FakeTts } from './fake-tts';

export const PHONE_PLATFORMS: PhonePlatform[] = ['android', 'ios'];

// React Native's Jest preset sets this flag, without which the renderer warns.
globalThis.IS_REACT_NATIVE_TEST_ENVIRONMENT = true;

class FakeAppState {
  currentState = 'active';
  private readonly events = new FakeEvents();
  addEventListener = this.events.addSubscription;

  changeState(state: string) {
    this.currentState = state;
    this.events.emit('change', state);
  }
}

class FakeClipboard {
  text = '';

  setString(text: string) {
    this.text = text;
  }
}

export function createFakePhone(platform: PhonePlatform) {
  const fs = createFakeFs(platform, createTemporaryDirectory());
  const audioManager = new FakeAudioManager(platform);
  const recorder = new FakeAudioRecorder(audioManager);
  const audioOutput = createFakeAudioOutput(platform);
  const mediaNotification = new FakePlaybackNotificationManager(platform);
  const libraries = {
    platform,
    appState: new FakeAppState(),
    asyncStorage: createFakeAsyncStorage(),
    audioApi: {
      Audio: audioOutput.Audio,
      AudioContext: audioOutput.AudioContext,
      AudioManager: audioManager,
      AudioRecorder: jest.fn(() => recorder),
      PlaybackNotificationManager: mediaNotification,
    },
    clipboard: new FakeClipboard(),
    fs,
    permissions: new FakePermissions(platform),
    picker: new FakePicker(platform),
    share: new FakeShare(platform),
    sqlite: createFakeSqlite(fs.DocumentDirectoryPath),
    system: new FakeSystemModule(platform),
    tts: new FakeTts(platform),
  };

  const device = createPhoneAdapters(libraries);
  const playerHost = createRenderer(createElement(device.PlayerHost));
  addCleanup(() => playerHost.unmount());
  return {
    ...libraries,
    device,
    audioManager,
    audioOutput,
    mediaNotification,
    playerHost,
    recorder,
  };
}
