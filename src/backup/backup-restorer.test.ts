import { cpSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import fc from 'fast-check';
import { takeSnapshot } from '../../bench/backup/notebook-snapshot';
import { createNodeArchiver } from '../../dev/node/node-archiver';
import { createNodeStorage } from '../../dev/node/node-storage';
import { createTemporaryDirectory } from '../../test/support/cleanup';
import { createTestNotebook, seedNote } from '../../test/support/test-notebook';
import { buildAudioPath, resolveDataPath } from '../audio/audio-paths';
import { AudioStorage } from '../audio/audio-storage';
import { ConversationStore } from '../chat/conversation-store';
import { createId } from '../common/records';
import { DictionaryStore, insertTerms } from '../dictionary/dictionary-store';
import { MAX_TERM_COUNT } from '../dictionary/term-input';
import { CustomPromptStore } from '../outputs/custom-prompt-store';
import { buildListContent } from '../outputs/output-text';
import { RunStore } from '../outputs/run-store';
import { getCustomKind } from '../outputs/types';
import { SearchService } from '../search/search-service';
import { BackupService } from './backup-service';

const PASSPHRASE = 'correct horse';
const PAST_TIME = '2001-01-01T00:00:00.000Z';
const FUTURE_TIME = '2101-01-01T00:00:00.000Z';
const QUESTION = { kind: 'question', text: 'When?', citations: [] };

async function openNotebook(deviceOverrides = {}) {
  const notebook = await createTestNotebook({
    archiver: createNodeArchiver(),
    ...deviceOverrides,
  });
  const cancelNoteWork = jest.fn(async () => {});
  await new AudioStorage(notebook).removeOrphanAudio(async () => {});
  return {
    ...notebook,
    cancelNoteWork,
    backup: new BackupService({ ...notebook, cancelNoteWork }),
    chats: new ConversationStore(notebook.database),
    dictionary: new DictionaryStore(notebook.database),
    prompts: new CustomPromptStore(notebook.database),
    runs: new RunStore(notebook.database),
  };
}

function addNote(
  notebook,
  { texts = ['Budget review Friday.'], audio = 'sound', ...fields } = {},
) {
  const id = createId();
  const audioPath = audio === null ? '' : buildAudioPath(id, 'm4a');
  if (audio !== null) {
    writeFileSync(
      resolveDataPath(notebook.device.fileSystem, audioPath),
      audio,
    );
  }
  return seedNote(notebook.notes, texts, {
    id,
    audioPath,
    updatedAt: PAST_TIME,
    ...fields,
  });
}

async function addOutput({ runs }, noteId, kind, text) {
  const passage = { text, startMs: 0, segmentIndex: 0 };
  const item = {
    ...passage,
    id: createId(),
    isDone: true,
    owner: 'Ana',
    date: null,
    isMarked: false,
  };
  const content = {
    ...buildListContent([item]),
    pieces: [{ ...passage, isVerbatim: true }],
  };
  await runs.markRequested({ noteId, kind });
  await runs.saveResult({
    noteId,
    kind,
    content,
    language: 'en',
    transcriptRevision: 0,
    markPositions: [7],
  });
}

async function addChat({ chats }, noteId, text = 'On Friday. [1]') {
  const id = createId();
  const citations = [
    { n: 1, noteId, segmentIndex: 0, startMs: 0, endMs: 5000 },
  ];
  await chats.createConversation(id, QUESTION);
  await chats.addMessage(id, { kind: 'answer', text, citations });
  return id;
}

async function transferBackup(fromNotebook, toNotebook) {
  const archivePath = `${createTemporaryDirectory()}/backup.zip`;
  await fromNotebook.backup.createBackup(archivePath, PASSPHRASE);
  return toNotebook.backup.restoreBackup(archivePath, PASSPHRASE);
}

let source;
let target;
let note;

beforeEach(async () => {
  source = await openNotebook();
  target = await openNotebook();
  note = await addNote(source);
});

test('any notebook is the same after a restore into an empty app', () => {
  const anyText = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
  const anyNote = fc.record({
    title: anyText,
    texts: fc.array(anyText),
    audio: fc.option(fc.uint8Array({ size: 'large' })),
    status: fc.constantFrom('saved', 'transcribed', 'failed'),
    titleIsAuto: fc.boolean(),
    durationSec: fc.double({ min: 1, max: 43_200, noNaN: true }),
    markMs: fc.nat(),
  });
  const property = fc.asyncProperty(
    fc.array(anyNote, { maxLength: 4 }),
    async notes => {
      const [original, restored] = [await openNotebook(), await openNotebook()];
      const prompt = await original.prompts.addPrompt({
        name: 'Risks',
        instruction: 'List the risks.',
      });
      await original.dictionary.addTerm({
        term: 'Siobhán',
        soundsLike: 'shiv on',
      });
      await original.settings.updateSettings({ speechRate: 1.5 });
      for (const { markMs, ...fields } of notes) {
        const { id, title } = await addNote(original, fields);
        await original.marks.addMark(id, markMs);
        await addOutput(original, id, 'keyPoints', title);
        await addOutput(original, id, getCustomKind(prompt.id), title);
        await addChat(original, id, title);
      }
      await transferBackup(original, restored);
      expect(await takeSnapshot(restored)).toEqual(
        await takeSnapshot(original),
      );
    },
  );
  return fc.assert(property, { numRuns: 12 });
});

test('a restored title, transcript and output are searchable', async () => {
  await addOutput(source, note.id, 'actionItems', 'Call Kwame');
  await transferBackup(source, target);
  expect(
    await new SearchService(target.database).searchNoteIds('test budg kwam'),
  ).toEqual([note.id]);
});

test('a restored citation resolves to its segment', async () => {
  const chatId = await addChat(source, note.id);
  await transferBackup(source, target);
  const [, answer] = await target.chats.listMessages(chatId);
  expect(answer.citations).toMatchObject([
    { noteId: note.id, segmentIndex: 0, isDeleted: false },
  ]);
});

test('a note that is being recorded is left out', async () => {
  await source.notes.updateNote(note.id, { status: 'recording' });
  expect(await transferBackup(source, target)).toMatchObject({
    addedNoteCount: 0,
  });
});

test('a half-transcribed note is queued at its saved position', async () => {
  await source.notes.updateNote(note.id, {
    status: 'transcribing',
    transcribedMs: 5000,
  });
  await transferBackup(source, target);
  expect(await target.notes.getNote(note.id)).toMatchObject({
    status: 'saved',
    transcribedMs: 5000,
  });
});

test('an unfinished output is restored as its earlier result, if any', async () => {
  await addOutput(source, note.id, 'keyPoints', 'Earlier');
  await source.runs.markRequested({ noteId: note.id, kind: 'keyPoints' });
  await source.runs.markRequested({ noteId: note.id, kind: 'formal' });
  await transferBackup(source, target);
  expect((await takeSnapshot(target)).outputs).toMatchObject([
    { status: 'done', text: '- Earlier (Ana)' },
  ]);
});

describe('into a notebook that was restored before', () => {
  let chatId;

  beforeEach(async () => {
    chatId = await addChat(source, note.id);
    await source.dictionary.addTerm({ term: 'Kwame' });
    await source.prompts.addPrompt({
      name: 'Risks',
      instruction: 'List the risks.',
    });
    await transferBackup(source, target);
  });

  test('the same backup changes nothing', async () => {
    const snapshot = await takeSnapshot(target);
    expect(await transferBackup(source, target)).toMatchObject({
      addedNoteCount: 0,
      keptNoteCount: 1,
      conversationCount: 0,
    });
    expect(await takeSnapshot(target)).toEqual(snapshot);
  });

  test('a newer local note is kept', async () => {
    await target.notes.renameNote(note.id, 'Local');
    await transferBackup(source, target);
    expect((await target.notes.getNote(note.id)).title).toBe('Local');
  });

  test('an older local note is replaced after its work is cancelled', async () => {
    await source.transcripts.editSegments(note.id, [
      { index: 0, text: 'Edited.' },
    ]);
    await transferBackup(source, target);
    expect(target.cancelNoteWork.mock.calls).toEqual([[note.id]]);
    expect(await takeSnapshot(target)).toEqual(await takeSnapshot(source));
  });

  test('an edit made during the restore is kept', async () => {
    await source.notes.renameNote(note.id, 'Remote');
    target.cancelNoteWork.mockImplementation(id =>
      target.notes.updateNote(id, { updatedAt: FUTURE_TIME }),
    );
    expect(await transferBackup(source, target)).toMatchObject({
      keptNoteCount: 1,
    });
  });

  test('local audio is kept when the newer version has none', async () => {
    await source.notes.updateNote(note.id, { audioPath: '' });
    await transferBackup(source, target);
    expect((await target.notes.getNote(note.id)).audioPath).toBe(
      note.audioPath,
    );
  });

  test('messages from both sides are kept', async () => {
    await source.chats.addMessage(chatId, QUESTION);
    await target.chats.addMessage(chatId, QUESTION);
    await transferBackup(source, target);
    expect(await target.chats.listMessages(chatId)).toHaveLength(4);
  });

  test('a setting chosen locally is kept', async () => {
    await source.settings.updateSettings({ theme: 'dark', speechRate: 2 });
    await target.settings.updateSettings({ theme: 'light' });
    await transferBackup(source, target);
    expect(target.settings.getSettings()).toMatchObject({
      theme: 'light',
      speechRate: 2,
    });
  });

  test('a prompt whose name is taken gets a number', async () => {
    await source.prompts.addPrompt({ name: 'Ideas', instruction: 'Remote' });
    await target.prompts.addPrompt({ name: 'ideas', instruction: 'Local' });
    await transferBackup(source, target);
    expect(await target.prompts.listPrompts()).toContainEqual(
      expect.objectContaining({ name: 'Ideas 2', instruction: 'Remote' }),
    );
  });

  test('terms past the limit are counted as omitted', async () => {
    const terms = Array.from({ length: MAX_TERM_COUNT - 1 }, (_, index) => ({
      id: createId(),
      term: `${index}`,
      soundsLike: null,
      createdAt: PAST_TIME,
    }));
    await insertTerms(target.database, terms);
    await source.dictionary.addTerm({ term: 'Osei' });
    expect(await transferBackup(source, target)).toMatchObject({
      addedTermCount: 0,
      omittedTermCount: 1,
    });
  });

  test('after a kill at any write, notes are whole and a new restore completes', async () => {
    await source.notes.renameNote(note.id, 'Remote');
    await addNote(source);
    await addNote(source);
    // A copy of the directory is what a kill at that moment leaves on the disk.
    const diskImages = [];
    const { fileSystem, binaryFiles, archiver } = target.device;
    for (const [owner, methodName] of [
      [archiver, 'extractArchive'],
      [binaryFiles, 'renameFile'],
      [target.database, 'runTransaction'],
    ]) {
      const callOriginal = owner[methodName].bind(owner);
      owner[methodName] = (...args) =>
        callOriginal(...args).finally(() => {
          diskImages.push(createTemporaryDirectory());
          cpSync(dirname(fileSystem.dataDirectory), diskImages.at(-1), {
            recursive: true,
          });
        });
    }
    await transferBackup(source, target);

    expect(diskImages.length).toBeGreaterThan(6);
    for (const diskImage of diskImages) {
      const relaunched = await openNotebook(createNodeStorage(diskImage));
      const { notes, segments, files } = await takeSnapshot(relaunched);
      expect(notes.map(row => row.id)).toContain(note.id);
      expect(segments).toHaveLength(notes.length);
      expect(Object.keys(files).sort()).toEqual(
        notes.map(row => row.audioPath).sort(),
      );
      await transferBackup(source, relaunched);
      expect(await takeSnapshot(relaunched)).toEqual(
        await takeSnapshot(source),
      );
    }
  });
});
