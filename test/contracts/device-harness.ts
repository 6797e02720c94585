/** A device under test, with the actions of its user and its operating system. */
import type {
  RecordingAction,
  RecordingNotificationContent,
} from '../../src/device/microphone';
import type { NetworkStatus } from '../../src/device/network';
import type { PhoneAdapters } from '../../src/native/phone-adapters';

export interface DeviceHarness {
  device: PhoneAdapters;

  setNetworkStatus(status: NetworkStatus): void;
  moveToBackground(): void;
  drainBattery(): void;
  sendMemoryWarning(): void;
  refuseBackgroundTasks(): void;
  expireBackgroundTasks(): void;
  countBackgroundTasks(): number;

  denyMicrophone(): void;
  deliverSamples(samples: Float32Array): void;
  startCall(): void;
  endCall(): void;
  getNotifications(): Record<
    'status' | 'alert',
    RecordingNotificationContent | null
  >;
  pressAction(action: RecordingAction): void;

  advancePlayback(elapsedMs: number): void;
  getSpokenTexts(): string[];
  /** Ends whatever is being spoken now. */
  finishUtterance(): void;

  selectFiles(paths: string[]): void;
  selectSavePath(path: string): void;
  shareFilesWithApp(paths: string[]): void;
  getSharedTexts(): string[];
  getSharedPaths(): string[];
  getClipboardText(): string;
}
