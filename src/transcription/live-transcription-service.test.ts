import { waitForTranscription } from '../../dev/node/node-app';
import {
  synthesizeSilence,
  synthesizeTone,
} from '../../dev/sample-data/synthetic-audio';
import { importSamples, startTestApp } from '../../test/support/test-app';
import { waitUntil } from '../../test/support/wait-until';

const SENTENCE_PARTS = [synthesizeTone(2.5), synthesizeSilence(0.5)];

/** Speaks until `condition` holds, and returns the delivered parts. */
async function speakUntil(app, condition) {
  const parts = [];
  await waitUntil(() => {
    SENTENCE_PARTS.forEach(part => app.device.microphone.deliverSamples(part));
    parts.push(...SENTENCE_PARTS);
    return condition();
  });
  return parts;
}

function speakUntilStatus(app, status) {
  return speakUntil(
    app,
    () => app.liveTranscription.state.getState().status === status,
  );
}

function speakUntilWindowSaved(app) {
  return speakUntil(app, () =>
    app.transcripts.findLastSegment(app.recorder.state.getState().noteId),
  );
}

async function stopAndTranscribe(app) {
  return waitForTranscription(app, (await app.recorder.stopRecording()).noteId);
}

function listTimedTexts(segments) {
  return segments.map(({ startMs, endMs, text }) => [startMs, endMs, text]);
}

test('a live transcript equals an import of the same audio', async () => {
  const app = await startTestApp();
  app.liveTranscription.isPreviewVisible = true;
  await app.recorder.startRecording();
  const parts = await speakUntilWindowSaved(app);

  const note = await stopAndTranscribe(app);

  const imported = await importSamples(app, ...parts);
  expect(listTimedTexts(await app.transcripts.listSegments(note.id))).toEqual(
    listTimedTexts(imported.segments),
  );
});

test('a visible Recorder gets provisional words', async () => {
  const app = await startTestApp();
  app.liveTranscription.isPreviewVisible = true;
  await app.recorder.startRecording();

  await speakUntil(
    app,
    () => app.liveTranscription.state.getState().previewSegments.length > 0,
  );

  expect(
    app.liveTranscription.state.getState().previewSegments[0].text,
  ).toMatch(/budget review/);
});

describe('it stands down and the queue finishes the note', () => {
  test.each([
    [
      'on a hot phone',
      ({ systemMonitor }) =>
        (systemMonitor.resourceStatus.isThermallyThrottled = true),
    ],
    [
      'on a low battery',
      ({ systemMonitor }) => (systemMonitor.resourceStatus.isBatteryLow = true),
    ],
    [
      'after a memory warning',
      ({ systemMonitor }) => systemMonitor.sendMemoryWarning(),
    ],
    [
      'in the background with an unproven model',
      ({ systemMonitor }) => systemMonitor.setForeground(false),
    ],
  ])('%s', async (_, changeDevice) => {
    const app = await startTestApp();
    await app.recorder.startRecording();

    changeDevice(app.device);
    await speakUntilStatus(app, 'deferred');

    expect(app.engines.transcriber.requests).toEqual([]);
    expect((await stopAndTranscribe(app)).status).toBe('transcribed');
  });
});

test('it resumes some time after a memory warning', async () => {
  const app = await startTestApp();
  await app.recorder.startRecording();
  app.device.systemMonitor.sendMemoryWarning();

  await speakUntilWindowSaved(app);

  expect(app.recorder.state.getState().durationMs).toBeGreaterThanOrEqual(
    60_000,
  );
});

test('an engine failure does not stop the recording', async () => {
  const app = await startTestApp();
  app.engines.transcriber.overrideTranscript = () => {
    throw new Error('Out of memory');
  };
  await app.recorder.startRecording();

  await speakUntilStatus(app, 'deferred');

  expect(app.recorder.state.getState().phase).toBe('recording');
});

test.each([
  ['android', true],
  ['ios', false],
])(
  'with a proven model, background work on %s is allowed: %s',
  async (platform, isAllowed) => {
    const app = await startTestApp({ systemInfo: { platform } });
    await importSamples(app, synthesizeTone(2));
    await app.outputService.waitForIdle();

    app.device.systemMonitor.setForeground(false);

    expect(await app.livePolicy.canTranscribeNow()).toBe(isAllowed);
  },
);

test('after a crash, only the next recording goes without it', async () => {
  const app = await startTestApp();
  app.livePolicy.runWithCrashMarker(() => new Promise(() => {}));
  const statuses = [];

  for (let recordingIndex = 0; recordingIndex < 2; recordingIndex++) {
    await app.recorder.startRecording();
    await waitUntil(
      () => app.liveTranscription.state.getState().status !== 'off',
    );
    statuses.push(app.liveTranscription.state.getState().status);
    await app.recorder.stopRecording();
  }

  expect(statuses).toEqual(['skippedAfterCrash', 'active']);
});

test('the switch in Settings turns it off', async () => {
  const app = await startTestApp();
  await app.settings.updateSettings({ liveTranscription: false });

  await app.recorder.startRecording();
  await app.liveTranscription.waitForIdle();

  expect(app.liveTranscription.state.getState().status).toBe('off');
});
