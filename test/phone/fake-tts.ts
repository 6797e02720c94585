/** react-native-tts with this project's patch. */
import type { PhonePlatform } from '../../src/native/phone-platform';
import { FakeEvents } from './fake-events';

const LOCAL_VOICE = { id: 'local', name: 'Local', language: 'en-US' };
const VOICES = {
  // iOS voices carry neither flag.
  ios: [LOCAL_VOICE],
  android: [
    {
      ...LOCAL_VOICE,
      id: 'network',
      networkConnectionRequired: true,
      notInstalled: false,
    },
    {
      ...LOCAL_VOICE,
      id: 'absent',
      networkConnectionRequired: false,
      notInstalled: true,
    },
    { ...LOCAL_VOICE, networkConnectionRequired: false, notInstalled: false },
  ],
};

export class FakeTts {
  readonly events = new FakeEvents();
  readonly spokenTexts: string[] = [];
  hasEngine = true;
  voiceId: string | null = null;
  engineRate: number | null = null;
  utteranceId: string | number | null = null;
  private isInitialized = false;

  constructor(private readonly platform: PhonePlatform) {}

  async getInitStatus() {
    if (!this.hasEngine) {
      throw new Error('No TTS engine installed');
    }
    this.isInitialized = true;
  }

  async voices() {
    if (this.platform === 'android' && !this.isInitialized) {
      throw new Error('TTS is not ready');
    }
    return VOICES[this.platform];
  }

  async setDefaultVoice(voiceId: string) {
    this.voiceId = voiceId;
  }

  async setDefaultRate(rate: number, skipTransform = false) {
    if (this.platform === 'ios' && (rate <= 0 || rate >= 1)) {
      throw new Error('Wrong rate value');
    }
    const isTransformed = this.platform === 'android' && !skipTransform;
    this.engineRate = isTransformed ? Math.max(rate * 2, rate * 4 - 1) : rate;
  }

  async speak(text: string) {
    this.spokenTexts.push(text);
    // Android derives the id from the text, so equal texts share one.
    const utteranceId =
      this.platform === 'android' ? text : this.spokenTexts.length;
    this.utteranceId = utteranceId;
    return utteranceId;
  }

  async stop(onWordBoundary?: boolean) {
    if (this.platform === 'ios' && onWordBoundary === undefined) {
      throw new Error('onWordBoundary must be a boolean');
    }
    this.endUtterance('tts-cancel');
  }

  addEventListener(name: string, listener: (event: never) => void) {
    if (this.platform === 'ios' && name === 'tts-error') {
      throw new Error('tts-error is not a supported event type');
    }
    return this.events.addSubscription(name, listener);
  }

  endUtterance(eventName: 'tts-finish' | 'tts-cancel' | 'tts-error') {
    const { utteranceId } = this;
    this.utteranceId = null;
    this.events.emit('tts-start', { utteranceId });
    this.events.emit(eventName, { utteranceId });
  }
}
