import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import {
  synthesizeSilence,
  synthesizeTone,
} from '../../dev/sample-data/synthetic-audio';
import {
  createWavFile,
  listAudioFiles,
  startTestApp,
} from '../../test/support/test-app';
import { waitUntil } from '../../test/support/wait-until';
import { resolveDataPath } from '../audio/audio-paths';

async function startRecording() {
  const app = await startTestApp({ hasModels: false });
  await app.recorder.startRecording();
  return app;
}

async function stopAndReadNote(app) {
  return app.notes.getNote((await app.recorder.stopRecording()).noteId);
}

function deliverMinutes(app, minuteCount) {
  const minute = synthesizeTone(60);
  for (let index = 0; index < minuteCount; index++) {
    app.device.microphone.deliverSamples(minute);
  }
}

async function waitForAlert(app) {
  const { state } = app.device.recordingNotifications;
  await waitUntil(() => state.getState().alert !== null);
  return state.getState().alert;
}

test('the file holds exactly the samples before and after a pause', async () => {
  const app = await startRecording();
  const [firstPart, secondPart] = [
    synthesizeTone(2, 200),
    synthesizeTone(2, 400),
  ];

  app.device.microphone.deliverSamples(firstPart);
  await app.recorder.pauseRecording();
  app.device.microphone.deliverSamples(synthesizeTone(5));
  await app.recorder.resumeRecording();
  app.device.microphone.deliverSamples(secondPart);
  const note = await stopAndReadNote(app);

  const savedFile = readFileSync(
    resolveDataPath(app.device.fileSystem, note.audioPath),
  );
  expect(note).toMatchObject({ status: 'saved', durationSec: 4 });
  expect(
    savedFile.equals(readFileSync(createWavFile(firstPart, secondPart))),
  ).toBe(true);
});

test.each([
  ['under one second', 0.9, 'user'],
  ['that is discarded', 3, 'discard'],
])('a recording %s leaves nothing behind', async (_, durationSec, reason) => {
  const app = await startRecording();
  app.device.microphone.deliverSamples(synthesizeTone(durationSec));

  await app.recorder.stopRecording(reason);

  expect(await app.notes.listNotes()).toEqual([]);
  expect(listAudioFiles(app)).toEqual([]);
});

test('a microphone that fails to start leaves nothing behind', async () => {
  const app = await startTestApp({ hasModels: false });
  app.device.microphone.startCall();

  await expect(app.recorder.startRecording()).rejects.toMatchObject({
    textKey: 'recorder.error.microphoneBusy',
  });

  expect(await app.notes.listNotes()).toEqual([]);
  expect(listAudioFiles(app)).toEqual([]);
});

describe('time limits', () => {
  test('Quick stops and saves at exactly 30 minutes', async () => {
    const app = await startRecording();
    const outcome = app.recorder.outcomes.waitForEvent();

    app.device.microphone.deliverSamples(synthesizeTone(7));
    deliverMinutes(app, 31);

    const { reason, noteId } = await outcome;
    expect(reason).toBe('timeLimit');
    expect(await app.notes.getNote(noteId)).toMatchObject({
      status: 'saved',
      durationSec: 1800,
    });
  });

  test('the warning lets a locked phone continue as Meeting', async () => {
    const app = await startRecording();
    deliverMinutes(app, 29);
    const [action] = (await waitForAlert(app)).actions;

    app.device.recordingNotifications.pressAction(action.id);
    await waitUntil(() => app.recorder.state.getState().mode === 'meeting');
    deliverMinutes(app, 2);

    expect(await stopAndReadNote(app)).toMatchObject({
      mode: 'meeting',
      durationSec: 31 * 60,
    });
  });

  test('the next recording starts in the mode last used', async () => {
    const app = await startRecording();
    await app.recorder.changeMode('meeting');

    const restartedApp = await app.restartApp();
    await restartedApp.recorder.startRecording();

    expect(restartedApp.recorder.state.getState().mode).toBe('meeting');
  });
});

describe('calls', () => {
  test('a call pauses and offers Resume', async () => {
    const app = await startRecording();

    app.device.microphone.startCall();

    expect((await waitForAlert(app)).actions).toEqual([
      { id: 'resume', label: 'Resume' },
    ]);
    expect(app.recorder.state.getState().phase).toBe('paused');
  });

  test('Resume during the call fails and stays paused', async () => {
    const app = await startRecording();
    app.device.microphone.startCall();

    await expect(app.recorder.resumeRecording()).rejects.toMatchObject({
      textKey: 'recorder.error.microphoneBusy',
    });

    expect(app.recorder.state.getState().phase).toBe('paused');
  });
});

