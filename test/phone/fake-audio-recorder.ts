/** The AudioRecorder of react-native-audio-api, without file output. */
import type { AudioRecorderCallbackOptions } from 'react-native-audio-api';
import type { FakeAudioManager } from './fake-audio-session';

const SUCCESS = { status: 'success' };

export class FakeAudioRecorder {
  isInputAvailable = true;
  format: AudioRecorderCallbackOptions | null = null;
  /** Samples short of a full buffer, which `stop` flushes. */
  partialBuffer: Float32Array | null = null;
  private isRunning = false;
  private audioListener: ((event: object) => void) | null = null;
  private errorListener: ((event: object) => void) | null = null;

  constructor(private readonly manager: FakeAudioManager) {}

  onAudioReady(
    format: AudioRecorderCallbackOptions,
    listener: (event: object) => void,
  ) {
    this.format = format;
    this.audioListener = listener;
    return SUCCESS;
  }

  clearOnAudioReady() {
    this.audioListener = null;
  }

  onError(listener: (event: object) => void) {
    this.errorListener = listener;
  }

  isRecording() {
    return this.isRunning && this.isInputAvailable;
  }

  /** Reports a failure as a status, never as a rejection. */
  async start() {
    const { platform, category } = this.manager;
    const hasInput =
      this.isInputAvailable &&
      (platform === 'android' || category === 'playAndRecord');
    if (this.isRunning || !hasInput) {
      return { status: 'error', message: 'Failed to start native recorder' };
    }
    this.isRunning = true;
    return SUCCESS;
  }

  async stop() {
    if (this.partialBuffer) {
      this.deliverSamples(this.partialBuffer);
    }
    this.isRunning = false;
    return SUCCESS;
  }

  deliverSamples(samples: Float32Array) {
    if (this.isRunning) {
      this.audioListener?.({
        buffer: { getChannelData: () => samples },
        numFrames: samples.length,
      });
    }
  }

  emitError() {
    this.errorListener?.({ message: 'Recorder error' });
  }
}
