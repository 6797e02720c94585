/** react-native-permissions. */
import type { PhonePlatform } from '../../src/native/phone-platform';

const MICROPHONE_PERMISSIONS = {
  android: 'android.permission.RECORD_AUDIO',
  ios: 'ios.permission.MICROPHONE',
};

export class FakePermissions {
  readonly PERMISSIONS = {
    ANDROID: { RECORD_AUDIO: MICROPHONE_PERMISSIONS.android },
    IOS: { MICROPHONE: MICROPHONE_PERMISSIONS.ios },
  };
  grantsMicrophone = true;
  /** Each entry answers one notification prompt, which stays open until then. */
  readonly notificationPrompts: ((response: { status: string }) => void)[] = [];
  private microphoneStatus = 'denied';

  constructor(private readonly platform: PhonePlatform) {}

  async check(permission: string) {
    if (permission !== MICROPHONE_PERMISSIONS[this.platform]) {
      return 'unavailable';
    }
    // Android's `check` cannot tell blocked from denied.
    const isAmbiguous =
      this.platform === 'android' && this.microphoneStatus === 'blocked';
    return isAmbiguous ? 'denied' : this.microphoneStatus;
  }

  async request(permission: string) {
    if (permission !== MICROPHONE_PERMISSIONS[this.platform]) {
      return 'unavailable';
    }
    this.microphoneStatus = this.grantsMicrophone ? 'granted' : 'blocked';
    return this.microphoneStatus;
  }

  requestNotifications() {
    return new Promise(resolve => this.notificationPrompts.push(resolve));
  }
}
