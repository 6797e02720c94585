import assert from 'node:assert/strict';
import { open, readFile, writeFile } from 'node:fs/promises';
import { before, describe, test } from 'node:test';
import { loadNodeRuntime } from '../../dev/runtime/load-runtime';
import { writeQwenModel } from '../../dev/synthetic-models/qwen-model';
import { generateRandomBytes } from '../../dev/synthetic-models/random';
import { writeWhisperCheckpoint } from '../../dev/synthetic-models/whisper-model';
import type { Engine } from '../../src/device/engine';
import { ENGINE_OPTIONS, createTemporaryPath } from './support/fixtures';

const MODEL_WRITERS = {
  transcriber: () => writeWhisperCheckpoint({ shape: 'minimal' }),
  generator: () =>
    writeQwenModel({ shape: 'minimal', vocabularyText: ' hello world' }),
};
const CORRUPTIONS: Record<string, (model: Buffer) => Uint8Array> = {
  empty: model => model.subarray(0, 0),
  'cut in its header': model => model.subarray(0, 100),
  'cut in half': model => model.subarray(0, model.length >> 1),
  'missing its last bytes': model => model.subarray(0, -10),
  'random bytes': () => generateRandomBytes('garbage', 100_000),
};

for (const engineName of ['transcriber', 'generator'] as const) {
  describe(engineName, () => {
    let engine: Engine;
    let modelPath: string;

    before(async () => {
      engine = (await loadNodeRuntime())[engineName];
      modelPath = await MODEL_WRITERS[engineName]();
    });

    test('rejects a missing model', async () => {
      await assert.rejects(
        engine.loadModel(createTemporaryPath('missing'), ENGINE_OPTIONS),
      );
    });

    for (const [name, corruptModel] of Object.entries(CORRUPTIONS)) {
      test(`rejects a model that is ${name}`, async () => {
        const path = createTemporaryPath('model');
        await writeFile(path, corruptModel(await readFile(modelPath)));
        await assert.rejects(engine.loadModel(path, ENGINE_OPTIONS));
      });
    }

    test('counts the tokens of each text', async () => {
      await engine.loadModel(modelPath, ENGINE_OPTIONS);
      assert.deepEqual(
        await engine.countTokens(['', ' hello', ' hello world']),
        [0, 1, 2],
      );
    });

    test('counts special tokens as plain text', async () => {
      await engine.loadModel(modelPath, ENGINE_OPTIONS);
      const counts = await engine.countTokens([
        '<|endoftext|>',
        '[_EOT_]',
        '<think>',
      ]);
      assert.ok(Math.min(...counts) > 1);
    });

    test('rejects a call after the model is unloaded', async () => {
      await engine.loadModel(modelPath, ENGINE_OPTIONS);
      await engine.unloadModel();
      await assert.rejects(engine.countTokens(['a']), /No model is loaded/);
    });
  });
}

test('a corrupt byte in the pickle or the zip directory does not crash', async () => {
  const { transcriber } = await loadNodeRuntime();
  const model = await readFile(await MODEL_WRITERS.transcriber());
  const path = createTemporaryPath('model.pt');
  await writeFile(path, model);
  const file = await open(path, 'r+');
  const offsets = [
    ...Array.from({ length: 40 }, (_, index) => 46 + 13 * index),
    ...Array.from({ length: 15 }, (_, index) => model.length - 4 - 9 * index),
  ];

  let rejectionCount = 0;
  for (const offset of offsets) {
    await file.write(Buffer.of(~model.readUInt8(offset)), 0, 1, offset);
    await transcriber
      .loadModel(path, ENGINE_OPTIONS)
      .catch(() => rejectionCount++);
    await file.write(model, offset, 1, offset);
  }
  await file.close();

  // The other bytes belong to fields that the reader ignores.
  assert.ok(rejectionCount > offsets.length / 2);
});
