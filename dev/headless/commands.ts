/** The commands of the headless protocol, each with the schema of its fields. */
import { isAbsolute } from 'node:path';
import { z } from 'zod';
import { SECOND_MS } from '../../src/common/units';
import { EXPORT_FORMATS } from '../../src/export/export-service';
import { buildNote } from '../../src/notes/note-rows';
import { parseTitle } from '../../src/notes/title';
import { TAB_KINDS } from '../../src/outputs/types';
import type { NodeApp } from '../node/node-app';
import {
  importAudioFile,
  measureDuration,
  recordAudioFile,
} from './audio-commands';

type Command = (app: NodeApp, fields: unknown) => Promise<object>;

function defineCommand<Schema extends z.ZodType>(
  schema: Schema,
  run: (app: NodeApp, fields: z.infer<Schema>) => Promise<object | void>,
): Command {
  return async (app, fields) => (await run(app, schema.parse(fields))) ?? {};
}

const file = z.string().refine(isAbsolute, 'Expected an absolute path');
const noteId = z.string();
const archiveFields = z.object({ file, passphrase: z.string() });
const segment = z
  .object({ startMs: z.number().min(0), endMs: z.number(), text: z.string() })
  .refine(
    ({ startMs, endMs }) => startMs <= endMs,
    'Expected startMs <= endMs',
  );

export const COMMANDS = new Map<string, Command>(
  Object.entries({
    import: defineCommand(z.object({ file }), (app, fields) =>
      importAudioFile(app, fields.file),
    ),

    record: defineCommand(
      z.object({
        file,
        mode: z.enum(['quick', 'meeting']).optional(),
        speed: z.number().positive().default(1),
      }),
      recordAudioFile,
    ),

    seed: defineCommand(
      z.object({
        segments: z.array(segment),
        title: z.string(),
        language: z.string().nullish(),
      }),
      async (app, fields) => {
        const language = fields.language ?? null;
        const durationMs = fields.segments.at(-1)?.endMs ?? 0;
        const note = buildNote({
          title: parseTitle(fields.title),
          titleIsAuto: false,
          source: 'import',
          status: 'transcribed',
          durationSec: durationMs / SECOND_MS,
          transcribedMs: Math.round(durationMs),
          language,
        });
        await app.notes.insertNote(
          note,
          fields.segments.map(({ startMs, endMs, text }) => ({
            startMs: Math.round(startMs),
            endMs: Math.round(endMs),
            text,
            language,
          })),
        );
        return { note };
      },
    ),

    notes: defineCommand(z.object({}), async app => ({
      notes: await app.notes.listNotes(),
    })),

    generate: defineCommand(
      z.object({
        noteId,
        kind: z.union([
          z.enum([...TAB_KINDS, 'title']),
          z.templateLiteral(['custom:', z.string()]),
        ]),
      }),
      (app, fields) =>
        measureDuration(async () => ({
          output: await app.outputService.generateOutput(
            fields.noteId,
            fields.kind,
          ),
        })),
    ),

    search: defineCommand(z.object({ query: z.string() }), (app, { query }) =>
      measureDuration(async () => ({
        noteIds: await app.search.searchNoteIds(query),
      })),
    ),

    retrieve: defineCommand(
      z.object({ question: z.string() }),
      async (app, { question }) => ({
        chunks: await app.retrieval.retrieveChunks(question),
      }),
    ),

    ask: defineCommand(
      z.object({ question: z.string(), conversationId: z.string().optional() }),
      (app, request) =>
        measureDuration(async () => ({
          message: await app.ask.askQuestion(request),
        })),
    ),

    addTerm: defineCommand(
      z.object({ term: z.string(), soundsLike: z.string().nullish() }),
      async (app, input) => ({
        term: await app.dictionary.addTerm(input),
      }),
    ),

    // The store validates each setting and names the one that it rejects.
    settings: defineCommand(z.looseObject({}), async (app, changes) => {
      await app.settings.updateSettings(changes);
      return { settings: app.settings.getSettings() };
    }),

    delete: defineCommand(z.object({ noteId }), async (app, fields) => {
      const note = await app.notes.getNote(fields.noteId);
      await app.noteService.deleteNotes([note.id]);
    }),

    export: defineCommand(
      z.object({ noteId, format: z.enum(EXPORT_FORMATS) }),
      async (app, fields) => ({
        text: await app.exportService.renderNote(fields.noteId, fields.format),
      }),
    ),

    backup: defineCommand(archiveFields, async (app, fields) => {
      await app.backup.createBackup(fields.file, fields.passphrase);
    }),

    restore: defineCommand(archiveFields, async (app, fields) => {
      await app.backup.restoreBackup(fields.file, fields.passphrase);
    }),
  }),
);
