import { addAbortListener } from '../../src/common/abort';
import type {
  SpeechRequest,
  SpeechSynthesizer,
} from '../../src/device/speech-synthesizer';

function speakUtterance(
  text: string,
  { voiceId, rate }: SpeechRequest,
): Promise<unknown> {
  const utterance = new SpeechSynthesisUtterance(text);
  utterance.voice =
    speechSynthesis.getVoices().find(voice => voice.voiceURI === voiceId) ??
    null;
  utterance.rate = rate;
  return new Promise(resolve => {
    utterance.onend = resolve;
    // Cancelling ends an utterance with an error event.
    utterance.onerror = resolve;
    speechSynthesis.speak(utterance);
  });
}

export function createBrowserSpeechSynthesizer(): SpeechSynthesizer {
  // Chromium starts loading its voices at the first request for them.
  speechSynthesis.getVoices();
  return {
    listOfflineVoices: async () =>
      speechSynthesis
        .getVoices()
        .filter(voice => voice.localService)
        .map(voice => ({
          id: voice.voiceURI,
          name: voice.name,
          language: voice.lang,
        })),
    async speakUtterances(request) {
      const removeAbortListener = addAbortListener(request.signal, () =>
        speechSynthesis.cancel(),
      );
      for (const text of request.utterances) {
        if (!request.signal.aborted) {
          await speakUtterance(text, request);
        }
      }
      removeAbortListener();
    },
  };
}
