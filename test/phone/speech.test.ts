/** Read-aloud behaviour that only the phone adapters have. */
import { setImmediate as flushPromises } from 'node:timers/promises';
import type { SpeechRequest } from '../../src/device/speech-synthesizer';
import type { PhonePlatform } from '../../src/native/phone-platform';
import { createSpeechRequest } from './audio-fixtures';
import { createFakePhone, PHONE_PLATFORMS } from './fake-phone';

async function startSpeech(
  platform: PhonePlatform,
  overrides?: Partial<SpeechRequest>,
) {
  const phone = createFakePhone(platform);
  const speech = phone.device.speechSynthesizer.speakUtterances(
    createSpeechRequest(overrides),
  );
  await flushPromises();
  return { ...phone, speech };
}

describe.each(PHONE_PLATFORMS)('speech on %s', platform => {
  const STOPPED_AFTER_FIRST = { spokenTexts: ['First.'], utteranceId: null };

  test('lists installed offline voices only', async () => {
    const { device } = createFakePhone(platform);
    expect(await device.speechSynthesizer.listOfflineVoices()).toEqual([
      { id: 'local', name: 'Local', language: 'en-US' },
    ]);
  });

  test('selects the requested voice', async () => {
    const { tts } = await startSpeech(platform);
    expect(tts.voiceId).toBe('local');
  });

  test('holds a playback session and its notification while speaking', async () => {
    const { audioManager, mediaNotification } = await startSpeech(platform);
    expect(audioManager).toMatchObject({
      isActive: true,
      category: 'playback',
    });
    expect(mediaNotification.info).toMatchObject({ title: 'Reading aloud' });
  });

  test('stops for the Pause control', async () => {
    const { mediaNotification, speech, tts } = await startSpeech(platform);
    mediaNotification.events.emit('playbackNotificationPause');
    await speech;
    expect(tts).toMatchObject(STOPPED_AFTER_FIRST);
  });

  test('stops for a call', async () => {
    const { audioManager, speech, tts } = await startSpeech(platform);
    audioManager.startCall();
    await speech;
    expect(tts).toMatchObject(STOPPED_AFTER_FIRST);
  });

  test('releases the session, the notification and its listeners', async () => {
    const phone = await startSpeech(platform, { utterances: ['Only.'] });
    phone.tts.endUtterance('tts-finish');
    await phone.speech;
    expect(phone.audioManager.isActive).toBe(false);
    expect(phone.mediaNotification.info).toBeNull();
    expect(phone.tts.events.eventNames()).toEqual([]);
  });
});

test.each([
  ['android', 0.5, 0.5],
  ['android', 2, 2],
  ['ios', 0.5, 0.35],
  ['ios', 1, 0.5],
  ['ios', 2, 0.65],
] as const)(
  '%s converts rate %d to %d',
  async (platform, rate, expectedRate) => {
    const { tts } = await startSpeech(platform, { rate });
    expect(tts.engineRate).toBeCloseTo(expectedRate);
  },
);

describe('Android speech engines', () => {
  test('never receive text for a network voice', async () => {
    const { device, tts } = createFakePhone('android');
    await expect(
      device.speechSynthesizer.speakUtterances(
        createSpeechRequest({ voiceId: 'network' }),
      ),
    ).rejects.toThrow('voiceId=network');
    expect(tts.spokenTexts).toEqual([]);
  });

  test('yield no voices when none is installed', async () => {
    const { device, tts } = createFakePhone('android');
    tts.hasEngine = false;
    expect(await device.speechSynthesizer.listOfflineVoices()).toEqual([]);
  });

  test('reject the request on a synthesis error', async () => {
    const { speech, tts } = await startSpeech('android');
    tts.endUtterance('tts-error');
    await expect(speech).rejects.toThrow('tts-error');
  });

  test('do not skip an utterance for a late cancel event of the same text', async () => {
    const { tts } = await startSpeech('android');
    tts.events.emit('tts-cancel', { utteranceId: tts.utteranceId });
    await flushPromises();
    expect(tts.spokenTexts).toEqual(['First.']);
  });
});
