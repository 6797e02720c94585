/** Decides whether a heard phrase is a misspelling of a dictionary phrase. */
import { distance as getEditDistance } from 'fastest-levenshtein';
import { getCommonWords } from './common-words';
import type { Phrase } from './phrase';
import { getConsonantKey, type SoundKeys } from './sound-key';

/** The word breaks that a transcriber may add to a term. */
export const MAX_EXTRA_WORD_COUNT = 2;

const MIN_FUZZY_LENGTH = 4;
const MAX_SPELLING_EDIT_RATIO = 0.5;
/** For a single word that also sounds different. */
const STRICT_SPELLING_EDIT_RATIO = 0.45;
const SOUNDS_WITHOUT_EDIT = 3;
const SOUNDS_PER_EDIT = 3;
const CONSONANTS_PER_EDIT = 6;

// Below these lengths, a run of common words matches a term by coincidence.
const MIN_COMMON_SPELLING_LENGTH = 7;
const MIN_COMMON_SOUND_LENGTH = 8;

const ACRONYM_PATTERN = /^\p{Lu}+$/u;

/** Close keys share both end sounds: "Mario" is not a misheard "Maria". */
export function getEndSounds(soundKey: string): string {
  return soundKey.slice(0, 1) + soundKey.slice(-1);
}

function areKeysClose(left: string, right: string): boolean {
  if (left === right) {
    return true;
  }
  const soundCount = Math.max(left.length, right.length);
  const maxEditCount = (soundCount - SOUNDS_WITHOUT_EDIT) / SOUNDS_PER_EDIT;
  if (
    Math.abs(left.length - right.length) > maxEditCount ||
    getEndSounds(left) !== getEndSounds(right) ||
    getEditDistance(left, right) > maxEditCount
  ) {
    return false;
  }
  const consonants = getConsonantKey(right);
  return (
    getEditDistance(getConsonantKey(left), consonants) <=
    consonants.length / CONSONANTS_PER_EDIT
  );
}

function areSoundsClose(heard: SoundKeys, target: SoundKeys): boolean {
  return heard.some(heardKey =>
    target.some(targetKey => areKeysClose(heardKey, targetKey)),
  );
}

function hasCloseSound(heard: Phrase, target: Phrase): boolean {
  if (!areSoundsClose(heard.soundKeys, target.soundKeys)) {
    return false;
  }
  // A shared surname must not make "Tom Anderson" close to "Tim Anderson".
  return (
    heard.soundKeys[0] === target.soundKeys[0] ||
    heard.words.length !== target.words.length ||
    heard.words.every((word, index) =>
      areSoundsClose(
        word.soundKeys,
        target.words[index]?.soundKeys ?? ['', ''],
      ),
    )
  );
}

function hasCloseSpelling(heard: Phrase, target: Phrase): boolean {
  const length = Math.max(heard.spelling.length, target.spelling.length);
  const isHomophone = heard.soundKeys.some(key =>
    target.soundKeys.includes(key),
  );
  const maxEditRatio =
    isHomophone || heard.words.length > 1
      ? MAX_SPELLING_EDIT_RATIO
      : STRICT_SPELLING_EDIT_RATIO;
  return (
    length >= MIN_FUZZY_LENGTH &&
    heard.spelling.replace(/\D/g, '') === target.spelling.replace(/\D/g, '') &&
    getEditDistance(heard.spelling, target.spelling) <= length * maxEditRatio
  );
}

/** "Simone" beside "Simon", or the Czech dative "Marii" beside "Marie". */
function isInflectedForm(
  heard: Phrase,
  target: Phrase,
  language: string | null,
): boolean {
  if (
    heard.spelling.startsWith(target.spelling) ||
    target.spelling.startsWith(heard.spelling)
  ) {
    return heard.soundKeys[0] !== target.soundKeys[0];
  }
  return (
    language !== 'en' &&
    heard.spelling.slice(0, -1) === target.spelling.slice(0, -1)
  );
}

/** "Paul a" in "give Paul a call" is not "Paula". */
function absorbsFunctionWord(heard: Phrase, target: Phrase): boolean {
  return [0, -1].some(index => {
    const word = heard.words.at(index);
    return word?.isFunctionWord && word.term !== target.words.at(index)?.term;
  });
}

/** Common words stay, unless several of them spell or sound out a long term. */
function isSplitTerm(
  heard: Phrase,
  target: Phrase,
  language: string | null,
): boolean {
  if (
    heard.words.filter(word => !word.isFunctionWord).length < 2 ||
    getCommonWords(language)?.has(target.spelling)
  ) {
    return false;
  }
  const [soundKey] = heard.soundKeys;
  return heard.spelling === target.spelling
    ? heard.spelling.length >= MIN_COMMON_SPELLING_LENGTH
    : soundKey === target.soundKeys[0] &&
        soundKey.length >= MIN_COMMON_SOUND_LENGTH;
}

export function isCloseMatch(
  heard: Phrase,
  target: Phrase,
  language: string | null,
): boolean {
  if (
    heard.words.every(word => word.isCommon) &&
    !isSplitTerm(heard, target, language)
  ) {
    return false;
  }
  if (
    heard.words.length > target.words.length + MAX_EXTRA_WORD_COUNT ||
    absorbsFunctionWord(heard, target)
  ) {
    return false;
  }
  return (
    heard.spelling === target.spelling ||
    (hasCloseSound(heard, target) &&
      hasCloseSpelling(heard, target) &&
      !isInflectedForm(heard, target, language) &&
      !heard.words.every(word => ACRONYM_PATTERN.test(word.text)))
  );
}
