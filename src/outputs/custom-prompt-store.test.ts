import { CannedGenerator } from '../../dev/stand-ins/canned-generator';
import { createCannedOutput } from '../../dev/stand-ins/canned-outputs';
import { createTestNotebook, seedNote } from '../../test/support/test-notebook';
import { CustomPromptStore } from './custom-prompt-store';
import { OutputService } from './output-service';
import { OutputStore } from './output-store';
import { getCustomKind } from './types';

const INPUT = { name: 'Risks', instruction: 'List the risks.' };

async function createStore() {
  return new CustomPromptStore((await createTestNotebook()).database);
}

test('lists trimmed prompts in the order they were added', async () => {
  const store = await createStore();
  await store.addPrompt({ name: ' Risks\n', instruction: ' List the risks. ' });
  await store.addPrompt({ name: 'Email', instruction: 'Write an email.' });
  expect(await store.listPrompts()).toMatchObject([INPUT, { name: 'Email' }]);
});

test('edits a prompt that keeps its name', async () => {
  const store = await createStore();
  const { id } = await store.addPrompt(INPUT);
  await store.editPrompt(id, { ...INPUT, instruction: 'Rank the risks.' });
  expect(await store.listPrompts()).toMatchObject([
    { instruction: 'Rank the risks.' },
  ]);
});

test.each([
  ['name', 'error.promptNameEmpty', ' '],
  ['name', 'error.promptNameTooLong', 'x'.repeat(31)],
  ['name', 'error.promptNameTaken', 'RISKS'],
  ['name', 'error.promptNameTaken', 'key points'],
  ['instruction', 'error.promptInstructionEmpty', '\n'],
  ['instruction', 'error.promptInstructionTooLong', 'x'.repeat(501)],
])('refuses %s with %s', async (field, textKey, value) => {
  const store = await createStore();
  await store.addPrompt(INPUT);
  await expect(
    store.addPrompt({ ...INPUT, name: 'Other', [field]: value }),
  ).rejects.toMatchObject({ field, textKey });
});

test('deletes a prompt with its outputs and no others', async () => {
  const generator = new CannedGenerator(createCannedOutput);
  const notebook = await createTestNotebook({ generator });
  const customPrompts = new CustomPromptStore(notebook.database);
  const service = new OutputService({ ...notebook, generator, customPrompts });
  const note = await seedNote(notebook.notes, ['The supplier may be late.']);
  const prompt = await customPrompts.addPrompt(INPUT);
  await service.generateOutput(note.id, getCustomKind(prompt.id));
  const keyPoints = await service.generateOutput(note.id, 'keyPoints');
  await customPrompts.deletePrompt(prompt.id);
  expect(await customPrompts.listPrompts()).toEqual([]);
  expect(await new OutputStore(notebook.database).listOutputs(note.id)).toEqual(
    [keyPoints],
  );
});
