/** Orders candidate chunks and measures how much of a question each covers. */
import { sumScores } from '../text/scoring';
import type { Candidate } from './candidate-store';
import type { QueryWeights, WeightedTerm } from './term-weights';

export interface RankedChunk {
  chunkKey: number;
  score: number;
  /** The weighted share of the topic terms in the chunk or its note's title. */
  coverage: number;
}

interface CountedCandidate extends Candidate {
  /** Occurrences of each query term in the chunk and its note's title. */
  termCounts: ReadonlyMap<string, number>;
}

/** BM25's k1. Chunks have similar lengths, so there is no length term. */
const FREQUENCY_SATURATION = 1.2;
/** A topic spans chunks, so an occurrence in an adjacent one counts a little. */
const NEIGHBOR_FACTOR = 0.2;
/** Rewards topic terms that are consecutive in both question and chunk. */
const PAIR_FACTOR = 0.25;
/** Rewards terms that occur anywhere among the same note's candidates. */
const NOTE_FACTOR = 0.15;
/** Demotes a chunk beside a better one, so the sources span more passages. */
const REDUNDANCY_FACTOR = 0.75;

function countTerms(
  candidate: Candidate,
  queryTerms: ReadonlySet<string>,
): CountedCandidate {
  const termCounts = new Map<string, number>();
  for (const term of `${candidate.terms} ${candidate.titleTerms}`.split(' ')) {
    if (queryTerms.has(term)) {
      termCounts.set(term, (termCounts.get(term) ?? 0) + 1);
    }
  }
  return { ...candidate, termCounts };
}

function sumCounts(chunks: readonly CountedCandidate[], term: string): number {
  return sumScores(chunks, chunk => chunk.termCounts.get(term) ?? 0);
}

function sumWeights(
  terms: readonly WeightedTerm[],
  isPresent: (term: string) => boolean,
): number {
  return sumScores(terms, ({ term, weight }) => (isPresent(term) ? weight : 0));
}

function isAdjacent(first: Candidate, second: Candidate): boolean {
  return (
    first.segmentStartIndex === second.segmentEndIndex + 1 ||
    second.segmentStartIndex === first.segmentEndIndex + 1
  );
}

function computeTextScore(
  chunk: CountedCandidate,
  neighbors: readonly CountedCandidate[],
  { rankingTerms, pairs }: QueryWeights,
): number {
  const bm25 = sumScores(rankingTerms, ({ term, weight }) => {
    const count =
      sumCounts([chunk], term) + NEIGHBOR_FACTOR * sumCounts(neighbors, term);
    return (weight * count) / (count + FREQUENCY_SATURATION);
  });
  const termText = ` ${chunk.terms} `;
  return (
    bm25 +
    PAIR_FACTOR * sumWeights(pairs, pair => termText.includes(` ${pair} `))
  );
}

function computeCoverage(
  chunk: CountedCandidate,
  { coverageTerms }: QueryWeights,
): number {
  const coveredWeight = sumWeights(coverageTerms, term =>
    chunk.termCounts.has(term),
  );
  const totalWeight = sumScores(coverageTerms, ({ weight }) => weight);
  return totalWeight > 0 ? coveredWeight / totalWeight : 0;
}

/** `chunks` are the candidates from one note. */
function scoreNoteChunks(
  chunks: readonly CountedCandidate[],
  weights: QueryWeights,
): RankedChunk[] {
  const noteScore =
    NOTE_FACTOR *
    sumWeights(weights.rankingTerms, term => sumCounts(chunks, term) > 0);
  const scoredChunks = chunks.map(chunk => {
    const neighbors = chunks.filter(other => isAdjacent(chunk, other));
    return {
      chunk,
      score: noteScore + computeTextScore(chunk, neighbors, weights),
    };
  });
  return scoredChunks.map(({ chunk, score }) => {
    const isRedundant = scoredChunks.some(
      other => other.score > score && isAdjacent(chunk, other.chunk),
    );
    return {
      chunkKey: chunk.chunkKey,
      score: isRedundant ? score * REDUNDANCY_FACTOR : score,
      coverage: computeCoverage(chunk, weights),
    };
  });
}

/** Returns each chunk once, best first. Equal scores keep their input order. */
export function rankChunks(
  candidates: readonly Candidate[],
  weights: QueryWeights,
): RankedChunk[] {
  const queryTerms = new Set(weights.rankingTerms.map(({ term }) => term));
  const chunkKeys: number[] = [];
  const chunksByNote = new Map<string, CountedCandidate[]>();
  for (const candidate of candidates) {
    if (!chunkKeys.includes(candidate.chunkKey)) {
      chunkKeys.push(candidate.chunkKey);
      const chunks = chunksByNote.get(candidate.noteId) ?? [];
      chunksByNote.set(candidate.noteId, [
        ...chunks,
        countTerms(candidate, queryTerms),
      ]);
    }
  }
  return [...chunksByNote.values()]
    .flatMap(chunks => scoreNoteChunks(chunks, weights))
    .sort(
      (first, second) =>
        second.score - first.score ||
        chunkKeys.indexOf(first.chunkKey) - chunkKeys.indexOf(second.chunkKey),
    );
}
