/** Invented notes for screenshots and browser tests. */
import { buildAudioPath, resolveDataPath } from '../../src/audio/audio-paths';
import type { Services } from '../../src/app/services';
import { createId } from '../../src/common/records';
import { HOUR_MS, SECOND_MS } from '../../src/common/units';
import { buildNote } from '../../src/notes/note-rows';
import type { Note } from '../../src/notes/types';
import { synthesizeTone, writeWavFile } from './synthetic-audio';

const SEGMENT_DURATION_MS = 6 * SECOND_MS;

export interface SampleNote extends Partial<Note> {
  title: string;
  lines: string[];
  ageInDays?: number;
}

export const PLANNING_NOTE: SampleNote = {
  title: 'Spring launch planning',
  lines: [
    'Okay, um, the samples came back and the green packaging tested best.',
    'We decided to move the launch to the second week of March.',
    'The budget review is on Friday at ten in the small meeting room.',
    'I need to send the supplier quotes before Wednesday.',
    'Shipping costs are up twelve percent, so we should compare carriers.',
    'The design team will share two label options tomorrow.',
    'The website copy still mentions the old price.',
    'We will book the photographer once the date is fixed.',
  ],
};

export const SAMPLE_NOTES: SampleNote[] = [
  PLANNING_NOTE,
  {
    title: 'Balcony garden ideas',
    lines: ['Tomatoes by the railing, and mint in its own pot.'],
  },
  {
    title: 'Call with the bike shop',
    ageInDays: 1,
    lines: ['The new chain arrives on Monday and costs thirty euros.'],
  },
  {
    title: 'Einkauf fürs Wochenende',
    language: 'de',
    ageInDays: 1,
    lines: ['Wir brauchen noch Äpfel, Mehl und zwei Liter Milch.'],
  },
  {
    title: 'ملاحظات الاجتماع',
    language: 'ar',
    ageInDays: 40,
    lines: [
      'سنراجع خطة التسويق يوم الأحد في المكتب.',
      'يجب إرسال التقرير قبل الساعة 10.',
    ],
  },
  {
    title: '周会记录',
    language: 'zh',
    ageInDays: 75,
    lines: ['明天下午开预算会议。'],
  },
];

export async function seedSampleNote(
  { device, notes }: Services,
  { lines, ageInDays = 0, ...fields }: SampleNote,
): Promise<Note> {
  const id = createId();
  const durationMs = Math.max(1, lines.length) * SEGMENT_DURATION_MS;
  const note = buildNote({
    id,
    source: 'import',
    status: 'transcribed',
    language: 'en',
    createdAt: new Date(Date.now() - ageInDays * 24 * HOUR_MS).toISOString(),
    durationSec: durationMs / SECOND_MS,
    transcribedMs: lines.length * SEGMENT_DURATION_MS,
    audioPath: buildAudioPath(id, 'wav'),
    ...fields,
  });
  if (note.audioPath !== '') {
    writeWavFile(
      resolveDataPath(device.fileSystem, note.audioPath),
      synthesizeTone(note.durationSec),
    );
  }
  await notes.insertNote(
    note,
    lines.map((text, index) => ({
      startMs: index * SEGMENT_DURATION_MS,
      endMs: (index + 1) * SEGMENT_DURATION_MS,
      text,
      language: note.language,
    })),
  );
  return note;
}
