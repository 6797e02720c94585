import type { NoteListItem } from '../notes/types';

/** UTF-16 offsets. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Snippet {
  text: string;
  /** Ascending and disjoint. */
  highlights: TextRange[];
}

export type SearchTarget =
  | { type: 'title' }
  | { type: 'segment'; segmentIndex: number }
  | { type: 'output'; kind: string };

export interface SearchResult {
  note: NoteListItem;
  snippet: Snippet;
  target: SearchTarget;
}

export interface Chunk {
  id: string;
  noteId: string;
  segmentStartIndex: number;
  /** Inclusive. */
  segmentEndIndex: number;
  text: string;
}

export type SegmentRange = Pick<
  Chunk,
  'noteId' | 'segmentStartIndex' | 'segmentEndIndex'
>;

export interface IndexedNote {
  noteKey: number;
  id: string;
  title: string;
  language: string | null;
}
