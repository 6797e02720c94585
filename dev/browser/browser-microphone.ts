/** Feeds the simulated microphone from the browser's, or from a chosen file. */
import { SAMPLE_RATE } from '../../src/audio/wav-format';
import type { CaptureListener } from '../../src/device/microphone';
import { SimulatedMicrophone } from '../stand-ins/simulated-microphone';
import captureWorkletUrl from './capture-worklet.js?url';

const UNPROCESSED_AUDIO = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

export class BrowserMicrophone extends SimulatedMicrophone {
  /** While set, each recording plays this file instead of listening. */
  inputFile: Blob | null = null;
  private context: AudioContext | null = null;
  private stream: MediaStream | null = null;

  override async requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  override async hasPermission(): Promise<boolean> {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return (
      this.isPermissionGranted &&
      (this.inputFile !== null || state !== 'denied')
    );
  }

  override async startCapture(listener: CaptureListener): Promise<void> {
    await super.startCapture(listener);
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    this.context = context;
    const [source] = await Promise.all([
      this.createSource(context),
      context.audioWorklet.addModule(captureWorkletUrl),
    ]);
    const capture = new AudioWorkletNode(context, 'capture', {
      channelCount: 1,
      channelCountMode: 'explicit',
      numberOfOutputs: 0,
    });
    capture.port.onmessage = event => this.deliverSamples(event.data);
    source.connect(capture);
    if (source instanceof AudioBufferSourceNode) {
      source.start();
    }
  }

  override async stopCapture(): Promise<void> {
    await super.stopCapture();
    this.stream?.getTracks().forEach(track => track.stop());
    await this.context?.close();
    this.context = null;
  }

  private async createSource(context: AudioContext): Promise<AudioNode> {
    if (this.inputFile) {
      const buffer = await context.decodeAudioData(
        await this.inputFile.arrayBuffer(),
      );
      return new AudioBufferSourceNode(context, { buffer });
    }
    this.stream = await navigator.mediaDevices.getUserMedia({
      audio: UNPROCESSED_AUDIO,
    });
    return context.createMediaStreamSource(this.stream);
  }
}
