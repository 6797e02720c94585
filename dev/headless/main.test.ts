import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { synthesizeTone, writeWavFile } from '../sample-data/synthetic-audio';

const directory = mkdtempSync(join(tmpdir(), 'sayleaf headless '));
const file = writeWavFile(join(directory, 'speech.wav'), synthesizeTone(3));
let child;
let answerLines;
let noteId;

async function sendCommand(command) {
  child.stdin.write(
    `${typeof command === 'string' ? command : JSON.stringify(command)}\n`,
  );
  return JSON.parse((await answerLines.next()).value);
}

beforeAll(async () => {
  child = spawn(process.execPath, [
    '--import',
    'tsx',
    'dev/headless/main.ts',
    '--data',
    directory,
    '--canned',
  ]);
  answerLines = createInterface({ input: child.stdout })[
    Symbol.asyncIterator
  ]();
  const segments = [
    { startMs: 0, endMs: 2000, text: 'The harvest festival is in October.' },
  ];
  noteId = (await sendCommand({ do: 'seed', title: 'Festival', segments })).note
    .id;
});

afterAll(async () => {
  child.stdin.end();
  const [exitCode] = await once(child, 'exit');
  rmSync(directory, { recursive: true });
  expect(exitCode).toBe(0);
});

test.each([
  [
    'import',
    () => ({ file }),
    {
      note: { source: 'import', status: 'transcribed' },
      ms: expect.any(Number),
    },
  ],
  [
    'record',
    () => ({ file, speed: 20, mode: 'meeting' }),
    { note: { durationSec: 3, mode: 'meeting', status: 'transcribed' } },
  ],
  [
    'notes',
    () => ({}),
    {
      notes: expect.arrayContaining([
        expect.objectContaining({ title: 'Festival' }),
      ]),
    },
  ],
  [
    'generate',
    () => ({ noteId, kind: 'summaryShort' }),
    { output: { status: 'done', text: expect.stringContaining('October') } },
  ],
  ['search', () => ({ query: 'harv' }), { noteIds: [expect.any(String)] }],
  [
    'retrieve',
    () => ({ question: 'When is the harvest festival?' }),
    { chunks: [{ segmentStartIndex: 0 }] },
  ],
  [
    'ask',
    () => ({ question: 'When is the harvest festival?' }),
    { message: { citations: [{ n: 1, segmentIndex: 0 }] } },
  ],
  [
    'addTerm',
    () => ({ term: 'Kwame Osei' }),
    { term: { term: 'Kwame Osei', soundsLike: null } },
  ],
  [
    'settings',
    () => ({ speechRate: 1.5 }),
    { settings: { speechRate: 1.5, autoTitle: true } },
  ],
  [
    'export',
    () => ({ noteId, format: 'vtt' }),
    { text: expect.stringMatching(/^WEBVTT/) },
  ],
])('%s answers with its record', async (name, createFields, expectedAnswer) => {
  expect(await sendCommand({ do: name, ...createFields() })).toMatchObject(
    expectedAnswer,
  );
});

test('restore brings back a note deleted after the backup', async () => {
  const archive = {
    file: join(directory, 'backup.zip'),
    passphrase: 'a long passphrase',
  };
  await sendCommand({ do: 'backup', ...archive });
  expect(await sendCommand({ do: 'delete', noteId })).toEqual({});

  await sendCommand({ do: 'restore', ...archive });

  expect(
    (await sendCommand({ do: 'search', query: 'harvest' })).noteIds,
  ).toEqual([noteId]);
});

test.each([
  [{ do: 'import', file: __filename }, "This file can't be read."],
  [{ do: 'record', file: __filename }, "This file can't be read."],
  [{ do: 'delete', noteId: 'unknown' }, 'This note no longer exists.'],
  [{ do: 'import', file: 'relative.wav' }, 'Expected an absolute path'],
  [{ do: 'dance' }, 'Invalid option'],
  ['{', 'not valid JSON'],
])(
  '%j gets an error that names the cause',
  async (command, expectedMessage) => {
    expect((await sendCommand(command)).error).toContain(expectedMessage);
  },
);
