/** Streams one audio file from disk, with lock-screen and headset controls. */
import type { Unsubscribe } from './subscription';

export interface Track {
  path: string;
  /** Shown in the system's media controls. */
  title: string;
  durationMs: number;
}

export interface PlayerStatus {
  isPlaying: boolean;
  positionMs: number;
}

export interface Player {
  /** Replaces the current track and resolves paused at position 0. */
  loadTrack(track: Track): Promise<void>;
  unloadTrack(): Promise<void>;
  startPlayback(): Promise<void>;
  pausePlayback(): Promise<void>;
  seekToPosition(positionMs: number): Promise<void>;
  /** Preserves pitch. Applies to the loaded track only. */
  setPlaybackRate(rate: number): Promise<void>;
  /**
   * Reports each start, pause, seek and end, whether the app or the system
   * caused it, and the position about four times a second while playing.
   */
  addStatusListener(listener: (status: PlayerStatus) => void): Unsubscribe;
}
