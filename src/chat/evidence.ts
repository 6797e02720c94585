/** The segments and terms of a source, against which an answer is checked. */
import type { Segment } from '../notes/types';
import { listSegmentRange } from '../search/segment-range';
import type { SqlExecutor } from '../storage/sql-executor';
import { extractContentTerms } from '../text/content-terms';
import { findMaximum, sumScores } from '../text/scoring';
import { formatSourceDate } from './answer-prompt';
import type { Source, StoredCitation } from './types';

export interface Evidence extends Source {
  /** The content terms of the chunk and its note's title. */
  terms: ReadonlySet<string>;
  /** The terms of the recording date, as the prompt shows it and in full. */
  dateTerms: ReadonlySet<string>;
  segments: { segment: Segment; terms: ReadonlySet<string> }[];
}

export async function loadEvidence(
  database: SqlExecutor,
  source: Source,
): Promise<Evidence> {
  const { chunk, language, noteTitle } = source;
  const segments = await listSegmentRange(database, chunk);
  const fullDate = new Date(source.noteCreatedAt).toLocaleDateString('en', {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });
  return {
    ...source,
    dateTerms: new Set(
      extractContentTerms(`${formatSourceDate(source)} ${fullDate}`, language),
    ),
    terms: new Set(
      extractContentTerms(`${noteTitle}\n${chunk.text}`, language),
    ),
    segments: segments.map(segment => ({
      segment,
      terms: new Set(extractContentTerms(segment.text, language)),
    })),
  };
}

/** A term counts once for each time that it occurs in `terms`. */
export function findBestSegment(
  evidence: Evidence,
  terms: readonly string[],
): Segment | undefined {
  return findMaximum(evidence.segments, candidate =>
    sumScores(terms, term => Number(candidate.terms.has(term))),
  )?.segment;
}

export function buildCitation(n: number, segment: Segment): StoredCitation {
  const { noteId, index, startMs, endMs } = segment;
  return { n, noteId, segmentIndex: index, startMs, endMs };
}
