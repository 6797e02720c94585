/**
 * Microphone over react-native-audio-api. Pausing stops the library's recorder:
 * its own `pause` does nothing after an iOS interruption, and its `resume`
 * reports no failure.
 */
import type { SystemModule } from '@sayleaf/system';
import type { AudioRecorder, Result } from 'react-native-audio-api';
import type * as Permissions from 'react-native-permissions';
import { SerialQueue } from '../../common/serial-queue';
import { SECOND_MS } from '../../common/units';
import type { CaptureListener, Microphone } from '../../device/microphone';
import type { PhonePlatform } from '../phone-platform';
import type { AudioClient, AudioSession } from './AudioSession';

const CAPTURE_FORMAT = {
  sampleRate: 16_000,
  bufferLength: 1600,
  channelCount: 1,
};

/** Longer than the gap that switching to a Bluetooth microphone causes. */
const STALL_TIMEOUT_MS = 3 * SECOND_MS;

export interface PhoneMicrophoneConfig {
  platform: PhonePlatform;
  recorder: AudioRecorder;
  permissions: typeof Permissions;
  session: AudioSession;
  system: SystemModule;
}

function assertSuccess(method: string, result: Result<unknown>): void {
  if (result.status === 'error') {
    throw new Error(`AudioRecorder.${method} failed: ${result.message}`);
  }
}

export class PhoneMicrophone implements Microphone {
  private listener: CaptureListener | null = null;
  private isRecorderRunning = false;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly permission: Permissions.Permission;
  private readonly commands = new SerialQueue();
  private readonly client: AudioClient = {
    use: 'capture',
    onInterruption: () => this.handleInterruption(),
  };

  constructor(private readonly config: PhoneMicrophoneConfig) {
    const { ANDROID, IOS } = config.permissions.PERMISSIONS;
    this.permission =
      config.platform === 'ios' ? IOS.MICROPHONE : ANDROID.RECORD_AUDIO;
    config.recorder.onError(() => {
      // An error that cost one buffer must not pause the recording.
      if (!config.recorder.isRecording()) {
        this.handleInterruption();
      }
    });
  }

  async requestPermission(): Promise<boolean> {
    return (
      (await this.config.permissions.request(this.permission)) === 'granted'
    );
  }

  async hasPermission(): Promise<boolean> {
    return (await this.config.permissions.check(this.permission)) === 'granted';
  }

  openSystemSettings(): Promise<void> {
    return this.config.permissions.openSettings('application');
  }

  startCapture(listener: CaptureListener): Promise<void> {
    return this.commands.runTask(async () => {
      if (this.listener) {
        throw new Error('startCapture was called again before stopCapture');
      }
      this.listener = listener;
      try {
        await this.startRecorder(listener);
      } catch (error) {
        await this.releaseMicrophone();
        throw error;
      }
    });
  }

  pauseCapture(): Promise<void> {
    return this.commands.runTask(() => this.stopRecorder());
  }

  resumeCapture(): Promise<void> {
    return this.commands.runTask(async () => {
      if (this.listener && !this.isRecorderRunning) {
        await this.startRecorder(this.listener);
      }
    });
  }

  stopCapture(): Promise<void> {
    return this.commands.runTask(() => this.releaseMicrophone());
  }

  private async startRecorder(listener: CaptureListener): Promise<void> {
    const { platform, recorder, session, system } = this.config;
    // During a call Android opens the microphone but delivers silence.
    if (platform === 'android' && (await system.isCallActive())) {
      throw new Error('The microphone is unavailable while isCallActive=true');
    }
    await session.acquireSession(this.client);
    const subscribeResult = recorder.onAudioReady(
      CAPTURE_FORMAT,
      ({ buffer, numFrames }) => {
        this.restartStallTimer();
        listener.onSamples(buffer.getChannelData(0).subarray(0, numFrames));
      },
    );
    assertSuccess('onAudioReady', subscribeResult);
    assertSuccess('start', await recorder.start());
    this.isRecorderRunning = true;
  }

  private async stopRecorder(): Promise<void> {
    if (this.isRecorderRunning) {
      this.isRecorderRunning = false;
      // Without file output, the only error status is "already stopped".
      await this.config.recorder.stop();
    }
    // Stopping flushes a last partial buffer, so unsubscribe afterwards.
    this.config.recorder.clearOnAudioReady();
    clearTimeout(this.stallTimer);
  }

  private async releaseMicrophone(): Promise<void> {
    this.listener = null;
    try {
      await this.stopRecorder();
    } finally {
      await this.config.session.releaseSession(this.client);
    }
  }

  private restartStallTimer(): void {
    clearTimeout(this.stallTimer);
    this.stallTimer = setTimeout(() => this.handleStall(), STALL_TIMEOUT_MS);
  }

  /** The library emits no event when its restart after a route change fails. */
  private handleStall(): Promise<void> {
    return this.commands.runTask(async () => {
      const { listener } = this;
      if (listener && this.isRecorderRunning) {
        await this.stopRecorder();
        await this.startRecorder(listener).catch(() =>
          listener.onInterruption(),
        );
      }
    });
  }

  private handleInterruption(): Promise<void> {
    return this.commands.runTask(async () => {
      if (this.isRecorderRunning) {
        await this.stopRecorder();
        this.listener?.onInterruption();
      }
    });
  }
}
