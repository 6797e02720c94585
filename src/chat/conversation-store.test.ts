import { createTestNotebook, seedNote } from '../../test/support/test-notebook';
import { ConversationStore } from './conversation-store';

let notebook;
let conversations;
let note;

beforeEach(async () => {
  notebook = await createTestNotebook();
  conversations = new ConversationStore(notebook.database);
  note = await seedNote(notebook.notes, [
    'Hello.',
    'It is Friday.',
    'At ten.',
    'Bye.',
  ]);
  await conversations.createConversation(
    'first',
    buildQuestion('When\nis it?'),
  );
});

function buildQuestion(text) {
  return { kind: 'question', text, citations: [] };
}

function addReply(kind, text = '') {
  const citation = {
    n: 1,
    noteId: note.id,
    segmentIndex: 1,
    startMs: 5000,
    endMs: 10_000,
  };
  return conversations.addMessage('first', {
    kind,
    text,
    citations: [citation],
  });
}

async function getReply() {
  return (await conversations.listMessages('first')).at(-1);
}

async function listTitles() {
  return (await conversations.listConversations()).map(({ title }) => title);
}

test('lists conversations by latest message', async () => {
  await conversations.createConversation('second', buildQuestion('Who?'));
  await conversations.createConversation('third', buildQuestion('Why?'));
  await conversations.addMessage('first', buildQuestion('Where?'));
  expect(await listTitles()).toEqual(['When is it?', 'Why?', 'Who?']);
});

test('shortens a long question to the title limit', async () => {
  await conversations.createConversation(
    'second',
    buildQuestion('a'.repeat(2000)),
  );
  expect((await listTitles())[0]).toHaveLength(200);
});

test('renames a conversation', async () => {
  await conversations.renameConversation('first', ' Dates ');
  expect(await listTitles()).toEqual(['Dates']);
});

test('deletes a conversation with its messages', async () => {
  await conversations.deleteConversation('first');
  expect(await conversations.listMessages('first')).toEqual([]);
});

describe('a citation', () => {
  beforeEach(() => addReply('answer', 'Friday. [1]'));

  test('shows the current title', async () => {
    await notebook.notes.renameNote(note.id, 'Plans');
    expect((await getReply()).citations).toEqual([
      {
        n: 1,
        noteId: note.id,
        noteTitle: 'Plans',
        segmentIndex: 1,
        startMs: 5000,
        isDeleted: false,
      },
    ]);
  });

  test('is marked when its note is deleted', async () => {
    await notebook.notes.deleteNotes([note.id]);
    expect((await getReply()).citations).toMatchObject([
      { isDeleted: true, noteTitle: null, segmentIndex: null },
    ]);
  });

  test('keeps its time while the transcript is being redone', async () => {
    await notebook.transcripts.resetTranscript(note.id, 'en');
    expect((await getReply()).citations).toMatchObject([
      { isDeleted: false, segmentIndex: null, startMs: 5000 },
    ]);
  });

  test('follows its audio into a new transcript', async () => {
    await notebook.transcripts.resetTranscript(note.id, 'en');
    const segments = [
      [0, 2000],
      [2000, 5200],
      [5200, 11_000],
    ].map(([startMs, endMs]) => ({
      startMs,
      endMs,
      text: 'New.',
      language: 'en',
    }));
    await notebook.transcripts.appendWindow(note.id, segments, 11_000);
    expect((await getReply()).citations).toMatchObject([
      { segmentIndex: 2, startMs: 5200 },
    ]);
  });
});

describe('a quote', () => {
  beforeEach(() => addReply('quote'));

  test('shows the cited segment and the next', async () => {
    expect((await getReply()).text).toContain('“It is Friday. At ten.” [1]');
  });

  test('disappears with its note', async () => {
    await notebook.notes.deleteNotes([note.id]);
    expect((await getReply()).text).toBe(
      'The passage shown here is no longer in your notes. [1]',
    );
  });
});
