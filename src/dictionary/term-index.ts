/** Finds the few dictionary entries that a heard phrase could match. */
import { parsePhrase, type Phrase } from './phrase';
import { getEndSounds, MAX_EXTRA_WORD_COUNT } from './phrase-similarity';
import type { TermContent } from './types';
import type { Word } from './word-classifier';

/** A term's own spelling, or one of its hints. */
export interface TermPattern {
  term: string;
  phrase: Phrase;
  isHint: boolean;
}

const HINT_SEPARATOR_PATTERN = /[,;，、،]/;
const SYMBOL_PATTERN = /[^\p{L}\p{N}\p{M} '’.・·-]|^[.'’-]|[.'’-]$|\. /u;

type PatternMap = Map<string, TermPattern[]>;

function addToMap(map: PatternMap, key: string, pattern: TermPattern): void {
  const patterns = map.get(key) ?? [];
  patterns.push(pattern);
  map.set(key, patterns);
}

export class TermIndex {
  /** A phrase with more words matches no pattern. */
  maxWordCount = 0;
  private readonly bySpelling: PatternMap = new Map();
  private readonly bySound: PatternMap = new Map();
  private readonly byEndSounds: PatternMap = new Map();
  private readonly literalsByFirstWord: PatternMap = new Map();

  constructor(terms: readonly TermContent[]) {
    for (const { term, soundsLike } of terms) {
      const pattern = { term, phrase: parsePhrase(term), isHint: false };
      if (SYMBOL_PATTERN.test(term)) {
        // The letters of "C++" alone would match every "C".
        addToMap(
          this.literalsByFirstWord,
          pattern.phrase.words[0]?.term ?? '',
          pattern,
        );
      } else {
        this.addPattern(pattern);
      }
      for (const hint of soundsLike?.split(HINT_SEPARATOR_PATTERN) ?? []) {
        this.addPattern({ term, phrase: parsePhrase(hint), isHint: true });
      }
    }
  }

  /** May list a pattern more than once. */
  findCandidates(heard: Phrase): TermPattern[] {
    const soundMatches = heard.words.every(word => word.isCommon)
      ? (this.bySound.get(heard.soundKeys[0]) ?? [])
      : [...new Set(heard.soundKeys)].flatMap(
          key => this.byEndSounds.get(getEndSounds(key)) ?? [],
        );
    return soundMatches.concat(this.bySpelling.get(heard.spelling) ?? []);
  }

  /** Returns the terms with symbols whose first word is `word`. */
  findLiterals(word: Word): TermPattern[] {
    return this.literalsByFirstWord.get(word.term) ?? [];
  }

  private addPattern(pattern: TermPattern): void {
    const { words, spelling, soundKeys } = pattern.phrase;
    addToMap(this.bySpelling, spelling, pattern);
    addToMap(this.bySound, soundKeys[0], pattern);
    for (const key of new Set(soundKeys)) {
      addToMap(this.byEndSounds, getEndSounds(key), pattern);
    }
    this.maxWordCount = Math.max(
      this.maxWordCount,
      words.length + MAX_EXTRA_WORD_COUNT,
    );
  }
}
