import { createCannedAnswer } from '../../dev/stand-ins/canned-answers';
import { CannedGenerator } from '../../dev/stand-ins/canned-generator';
import { createTestNotebook, seedNote } from '../../test/support/test-notebook';
import { AskService } from './ask-service';
import { ConversationStore } from './conversation-store';
import { RetrievalService } from './retrieval-service';

const question = 'When is the budget review?';
const ANSWER = 'The budget review is Friday. [1]';
const LONG_RESPONSE = `${ANSWER} Anna brings the slides. [1]`;

let notebook;
let generator;
let conversations;
let ask;
let note;

beforeEach(async () => {
  generator = new CannedGenerator(createCannedAnswer);
  notebook = await createTestNotebook({ generator });
  conversations = new ConversationStore(notebook.database);
  const retrieval = new RetrievalService({
    ...notebook,
    systemInfo: { firstWeekday: 1 },
  });
  ask = new AskService({ ...notebook, generator, conversations, retrieval });
  note = await seedNote(notebook.notes, [
    'Hello.',
    'The budget review is Friday.',
    'Anna brings the slides.',
  ]);
  await seedNote(notebook.notes, ['The cat is asleep.']);
});

/** Asks, and calls `action` once when the first sentence appears. */
function askAndInterrupt(action) {
  generator.createResponse = () => LONG_RESPONSE;
  const unsubscribe = ask.state.subscribe(state => {
    if (state.text !== '') {
      unsubscribe();
      action(state);
    }
  });
  return ask.askQuestion({ question });
}

async function listSavedTexts() {
  const [conversation] = await conversations.listConversations();
  const messages = await conversations.listMessages(conversation.id);
  return messages.map(message => message.text);
}

test('cites the segment that holds the answer', async () => {
  expect(await ask.askQuestion({ question })).toMatchObject({
    role: 'assistant',
    text: ANSWER,
    citations: [{ n: 1, noteId: note.id, segmentIndex: 1 }],
  });
});

test('gives the no-match reply without loading the model', async () => {
  const message = await ask.askQuestion({
    question: 'What is the capital of Peru?',
  });
  expect(message).toMatchObject({
    text: "I couldn't find that in your notes",
    citations: [],
  });
  expect(generator.loadedOptions).toBeNull();
});

test('shows the model the question that a follow-up depends on', async () => {
  const { conversationId } = await ask.askQuestion({ question });
  await ask.askQuestion({ question: 'Who leads it?', conversationId });
  expect(generator.requests[1].userMessage).toContain(
    `Earlier question: ${question}`,
  );
});

test('publishes a new conversation id synchronously', async () => {
  const pendingAnswer = ask.askQuestion({ question });
  const { conversationId } = ask.state.getState();
  expect((await pendingAnswer).conversationId).toBe(conversationId);
});

test('passes through each phase', async () => {
  const phases = new Set();
  ask.state.subscribe(state => phases.add(state.phase));
  await ask.askQuestion({ question });
  expect([...phases]).toEqual(['searching', 'waiting', 'answering', 'idle']);
});

test.each([
  ['error.questionEmpty', { question: ' \n' }],
  ['error.questionTooLong', { question: 'a'.repeat(2001) }],
  ['error.conversationMissing', { question, conversationId: 'unknown' }],
])('rejects with %s', async (textKey, request) => {
  await expect(ask.askQuestion(request)).rejects.toMatchObject({ textKey });
});

test('rejects a second question during an answer', async () => {
  const pendingAnswer = ask.askQuestion({ question });
  await expect(ask.askQuestion({ question })).rejects.toMatchObject({
    textKey: 'error.answerInProgress',
  });
  await pendingAnswer;
});

test('Stop saves the sentences shown so far', async () => {
  await askAndInterrupt(() => ask.stopAnswer());
  expect(await listSavedTexts()).toEqual([question, ANSWER]);
});

test('Stop before the first sentence keeps only the question', async () => {
  const pendingAnswer = ask.askQuestion({ question });
  ask.stopAnswer();
  expect(await pendingAnswer).toBeNull();
  expect(await listSavedTexts()).toEqual([question]);
});

test('a missing model keeps the question', async () => {
  notebook.models.getModelPath = () => null;
  await expect(ask.askQuestion({ question })).rejects.toMatchObject({
    textKey: 'error.modelMissing',
  });
  expect(await listSavedTexts()).toEqual([question]);
});

test('a question can be retried after an engine failure', async () => {
  generator.createResponse = () => Promise.reject(new Error('Decode failed'));
  await expect(ask.askQuestion({ question })).rejects.toThrow('Decode failed');
  generator.createResponse = createCannedAnswer;
  const [conversation] = await conversations.listConversations();
  await ask.retryAnswer(conversation.id);
  expect(await listSavedTexts()).toEqual([question, ANSWER]);
});

test('deleting a source mid-answer answers again without it', async () => {
  const message = await askAndInterrupt(() =>
    notebook.notes.deleteNotes([note.id]),
  );
  expect(message.kind).toBe('noMatch');
});

test('deleting the conversation mid-answer saves nothing', async () => {
  const message = await askAndInterrupt(state =>
    conversations.deleteConversation(state.conversationId),
  );
  expect(message).toBeNull();
  expect(await conversations.listConversations()).toEqual([]);
});

test('deleting all data mid-answer saves nothing', async () => {
  expect(
    await askAndInterrupt(() => notebook.database.recreateDatabase()),
  ).toBeNull();
});
