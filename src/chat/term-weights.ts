/** How much each term of a question counts in ranking and in coverage. */
import type { TermStatistics } from './candidate-store';

export interface WeightedTerm {
  term: string;
  weight: number;
}

export interface QueryWeights {
  rankingTerms: WeightedTerm[];
  /** Consecutive topic terms, joined by a space. */
  pairs: WeightedTerm[];
  coverageTerms: WeightedTerm[];
}

/** Keeps weights close to equal in a notebook too small for statistics. */
const PRIOR_CHUNK_COUNT = 50;
const HINT_FACTOR = 0.2;

/** The notebook size at which an unknown term counts as much as a rare one. */
const NEUTRAL_CHUNK_COUNT = 800;
const MIN_UNKNOWN_FACTOR = 0.5;
const MAX_UNKNOWN_FACTOR = 2.5;

function computeIdf({ matchCount, chunkCount }: TermStatistics): number {
  return Math.log((chunkCount + PRIOR_CHUNK_COUNT) / (matchCount + 1));
}

/**
 * A small notebook lacks many ordinary words. A term that a large one lacks
 * is good evidence that the question is about something else.
 */
function computeCoverageWeight(statistics: TermStatistics): number {
  if (statistics.matchCount > 0) {
    return computeIdf(statistics);
  }
  const factor = Math.max(
    MIN_UNKNOWN_FACTOR,
    statistics.chunkCount / NEUTRAL_CHUNK_COUNT,
  );
  return computeIdf(statistics) * Math.min(MAX_UNKNOWN_FACTOR, factor);
}

function listPairs(topics: readonly TermStatistics[]): WeightedTerm[] {
  return topics.flatMap((first, index) => {
    const second = topics[index + 1];
    if (!second) {
      return [];
    }
    const weight = Math.min(computeIdf(first), computeIdf(second));
    return [{ term: `${first.term} ${second.term}`, weight }];
  });
}

/** `topics` is in the question's order. */
export function computeQueryWeights(
  topics: readonly TermStatistics[],
  hints: readonly TermStatistics[],
): QueryWeights {
  return {
    rankingTerms: [
      ...topics.map(topic => ({ term: topic.term, weight: computeIdf(topic) })),
      ...hints.map(hint => ({
        term: hint.term,
        weight: HINT_FACTOR * computeIdf(hint),
      })),
    ],
    pairs: listPairs(topics),
    coverageTerms: topics.map(topic => ({
      term: topic.term,
      weight: computeCoverageWeight(topic),
    })),
  };
}
