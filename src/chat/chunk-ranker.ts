/** Orders candidate chunks and measures how much of a question each covers. */
import { sumScores } from '../text/scoring';
import type { Candidate, TermStatistics } from './candidate-store';

export interface RankedChunk {
  chunkKey: number;
  score: number;
  /** The weighted share of topic terms in the chunk or its note's title. */
  coverage: number;
}

interface WeightedTerm {
  term: string;
  weight: number;
}

const PRIOR_CHUNK_COUNT = 50;
const SATURATION = 1.2;
const HINT_WEIGHT = 0.5;
const ADJACENT_WEIGHT = 0.3;

function computeWeight({ matchCount, chunkCount }: TermStatistics): number {
  return Math.log((chunkCount + PRIOR_CHUNK_COUNT) / (matchCount + 1));
}

function countOccurrences(candidate: Candidate, term: string): number {
  const text = ` ${candidate.terms} ${candidate.titleTerms} `;
  const pattern = ` ${term} `;
  let count = 0;
  for (
    let i = text.indexOf(pattern);
    i !== -1;
    i = text.indexOf(pattern, i + 1)
  ) {
    count += 1;
  }
  return count;
}

function isAdjacent(first: Candidate, second: Candidate): boolean {
  return (
    first !== second &&
    first.noteId === second.noteId &&
    first.segmentStartIndex <= second.segmentEndIndex + 1 &&
    second.segmentStartIndex <= first.segmentEndIndex + 1
  );
}

export function rankChunks(
  candidates: readonly Candidate[],
  statistics: readonly TermStatistics[],
  topicTerms: readonly string[],
): RankedChunk[] {
  const terms: WeightedTerm[] = statistics.map(item => ({
    term: item.term,
    weight:
      computeWeight(item) * (topicTerms.includes(item.term) ? 1 : HINT_WEIGHT),
  }));
  const topics = terms.filter(({ term }) => topicTerms.includes(term));
  const total = sumScores(topics, ({ weight }) => weight);
  const scored = candidates.map(candidate => ({
    candidate,
    score: sumScores(terms, ({ term, weight }) => {
      const count = countOccurrences(candidate, term);
      return (weight * count) / (count + SATURATION);
    }),
    coverage:
      total === 0
        ? 0
        : sumScores(topics, ({ term, weight }) =>
            countOccurrences(candidate, term) > 0 ? weight : 0,
          ) / total,
  }));
  return scored
    .map(({ candidate, score, coverage }) => ({
      chunkKey: candidate.chunkKey,
      coverage,
      score:
        score +
        ADJACENT_WEIGHT *
          sumScores(scored, other =>
            isAdjacent(candidate, other.candidate) ? other.score : 0,
          ),
    }))
    .sort((first, second) => second.score - first.score);
}
