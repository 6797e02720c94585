import { createTestNotebook } from '../../test/support/test-notebook';
import { waitUntil } from '../../test/support/wait-until';
import { ReadAloudService } from './read-aloud-service';

const REQUEST = { id: 'first', text: 'Hello there. Goodbye.', language: 'en' };

let notebook;
let synthesizer;
let service;

beforeEach(async () => {
  notebook = await createTestNotebook();
  synthesizer = notebook.device.speechSynthesizer;
  service = new ReadAloudService(notebook);
});

async function startSpeech(fields = {}) {
  const requestCount = synthesizer.requests.length;
  const completion = service.toggleReadAloud({ ...REQUEST, ...fields });
  await waitUntil(() => synthesizer.requests.length > requestCount);
  return { completion, request: synthesizer.requests.at(-1) };
}

test("speaks in the text's language at the rate from Settings", async () => {
  await notebook.settings.updateSettings({ speechRate: 1.5 });
  const { request } = await startSpeech({ language: 'de' });
  expect(request).toMatchObject({
    utterances: ['Hello there.', 'Goodbye.'],
    voiceId: 'silent-de',
    rate: 1.5,
  });
});

test('a null language means the interface language', async () => {
  const { request } = await startSpeech({ language: null });
  expect(request.voiceId).toBe('silent-en');
});

test('the id is active until the speech ends', async () => {
  const { completion } = await startSpeech();
  expect(service.state.getState().activeId).toBe('first');
  synthesizer.finishSpeech();
  await completion;
  expect(service.state.getState().activeId).toBeNull();
});

test('a second toggle stops the speech', async () => {
  const { request } = await startSpeech();
  await service.toggleReadAloud(REQUEST);
  expect(request.signal.aborted).toBe(true);
  expect(notebook.audioFocus.isInUse()).toBe(false);
});

test('a second toggle before the voice starts keeps it silent', async () => {
  await Promise.all([
    service.toggleReadAloud(REQUEST),
    service.toggleReadAloud(REQUEST),
  ]);
  expect(synthesizer.requests).toEqual([]);
});

test('another text replaces the current one', async () => {
  const { request } = await startSpeech();
  await startSpeech({ id: 'second' });
  expect(request.signal.aborted).toBe(true);
  expect(service.state.getState().activeId).toBe('second');
});

test('losing the audio focus stops the speech', async () => {
  const { request } = await startSpeech();
  await notebook.audioFocus.acquireFocus({});
  expect(request.signal.aborted).toBe(true);
});

test('speech is refused during a recording', async () => {
  await notebook.audioFocus.acquireFocus({});
  await expect(service.toggleReadAloud(REQUEST)).rejects.toMatchObject({
    textKey: 'error.recordingInProgress',
  });
});

test('a language without a voice is named in the error', async () => {
  await expect(
    service.toggleReadAloud({ ...REQUEST, language: 'fr' }),
  ).rejects.toMatchObject({
    textKey: 'readAloud.error.noVoice',
    textParams: { language: 'Français' },
  });
});

test('a synthesizer failure leaves the service idle', async () => {
  jest
    .spyOn(synthesizer, 'speakUtterances')
    .mockRejectedValue(new Error('Engine failure'));
  await expect(service.toggleReadAloud(REQUEST)).rejects.toThrow(
    'Engine failure',
  );
  expect(service.state.getState().activeId).toBeNull();
  expect(notebook.audioFocus.isInUse()).toBe(false);
});
