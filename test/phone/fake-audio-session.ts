/** The AudioManager and PlaybackNotificationManager of react-native-audio-api. */
import type {
  PlaybackNotificationInfo,
  SessionOptions,
} from 'react-native-audio-api';
import type { PhonePlatform } from '../../src/native/phone-platform';
import { FakeEvents } from './fake-events';

const DEFAULT_CONTROLS = {
  android: [],
  ios: [
    'play',
    'pause',
    'nextTrack',
    'previousTrack',
    'skipForward',
    'skipBackward',
    'seekTo',
  ],
};

export class FakeAudioManager {
  readonly events = new FakeEvents();
  addSystemEventListener = this.events.addSubscription;
  category = 'playback';
  isActive = false;
  isObservingInterruptions = false;
  isInCall = false;

  constructor(readonly platform: PhonePlatform) {}

  setAudioSessionOptions(options: SessionOptions) {
    this.category = options.iosCategory;
  }

  observeAudioInterruptions(focusType: string | boolean) {
    this.isObservingInterruptions = focusType !== false;
  }

  async setAudioSessionActivity(isActive: boolean) {
    if (this.platform === 'ios' && isActive && this.isInCall) {
      throw new Error('Failed to set audio session active state');
    }
    this.isActive = isActive;
  }

  startCall() {
    this.isInCall = true;
    this.isActive = false;
    if (this.isObservingInterruptions) {
      this.events.emit('interruption', { type: 'began', shouldResume: false });
    }
  }

  endCall() {
    this.isInCall = false;
    // Android may never report the end.
    if (this.platform === 'ios' && this.isObservingInterruptions) {
      this.events.emit('interruption', { type: 'ended', shouldResume: true });
    }
  }
}

export class FakePlaybackNotificationManager {
  readonly events = new FakeEvents();
  addEventListener = this.events.addSubscription;
  info: PlaybackNotificationInfo | null = null;
  readonly enabledControls: Set<string>;

  constructor(private readonly platform: PhonePlatform) {
    this.enabledControls = new Set(DEFAULT_CONTROLS[platform]);
  }

  async show(info: PlaybackNotificationInfo) {
    this.info = { ...this.info, ...info };
  }

  async hide() {
    this.info = null;
    if (this.platform === 'android') {
      this.enabledControls.clear();
    }
  }

  async enableControl(name: string, isEnabled: boolean) {
    // Changing a control also shows the notification.
    await this.show({});
    if (isEnabled) {
      this.enabledControls.add(name);
    } else {
      this.enabledControls.delete(name);
    }
  }
}
