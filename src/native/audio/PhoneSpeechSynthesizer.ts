/**
 * SpeechSynthesizer over react-native-tts. Its ducking and silent-switch
 * options stay off, because they would change the category behind AudioSession.
 */
import type Tts from 'react-native-tts';
import { addAbortListener } from '../../common/abort';
import { SerialQueue } from '../../common/serial-queue';
import type {
  SpeechRequest,
  SpeechSynthesizer,
  Voice,
} from '../../device/speech-synthesizer';
import type { PhonePlatform } from '../phone-platform';
import type { AudioClient, AudioSession } from './AudioSession';
import type { MediaControls, MediaHandlers } from './MediaControls';
import { speakUtterance } from './TtsUtterance';

export type TtsLibrary = typeof Tts;

export interface PhoneSpeechSynthesizerConfig {
  platform: PhonePlatform;
  tts: TtsLibrary;
  session: AudioSession;
  controls: MediaControls;
}

const IOS_NORMAL_RATE = 0.5;
const IOS_RATE_PER_DOUBLING = 0.15;

/** Android takes a multiplier. iOS takes a value strictly between 0 and 1. */
function convertRate(platform: PhonePlatform, rate: number): number {
  return platform === 'ios'
    ? IOS_NORMAL_RATE + IOS_RATE_PER_DOUBLING * Math.log2(rate)
    : rate;
}

export class PhoneSpeechSynthesizer implements SpeechSynthesizer {
  private readonly requests = new SerialQueue();

  constructor(private readonly config: PhoneSpeechSynthesizerConfig) {}

  async listOfflineVoices(): Promise<Voice[]> {
    const { tts } = this.config;
    // Initialization rejects only when no speech engine is installed.
    const hasEngine = await tts.getInitStatus().then(
      () => true,
      () => false,
    );
    const voices = hasEngine ? await tts.voices() : [];
    return voices
      .filter(voice => !voice.networkConnectionRequired && !voice.notInstalled)
      .map(({ id, name, language }) => ({ id, name, language }));
  }

  speakUtterances(request: SpeechRequest): Promise<void> {
    return this.requests.runTask(async () => {
      if (!request.signal.aborted) {
        await this.runRequest(request);
      }
    });
  }

  private async runRequest(request: SpeechRequest): Promise<void> {
    const { session, controls } = this.config;
    const stopController = new AbortController();
    const stopSpeech = (): void => stopController.abort();
    const client: AudioClient = { use: 'speech', onInterruption: stopSpeech };
    const handlers: MediaHandlers = { onPause: stopSpeech };
    const removeAbortListener = addAbortListener(request.signal, stopSpeech);
    try {
      await this.selectVoice(request);
      await session.acquireSession(client);
      await controls.showControls(handlers, {
        title: request.notificationTitle,
        isPlaying: true,
        positionMs: 0,
        durationMs: 0,
        rate: 1,
      });
      for (const text of request.utterances) {
        await speakUtterance(this.config, text, stopController.signal);
      }
    } finally {
      removeAbortListener();
      await session.releaseSession(client);
      await controls.hideControls(handlers);
    }
  }

  private async selectVoice({ voiceId, rate }: SpeechRequest): Promise<void> {
    const { platform, tts } = this.config;
    const voices = await this.listOfflineVoices();
    if (!voices.some(voice => voice.id === voiceId)) {
      throw new Error(`voiceId=${voiceId} is not an installed offline voice`);
    }
    await tts.setDefaultVoice(voiceId);
    await tts.setDefaultRate(convertRate(platform, rate), true);
  }
}
