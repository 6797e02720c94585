import type { Chunk } from '../search/types';

export interface Conversation {
  id: string;
  title: string;
  createdAt: string;
  /** The time of the latest message. */
  updatedAt: string;
}

export interface StoredCitation {
  /** Appears as `[n]` in the message text. Counts from 1 in each message. */
  n: number;
  noteId: string;
  segmentIndex: number;
  /** The cited audio range, which outlives a re-transcription. */
  startMs: number;
  endMs: number;
}

/** A citation resolved against the notebook as it is now. */
export interface Citation {
  n: number;
  noteId: string;
  isDeleted: boolean;
  /** Null when the note is deleted. */
  noteTitle: string | null;
  /** Null when the note is deleted or has no segment at that time. */
  segmentIndex: number | null;
  startMs: number;
}

/**
 * An 'answer' is the model's checked text. A 'quote' is the best passage,
 * shown when no sentence passed the check. A 'noMatch' is the fixed reply.
 */
export type MessageKind = 'question' | 'answer' | 'quote' | 'noMatch';

export interface MessageContent {
  kind: MessageKind;
  /** Empty for 'quote' and 'noMatch', whose text is resolved on reading. */
  text: string;
  citations: StoredCitation[];
}

export interface Message {
  id: string;
  conversationId: string;
  role: 'user' | 'assistant';
  kind: MessageKind;
  text: string;
  /** Selects the voice for Read aloud. Null means the interface language. */
  language: string | null;
  citations: Citation[];
  createdAt: string;
}

/** A retrieved chunk with the facts about its note that the prompt shows. */
export interface Source {
  chunk: Chunk;
  language: string;
  noteTitle: string;
  noteCreatedAt: string;
}
