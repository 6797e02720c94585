import { resolveDataPath } from '../audio/audio-paths';
import type { Device } from '../device/device';
import type { TranscriptStore } from '../notes/transcript-store';
import type { Note } from '../notes/types';
import {
  TranscriptionSession,
  type TranscriptionSessionConfig,
} from './transcription-session';

export interface NoteSessionConfig extends TranscriptionSessionConfig {
  device: Pick<Device, 'transcriber' | 'fileSystem'>;
  transcripts: TranscriptStore;
}

/** Runs a session that continues the note's stored transcript. */
export async function runNoteSession(
  config: NoteSessionConfig,
  note: Note,
  work: (session: TranscriptionSession) => Promise<void>,
): Promise<void> {
  const { device, transcripts } = config;
  const lastSegment = await transcripts.findLastSegment(note.id);
  await TranscriptionSession.runSession(
    config,
    {
      path: resolveDataPath(device.fileSystem, note.audioPath),
      transcribedMs: note.transcribedMs,
      requestedLanguage: note.requestedLanguage,
      previousLanguage: lastSegment?.language ?? null,
      saveSegments: (segments, transcribedMs) =>
        transcripts.appendWindow(note.id, segments, transcribedMs),
    },
    work,
  );
}
