import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { CannedGenerator } from '../../dev/stand-ins/canned-generator';
import { createCannedOutput } from '../../dev/stand-ins/canned-outputs';
import { createTestNotebook, seedNote } from '../../test/support/test-notebook';
import { CustomPromptStore } from './custom-prompt-store';
import { OutputService } from './output-service';
import { OutputStore } from './output-store';
import { getOutputKey } from './output-progress';
import { getCustomKind } from './types';

const TEXTS = [
  'The budget review is in the library.',
  'Kwame will send the report by Friday.',
  'We need to book the venue.',
];

async function createFixture(texts = TEXTS, noteFields = {}) {
  const generator = new CannedGenerator(createCannedOutput);
  const notebook = await createTestNotebook({ generator });
  const customPrompts = new CustomPromptStore(notebook.database);
  const service = new OutputService({ ...notebook, generator, customPrompts });
  const { id: noteId } = await seedNote(notebook.notes, texts, noteFields);
  const store = new OutputStore(notebook.database);
  return { ...notebook, generator, customPrompts, service, store, noteId };
}

/** Blocks the next generation until it is aborted or `resume` is called. */
function pauseGeneration(generator) {
  const { generateText } = generator;
  return new Promise(onPause => {
    generator.generateText = async (request, options) => {
      generator.generateText = generateText;
      await new Promise(resume => {
        options.signal.addEventListener('abort', resume);
        onPause({ resume });
      });
      return generator.generateText(request, options);
    };
  });
}

/** Leaves the row that a process killed during a run leaves. */
function insertInterruptedOutput(database, noteId, attemptCount) {
  return database.executeSql(
    `INSERT INTO outputs (id, noteId, kind, text, status, createdAt, attemptCount)
     VALUES ('o', ?, 'keyPoints', '', 'generating', '', ?)`,
    [noteId, attemptCount],
  );
}

describe('generateOutput', () => {
  test('saves the result and bumps the note', async () => {
    const { service, store, notes, noteId } = await createFixture(TEXTS, {
      updatedAt: '2000',
    });
    const output = await service.generateOutput(noteId, 'keyPoints');
    expect(output).toMatchObject({
      status: 'done',
      hasResult: true,
      isOutdated: false,
    });
    expect(await store.listOutputs(noteId)).toEqual([output]);
    expect((await notes.getNote(noteId)).updatedAt).not.toBe('2000');
  });

  test('joins a run of the same output', async () => {
    const { service, generator, noteId } = await createFixture();
    const [first, second] = await Promise.all([
      service.generateOutput(noteId, 'keyPoints'),
      service.generateOutput(noteId, 'keyPoints'),
    ]);
    expect(second).toEqual(first);
    expect(generator.requests).toHaveLength(1);
  });

  test.each([
    [
      TEXTS,
      { status: 'transcribing' },
      'keyPoints',
      'error.outputNotTranscribed',
    ],
    [[], {}, 'keyPoints', 'error.outputNoSpeech'],
    [TEXTS, {}, 'custom:unknown', 'error.promptMissing'],
  ])(
    'refuses request %# without storing it',
    async (texts, fields, kind, textKey) => {
      const { service, store, noteId } = await createFixture(texts, fields);
      await expect(service.generateOutput(noteId, kind)).rejects.toMatchObject({
        textKey,
      });
      expect(await store.listOutputs(noteId)).toEqual([]);
    },
  );

  test('fails with a message when the model is missing', async () => {
    const { service, models, noteId } = await createFixture();
    models.getModelPath = () => null;
    const output = await service.generateOutput(noteId, 'keyPoints');
    expect(output.status).toBe('failed');
    expect(output.errorMessage).toMatch(/Download it first/);
  });

  test('streams text without parser fields, then clears it', async () => {
    const { service, noteId } = await createFixture();
    const texts = [];
    service.state.subscribe(state =>
      texts.push(state[getOutputKey(noteId, 'actionItems')]?.streamingText),
    );
    await service.generateOutput(noteId, 'actionItems');
    expect(texts).toContain('- Kwame will send');
    expect(texts.join()).not.toContain('Owner');
    expect(service.state.getState()).toEqual({});
  });

  test('is outdated by a transcript edit made during the run', async () => {
    const { service, generator, transcripts, noteId } = await createFixture();
    const pause = pauseGeneration(generator);
    const result = service.generateOutput(noteId, 'summaryShort');
    const { resume } = await pause;
    await transcripts.editSegments(noteId, [{ index: 0, text: 'Changed.' }]);
    resume();
    expect((await result).isOutdated).toBe(true);
  });

  test('a new mark outdates Key points only', async () => {
    const { service, store, marks, noteId } = await createFixture();
    await service.generateOutput(noteId, 'keyPoints');
    await service.generateOutput(noteId, 'formal');
    await marks.addMark(noteId, 6000);
    expect(await store.listOutputs(noteId)).toMatchObject([
      { isOutdated: true },
      { isOutdated: false },
    ]);
  });
});

