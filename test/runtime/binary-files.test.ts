import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { before, test } from 'node:test';
import { loadNodeRuntime } from '../../dev/runtime/load-runtime';
import { writeQwenModel } from '../../dev/synthetic-models/qwen-model';
import type { BinaryFiles } from '../../src/device/file-system';
import {
  ENGINE_OPTIONS,
  createGenerationRequest,
  createTemporaryPath,
} from './support/fixtures';
import { encodeWavHeader } from './support/voice';

let binaryFiles: BinaryFiles;

before(async () => {
  ({ binaryFiles } = await loadNodeRuntime());
});

function encodeText(text: string): ArrayBuffer {
  return Uint8Array.from(Buffer.from(text)).buffer;
}

async function createFile(content: string | Buffer): Promise<string> {
  const path = createTemporaryPath('Réunion #2 100%.bin');
  await writeFile(path, content);
  return path;
}

test('writeBytes creates a missing file', async () => {
  const path = createTemporaryPath('new.bin');
  await binaryFiles.writeBytes(path, 0, encodeText('abc'));
  assert.equal(await readFile(path, 'utf8'), 'abc');
});

test('writeBytes replaces only the bytes at the offset', async () => {
  const path = await createFile('abcdef');
  await binaryFiles.writeBytes(path, 2, encodeText('XY'));
  assert.equal(await readFile(path, 'utf8'), 'abXYef');
});

test('writeBytes lets the caller reuse the buffer immediately', async () => {
  const path = await createFile('');
  const bytes = encodeText('abc');
  const write = binaryFiles.writeBytes(path, 0, bytes);
  new Uint8Array(bytes).fill(0);
  await write;
  assert.equal(await readFile(path, 'utf8'), 'abc');
});

test(
  'writeBytes rejects when the disk is full',
  { skip: !existsSync('/dev/full') },
  async () => {
    await assert.rejects(
      binaryFiles.writeBytes('/dev/full', 0, encodeText('abc')),
      /No space left/,
    );
  },
);

test('readBytes stops at the end of the file', async () => {
  const path = await createFile('abcdef');
  assert.deepEqual(
    await binaryFiles.readBytes(path, 4, 2 ** 40),
    encodeText('ef'),
  );
});

test('readBytes returns nothing past the end of the file', async () => {
  const bytes = await binaryFiles.readBytes(await createFile('abc'), 9, 1);
  assert.equal(bytes.byteLength, 0);
});

for (const offset of [-1, NaN, Infinity]) {
  test(`readBytes rejects the offset ${offset}`, async () => {
    await assert.rejects(
      binaryFiles.readBytes(await createFile('abc'), offset, 1),
      /offset/,
    );
  });
}

test('appendFile appends a source of several chunks', async () => {
  const content = randomBytes(2_500_000);
  const destinationPath = await createFile('head');
  await binaryFiles.appendFile(await createFile(content), destinationPath);
  assert.deepEqual(
    await readFile(destinationPath),
    Buffer.concat([Buffer.from('head'), content]),
  );
});

test('truncateFile shortens the file', async () => {
  const path = await createFile('abcdef');
  await binaryFiles.truncateFile(path, 2);
  assert.equal(await readFile(path, 'utf8'), 'ab');
});

test('renameFile replaces the destination', async () => {
  const destinationPath = await createFile('old');
  await binaryFiles.renameFile(await createFile('new'), destinationPath);
  assert.equal(await readFile(destinationPath, 'utf8'), 'new');
});

test('syncFile requires an existing file', async () => {
  await assert.doesNotReject(binaryFiles.syncFile(await createFile('abc')));
  await assert.rejects(
    binaryFiles.syncFile(createTemporaryPath('missing')),
    /No such file/,
  );
});

test('a write does not wait for engine or codec work', async () => {
  const { generator, audioCodec, binaryFiles: files } = await loadNodeRuntime();
  await generator.loadModel(
    await writeQwenModel({ shape: 'minimal' }),
    ENGINE_OPTIONS,
  );
  const longRecordingPath = await createFile(encodeWavHeader());
  await files.truncateFile(longRecordingPath, 40_000_000);
  const controller = new AbortController();
  const generation = generator.generateText(
    createGenerationRequest({
      grammar: 'root ::= [a-z] root',
      maxTokenCount: 3900,
    }),
    { signal: controller.signal },
  );
  const measurements = Array.from({ length: 3 }, () =>
    audioCodec.measureLevels(longRecordingPath, 1000),
  );

  const write = files.writeBytes(
    createTemporaryPath('live.wav'),
    0,
    encodeText('abc'),
  );
  const firstResult = await Promise.race([
    write.then(() => 'written'),
    generation,
    ...measurements,
  ]);
  controller.abort();
  await Promise.allSettled([generation, ...measurements]);

  assert.equal(firstResult, 'written');
});
