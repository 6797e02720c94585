/** The `import` and `record` commands, which the benchmarks also call. */
import { AppError } from '../../src/common/app-error';
import { formatBytes } from '../../src/i18n/format';
import type { Note, RecordingMode, Segment } from '../../src/notes/types';
import { LOW_STORAGE_BYTES } from '../../src/recording/recording-limits';
import { waitForTranscription, type NodeApp } from '../node/node-app';
import { createNodeExternalFile } from '../node/node-external-file';
import { playFileAsMicrophone } from './file-microphone';

interface TranscribedNote {
  note: Note;
  segments: Segment[];
}

export type TimedResult<Result> = Result & { ms: number };

export interface RecordRequest {
  file: string;
  mode?: RecordingMode;
  speed: number;
}

export async function measureDuration<Result extends object>(
  work: () => Promise<Result>,
): Promise<TimedResult<Result>> {
  const startTime = performance.now();
  const result = await work();
  return { ...result, ms: performance.now() - startTime };
}

function assertSpeechModelInstalled(app: NodeApp): void {
  if (app.models.getModelPath('stt') === null) {
    throw new AppError('error.modelMissing');
  }
}

async function readTranscribedNote(
  app: NodeApp,
  noteId: string,
): Promise<TranscribedNote> {
  const note = await waitForTranscription(app, noteId);
  return { note, segments: await app.transcripts.listSegments(noteId) };
}

export function importAudioFile(
  app: NodeApp,
  path: string,
): Promise<TimedResult<TranscribedNote>> {
  return measureDuration(async () => {
    assertSpeechModelInstalled(app);
    const note = await app.imports.importFile(createNodeExternalFile(path));
    // As on screen, where a single import opens its note.
    app.transcriptionQueue.prioritizeNote(note.id);
    return readTranscribedNote(app, note.id);
  });
}

/** `ms` counts from Stop. */
export async function recordAudioFile(
  app: NodeApp,
  { file, mode, speed }: RecordRequest,
): Promise<TimedResult<TranscribedNote>> {
  const { recorder } = app;
  assertSpeechModelInstalled(app);
  if (mode) {
    await recorder.changeMode(mode);
  }
  const outcome = recorder.outcomes.waitForEvent();
  if (
    (await recorder.startRecording({ acceptLowStorage: true })).type !==
    'started'
  ) {
    throw new AppError('error.storageFull', {
      size: formatBytes(LOW_STORAGE_BYTES),
    });
  }
  try {
    await playFileAsMicrophone(app, file, speed);
  } catch {
    await recorder.stopRecording('discard');
    throw new AppError('import.error.unreadable');
  }
  return measureDuration(async () => {
    await recorder.stopRecording();
    const { noteId, isSaved } = await outcome;
    if (!isSaved) {
      throw new AppError('recorder.outcome.tooShort');
    }
    return readTranscribedNote(app, noteId);
  });
}
