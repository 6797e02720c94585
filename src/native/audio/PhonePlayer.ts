/** Player over a mounted `<Audio>` element and the system's media controls. */
import { Emitter } from '../../common/emitter';
import { SerialQueue } from '../../common/serial-queue';
import { SECOND_MS } from '../../common/units';
import type { Player, PlayerStatus, Track } from '../../device/player';
import type { Unsubscribe } from '../../device/subscription';
import type {
  AudioElement,
  AudioElementListener,
  LoadedAudio,
} from './AudioElement';
import type { AudioClient, AudioSession } from './AudioSession';
import type { MediaControls, MediaHandlers } from './MediaControls';

export interface PhonePlayerConfig {
  element: AudioElement;
  session: AudioSession;
  controls: MediaControls;
}

interface LoadedTrack extends Track, LoadedAudio {
  rate: number;
  hasPlayed: boolean;
}

export class PhonePlayer implements Player {
  private track: LoadedTrack | null = null;
  private status: PlayerStatus = { isPlaying: false, positionMs: 0 };
  private readonly statusChanges = new Emitter<PlayerStatus>();
  private readonly commands = new SerialQueue();
  private readonly client: AudioClient = {
    use: 'playback',
    onInterruption: () => this.pausePlayback(),
  };
  private readonly mediaHandlers: MediaHandlers = {
    onPlay: () => this.startPlayback(),
    onPause: () => this.pausePlayback(),
    onSeek: positionMs => this.seekToPosition(positionMs),
    onSkip: offsetMs => this.seekToPosition(this.status.positionMs + offsetMs),
  };
  private readonly elementListener: AudioElementListener = {
    onPositionChange: seconds => {
      if (this.status.isPlaying) {
        this.updateStatus({ positionMs: Math.round(seconds * SECOND_MS) });
      }
    },
    onEnded: () =>
      this.runCommand(track => this.stopOutput(track, track.durationMs)),
    onHostUnmount: () => this.pausePlayback(),
  };

  constructor(private readonly config: PhonePlayerConfig) {}

  loadTrack(track: Track): Promise<void> {
    return this.commands.runTask(async () => {
      await this.releaseTrack();
      const audio = await this.config.element.loadSource(
        track.path,
        this.elementListener,
      );
      this.track = { ...track, ...audio, rate: 1, hasPlayed: false };
      this.updateStatus({ positionMs: 0 });
    });
  }

  unloadTrack(): Promise<void> {
    return this.commands.runTask(() => this.releaseTrack());
  }

  startPlayback(): Promise<void> {
    return this.runCommand(track => this.startOutput(track));
  }

  pausePlayback(): Promise<void> {
    return this.runCommand(track =>
      this.stopOutput(track, this.status.positionMs),
    );
  }

  seekToPosition(requestedMs: number): Promise<void> {
    return this.runCommand(async track => {
      const positionMs = Math.min(Math.max(requestedMs, 0), track.durationMs);
      // Before its first play the element queues seeks, and an overflow of that
      // queue silences it. `startOutput` applies a seek made while paused.
      if (this.status.isPlaying) {
        track.handle.current?.seekToTime(positionMs / SECOND_MS);
      }
      this.updateStatus({ positionMs });
    });
  }

  setPlaybackRate(rate: number): Promise<void> {
    return this.runCommand(async track => {
      track.handle.current?.setPlaybackRate(rate);
      track.rate = rate;
    });
  }

  addStatusListener(listener: (status: PlayerStatus) => void): Unsubscribe {
    return this.statusChanges.addListener(listener);
  }

  private runCommand(
    command: (track: LoadedTrack) => Promise<void>,
  ): Promise<void> {
    return this.commands.runTask(async () => {
      if (this.track) {
        await command(this.track);
        await this.updateControls(this.track);
      }
    });
  }

  private async startOutput(track: LoadedTrack): Promise<void> {
    if (this.status.isPlaying) {
      return;
    }
    try {
      await this.config.session.acquireSession(this.client);
      await track.context.resume();
    } catch (error) {
      await this.config.session.releaseSession(this.client);
      throw error;
    }
    const hasEnded = this.status.positionMs >= track.durationMs;
    const positionMs = hasEnded ? 0 : this.status.positionMs;
    // The element resets its rate and position each time the track ends.
    track.handle.current?.setPlaybackRate(track.rate);
    track.handle.current?.seekToTime(positionMs / SECOND_MS);
    track.handle.current?.play();
    track.hasPlayed = true;
    this.updateStatus({ isPlaying: true, positionMs });
  }

  private async stopOutput(
    track: LoadedTrack,
    positionMs: number,
  ): Promise<void> {
    track.handle.current?.pause();
    this.updateStatus({ isPlaying: false, positionMs });
    // A running context renders silence, which keeps the phone awake.
    await track.context.suspend();
    await this.config.session.releaseSession(this.client);
  }

  private async releaseTrack(): Promise<void> {
    if (this.track) {
      await this.stopOutput(this.track, 0);
    }
    this.track = null;
    this.config.element.unloadSource();
    await this.config.controls.hideControls(this.mediaHandlers);
  }

  private updateControls(track: LoadedTrack): Promise<void> {
    const { controls } = this.config;
    const { title, durationMs, rate } = track;
    return track.hasPlayed && track.handle.current
      ? controls.showControls(this.mediaHandlers, {
          ...this.status,
          title,
          durationMs,
          rate,
        })
      : controls.hideControls(this.mediaHandlers);
  }

  private updateStatus(changes: Partial<PlayerStatus>): void {
    this.status = { ...this.status, ...changes };
    this.statusChanges.emitEvent(this.status);
  }
}
