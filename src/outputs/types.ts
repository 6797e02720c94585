/** The fixed tabs of Note Detail, in display order. */
export const TAB_KINDS = [
  'keyPoints',
  'actionItems',
  'summaryShort',
  'summaryLong',
  'formal',
  'polished',
] as const;

export type TabKind = (typeof TAB_KINDS)[number];
export type ListKind = 'keyPoints' | 'actionItems';
export type SummaryKind = 'summaryShort' | 'summaryLong';
export type RewriteKind = 'formal' | 'polished';
export type CustomKind = `custom:${string}`;
export type OutputKind = TabKind | 'title' | CustomKind;
export type OutputStatus = 'pending' | 'generating' | 'done' | 'failed';

export function getCustomKind(promptId: string): CustomKind {
  return `custom:${promptId}`;
}

export function isCustomKind(kind: string): kind is CustomKind {
  return kind.startsWith('custom:');
}

/** Text, with the position in the recording that it came from. */
export interface Passage {
  text: string;
  startMs: number;
  segmentIndex: number;
}

/** A key point or an action item. */
export interface OutputItem extends Passage {
  id: string;
  isDone: boolean;
  /** Set only when it was spoken with the task. */
  owner: string | null;
  /** In the speaker's words, such as "next Friday". */
  date: string | null;
  /** True for a key point that covers one of the user's marks. */
  isMarked: boolean;
}

/** One paragraph of Formal or Polished. */
export interface RewritePiece extends Passage {
  /** True when no rewrite was faithful, so `text` is the speaker's words. */
  isVerbatim: boolean;
}

export interface OutputContent {
  /** The whole readable result. It is '' for a note with no action items. */
  text: string;
  /** Empty unless the kind is a ListKind. */
  items: OutputItem[];
  /** Empty unless the kind is a RewriteKind. */
  pieces: RewritePiece[];
}

/** `status` describes the latest run, and the content the latest success. */
export interface Output extends OutputContent {
  id: string;
  noteId: string;
  kind: OutputKind;
  status: OutputStatus;
  createdAt: string;
  errorMessage: string | null;
  /** False until a run has succeeded. */
  hasResult: boolean;
  /** The transcript changed since the result, or Key points lacks a new mark. */
  isOutdated: boolean;
}

export interface CustomPrompt {
  id: string;
  name: string;
  instruction: string;
  createdAt: string;
}
