/** The only owner of the iOS audio session and the Android audio focus. */
import type { SystemModule } from '@sayleaf/system';
import type {
  AudioFocusType,
  AudioManager,
  SessionOptions,
} from 'react-native-audio-api';
import { SerialQueue } from '../../common/serial-queue';

type AudioUse = 'capture' | 'playback' | 'speech';

export interface AudioClient {
  use: AudioUse;
  /** The client must stop its audio. Nothing resumes automatically. */
  onInterruption(): void;
}

const CAPTURE_OPTIONS: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['allowBluetoothHFP', 'defaultToSpeaker'],
  // A time-limit alert must be able to vibrate a locked phone.
  iosAllowHaptics: true,
};

// This category ignores the silent switch and continues on a locked phone.
const OUTPUT_OPTIONS: SessionOptions = {
  iosCategory: 'playback',
  iosMode: 'spokenAudio',
};

const FOCUS_TYPES: Record<AudioUse, AudioFocusType> = {
  capture: 'gainTransientExclusive',
  playback: 'gain',
  speech: 'gainTransient',
};

export class AudioSession {
  private owner: AudioClient | null = null;
  // The library changes the session's activity on a concurrent queue.
  private readonly transitions = new SerialQueue();

  constructor(
    private readonly manager: typeof AudioManager,
    system: SystemModule,
  ) {
    manager.addSystemEventListener('interruption', event => {
      if (event.type === 'began') {
        this.owner?.onInterruption();
      }
    });
    // A private note must not continue through the speaker.
    system.onHeadphonesDisconnect(() => {
      if (this.owner?.use !== 'capture') {
        this.owner?.onInterruption();
      }
    });
  }

  /**
   * Rejects while another client owns the session, and on iOS during a call.
   * After a failed activation `client` still has to call `releaseSession`.
   */
  acquireSession(client: AudioClient): Promise<void> {
    return this.transitions.runTask(async () => {
      if (this.owner && this.owner !== client) {
        throw new Error(
          `Cannot acquire the audio session for use=${client.use} during use=${this.owner.use}`,
        );
      }
      this.owner = client;
      this.manager.setAudioSessionOptions(
        client.use === 'capture' ? CAPTURE_OPTIONS : OUTPUT_OPTIONS,
      );
      // Requests the focus on Android, and disables auto-resume on iOS.
      this.manager.observeAudioInterruptions(FOCUS_TYPES[client.use]);
      await this.manager.setAudioSessionActivity(true);
    });
  }

  /** Has no effect unless `client` owns the session. */
  releaseSession(client: AudioClient): Promise<void> {
    return this.transitions.runTask(async () => {
      if (this.owner === client) {
        this.owner = null;
        this.manager.observeAudioInterruptions(false);
        // iOS reports an error while output is draining, but deactivates.
        await this.manager
          .setAudioSessionActivity(false)
          .catch(() => undefined);
      }
    });
  }
}
