/** Keeps capture, playback and speech from running at the same time. */
import { AppError } from '../common/app-error';
import { Emitter } from '../common/emitter';

export interface AudioFocusHolder {
  /** Stops the holder's audio. Without it, the holder cannot be interrupted. */
  onFocusLoss?(): Promise<void>;
  /** A holder that pauses must emit `changes` when this value changes. */
  isPaused?(): boolean;
}

export class AudioFocus {
  readonly changes = new Emitter();
  private holder: AudioFocusHolder | null = null;

  isInUse(): boolean {
    return this.holder !== null && !this.holder.isPaused?.();
  }

  hasFocus(holder: AudioFocusHolder): boolean {
    return this.holder === holder;
  }

  /** Resolves once the previous holder is silent. Rejects during capture. */
  async acquireFocus(holder: AudioFocusHolder): Promise<void> {
    const previousHolder = this.holder;
    if (previousHolder === holder) {
      return;
    }
    if (previousHolder && !previousHolder.onFocusLoss) {
      throw new AppError('error.recordingInProgress');
    }
    this.holder = holder;
    this.changes.emitEvent();
    await previousHolder?.onFocusLoss?.();
  }

  /** Has no effect unless `holder` has the focus. */
  releaseFocus(holder: AudioFocusHolder): void {
    if (this.holder === holder) {
      this.holder = null;
      this.changes.emitEvent();
    }
  }
}