describe('Regenerate', () => {
  test('samples instead of repeating the saved response', async () => {
    const { service, generator, noteId } = await createFixture();
    await service.generateOutput(noteId, 'keyPoints');
    await service.generateOutput(noteId, 'keyPoints');
    expect(generator.requests.map(request => request.temperature)).toEqual([
      0, 0.7,
    ]);
  });

  test('keeps the earlier result when it fails', async () => {
    const { service, generator, noteId } = await createFixture();
    const { text, items } = await service.generateOutput(noteId, 'keyPoints');
    generator.createResponse = () => Promise.reject(new Error('decode failed'));
    const output = await service.generateOutput(noteId, 'keyPoints');
    expect(output).toMatchObject({
      status: 'failed',
      hasResult: true,
      text,
      items,
    });
  });

  test('keeps the earlier result when it is stopped', async () => {
    const { service, store, generator, noteId } = await createFixture();
    const earlierOutput = await service.generateOutput(noteId, 'keyPoints');
    const pause = pauseGeneration(generator);
    const result = service
      .generateOutput(noteId, 'keyPoints')
      .catch(error => error);
    await pause;
    await service.stopOutput(noteId, 'keyPoints');
    expect((await result).name).toBe('AbortError');
    expect(await store.listOutputs(noteId)).toEqual([earlierOutput]);
  });

  test('carries over a tick that was set during the run', async () => {
    const { service, store, generator, noteId } = await createFixture();
    const { items } = await service.generateOutput(noteId, 'actionItems');
    const pause = pauseGeneration(generator);
    const result = service.generateOutput(noteId, 'actionItems');
    const { resume } = await pause;
    await store.setItemDone(noteId, items[1].id, true);
    resume();
    expect((await result).items.map(item => item.isDone)).toEqual([
      false,
      true,
    ]);
  });
});

describe('stopping', () => {
  test.each(['cancelNoteWork', 'cancelAllWork'])(
    '%s removes running and queued outputs',
    async method => {
      const { service, store, generator, noteId } = await createFixture();
      const pause = pauseGeneration(generator);
      const results = Promise.allSettled([
        service.generateOutput(noteId, 'formal'),
        service.generateAutoTitle(noteId),
      ]);
      await pause;
      await service[method](noteId);
      expect(await store.listOutputs(noteId)).toEqual([]);
      expect(await results).toMatchObject([
        { status: 'rejected' },
        { status: 'fulfilled' },
      ]);
    },
  );

  test('Generate straight after Stop starts a new run', async () => {
    const { service, noteId } = await createFixture();
    const [, , result] = await Promise.allSettled([
      service.generateOutput(noteId, 'formal'),
      service.stopOutput(noteId, 'formal'),
      service.generateOutput(noteId, 'formal'),
    ]);
    expect(result.value.status).toBe('done');
  });

  test('deleting a custom prompt stops its run', async () => {
    const { service, customPrompts, generator, noteId } = await createFixture();
    const prompt = await customPrompts.addPrompt({
      name: 'Risks',
      instruction: 'List risks.',
    });
    const pause = pauseGeneration(generator);
    const result = service
      .generateOutput(noteId, getCustomKind(prompt.id))
      .catch(error => error);
    await pause;
    await customPrompts.deletePrompt(prompt.id);
    expect((await result).name).toBe('AbortError');
  });

  test('a note deleted during a run leaves no rows', async () => {
    const { service, database, notes, generator, noteId } =
      await createFixture();
    const pause = pauseGeneration(generator);
    const result = service.generateOutput(noteId, 'keyPoints');
    const { resume } = await pause;
    await notes.deleteNotes([noteId]);
    resume();
    await expect(result).rejects.toMatchObject({
      textKey: 'error.noteMissing',
    });
    expect(await database.executeSql('SELECT * FROM output_steps')).toEqual([]);
  });
});

