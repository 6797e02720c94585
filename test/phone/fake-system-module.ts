/** modules/system, with the platform differences that its README lists. */
import type { SharedFile } from '@sayleaf/system';
import type { RecordingNotificationContent } from '../../src/device/microphone';
import type { NetworkStatus } from '../../src/device/network';
import type { PhonePlatform } from '../../src/native/phone-platform';
import { FakeEvents } from './fake-events';

type Actions = RecordingNotificationContent['actions'];

export class FakeSystemModule {
  readonly events = new FakeEvents();
  networkStatus: NetworkStatus = { type: 'wifi', isMetered: false };
  isInCall = false;
  isBatteryLow = false;
  grantsBackgroundTasks = true;
  status: RecordingNotificationContent | null = null;
  alert: RecordingNotificationContent | null = null;
  readonly taskIds = new Set<string>();
  readonly reportedFractions: number[] = [];
  readonly sharedFiles: SharedFile[] = [];

  onNetworkChange = this.createEmitter('networkChange');
  onMemoryWarning = this.createEmitter('memoryWarning');
  onHeadphonesDisconnect = this.createEmitter('headphonesDisconnect');
  onBackgroundTaskExpire = this.createEmitter('backgroundTaskExpire');
  onRecordingAction = this.createEmitter('recordingAction');
  onFilesShared = this.createEmitter('filesShared');

  constructor(private readonly platform: PhonePlatform) {}

  async getNetworkStatus() {
    return this.networkStatus;
  }

  async getSystemInfo() {
    return {
      platform: this.platform,
      appVersion: '1.0.0',
      locale: 'en-US',
      firstWeekday: 0,
      totalMemoryBytes: 8e9,
      performanceCoreCount: 2,
      hasInt8MatrixMultiply: false,
      hasSupportedGpu: false,
    };
  }

  async getResourceStatus() {
    return {
      isThermallyThrottled: false,
      isBatteryLow: this.isBatteryLow,
      isMemoryLow: false,
    };
  }

  async isCallActive() {
    if (this.platform === 'ios') {
      throw new Error('isCallActive is implemented on Android only.');
    }
    return this.isInCall;
  }

  async startBackgroundTask(taskId: string) {
    if (this.grantsBackgroundTasks) {
      this.taskIds.add(taskId);
    }
    return this.grantsBackgroundTasks;
  }

  setBackgroundTaskProgress(_taskId: string, fraction: number) {
    this.reportedFractions.push(fraction);
  }

  finishBackgroundTask(taskId: string) {
    this.taskIds.delete(taskId);
  }

  async showRecordingStatus(title: string, text: string, actions: Actions) {
    this.status = { title, text, actions };
  }

  hideRecordingStatus() {
    this.status = null;
  }

  showRecordingAlert(title: string, text: string, actions: Actions) {
    this.alert = { title, text, actions };
  }

  hideRecordingAlert() {
    this.alert = null;
  }

  async takeSharedFiles() {
    return this.sharedFiles.splice(0);
  }

  private createEmitter(name: string) {
    return (listener: (event: never) => void) =>
      this.events.addSubscription(name, listener);
  }
}
