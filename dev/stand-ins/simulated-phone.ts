import type { SystemInfo } from '../../src/device/system';
import { SimulatedBackgroundTasks } from './simulated-background-tasks';
import { SimulatedMicrophone } from './simulated-microphone';
import { SimulatedNetworkGate } from './simulated-network-gate';
import { SimulatedPlayer } from './simulated-player';
import { SimulatedRecordingNotifications } from './simulated-recording-notifications';
import {
  SimulatedClipboard,
  SimulatedFilePicker,
  SimulatedShareInbox,
  SimulatedShareSheet,
} from './simulated-sharing';
import { SimulatedSpeechSynthesizer } from './simulated-speech-synthesizer';
import { SimulatedSystemMonitor } from './simulated-system-monitor';

/** The parts of a Device that need a phone's hardware or system UI. */
export interface SimulatedPhone {
  networkGate: SimulatedNetworkGate;
  microphone: SimulatedMicrophone;
  recordingNotifications: SimulatedRecordingNotifications;
  player: SimulatedPlayer;
  PlayerHost(): null;
  speechSynthesizer: SimulatedSpeechSynthesizer;
  filePicker: SimulatedFilePicker;
  shareSheet: SimulatedShareSheet;
  shareInbox: SimulatedShareInbox;
  clipboard: SimulatedClipboard;
  systemMonitor: SimulatedSystemMonitor;
  backgroundTasks: SimulatedBackgroundTasks;
}

export function createSimulatedPhone(
  systemInfo?: Partial<SystemInfo>,
): SimulatedPhone {
  return {
    networkGate: new SimulatedNetworkGate(),
    microphone: new SimulatedMicrophone(),
    recordingNotifications: new SimulatedRecordingNotifications(),
    player: new SimulatedPlayer(),
    PlayerHost: () => null,
    speechSynthesizer: new SimulatedSpeechSynthesizer(),
    filePicker: new SimulatedFilePicker(),
    shareSheet: new SimulatedShareSheet(),
    shareInbox: new SimulatedShareInbox(),
    clipboard: new SimulatedClipboard(),
    systemMonitor: new SimulatedSystemMonitor(systemInfo),
    backgroundTasks: new SimulatedBackgroundTasks(),
  };
}
