/** Reads term statistics and candidate chunks from the retrieval index. */
import { quotePhrase } from '../search/search-query';
import type { Chunk, SegmentRange } from '../search/types';
import type { SqlExecutor } from '../storage/sql-executor';
import { STOP_WORD_LANGUAGES } from '../text/stop-words';
import type { DateRange } from './date-rules';
import type { Source } from './types';

export interface Candidate extends SegmentRange {
  chunkKey: number;
  /** Content terms separated by spaces. */
  terms: string;
  titleTerms: string;
}

export interface TermStatistics {
  term: string;
  /** The number of chunks that contain the term. */
  matchCount: number;
  /** The number of chunks in the notebook. */
  chunkCount: number;
}

const MAX_MATCHED_CHUNK_COUNT = 200;
const MAX_SAMPLED_NOTE_COUNT = 8;
const TITLE_SAMPLE_SIZE = 32;
const DATE_SAMPLE_SIZE = 8;
/** A golden-ratio hash: any prefix of this order is spread over a note. */
const SPREAD_ORDER_SQL = 'chunkKey * 610 % 987';
const DATE_FILTER_SQL = 'notes.createdAt >= ? AND notes.createdAt < ?';

function buildMatchExpression(terms: readonly string[]): string {
  return terms.map(quotePhrase).join(' OR ');
}

/** Without a range, the bounds enclose every timestamp. */
function getDateBounds(range: DateRange | null): string[] {
  return range
    ? [range.start.toISOString(), range.end.toISOString()]
    : ['0000', '9999'];
}

export class CandidateStore {
  constructor(private readonly database: SqlExecutor) {}

  async listLanguages(): Promise<string[]> {
    const rows = await this.database.executeSql<{ value: string }>(
      `SELECT value FROM json_each(?)
       WHERE EXISTS (SELECT 1 FROM chunks WHERE language = value)`,
      [JSON.stringify(STOP_WORD_LANGUAGES)],
    );
    return rows.map(row => row.value);
  }

  /** One row for each distinct term, in the order of `terms`. */
  listTermStatistics(terms: readonly string[]): Promise<TermStatistics[]> {
    return this.database.executeSql<TermStatistics>(
      `SELECT value ->> 0 AS term,
         (SELECT count(*) FROM chunk_index WHERE chunk_index MATCH value ->> 1) AS matchCount,
         (SELECT count(*) FROM chunks) AS chunkCount
       FROM json_each(?) ORDER BY key`,
      [
        JSON.stringify(
          [...new Set(terms)].map(term => [term, quotePhrase(term)]),
        ),
      ],
    );
  }

  /** The best chunks by FTS5's BM25. `terms` must not be empty. */
  listTextMatches(
    terms: readonly string[],
    range: DateRange | null,
  ): Promise<Candidate[]> {
    // The unary plus keeps SQLite from running the MATCH once for each rowid.
    const rangeFilter = `AND +rowid IN (
      SELECT chunkKey FROM notes CROSS JOIN chunks ON noteId = notes.id WHERE ${DATE_FILTER_SQL}
    )`;
    return this.selectCandidates(
      `SELECT rowid AS chunkKey FROM chunk_index
       WHERE chunk_index MATCH ? ${range ? rangeFilter : ''}
       ORDER BY bm25(chunk_index), rowid DESC LIMIT ${MAX_MATCHED_CHUNK_COUNT}`,
      [buildMatchExpression(terms), ...(range ? getDateBounds(range) : [])],
    );
  }

  /** Chunks of the notes whose titles match best. `terms` must not be empty. */
  listTitleMatches(
    terms: readonly string[],
    range: DateRange | null,
  ): Promise<Candidate[]> {
    return this.sampleChunks(
      `SELECT id FROM title_index CROSS JOIN notes ON noteKey = title_index.rowid
       WHERE title_index MATCH ? AND ${DATE_FILTER_SQL}
       ORDER BY bm25(title_index), createdAt DESC`,
      [buildMatchExpression(terms), ...getDateBounds(range)],
      TITLE_SAMPLE_SIZE,
    );
  }

  /** Chunks of the latest notes in `range`. */
  listDateMatches(range: DateRange): Promise<Candidate[]> {
    return this.sampleChunks(
      `SELECT id FROM notes WHERE ${DATE_FILTER_SQL}
         AND EXISTS (SELECT 1 FROM chunks WHERE noteId = notes.id)
       ORDER BY createdAt DESC`,
      getDateBounds(range),
      DATE_SAMPLE_SIZE,
    );
  }

  /** Keeps the order of `chunkKeys`. */
  async listSources(chunkKeys: readonly number[]): Promise<Source[]> {
    const rows = await this.database.executeSql<Chunk & Omit<Source, 'chunk'>>(
      `SELECT chunks.id, noteId, segmentStartIndex, segmentEndIndex, text,
         chunks.language, title AS noteTitle, createdAt AS noteCreatedAt
       FROM json_each(?) AS selection
       CROSS JOIN chunks ON chunkKey = selection.value
       CROSS JOIN notes ON notes.id = noteId
       ORDER BY selection.key`,
      [JSON.stringify(chunkKeys)],
    );
    return rows.map(({ language, noteTitle, noteCreatedAt, ...chunk }) => ({
      chunk,
      language,
      noteTitle,
      noteCreatedAt,
    }));
  }

  /** Takes chunks from each note in turn. */
  private sampleChunks(
    noteIdSql: string,
    params: readonly string[],
    sampleSize: number,
  ): Promise<Candidate[]> {
    return this.selectCandidates(
      `SELECT chunkKey FROM chunks
       WHERE noteId IN (${noteIdSql} LIMIT ${MAX_SAMPLED_NOTE_COUNT})
       ORDER BY row_number() OVER (PARTITION BY noteId ORDER BY ${SPREAD_ORDER_SQL})
       LIMIT ${sampleSize}`,
      params,
    );
  }

  /** The order breaks ties in ranking: early chunks, then recent notes. */
  private selectCandidates(
    chunkKeySql: string,
    params: readonly string[],
  ): Promise<Candidate[]> {
    return this.database.executeSql<Candidate>(
      `SELECT chunkKey, noteId, segmentStartIndex, segmentEndIndex,
         chunk_index.terms, title_index.terms AS titleTerms
       FROM (${chunkKeySql})
       CROSS JOIN chunks USING (chunkKey)
       CROSS JOIN notes ON notes.id = noteId
       CROSS JOIN chunk_index ON chunk_index.rowid = chunkKey
       CROSS JOIN title_index ON title_index.rowid = noteKey
       ORDER BY segmentStartIndex, createdAt DESC, chunkKey`,
      params,
    );
  }
}
