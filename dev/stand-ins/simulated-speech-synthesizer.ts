import { addAbortListener } from '../../src/common/abort';
import { Emitter } from '../../src/common/emitter';
import type {
  SpeechRequest,
  SpeechSynthesizer,
  Voice,
} from '../../src/device/speech-synthesizer';

/** Silent voices that speak until stopped or until `finishSpeech` is called. */
export class SimulatedSpeechSynthesizer implements SpeechSynthesizer {
  voices: Voice[] = [
    { id: 'silent-en', name: 'Silent English voice', language: 'en-US' },
    { id: 'silent-de', name: 'Silent German voice', language: 'de-DE' },
  ];
  readonly requests: SpeechRequest[] = [];
  private readonly completions = new Emitter();

  async listOfflineVoices(): Promise<Voice[]> {
    return this.voices;
  }

  async speakUtterances(request: SpeechRequest): Promise<void> {
    if (request.signal.aborted) {
      return;
    }
    this.requests.push(request);
    const removeAbortListener = addAbortListener(request.signal, () =>
      this.finishSpeech(),
    );
    await this.completions.waitForEvent();
    removeAbortListener();
  }

  finishSpeech(): void {
    this.completions.emitEvent();
  }
}
