/** Consecutive words, compared without the breaks between them. */
import { joinSoundKeys, type SoundKeys } from './sound-key';
import { classifyWords, type Word } from './word-classifier';

export interface Phrase {
  words: readonly Word[];
  /** The folded letters and digits of all words. */
  spelling: string;
  soundKeys: SoundKeys;
}

export const EMPTY_PHRASE: Phrase = {
  words: [],
  spelling: '',
  soundKeys: ['', ''],
};

export function appendWord(phrase: Phrase, word: Word): Phrase {
  return {
    words: [...phrase.words, word],
    spelling: phrase.spelling + word.term,
    soundKeys: joinSoundKeys(phrase.soundKeys, word.soundKeys),
  };
}

export function parsePhrase(text: string): Phrase {
  return classifyWords(text, null).reduce(appendWord, EMPTY_PHRASE);
}
