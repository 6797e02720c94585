import { Emitter } from '../../src/common/emitter';
import type { Player, PlayerStatus, Track } from '../../src/device/player';
import type { Unsubscribe } from '../../src/device/subscription';

/** A silent player whose clock its owner advances. */
export class SimulatedPlayer implements Player {
  track: Track | null = null;
  rate = 1;
  status: PlayerStatus = { isPlaying: false, positionMs: 0 };
  private readonly statusChanges = new Emitter<PlayerStatus>();

  async loadTrack(track: Track): Promise<void> {
    this.track = track;
    this.rate = 1;
    this.updateStatus({ isPlaying: false, positionMs: 0 });
  }

  async unloadTrack(): Promise<void> {
    this.track = null;
    this.updateStatus({ isPlaying: false, positionMs: 0 });
  }

  async startPlayback(): Promise<void> {
    this.updateStatus({ isPlaying: true });
  }

  async pausePlayback(): Promise<void> {
    this.updateStatus({ isPlaying: false });
  }

  async seekToPosition(positionMs: number): Promise<void> {
    this.updateStatus({ positionMs });
  }

  async setPlaybackRate(rate: number): Promise<void> {
    this.rate = rate;
  }

  addStatusListener(listener: (status: PlayerStatus) => void): Unsubscribe {
    return this.statusChanges.addListener(listener);
  }

  advanceClock(elapsedMs: number): void {
    if (this.track && this.status.isPlaying) {
      const { durationMs } = this.track;
      const positionMs = Math.min(
        this.status.positionMs + elapsedMs * this.rate,
        durationMs,
      );
      this.updateStatus({ positionMs, isPlaying: positionMs < durationMs });
    }
  }

  private updateStatus(changes: Partial<PlayerStatus>): void {
    this.status = { ...this.status, ...changes };
    this.statusChanges.emitEvent(this.status);
  }
}
