/** Splits text into words and judges which of them could be names. */
import { eng } from 'stopword';
import { tokenizeText, type Token } from '../text/normalizer';
import { getCommonWords } from './common-words';
import { getSoundKeys, type SoundKeys } from './sound-key';

export interface Word extends Token {
  /** As written. */
  text: string;
  soundKeys: SoundKeys;
  /** Only a space, hyphen, apostrophe or bare dot follows the previous word. */
  continuesPhrase: boolean;
  /** Not common, or has a capital that a word list does not explain. */
  couldBeName: boolean;
  /** Presumed to be correctly transcribed. */
  isCommon: boolean;
  /** An article, preposition, possessive "s" or the like. */
  isFunctionWord: boolean;
}

const ENGLISH_STOP_WORDS = new Set(eng);
const MAX_PARTICLE_LENGTH = 2;
const PHRASE_GAP_PATTERN = /^(?: *|[-'’.・·])$/;
const SENTENCE_GAP_PATTERN = /[.!?…:¿¡"“„«—\n]/;
const NEGATION_PATTERN = /n['’]t$/i;
const APOSTROPHE_WORD_PATTERN = /^(?:o['’]\p{L}+|\p{L}+n['’]t)$/iu;

export function hasUppercase(text: string): boolean {
  return text !== text.toLowerCase();
}

/** Keeps "O'Brien" and "don't" whole, since neither part is a word. */
function tokenizeWords(text: string): Token[] {
  const tokens: Token[] = [];
  for (const token of tokenizeText(text)) {
    const previous = tokens.at(-1);
    if (
      previous &&
      APOSTROPHE_WORD_PATTERN.test(text.slice(previous.start, token.end))
    ) {
      previous.term += token.term;
      previous.end = token.end;
    } else {
      tokens.push(token);
    }
  }
  return tokens;
}

/** `language` is a Whisper code, or null when it is unknown. */
export function classifyWords(text: string, language: string | null): Word[] {
  const commonWords = getCommonWords(language);
  return tokenizeWords(text).map((token, index, tokens) => {
    const wordText = text.slice(token.start, token.end);
    const gap = text.slice(tokens[index - 1]?.end ?? 0, token.start);
    const isShort = token.term.length <= MAX_PARTICLE_LENGTH;
    const hasCapital = hasUppercase(wordText) && wordText.length > 1;
    const hasNameCapital =
      hasCapital && index > 0 && !SENTENCE_GAP_PATTERN.test(gap);
    // Without a word list, only the transcriber's capital marks a name.
    const isCommon = commonWords
      ? commonWords.has(token.term) ||
        (isShort && !hasCapital) ||
        NEGATION_PATTERN.test(wordText)
      : !hasNameCapital;
    return {
      ...token,
      text: wordText,
      soundKeys: getSoundKeys(token.term),
      continuesPhrase: index > 0 && PHRASE_GAP_PATTERN.test(gap),
      couldBeName: commonWords ? hasNameCapital || !isCommon : hasCapital,
      isCommon,
      isFunctionWord:
        isCommon &&
        !hasNameCapital &&
        (isShort || ENGLISH_STOP_WORDS.has(token.term)),
    };
  });
}
