/**
 * The archive's JSON records. Backup parses with them too, so it cannot write
 * a record that restore refuses. Parsing drops unknown keys, which makes the
 * remaining ones safe to use as column names.
 */
import { z } from 'zod';
import { isCustomKind, TAB_KINDS, type OutputKind } from '../outputs/types';
import { settingsSchema } from '../settings/settings-schema';

const FIXED_OUTPUT_KINDS: readonly string[] = [...TAB_KINDS, 'title'];
const timestamp = z.iso.datetime();

function hasUniqueValues(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

const segmentSchema = z.object({
  id: z.string(),
  startMs: z.number(),
  endMs: z.number(),
  text: z.string(),
  language: z.string().nullable(),
});

const passageSchema = z.object({
  text: z.string(),
  startMs: z.number(),
  segmentIndex: z.int(),
});

const outputSchema = z.object({
  id: z.string(),
  kind: z.custom<OutputKind>(
    kind =>
      typeof kind === 'string' &&
      (FIXED_OUTPUT_KINDS.includes(kind) || isCustomKind(kind)),
  ),
  text: z.string(),
  status: z.enum(['done', 'failed']),
  createdAt: timestamp,
  items: z.array(
    passageSchema.extend({
      id: z.string(),
      isDone: z.boolean(),
      owner: z.string().nullable(),
      date: z.string().nullable(),
      isMarked: z.boolean(),
    }),
  ),
  pieces: z.array(passageSchema.extend({ isVerbatim: z.boolean() })),
  transcriptRevision: z.int().nullable(),
  markPositions: z.array(z.number()),
  errorMessage: z.string().nullable(),
  requestCount: z.int(),
});

const noteSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  titleIsAuto: z.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
  durationSec: z.number().nonnegative(),
  source: z.enum(['record', 'import']),
  mode: z.enum(['quick', 'meeting']),
  language: z.string().nullable(),
  status: z.enum(['saved', 'transcribed', 'failed']),
  errorMessage: z.string().nullable(),
  requestedLanguage: z.string().nullable(),
  transcribedMs: z.number().nonnegative(),
  transcriptRevision: z.int(),
  isTranscriptEdited: z.boolean(),
});

export const noteRecordSchema = z.object({
  note: noteSchema,
  /** Null for a note without audio. */
  audioExtension: z
    .string()
    .regex(/^[a-z0-9]{3,4}$/)
    .nullable(),
  segments: z.array(segmentSchema),
  marks: z.array(z.number()).refine(hasUniqueValues),
  outputs: z
    .array(outputSchema)
    .refine(outputs => hasUniqueValues(outputs.map(output => output.kind))),
});

export const conversationRecordSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  createdAt: timestamp,
  messages: z.array(
    z.object({
      id: z.string(),
      role: z.enum(['user', 'assistant']),
      kind: z.enum(['question', 'answer', 'quote', 'noMatch']),
      text: z.string(),
      citations: z.array(
        z.object({
          n: z.int(),
          noteId: z.string(),
          segmentIndex: z.int(),
          startMs: z.number(),
          endMs: z.number(),
        }),
      ),
      createdAt: timestamp,
    }),
  ),
});

export const preferencesRecordSchema = z.object({
  settings: settingsSchema.partial(),
  dictionary: z.array(
    z.object({
      id: z.string(),
      term: z.string().min(1),
      soundsLike: z.string().nullable(),
      createdAt: timestamp,
    }),
  ),
  customPrompts: z.array(
    z.object({
      id: z.string(),
      name: z.string().min(1),
      instruction: z.string().min(1),
      createdAt: timestamp,
    }),
  ),
});

export type NoteRecord = z.infer<typeof noteRecordSchema>;
export type ConversationRecord = z.infer<typeof conversationRecordSchema>;
export type PreferencesRecord = z.infer<typeof preferencesRecordSchema>;
