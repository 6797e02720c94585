/** Wires the audio, storage, network, sharing and system adapters. */
import type { SystemModule } from '@sayleaf/system';
import type { AppStateStatic } from 'react-native';
import type * as AudioApi from 'react-native-audio-api';
import type * as Permissions from 'react-native-permissions';
import type { Device } from '../device/device';
import type { KeyValueStore } from '../device/key-value-store';
import { AudioSession } from './audio/AudioSession';
import { createAudioElement } from './audio/AudioElement';
import { MediaControls } from './audio/MediaControls';
import { PhoneMicrophone } from './audio/PhoneMicrophone';
import { PhonePlayer } from './audio/PhonePlayer';
import type { TtsLibrary } from './audio/PhoneSpeechSynthesizer';
import { PhoneSpeechSynthesizer } from './audio/PhoneSpeechSynthesizer';
import { createPhoneNetworkGate } from './network/PhoneNetworkGate';
import { createPhoneRangeDownloader } from './network/PhoneRangeDownloader';
import type { PhonePlatform } from './phone-platform';
import { createExternalFileFactory } from './sharing/PhoneExternalFile';
import type { PickerLibrary } from './sharing/PhoneFilePicker';
import { createPhoneFilePicker } from './sharing/PhoneFilePicker';
import { createPhoneShareInbox } from './sharing/PhoneShareInbox';
import type { ShareLibrary } from './sharing/PhoneShareSheet';
import { createPhoneShareSheet } from './sharing/PhoneShareSheet';
import type { FsLibrary } from './storage/PhoneFileSystem';
import { createPhoneFileSystem } from './storage/PhoneFileSystem';
import type { SqliteLibrary } from './storage/PhoneSqlDriver';
import { createPhoneSqlDriver } from './storage/PhoneSqlDriver';
import { createPhoneBackgroundTasks } from './system/PhoneBackgroundTasks';
import { createPhoneRecordingNotifications } from './system/PhoneRecordingNotifications';
import { createPhoneSystemMonitor } from './system/PhoneSystemMonitor';

export interface PhoneLibraries {
  platform: PhonePlatform;
  appState: AppStateStatic;
  /** The default export, which is the store that iOS excludes from backups. */
  asyncStorage: KeyValueStore;
  audioApi: typeof AudioApi;
  clipboard: { setString(text: string): void };
  fs: FsLibrary;
  permissions: typeof Permissions;
  picker: PickerLibrary;
  share: ShareLibrary;
  sqlite: SqliteLibrary;
  system: SystemModule;
  tts: TtsLibrary;
}

export type PhoneAdapters = Omit<
  Device,
  | 'modelCatalog'
  | 'archiver'
  | 'transcriber'
  | 'generator'
  | 'audioCodec'
  | 'binaryFiles'
>;

type AudioAdapters = Pick<
  Device,
  'microphone' | 'player' | 'PlayerHost' | 'speechSynthesizer'
>;

function createAudioAdapters(libraries: PhoneLibraries): AudioAdapters {
  const { platform, audioApi, permissions, system, tts } = libraries;
  const session = new AudioSession(audioApi.AudioManager, system);
  const controls = new MediaControls(audioApi.PlaybackNotificationManager);
  const element = createAudioElement(audioApi);
  return {
    microphone: new PhoneMicrophone({
      platform,
      permissions,
      session,
      system,
      recorder: new audioApi.AudioRecorder(),
    }),
    player: new PhonePlayer({ element, session, controls }),
    PlayerHost: element.Host,
    speechSynthesizer: new PhoneSpeechSynthesizer({
      platform,
      tts,
      session,
      controls,
    }),
  };
}

export function createPhoneAdapters(libraries: PhoneLibraries): PhoneAdapters {
  const { platform, fs, permissions, system } = libraries;
  const fileSystem = createPhoneFileSystem(fs);
  const createExternalFile = createExternalFileFactory(platform, fileSystem);
  return {
    ...createAudioAdapters(libraries),
    fileSystem,
    sqlDriver: createPhoneSqlDriver(libraries.sqlite),
    keyValueStore: libraries.asyncStorage,
    networkGate: createPhoneNetworkGate(system),
    rangeDownloader: createPhoneRangeDownloader(fs, fileSystem),
    recordingNotifications: createPhoneRecordingNotifications(
      system,
      permissions,
    ),
    filePicker: createPhoneFilePicker(libraries.picker, createExternalFile),
    shareSheet: createPhoneShareSheet(libraries.share),
    shareInbox: createPhoneShareInbox(system, createExternalFile),
    clipboard: { copyText: async text => libraries.clipboard.setString(text) },
    systemMonitor: createPhoneSystemMonitor(system, libraries.appState),
    backgroundTasks: createPhoneBackgroundTasks(system),
  };
}