describe('storage', () => {
  test('under 200 MB, it warns with the time that fits', async () => {
    const app = await startTestApp({ hasModels: false });
    app.device.fileSystem.getFreeBytes = async () => 146_000_000;

    expect(await app.recorder.startRecording()).toEqual({
      type: 'lowStorage',
      freeBytes: 146_000_000,
      recordableMs: 50 * 60_000,
    });
  });

  test('it stops and saves before the disk fills', async () => {
    const app = await startRecording();
    app.device.fileSystem.getFreeBytes = async () => 1_000_000;
    const outcome = app.recorder.outcomes.waitForEvent();

    app.device.microphone.deliverSamples(synthesizeTone(11));

    expect(await outcome).toMatchObject({
      reason: 'storageFull',
      isSaved: true,
    });
  });

  test('a note that could not be saved at Stop is saved on return to the app', async () => {
    const app = await startRecording();
    app.device.microphone.deliverSamples(synthesizeTone(2));
    jest
      .spyOn(app.notes, 'updateNote')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    const { noteId } = await app.recorder.stopRecording();

    app.device.systemMonitor.setForeground(true);
    await app.database.changes.waitForEvent();

    expect(await app.notes.getNote(noteId)).toMatchObject({
      status: 'saved',
      durationSec: 2,
    });
  });

  test('a failed write saves the audio before it', async () => {
    const app = await startRecording();
    const { writeBytes } = app.device.binaryFiles;
    app.device.binaryFiles.writeBytes = (path, offset, bytes) =>
      offset > 1000
        ? Promise.reject(new Error('ENOSPC'))
        : writeBytes(path, offset, bytes);
    const outcome = app.recorder.outcomes.waitForEvent();

    app.device.microphone.deliverSamples(synthesizeTone(2));
    app.device.microphone.deliverSamples(synthesizeTone(3));

    expect(await app.notes.getNote((await outcome).noteId)).toMatchObject({
      status: 'saved',
      durationSec: 2,
    });
  });
});

describe('a dead microphone', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    ['only zeros', synthesizeSilence(1), true],
    ['nothing', synthesizeSilence(0), true],
    ['sound', synthesizeTone(1), false],
  ])(
    'that delivers %s is judged within seconds',
    async (_, samples, isInputSilent) => {
      const app = await startTestApp({ hasModels: false });
      jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
      await app.recorder.startRecording();

      for (let second = 0; second < 6; second++) {
        app.device.microphone.deliverSamples(samples);
        jest.advanceTimersByTime(1000);
      }

      expect(app.recorder.state.getState().isInputSilent).toBe(isInputSilent);
    },
  );
});

test('any order of commands saves exactly the audio delivered while recording', async () => {
  const app = await startTestApp({ hasModels: false });
  const { recorder, device } = app;
  const commands = {
    start: () => recorder.startRecording(),
    pause: () => recorder.pauseRecording(),
    resume: () => recorder.resumeRecording(),
    stop: () => recorder.stopRecording(),
    discard: () => recorder.stopRecording('discard'),
    speak: () => device.microphone.deliverSamples(synthesizeTone(0.5)),
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...Object.keys(commands), 'speak', 'speak'), {
        minLength: 15,
        maxLength: 30,
      }),
      async names => {
        const expectedDurations = [];
        let model = null;
        for (const name of [...names, 'stop']) {
          await commands[name]();
          if (name === 'start') {
            model ??= { durationSec: 0, isPaused: false };
          } else if (model && name === 'speak') {
            model.durationSec += model.isPaused ? 0 : 0.5;
          } else if (model && (name === 'pause' || name === 'resume')) {
            model.isPaused = name === 'pause';
          } else if (model) {
            expectedDurations.push(
              ...(name === 'stop' && model.durationSec >= 1
                ? [model.durationSec]
                : []),
            );
            model = null;
          }
        }

        const notes = await app.notes.listNotes();
        expect(notes.map(note => note.durationSec).reverse()).toEqual(
          expectedDurations,
        );
        expect(listAudioFiles(app)).toHaveLength(notes.length);
        await app.noteService.deleteNotes(notes.map(note => note.id));
      },
    ),
    { numRuns: 25 },
  );
});
