/** Finds the segment, title or output sentence that shows why a note matched. */
import type { SqlExecutor } from '../storage/sql-executor';
import { findMaximum, sumScores } from '../text/scoring';
import { splitSentences } from '../text/sentences';
import { quotePrefix } from './search-query';
import {
  FIRST_OUTPUT_SLOT,
  getFirstSegmentIndex,
  parseLines,
  ROWID_RANGE_SQL,
  SLOT_BITS,
  SLOT_COUNT,
  TITLE_SLOT,
} from './search-rows';
import type { SearchTarget } from './types';

export interface MatchLocation {
  noteId: string;
  target: SearchTarget;
  text: string;
}

interface MatchedRow {
  noteId: string;
  title: string;
  slot: number;
  terms: string;
  outputKind: string | null;
  outputText: string | null;
}

/**
 * Selects each note's row that matches the most query characters. Segments win
 * a tie, since they can be played, then the title, then outputs.
 */
function selectBestRows(
  executor: SqlExecutor,
  noteKeys: readonly number[],
  phrases: readonly string[],
): Promise<MatchedRow[]> {
  const rowidRange = [
    Math.min(...noteKeys) * SLOT_COUNT,
    (Math.max(...noteKeys) + 1) * SLOT_COUNT,
  ];
  const phraseSql = `SELECT rowid, ? FROM search_index
    WHERE search_index MATCH ? AND ${ROWID_RANGE_SQL} AND rowid >> ${SLOT_BITS} IN page`;
  return executor.executeSql<MatchedRow>(
    `WITH page AS (SELECT value FROM json_each(?)),
     matches (rowKey, weight) AS (${phrases.map(() => phraseSql).join(' UNION ALL ')}),
     scores AS (
       SELECT rowKey, rowKey >> ${SLOT_BITS} AS noteKey,
         rowKey % ${SLOT_COUNT} AS slot, sum(weight) AS score
       FROM matches GROUP BY rowKey
     ),
     ranking AS (
       SELECT *, row_number() OVER (
         PARTITION BY noteKey
         ORDER BY score DESC, slot >= ${FIRST_OUTPUT_SLOT}, slot = ${TITLE_SLOT}, slot
       ) AS position FROM scores
     )
     SELECT notes.id AS noteId, title, slot, terms, outputKind, outputText
     FROM ranking
     CROSS JOIN notes USING (noteKey)
     CROSS JOIN search_index ON search_index.rowid = rowKey
     WHERE position = 1`,
    [
      JSON.stringify(noteKeys),
      ...phrases.flatMap(phrase => [
        phrase.length,
        quotePrefix(phrase),
        ...rowidRange,
      ]),
    ],
  );
}

function findBestLineIndex(terms: string, phrases: readonly string[]): number {
  const best = findMaximum([...parseLines(terms).entries()], ([, line]) =>
    sumScores(phrases, phrase =>
      line.includes(` ${phrase}`) ? phrase.length : 0,
    ),
  );
  return best?.[0] ?? 0;
}

async function locateSegments(
  executor: SqlExecutor,
  segmentKeys: readonly [noteId: string, segmentIndex: number][],
): Promise<MatchLocation[]> {
  const segments = await executor.executeSql<{
    noteId: string;
    segmentIndex: number;
    text: string;
  }>(
    `SELECT noteId, [index] AS segmentIndex, text FROM json_each(?)
     CROSS JOIN segments ON noteId = value ->> 0 AND [index] = value ->> 1`,
    [JSON.stringify(segmentKeys)],
  );
  return segments.map(({ noteId, segmentIndex, text }) => ({
    noteId,
    target: { type: 'segment', segmentIndex },
    text,
  }));
}

/** `noteKeys` and `phrases` must not be empty. */
export async function locateMatches(
  executor: SqlExecutor,
  noteKeys: readonly number[],
  phrases: readonly string[],
): Promise<MatchLocation[]> {
  const locations: MatchLocation[] = [];
  const segmentKeys: [string, number][] = [];
  for (const row of await selectBestRows(executor, noteKeys, phrases)) {
    const { noteId, slot, outputKind, outputText } = row;
    const lineIndex = findBestLineIndex(row.terms, phrases);
    if (outputKind !== null && outputText !== null) {
      const text = splitSentences(outputText)[lineIndex] ?? '';
      locations.push({
        noteId,
        target: { type: 'output', kind: outputKind },
        text,
      });
    } else if (slot === TITLE_SLOT) {
      locations.push({ noteId, target: { type: 'title' }, text: row.title });
    } else {
      segmentKeys.push([noteId, getFirstSegmentIndex(slot) + lineIndex]);
    }
  }
  return [...locations, ...(await locateSegments(executor, segmentKeys))];
}
