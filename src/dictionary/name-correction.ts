/** Recognizes a transcript edit that respells a name, and repeats it. */
import type { SegmentEdit } from '../notes/transcript-store';
import type { Segment } from '../notes/types';
import { ENGLISH_CALENDAR_WORDS } from './common-words';
import { createTermCorrector } from './term-corrector';
import { MAX_SOUNDS_LIKE_LENGTH, MAX_TERM_LENGTH } from './term-input';
import { classifyWords, hasUppercase, type Word } from './word-classifier';

export interface NameCorrection {
  /** The words that the transcriber wrote. Suits the term's `soundsLike`. */
  heardText: string;
  /** The user's spelling. */
  term: string;
}

const MAX_NAME_WORD_COUNT = 4;
/** One character also occurs inside unrelated words of unspaced scripts. */
const MIN_NAME_LENGTH = 2;
const TRAILING_SYMBOLS_PATTERN = /^[+#]*/;

function countEqualWords(
  left: readonly Word[],
  right: readonly Word[],
): number {
  const index = left.findIndex(
    (word, offset) => word.text !== right[offset]?.text,
  );
  return index === -1 ? left.length : index;
}

function findChangedWords(
  before: Word[],
  after: Word[],
): [removed: Word[], added: Word[]] {
  const prefixCount = countEqualWords(before, after);
  const suffixCount = countEqualWords(
    before.slice(prefixCount).reverse(),
    after.slice(prefixCount).reverse(),
  );
  return [
    before.slice(prefixCount, before.length - suffixCount),
    after.slice(prefixCount, after.length - suffixCount),
  ];
}

/** Returns null unless `words` form one phrase of a name's size. */
function extractPhraseText(
  text: string,
  words: readonly Word[],
  maxLength: number,
): string | null {
  const end = words.at(-1)?.end ?? 0;
  const symbols = TRAILING_SYMBOLS_PATTERN.exec(text.slice(end))?.[0] ?? '';
  const phraseText = text.slice(words[0]?.start, end) + symbols;
  const isPhrase =
    words.length > 0 &&
    words.length <= MAX_NAME_WORD_COUNT &&
    words.slice(1).every(word => word.continuesPhrase);
  return isPhrase &&
    phraseText.length >= MIN_NAME_LENGTH &&
    phraseText.length <= maxLength
    ? phraseText
    : null;
}

function isNameWord(word: Word, language: string): boolean {
  const isCaseless = /^\p{Lo}/u.test(word.text);
  // German capitalizes every noun.
  const couldBeName = language === 'de' ? !word.isCommon : word.couldBeName;
  return (
    isCaseless ||
    (couldBeName &&
      hasUppercase(word.text) &&
      !ENGLISH_CALENDAR_WORDS.has(word.term))
  );
}

/** Returns null for any edit other than the replacement of one name. */
export function detectNameCorrection(
  textBefore: string,
  textAfter: string,
  segmentLanguage: string | null = null,
): NameCorrection | null {
  const language = segmentLanguage ?? 'en';
  const [removedWords, addedWords] = findChangedWords(
    classifyWords(textBefore, language),
    classifyWords(textAfter, language),
  );
  const heardText = extractPhraseText(
    textBefore,
    removedWords,
    MAX_SOUNDS_LIKE_LENGTH,
  );
  const term = extractPhraseText(textAfter, addedWords, MAX_TERM_LENGTH);
  if (heardText === null || term === null) {
    return null;
  }
  const isName =
    /[+#]$/.test(term) || addedWords.some(word => isNameWord(word, language));
  // Repeating "and" to "Anne", or "will" to "Will", would damage the note.
  const isUnsafeToRepeat =
    removedWords.every(word => word.isFunctionWord && !word.isUnspaced) ||
    (heardText.toLowerCase() === term.toLowerCase() &&
      removedWords.length === 1 &&
      removedWords.every(word => word.isCommon));
  return isName && !isUnsafeToRepeat ? { heardText, term } : null;
}

/** Returns an edit for each segment that still contains the misheard name. */
export function buildCorrectionEdits(
  segments: readonly Pick<Segment, 'index' | 'text' | 'language'>[],
  { heardText, term }: NameCorrection,
): SegmentEdit[] {
  const correctTerms = createTermCorrector([{ term, soundsLike: heardText }]);
  return segments.flatMap(segment => {
    const text = correctTerms(segment.text, segment.language);
    return text === segment.text ? [] : [{ index: segment.index, text }];
  });
}
