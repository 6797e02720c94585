/** The stores and the scheduler on real SQLite, for testing one service. */
import { AudioFocus } from '../../src/audio/audio-focus';
import { EngineScheduler } from '../../src/engines/engine-scheduler';
import { MarkStore } from '../../src/notes/mark-store';
import { buildNote } from '../../src/notes/note-rows';
import { NoteStore } from '../../src/notes/note-store';
import { TranscriptStore } from '../../src/notes/transcript-store';
import { SettingsStore } from '../../src/settings/settings-store';
import { Database } from '../../src/storage/database';
import { createNodeStorage } from '../../dev/node/node-storage';
import { createSimulatedPhone } from '../../dev/stand-ins/simulated-phone';
import { addCleanup, createTemporaryDirectory } from './cleanup';

const SEGMENT_DURATION_MS = 5000;

/** Inserts a transcribed note with one 5 s segment for each of `texts`. */
export async function seedNote(notes, texts, fields = {}) {
  const note = buildNote({
    title: 'Test note',
    source: 'record',
    status: 'transcribed',
    language: 'en',
    durationSec: (texts.length * SEGMENT_DURATION_MS) / 1000,
    ...fields,
  });
  const segments = texts.map((text, index) => ({
    startMs: index * SEGMENT_DURATION_MS,
    endMs: (index + 1) * SEGMENT_DURATION_MS,
    text,
    language: note.language,
  }));
  await notes.insertNote(note, segments);
  return note;
}

export async function createTestNotebook(deviceOverrides = {}) {
  const device = {
    ...createNodeStorage(createTemporaryDirectory()),
    ...createSimulatedPhone(),
    ...deviceOverrides,
  };
  await device.fileSystem.prepareDirectories();
  const database = await Database.openDatabase(device);
  const audioFocus = new AudioFocus();
  const errors = [];
  const onError = error => errors.push(error);
  const models = {
    // Canned engines only check that the path exists.
    getModelPath: () => device.fileSystem.dataDirectory,
    verifyModel: async () => {},
  };
  const scheduler = new EngineScheduler({
    device,
    systemInfo: await device.systemMonitor.getSystemInfo(),
    models,
    audioFocus,
    onError,
  });
  addCleanup(async () => {
    await scheduler.releaseEngines();
    await database.closeDatabase();
  });
  return {
    device,
    database,
    notes: new NoteStore(database),
    transcripts: new TranscriptStore(database),
    marks: new MarkStore(database),
    settings: await SettingsStore.loadSettings(device.keyValueStore),
    audioFocus,
    models,
    scheduler,
    errors,
    onError,
  };
}
