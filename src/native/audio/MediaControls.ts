/**
 * The lock-screen and headset controls, shared by playback and speech. On
 * Android, showing them also runs the media playback foreground service.
 */
import type {
  PlaybackControlName,
  PlaybackNotificationManager,
} from 'react-native-audio-api';
import { SerialQueue } from '../../common/serial-queue';
import { SECOND_MS } from '../../common/units';

/** A control is enabled when its handler is present. */
export interface MediaHandlers {
  onPause(): void;
  onPlay?(): void;
  onSeek?(positionMs: number): void;
  onSkip?(offsetMs: number): void;
}

export interface MediaState {
  title: string;
  isPlaying: boolean;
  positionMs: number;
  durationMs: number;
  rate: number;
}

export class MediaControls {
  private handlers: MediaHandlers | null = null;
  private readonly updates = new SerialQueue();

  constructor(private readonly manager: typeof PlaybackNotificationManager) {
    manager.addEventListener('playbackNotificationPlay', () =>
      this.handlers?.onPlay?.(),
    );
    manager.addEventListener('playbackNotificationPause', () =>
      this.handlers?.onPause(),
    );
    manager.addEventListener('playbackNotificationSeekTo', ({ value }) =>
      this.handlers?.onSeek?.(value * SECOND_MS),
    );
    manager.addEventListener('playbackNotificationSkipForward', ({ value }) =>
      this.handlers?.onSkip?.(value * SECOND_MS),
    );
    manager.addEventListener('playbackNotificationSkipBackward', ({ value }) =>
      this.handlers?.onSkip?.(-value * SECOND_MS),
    );
  }

  showControls(handlers: MediaHandlers, state: MediaState): Promise<void> {
    return this.updates.runTask(async () => {
      await this.manager.show({
        title: state.title,
        duration: state.durationMs / SECOND_MS,
        elapsedTime: state.positionMs / SECOND_MS,
        state: state.isPlaying ? 'playing' : 'paused',
        // iOS derives the paused state from a speed of 0.
        speed: state.isPlaying ? state.rate : 0,
      });
      if (this.handlers !== handlers) {
        this.handlers = handlers;
        await this.enableControls(handlers);
      }
    });
  }

  /** Has no effect unless the controls are showing for `handlers`. */
  hideControls(handlers: MediaHandlers): Promise<void> {
    return this.updates.runTask(async () => {
      if (this.handlers === handlers) {
        this.handlers = null;
        await this.manager.hide();
      }
    });
  }

  // Android starts with no control enabled and iOS with nearly all.
  private async enableControls(handlers: MediaHandlers): Promise<void> {
    const controls: [PlaybackControlName, boolean][] = [
      ['pause', true],
      ['play', handlers.onPlay !== undefined],
      ['seekTo', handlers.onSeek !== undefined],
      ['skipForward', handlers.onSkip !== undefined],
      ['skipBackward', handlers.onSkip !== undefined],
      ['nextTrack', false],
      ['previousTrack', false],
    ];
    for (const [name, isEnabled] of controls) {
      await this.manager.enableControl(name, isEnabled);
    }
  }
}
