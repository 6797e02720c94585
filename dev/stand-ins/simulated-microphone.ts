import type { CaptureListener, Microphone } from '../../src/device/microphone';

/** A microphone whose samples, permission and phone calls its owner supplies. */
export class SimulatedMicrophone implements Microphone {
  isPermissionGranted = true;
  private listener: CaptureListener | null = null;
  private isPaused = false;
  private isInCall = false;

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  /** `isPermissionGranted` takes the place of the system's settings. */
  async openSystemSettings(): Promise<void> {}

  async startCapture(listener: CaptureListener): Promise<void> {
    await this.resumeCapture();
    this.listener = listener;
  }

  async pauseCapture(): Promise<void> {
    this.isPaused = true;
  }

  async resumeCapture(): Promise<void> {
    if (this.isInCall) {
      throw new Error('The microphone is unavailable while isInCall=true');
    }
    this.isPaused = false;
  }

  async stopCapture(): Promise<void> {
    this.listener = null;
  }

  deliverSamples(samples: Float32Array): void {
    if (!this.isPaused) {
      this.listener?.onSamples(samples);
    }
  }

  startCall(): void {
    this.isInCall = true;
    this.isPaused = true;
    this.listener?.onInterruption();
  }

  endCall(): void {
    this.isInCall = false;
  }
}
