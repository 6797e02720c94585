import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createTestNotebook, seedNote } from '../../test/support/test-notebook';
import { CustomPromptStore } from '../outputs/custom-prompt-store';
import { getCustomKind } from '../outputs/types';
import { insertRows } from '../storage/sql-executor';
import { ExportService, MAX_SHARED_TEXT_LENGTH } from './export-service';

let notebook;
let shareSheet;
let service;
let note;

beforeEach(async () => {
  notebook = await createTestNotebook();
  shareSheet = notebook.device.shareSheet;
  service = new ExportService(notebook);
  note = await seedNote(notebook.notes, ['Call Kwame.', 'Book the room.'], {
    title: 'Q3/Q4: plan',
  });
});

function insertOutput(kind, fields) {
  return insertRows(notebook.database, 'outputs', [
    {
      id: kind,
      noteId: note.id,
      kind,
      text: '',
      status: 'done',
      createdAt: note.createdAt,
      transcriptRevision: 0,
      ...fields,
    },
  ]);
}

test('plain text holds the title, outputs, marks and transcript', async () => {
  await insertOutput('summaryShort', { text: 'Two tasks.' });
  await notebook.marks.addMark(note.id, 6000);
  const [header, ...blocks] = (await service.renderNote(note.id, 'txt')).split(
    '\n\n',
  );
  expect(header).toMatch(/^Q3\/Q4: plan\n.+ · 0:10$/);
  expect(blocks).toEqual([
    'Short summary',
    'Two tasks.',
    'Marks',
    '0:06',
    'Transcript',
    '[0:00] Call Kwame.\n[0:05] Book the room.\n',
  ]);
});

test('Markdown shows which action items are ticked', async () => {
  const items = [
    { text: 'Call Kwame', startMs: 0, isDone: true, owner: null, date: null },
    {
      text: 'Book the room',
      startMs: 5000,
      isDone: false,
      owner: 'Ana',
      date: null,
    },
  ];
  await insertOutput('actionItems', { items: JSON.stringify(items) });
  expect(await service.renderNote(note.id, 'md')).toContain(
    '## Action items\n\n- [x] Call Kwame (0:00)\n- [ ] Book the room (Ana) (0:05)\n',
  );
});

test("a custom output has its prompt's name as the heading", async () => {
  const prompt = await new CustomPromptStore(notebook.database).addPrompt({
    name: 'Risks',
    instruction: 'List the risks.',
  });
  await insertOutput(getCustomKind(prompt.id), { text: 'No room.' });
  expect(await service.renderNote(note.id, 'md')).toContain(
    '## Risks\n\nNo room.',
  );
});

test('an output without a result is omitted', async () => {
  await insertOutput('actionItems', {
    status: 'pending',
    transcriptRevision: null,
  });
  expect(await service.renderNote(note.id, 'md')).not.toContain('Action items');
});

test('a shared file has a safe name and the rendered content', async () => {
  await service.shareNoteAsFile(note.id, 'vtt');
  const [{ path, mimeType }] = shareSheet.sharedFiles;
  expect([basename(path), mimeType]).toEqual(['Q3 Q4 plan.vtt', 'text/vtt']);
  expect(readFileSync(path, 'utf8')).toBe(
    await service.renderNote(note.id, 'vtt'),
  );
});

test('a short note is shared as text', async () => {
  await service.shareNoteAsText(note.id);
  expect(shareSheet.sharedTexts).toEqual([
    { title: note.title, text: await service.renderNote(note.id, 'txt') },
  ]);
});

test('a note too long for an intent is shared as a file', async () => {
  const { id } = await seedNote(notebook.notes, [
    'word '.repeat(MAX_SHARED_TEXT_LENGTH / 5),
  ]);
  await service.shareNoteAsText(id);
  expect(shareSheet).toMatchObject({
    sharedTexts: [],
    sharedFiles: [{ mimeType: 'text/plain' }],
  });
});

test('a deleted note is reported as missing', async () => {
  await notebook.notes.deleteNotes([note.id]);
  await expect(service.renderNote(note.id, 'txt')).rejects.toMatchObject({
    textKey: 'error.noteMissing',
  });
});
