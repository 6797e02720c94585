import { execFileSync } from 'node:child_process';
import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createNodeExternalFile } from '../../dev/node/node-external-file';
import {
  convertAudioFile,
  synthesizeTone,
} from '../../dev/sample-data/synthetic-audio';
import { createTemporaryDirectory } from '../../test/support/cleanup';
import {
  createWavFile,
  listAudioFiles,
  startTestApp,
} from '../../test/support/test-app';

let app;
let directory;

beforeEach(async () => {
  app = await startTestApp({ hasModels: false });
  directory = createTemporaryDirectory();
});

function createAudioFile(fileName, outputArgs = []) {
  return convertAudioFile(
    createWavFile(synthesizeTone(5)),
    join(directory, fileName),
    outputArgs,
  );
}

function createTextFile(fileName, text) {
  writeFileSync(join(directory, fileName), text);
  return join(directory, fileName);
}

function createSilentVideo() {
  const path = join(directory, 'video.mp4');
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    'color=size=16x16:duration=1',
    '-c:v',
    'mpeg4',
    path,
  ]);
  return path;
}

function importPath(path) {
  return app.imports.importFile(createNodeExternalFile(path));
}

test.each(['wav', 'mp3', 'm4a', 'aac', 'flac'])(
  '48 kHz stereo %s imports at its true length',
  async extension => {
    const note = await importPath(
      createAudioFile(`memo.${extension}`, ['-ar', '48000', '-ac', '2']),
    );

    expect(note).toMatchObject({
      source: 'import',
      status: 'saved',
      audioPath: `audio/${note.id}.${extension}`,
    });
    expect(Math.abs(note.durationSec - 5)).toBeLessThan(0.3);
  },
);

test('the format is judged by content, not by name', async () => {
  const path = join(directory, 'Réunion #2 100%.MP3');
  renameSync(createAudioFile('memo.m4a'), path);

  const note = await importPath(path);

  expect(note).toMatchObject({
    title: 'Réunion #2 100%',
    audioPath: `audio/${note.id}.m4a`,
  });
});

test('a format that the player lacks is converted to M4A', async () => {
  const note = await importPath(createAudioFile('memo.caf'));

  expect(listAudioFiles(app)).toEqual([`${note.id}.m4a`]);
});

test.each([
  ['an empty file', () => createTextFile('empty.mp3', '')],
  ['text named .wav', () => createTextFile('letter.wav', 'Dear all')],
  ['a video without sound', createSilentVideo],
  ['a missing file', () => join(directory, 'missing.wav')],
])('%s is unreadable and leaves nothing behind', async (_, createFile) => {
  await expect(importPath(createFile())).rejects.toMatchObject({
    textKey: 'import.error.unreadable',
  });

  expect(await app.notes.listNotes()).toEqual([]);
  expect(listAudioFiles(app)).toEqual([]);
});

test('a file over 4 GB is refused before it is copied', async () => {
  const file = {
    name: 'huge.wav',
    sizeBytes: 4.1e9,
    copyToPath: jest.fn(),
    releaseFile: async () => {},
  };

  await expect(app.imports.importFile(file)).rejects.toMatchObject({
    textKey: 'import.error.tooLarge',
  });

  expect(file.copyToPath).not.toHaveBeenCalled();
});

test('audio over 12 hours is refused', async () => {
  app.device.audioCodec.measureDurationMs = async () => 12.1 * 3_600_000;

  await expect(importPath(createAudioFile('long.mp3'))).rejects.toMatchObject({
    textKey: 'import.error.tooLong',
  });
});

test('one bad file does not stop the others', async () => {
  const paths = [
    createAudioFile('first.mp3'),
    createTextFile('bad.wav', 'text'),
    createAudioFile('last.m4a'),
  ];

  const notes = await app.imports.importFiles(
    paths.map(createNodeExternalFile),
  );

  expect(notes.map(note => note.title)).toEqual(['first', 'last']);
  expect(app.imports.state.getState().failures).toEqual([
    { fileName: 'bad.wav', message: "This file can't be read." },
  ]);
});
