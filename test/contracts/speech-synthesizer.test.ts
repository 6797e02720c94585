import type {
  SpeechRequest,
  SpeechSynthesizer,
} from '../../src/device/speech-synthesizer';
import { createSpeechRequest } from '../phone/audio-fixtures';
import { waitUntil } from '../support/wait-until';
import type { DeviceHarness } from './device-harness';
import { HARNESSES } from './harnesses';

describe.each(HARNESSES)('SpeechSynthesizer (%s)', (_name, createHarness) => {
  let harness: DeviceHarness;
  let synthesizer: SpeechSynthesizer;
  let controller: AbortController;
  let request: SpeechRequest;

  beforeEach(async () => {
    harness = createHarness();
    synthesizer = harness.device.speechSynthesizer;
    controller = new AbortController();
    const [voice] = await synthesizer.listOfflineVoices();
    request = createSpeechRequest({
      voiceId: voice.id,
      signal: controller.signal,
    });
  });

  test('speaks utterances in order, repeated ones included', async () => {
    const utterances = ['Yes.', 'Yes.', 'No.'];
    const speech = synthesizer.speakUtterances({ ...request, utterances });
    for (const index of utterances.keys()) {
      await waitUntil(() => harness.getSpokenTexts().length > index);
      harness.finishUtterance();
    }
    await speech;
    expect(harness.getSpokenTexts()).toEqual(utterances);
  });

  test('resolves when the signal aborts', async () => {
    const speech = synthesizer.speakUtterances(request);
    await waitUntil(() => harness.getSpokenTexts().length > 0);
    controller.abort();
    await expect(speech).resolves.toBeUndefined();
  });

  test('speaks nothing for an aborted signal', async () => {
    controller.abort();
    await synthesizer.speakUtterances(request);
    expect(harness.getSpokenTexts()).toEqual([]);
  });
});
