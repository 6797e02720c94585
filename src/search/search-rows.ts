/**
 * The layout of `search_index`. A rowid is `(noteKey << SLOT_BITS) + slot`, so
 * a match names its note without a join and a note's rows are contiguous. A row
 * holds the title, a block of segments or an output, as one line of terms for
 * each title, segment or sentence.
 */
import { extractTerms } from '../text/normalizer';

export const SLOT_BITS = 24;
export const SLOT_COUNT = 2 ** SLOT_BITS;
export const TITLE_SLOT = 0;
export const FIRST_BLOCK_SLOT = 1;
export const FIRST_OUTPUT_SLOT = SLOT_COUNT / 2;

/** Larger blocks make queries faster, and appends and edits slower. */
export const BLOCK_SEGMENT_COUNT = 32;

/** A token that no query contains, so a phrase never matches across lines. */
const LINE_SEPARATOR = '¶';

/** Numbers bind as doubles, and FTS5 uses only integer bounds on the rowid. */
export const ROWID_RANGE_SQL =
  'rowid >= CAST(? AS INTEGER) AND rowid < CAST(? AS INTEGER)';

export function getBlockSlot(segmentIndex: number): number {
  return FIRST_BLOCK_SLOT + Math.floor(segmentIndex / BLOCK_SEGMENT_COUNT);
}

export function getFirstSegmentIndex(blockSlot: number): number {
  return (blockSlot - FIRST_BLOCK_SLOT) * BLOCK_SEGMENT_COUNT;
}

export function serializeLines(lines: readonly string[]): string {
  return lines
    .map(line => ` ${extractTerms(line).join(' ')} `)
    .join(LINE_SEPARATOR);
}

/** In each returned line, a space precedes every term. */
export function parseLines(terms: string): string[] {
  return terms.split(LINE_SEPARATOR);
}
