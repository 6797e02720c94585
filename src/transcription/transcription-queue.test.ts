import Sqlite from 'better-sqlite3';
import {
  waitForBackgroundWork,
  waitForTranscription,
} from '../../dev/node/node-app';
import { createNodeExternalFile } from '../../dev/node/node-external-file';
import {
  synthesizeSilence,
  synthesizeTone,
} from '../../dev/sample-data/synthetic-audio';
import {
  createWavFile,
  importSamples,
  listAudioFiles,
  startTestApp,
} from '../../test/support/test-app';
import { waitUntil } from '../../test/support/wait-until';

const THREE_WINDOWS = synthesizeTone(70);

let app;
let transcriber;

beforeEach(async () => {
  app = await startTestApp();
  transcriber = app.engines.transcriber;
});

function enqueueSamples(samples) {
  return app.imports.importFile(createNodeExternalFile(createWavFile(samples)));
}

function failRequest(requestNumber) {
  transcriber.overrideTranscript = () => {
    if (transcriber.requests.length === requestNumber) {
      throw new Error('Out of memory');
    }
    return {};
  };
}

async function enqueueStuckNote() {
  transcriber.windowDelayMs = 600_000;
  const note = await enqueueSamples(THREE_WINDOWS);
  await waitUntil(() => transcriber.requests.length > 0);
  transcriber.windowDelayMs = 0;
  return note;
}

test('silence gives no segments, no engine call and no title', async () => {
  await app.dictionary.addTerm({ term: 'Kwame Osei' });

  const { note, segments } = await importSamples(app, synthesizeSilence(3));
  await waitForBackgroundWork(app);

  expect(note.status).toBe('transcribed');
  expect([
    segments,
    transcriber.requests,
    app.engines.generator.requests,
  ]).toEqual([[], [], []]);
});

test('speech after 40 s of silence starts near 40 s', async () => {
  const { segments } = await importSamples(
    app,
    synthesizeSilence(40),
    synthesizeTone(5),
  );

  expect(Math.abs(segments[0].startMs - 40_000)).toBeLessThan(500);
});

test('the language from Settings reaches the engine', async () => {
  await app.settings.updateSettings({ language: 'de' });

  const { note } = await importSamples(app, synthesizeTone(3));

  expect([transcriber.requests[0].language, note.language]).toEqual([
    'de',
    'de',
  ]);
});

test("the note's language is the one spoken longest", async () => {
  transcriber.overrideTranscript = ({ ranges }) => ({
    language: ranges[0].startMs === 0 ? 'en' : 'de',
  });

  expect((await importSamples(app, THREE_WINDOWS)).note.language).toBe('de');
});

test('an unsure first detection does not decide the later windows', async () => {
  transcriber.overrideTranscript = ({ ranges, language }) =>
    language === 'auto' && {
      language: ranges[0].startMs === 0 ? 'en' : 'hr',
      languageProbability: 0.5,
    };

  expect((await importSamples(app, THREE_WINDOWS)).note.language).toBe('hr');
});

test('dictionary terms are passed as the hint', async () => {
  await app.dictionary.addTerm({ term: 'Kwame Osei' });

  await importSamples(app, synthesizeTone(3));

  expect(transcriber.requests[0].promptHint).toContain('Kwame Osei');
});

test('audio that the engine stopped short of goes into the next window', async () => {
  const segment = {
    startMs: 0,
    endMs: 8000,
    text: 'Only this.',
    averageLogProbability: -0.1,
  };
  transcriber.overrideTranscript = () =>
    transcriber.requests.length === 1 ? { segments: [segment] } : {};

  await importSamples(app, synthesizeTone(20));

  expect(
    transcriber.requests.map(request => request.ranges[0].startMs),
  ).toEqual([0, 8000]);
});

describe('when the engine throws', () => {
  test('the note fails with a message and keeps its audio', async () => {
    failRequest(1);

    const { note } = await importSamples(app, synthesizeTone(3));

    expect(note).toMatchObject({
      status: 'failed',
      errorMessage: expect.stringContaining('Out of memory'),
    });
    expect(listAudioFiles(app)).toHaveLength(1);
  });

  test('the next note proceeds', async () => {
    failRequest(1);
    await importSamples(app, synthesizeTone(3));

    expect((await importSamples(app, synthesizeTone(3))).note.status).toBe(
      'transcribed',
    );
  });

  test('Retry completes the transcript without doubling a segment', async () => {
    failRequest(2);
    const { note } = await importSamples(app, THREE_WINDOWS);
    const expectedSegments = (await importSamples(app, THREE_WINDOWS)).segments;

    await app.transcriptionQueue.retryNote(note.id);
    await waitForTranscription(app, note.id);

    const segments = await app.transcripts.listSegments(note.id);
    expect(segments.map(segment => segment.startMs)).toEqual(
      expectedSegments.map(segment => segment.startMs),
    );
  });
});

test.each([
  [2, 'transcribed'],
  [3, 'failed'],
])(
  'a note that has ended the process %d times is %s after launch',
  async (attemptCount, expectedStatus) => {
    const note = await enqueueStuckNote();

    const restartedApp = await app.restartApp(() => {
      const database = new Sqlite(
        `${app.device.fileSystem.dataDirectory}/notebook.sqlite`,
      );
      database
        .prepare("UPDATE notes SET status = 'transcribing', attemptCount = ?")
        .run(attemptCount);
      database.close();
    });

    expect((await waitForTranscription(restartedApp, note.id)).status).toBe(
      expectedStatus,
    );
  },
);

test('a prioritized note overtakes the active one, which then resumes', async () => {
  const finishedIds = [];
  app.transcriptionQueue.transcribedNotes.addListener(noteId =>
    finishedIds.push(noteId),
  );
  const longNote = await enqueueStuckNote();
  const shortNote = await enqueueSamples(synthesizeTone(3));

  app.transcriptionQueue.prioritizeNote(shortNote.id);
  await app.transcriptionQueue.waitForIdle();

  expect(finishedIds).toEqual([shortNote.id, longNote.id]);
});

test('deleting the active note cancels its work', async () => {
  const note = await enqueueStuckNote();

  await app.noteService.deleteNotes([note.id]);
  await app.transcriptionQueue.waitForIdle();

  expect(transcriber.requests).toHaveLength(1);
  expect(listAudioFiles(app)).toEqual([]);
});
