/** Finds the passage that a generated statement came from. */
import { extractContentTerms } from '../text/content-terms';
import { findMaximum, sumScores } from '../text/scoring';
import { joinPassages } from './passage-chunks';
import type { Passage } from './types';
import { extractFacts, Vocabulary } from './vocabulary';

export interface Evidence {
  passage: Passage;
  /** The passage with the one before and the one after it. */
  nearbyText: string;
}

/** Speech spreads one statement over several short passages. */
const WINDOW_RADIUS = 4;
/** The factor on a term's weight for each passage of distance. */
const DISTANCE_DECAY = 0.5;
const MIN_COVERAGE = 0.5;
const MIN_MATCH_COUNT = 2;

export class EvidenceIndex {
  private readonly indexesByTerm = new Map<string, number[]>();
  private readonly vocabulary: Vocabulary;

  constructor(
    private readonly passages: readonly Passage[],
    private readonly language: string,
  ) {
    this.vocabulary = new Vocabulary(joinPassages(passages), language);
    passages.forEach((passage, index) => {
      for (const term of new Set(extractContentTerms(passage.text, language))) {
        const indexes = this.indexesByTerm.get(term) ?? [];
        indexes.push(index);
        this.indexesByTerm.set(term, indexes);
      }
    });
  }

  /** Returns null when the passages do not support `statement`. */
  findEvidence(statement: string): Evidence | null {
    const terms = [...new Set(extractContentTerms(statement, this.language))];
    const termScores = terms.map(term => this.scorePassages(term));
    const best = findMaximum([...this.passages.entries()], ([index]) =>
      sumScores(termScores, scores => scores.get(index) ?? 0),
    );
    if (!best || terms.length === 0) {
      return null;
    }
    const [index, passage] = best;
    const matchCount = termScores.filter(scores => scores.has(index)).length;
    const isSupported =
      matchCount >= Math.min(MIN_MATCH_COUNT, terms.length) &&
      matchCount >= MIN_COVERAGE * terms.length &&
      this.hasAllFacts(statement, index);
    return isSupported
      ? { passage, nearbyText: this.getWindowText(index, 1) }
      : null;
  }

  /** Scores each passage index near `term` by distance and the term's rarity. */
  private scorePassages(term: string): Map<number, number> {
    const indexes = this.indexesByTerm.get(term) ?? [];
    const weight = Math.log(1 + this.passages.length / indexes.length);
    const scores = new Map<number, number>();
    // Descending, so that the nearest occurrence sets the score last.
    for (let distance = WINDOW_RADIUS; distance >= 0; distance -= 1) {
      const score = weight * DISTANCE_DECAY ** distance;
      for (const index of indexes) {
        scores.set(index - distance, score).set(index + distance, score);
      }
    }
    return scores;
  }

  /** A name may be introduced long before; a number belongs to its sentence. */
  private hasAllFacts(statement: string, centerIndex: number): boolean {
    const windowVocabulary = new Vocabulary(
      this.getWindowText(centerIndex, WINDOW_RADIUS),
      this.language,
    );
    return extractFacts(statement, this.language).every(fact =>
      typeof fact === 'number'
        ? windowVocabulary.hasFact(fact)
        : this.vocabulary.hasFact(fact),
    );
  }

  private getWindowText(centerIndex: number, radius: number): string {
    const startIndex = Math.max(0, centerIndex - radius);
    return joinPassages(
      this.passages.slice(startIndex, centerIndex + radius + 1),
    );
  }
}