describe('resumePendingOutputs', () => {
  test('finishes an interrupted output', async () => {
    const { service, store, database, noteId } = await createFixture();
    await insertInterruptedOutput(database, noteId, 2);
    await service.resumePendingOutputs();
    await service.waitForIdle();
    expect(await store.listOutputs(noteId)).toMatchObject([{ status: 'done' }]);
  });

  test('counts an attempt before the model loads', async () => {
    const { service, generator, database, noteId } = await createFixture();
    await insertInterruptedOutput(database, noteId, 1);
    let rows;
    generator.loadModel = async () => {
      rows = await database.executeSql('SELECT attemptCount FROM outputs');
    };
    await service.resumePendingOutputs();
    await service.waitForIdle();
    expect(rows).toEqual([{ attemptCount: 2 }]);
  });

  test('fails an output after three crashes without loading the model', async () => {
    const { service, store, generator, database, noteId } =
      await createFixture();
    await insertInterruptedOutput(database, noteId, 3);
    await service.resumePendingOutputs();
    await service.waitForIdle();
    expect(await store.listOutputs(noteId)).toMatchObject([
      { status: 'failed' },
    ]);
    expect(generator.loadedOptions).toBeNull();
  });

  test('leaves nothing generating while the model is missing', async () => {
    const { service, store, models, database, noteId } = await createFixture();
    models.getModelPath = () => null;
    await insertInterruptedOutput(database, noteId, 1);
    await service.resumePendingOutputs();
    await service.waitForIdle();
    expect(await store.listOutputs(noteId)).toMatchObject([
      { status: 'pending' },
    ]);
  });
});

describe('generateAutoTitle', () => {
  test('waits for the model, then titles the note', async () => {
    const { service, store, notes, models, errors, noteId } =
      await createFixture();
    const getModelPath = jest
      .spyOn(models, 'getModelPath')
      .mockReturnValue(null);
    await service.generateAutoTitle(noteId);
    expect(await store.listOutputs(noteId)).toMatchObject([
      { status: 'pending', errorMessage: null },
    ]);
    getModelPath.mockRestore();
    await service.resumePendingOutputs();
    await service.waitForIdle();
    expect((await notes.getNote(noteId)).title).toBe(
      'Budget review is in the library',
    );
    expect(errors).toEqual([]);
  });

  test('keeps a title that the user edits during generation', async () => {
    const { service, notes, generator, noteId } = await createFixture();
    const pause = pauseGeneration(generator);
    const completion = service.generateAutoTitle(noteId);
    const { resume } = await pause;
    await notes.renameNote(noteId, 'Mine');
    resume();
    await completion;
    expect((await notes.getNote(noteId)).title).toBe('Mine');
  });

  test.each([
    ['an edited title', TEXTS, { titleIsAuto: false }, true],
    ['an empty transcript', [], {}, true],
    ['the setting off', TEXTS, {}, false],
  ])('does nothing with %s', async (_, texts, fields, autoTitle) => {
    const { service, store, settings, generator, noteId } = await createFixture(
      texts,
      fields,
    );
    await settings.updateSettings({ autoTitle });
    await service.generateAutoTitle(noteId);
    expect(generator.requests).toEqual([]);
    expect(await store.listOutputs(noteId)).toEqual([]);
  });
});

test('no interleaving of calls leaves an output unfinished', async () => {
  const { service, store, generator, errors, noteId } = await createFixture();
  const commands = {
    generate: () => service.generateOutput(noteId, 'keyPoints'),
    title: () => service.generateAutoTitle(noteId),
    stop: () => service.stopOutput(noteId, 'keyPoints'),
    cancel: () => service.cancelAllWork(),
    resume: () => service.resumePendingOutputs(),
    failEngine: () =>
      (generator.createResponse = () =>
        Promise.reject(new Error('decode failed'))),
    restoreEngine: () => (generator.createResponse = createCannedOutput),
  };
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(commands)),
    fc.nat(20),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary), async steps => {
      const settlements = [];
      for (const [name, tickCount] of steps) {
        settlements.push(Promise.allSettled([commands[name]()]));
        for (let tick = 0; tick < tickCount; tick += 1) {
          await setImmediate();
        }
      }
      await Promise.all(settlements);
      await service.waitForIdle();
      const outputs = await store.listOutputs(noteId);
      expect(outputs.map(output => output.status).join()).not.toMatch(
        /pending|generating/,
      );
      expect(service.state.getState()).toEqual({});
      expect(errors).toEqual([]);
    }),
    { numRuns: 50 },
  );
});
