/** Everything the app needs from its host. Each entry point builds one. */
import type { ComponentType } from 'react';
import type { Archiver } from './archiver';
import type { AudioCodec } from './audio-codec';
import type { BinaryFiles, FileSystem } from './file-system';
import type { Generator } from './generator';
import type { KeyValueStore } from './key-value-store';
import type { Microphone, RecordingNotifications } from './microphone';
import type { ModelCatalog } from './model-catalog';
import type { NetworkGate, RangeDownloader } from './network';
import type { Player } from './player';
import type { Clipboard, FilePicker, ShareInbox, ShareSheet } from './sharing';
import type { SpeechSynthesizer } from './speech-synthesizer';
import type { SqlDriver } from './sql';
import type { BackgroundTasks, SystemMonitor } from './system';
import type { Transcriber } from './transcriber';

export interface Device {
  sqlDriver: SqlDriver;
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  binaryFiles: BinaryFiles;
  archiver: Archiver;
  networkGate: NetworkGate;
  rangeDownloader: RangeDownloader;
  modelCatalog: ModelCatalog;
  transcriber: Transcriber;
  generator: Generator;
  audioCodec: AudioCodec;
  microphone: Microphone;
  recordingNotifications: RecordingNotifications;
  player: Player;
  /** Renders nothing visible. `App` mounts it once on behalf of `player`. */
  PlayerHost: ComponentType;
  speechSynthesizer: SpeechSynthesizer;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  shareInbox: ShareInbox;
  clipboard: Clipboard;
  systemMonitor: SystemMonitor;
  backgroundTasks: BackgroundTasks;
}
