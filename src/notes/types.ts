export type NoteStatus =
  'recording' | 'saved' | 'transcribing' | 'transcribed' | 'failed';
export type RecordingMode = 'quick' | 'meeting';

export interface Note {
  id: string;
  title: string;
  titleIsAuto: boolean;
  createdAt: string;
  durationSec: number;
  source: 'record' | 'import';
  mode: RecordingMode;
  /** Relative to the data directory, or '' once the audio was removed. */
  audioPath: string;
  /** The Whisper code of the language spoken longest. */
  language: string | null;
  status: NoteStatus;
  errorMessage: string | null;
  updatedAt: string;
  /** Overrides the transcription language in Settings for this note. */
  requestedLanguage: string | null;
  /** The audio position from which transcription resumes. */
  transcribedMs: number;
  /** Increments on each edit and re-transcription. */
  transcriptRevision: number;
  isTranscriptEdited: boolean;
}

export interface SegmentContent {
  startMs: number;
  endMs: number;
  text: string;
  language: string | null;
}

export interface Segment extends SegmentContent {
  id: string;
  noteId: string;
  /** Contiguous from 0 within the note. */
  index: number;
}

export interface NoteListItem extends Note {
  /** The first segment's text, or '' when there is none. */
  firstLine: string;
}
