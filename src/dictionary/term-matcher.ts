/** Locates the ranges of a text that stand for dictionary terms. */
import { distance as getEditDistance } from 'fastest-levenshtein';
import { appendWord, EMPTY_PHRASE, type Phrase } from './phrase';
import { isCloseMatch } from './phrase-similarity';
import type { TermIndex, TermPattern } from './term-index';
import { classifyWords, hasUppercase, type Word } from './word-classifier';

export interface TermMatch {
  term: string;
  /** UTF-16 offsets into the text. `end` is exclusive. */
  start: number;
  end: number;
  /** Decides between overlapping matches. Longer and closer is higher. */
  score: number;
}

interface HeardPhrase extends Phrase {
  start: number;
  end: number;
}

const SPELLING_EDIT_PENALTY = 0.5;
/** Keeps "Rene" when the dictionary holds both "Rene" and "René". */
const VERBATIM_BONUS = 0.25;
const ADDRESS_PATTERN = /[@_]|:\/\/|\w\.(?:com|org|net)\b/;

function* listPhrases(
  words: readonly Word[],
  maxWordCount: number,
): Generator<HeardPhrase> {
  for (const [firstIndex, { start }] of words.entries()) {
    let phrase = EMPTY_PHRASE;
    for (const word of words.slice(firstIndex, firstIndex + maxWordCount)) {
      if (phrase !== EMPTY_PHRASE && !word.continuesPhrase) {
        break;
      }
      phrase = appendWord(phrase, word);
      yield { ...phrase, start, end: word.end };
    }
  }
}

/** The hint "Mark" means the name, so it leaves "mark the date" alone. */
function isHintMatch(heard: Phrase, hint: Phrase): boolean {
  const isNameHint = hint.words.every(word => hasUppercase(word.text));
  return (
    heard.spelling === hint.spelling &&
    (!isNameHint ||
      heard.words.length > 1 ||
      heard.words.some(word => word.couldBeName))
  );
}

function matchesPattern(
  heard: Phrase,
  { phrase, isHint }: TermPattern,
  language: string | null,
): boolean {
  return (
    (isHint && isHintMatch(heard, phrase)) ||
    isCloseMatch(heard, phrase, language)
  );
}

function findPhraseMatches(
  index: TermIndex,
  text: string,
  words: readonly Word[],
  language: string | null,
): TermMatch[] {
  const matches: TermMatch[] = [];
  for (const heard of listPhrases(words, index.maxWordCount)) {
    const { start, end } = heard;
    for (const pattern of index.findCandidates(heard)) {
      if (matchesPattern(heard, pattern, language)) {
        const { term, phrase } = pattern;
        const penalty =
          getEditDistance(heard.spelling, phrase.spelling) *
          SPELLING_EDIT_PENALTY;
        const bonus = text.slice(start, end) === term ? VERBATIM_BONUS : 0;
        matches.push({
          term,
          start,
          end,
          score: phrase.spelling.length - penalty + bonus,
        });
      }
    }
  }
  return matches;
}

function findLiteralMatches(
  index: TermIndex,
  text: string,
  words: readonly Word[],
): TermMatch[] {
  return words.flatMap((word, wordIndex) =>
    index.findLiterals(word).flatMap(({ term, phrase }) => {
      const start = word.start - (phrase.words[0]?.start ?? 0);
      const end = start + term.length;
      const isMatch =
        start >= 0 &&
        text.slice(start, end).toLowerCase() === term.toLowerCase() &&
        words[wordIndex + phrase.words.length - 1]?.term ===
          phrase.words.at(-1)?.term;
      return isMatch ? [{ term, start, end, score: term.length }] : [];
    }),
  );
}

/** Marks the characters of e-mail addresses, URLs and identifiers. */
function maskAddresses(text: string): Uint8Array {
  const mask = new Uint8Array(text.length);
  for (const run of text.matchAll(/[!-~]+/g)) {
    if (ADDRESS_PATTERN.test(run[0])) {
      mask.fill(1, run.index, run.index + run[0].length);
    }
  }
  return mask;
}

/** Returns disjoint matches in text order, correctly spelled ones included. */
export function findTermMatches(
  index: TermIndex,
  text: string,
  language: string | null,
): TermMatch[] {
  const words = classifyWords(text, language);
  const candidates = [
    ...findLiteralMatches(index, text, words),
    ...findPhraseMatches(index, text, words, language),
  ].sort((left, right) => right.score - left.score);

  const reservedMask = maskAddresses(text);
  const matches: TermMatch[] = [];
  for (const match of candidates) {
    if (!reservedMask.subarray(match.start, match.end).includes(1)) {
      reservedMask.fill(1, match.start, match.end);
      matches.push(match);
    }
  }
  return matches.sort((left, right) => left.start - right.start);
}
