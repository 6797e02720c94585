/** Everything about one note that an export shows. */
import { getText } from '../i18n/text';
import type { Note, SegmentContent } from '../notes/types';
import {
  getCustomKind,
  TAB_KINDS,
  type CustomPrompt,
  type Output,
} from '../outputs/types';

export interface NoteDocument {
  note: Note;
  segments: readonly SegmentContent[];
  /** Ascending positions in milliseconds. */
  marks: readonly number[];
  outputs: readonly Output[];
  customPrompts: readonly CustomPrompt[];
}

export interface OutputSection {
  heading: string;
  output: Output;
}

/** Returns the outputs that have a result, in the order of their tabs. */
export function listOutputSections({
  outputs,
  customPrompts,
}: NoteDocument): OutputSection[] {
  const tabs = [
    ...TAB_KINDS.map(kind => ({
      kind,
      heading: getText(`output.kind.${kind}`),
    })),
    ...customPrompts.map(({ id, name }) => ({
      kind: getCustomKind(id),
      heading: name,
    })),
  ];
  return tabs.flatMap(({ kind, heading }) =>
    outputs
      .filter(output => output.kind === kind && output.hasResult)
      .map(output => ({ heading, output })),
  );
}

/** Omits the segments whose text the user deleted. */
export function listNonEmptySegments(
  segments: readonly SegmentContent[],
): SegmentContent[] {
  return segments.filter(segment => segment.text.trim() !== '');
}

/** Returns the heading and the body as blocks, or none for an empty body. */
export function buildSection(heading: string, body: string): string[] {
  return body === '' ? [] : [heading, body];
}
