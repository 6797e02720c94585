import { SECOND_MS } from '../common/units';

const SILENCE_TIMEOUT_MS = 3 * SECOND_MS;

/** Detects a microphone that delivers only zeros or has stopped delivering. */
export class InputMonitor {
  private timer: ReturnType<typeof setInterval> | undefined;
  private hasSignalInInterval = false;

  constructor(private readonly onSilence: () => void) {}

  startMonitoring(): void {
    this.stopMonitoring();
    this.hasSignalInInterval = false;
    this.timer = setInterval(() => {
      if (!this.hasSignalInInterval) {
        this.onSilence();
      }
      this.hasSignalInInterval = false;
    }, SILENCE_TIMEOUT_MS);
  }

  /** A working microphone's noise floor is never exactly zero. */
  reportLevel(rms: number): void {
    this.hasSignalInInterval ||= rms > 0;
  }

  stopMonitoring(): void {
    clearInterval(this.timer);
  }
}
