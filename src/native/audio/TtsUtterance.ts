/** Turns the events of one react-native-tts utterance into a promise. */
import type Tts from 'react-native-tts';
import type { TtsEvents } from 'react-native-tts';
import { addAbortListener } from '../../common/abort';
import type { Unsubscribe } from '../../device/subscription';
import type { PhonePlatform } from '../phone-platform';

interface TtsConfig {
  platform: PhonePlatform;
  tts: typeof Tts;
}

/** Resolves when `text` has been spoken or `signal` has stopped it. */
export async function speakUtterance(
  { platform, tts }: TtsConfig,
  text: string,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) {
    return;
  }
  const unsubscribers: Unsubscribe[] = [];
  let pendingId: Promise<string | number>;

  function addUtteranceListener(name: TtsEvents, listener: () => void): void {
    // An event can arrive before `speak` has resolved with the id.
    const subscription = tts.addEventListener(name, async event => {
      if (event.utteranceId === (await pendingId)) {
        listener();
      }
    });
    unsubscribers.push(() => subscription.remove());
  }

  try {
    await new Promise<void>((resolve, reject) => {
      addUtteranceListener('tts-finish', resolve);
      let hasStarted = false;
      addUtteranceListener('tts-start', () => {
        hasStarted = true;
      });
      // Android ids hash the text, so a cancel event from before the start
      // belongs to an earlier, stopped utterance with the same text.
      addUtteranceListener('tts-cancel', () => {
        if (hasStarted) {
          resolve();
        }
      });
      // iOS has no error event and logs an error when one is subscribed to.
      if (platform === 'android') {
        addUtteranceListener('tts-error', () =>
          reject(new Error('The speech engine emitted tts-error')),
        );
      }
      unsubscribers.push(addAbortListener(signal, () => resolve()));
      pendingId = tts.speak(text);
      pendingId.catch(reject);
    });
  } finally {
    unsubscribers.forEach(unsubscribe => unsubscribe());
  }
  if (signal.aborted) {
    await tts.stop(false);
  }
}
