/** Orders candidate chunks and measures how much of a question each covers. */
import { sumScores } from '../text/scoring';
import type { Candidate, TermStatistics } from './candidate-store';

export interface RankedChunk {
  chunkKey: number;
  score: number;
  /** The weighted share of the topic terms in the chunk or its note's title. */
  coverage: number;
}

interface WeightedTerm {
  term: string;
  weight: number;
}

/** Keeps weights close to equal in a notebook too small for statistics. */
const PRIOR_CHUNK_COUNT = 50;
/** BM25's k1. Chunks have similar lengths, so there is no length term. */
const FREQUENCY_SATURATION = 1.2;
const HINT_FACTOR = 0.2;
/** Rewards topic terms that are adjacent in both question and chunk. */
const PAIR_FACTOR = 0.25;
/** Rewards terms that occur anywhere among the same note's candidates. */
const NOTE_FACTOR = 0.15;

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

/** Surrounds every term with spaces, so a substring search finds whole terms. */
function getTermText(candidate: Candidate): string {
  return ` ${candidate.terms}  ${candidate.titleTerms} `;
}

function sumPresentWeights(
  termText: string,
  terms: readonly WeightedTerm[],
): number {
  return sumScores(terms, ({ term, weight }) =>
    termText.includes(` ${term} `) ? weight : 0,
  );
}

function computeBm25(
  termText: string,
  weights: ReadonlyMap<string, number>,
): number {
  const counts = new Map<string, number>();
  for (const term of termText.split(' ')) {
    if (weights.has(term)) {
      counts.set(term, (counts.get(term) ?? 0) + 1);
    }
  }
  return sumScores(
    [...counts],
    ([term, count]) =>
      ((weights.get(term) ?? 0) * count) / (count + FREQUENCY_SATURATION),
  );
}

/** `topics` is in the question's order. Equal scores keep their input order. */
export function rankChunks(
  candidates: readonly Candidate[],
  topics: readonly TermStatistics[],
  hints: readonly TermStatistics[],
): RankedChunk[] {
  const terms = [
    ...topics.map(topic => ({ term: topic.term, weight: computeIdf(topic) })),
    ...hints.map(hint => ({
      term: hint.term,
      weight: HINT_FACTOR * computeIdf(hint),
    })),
  ];
  const weights = new Map(terms.map(({ term, weight }) => [term, weight]));
  const pairs = listPairs(topics);
  const coverageTerms = topics.map(topic => ({
    term: topic.term,
    weight: computeCoverageWeight(topic),
  }));
  const totalWeight = sumScores(coverageTerms, ({ weight }) => weight);
  const noteTexts = new Map<string, string>();
  for (const candidate of candidates) {
    const noteText = noteTexts.get(candidate.noteId) ?? '';
    noteTexts.set(candidate.noteId, noteText + getTermText(candidate));
  }

  return candidates
    .map(candidate => {
      const termText = getTermText(candidate);
      const noteText = noteTexts.get(candidate.noteId) ?? '';
      return {
        chunkKey: candidate.chunkKey,
        score:
          computeBm25(termText, weights) +
          PAIR_FACTOR * sumPresentWeights(termText, pairs) +
          NOTE_FACTOR * sumPresentWeights(noteText, terms),
        coverage:
          totalWeight > 0
            ? sumPresentWeights(termText, coverageTerms) / totalWeight
            : 0,
      };
    })
    .sort((first, second) => second.score - first.score);
}
