/** Removes the hesitation sounds and stutters that need no judgment. */
import { joinSentences, splitSentences } from '../text/sentences';

/** By language, because "um" is a word in German and Portuguese. */
const FILLER_PATTERNS: Record<string, RegExp> = {
  en: /^(?:[Uu]h+m*|[Uu]m+|[Ee]rm?|[Hh]m+|Mm+)$/,
  de: /^(?:[ÄäÖö]h+m*|[Hh]m+)$/,
  es: /^(?:[Ee]h+m*|[Ee]m+)$/,
  fr: /^(?:[Ee]uh+|[Hh]um)$/,
  it: /^[Ee]hm+$/,
  nl: /^[EeUu]hm?$/,
  ru: /^[Ээ]+м*$/,
};

/** English words that are never doubled on purpose, unlike "had" or "very". */
const STUTTER_PATTERN =
  /\b(I|we|they|he|she|the|an?|and|but|or|of|if|to|with|my|our|your|this|what|it's|that's|I'm|I'll|we'll|we're)(?: \1(?![\w'’-]))+/gi;

function removeFillers(sentence: string, fillerPattern: RegExp): string {
  const words = sentence.split(/\s+/);
  const fillerFlags = words.map(word =>
    fillerPattern.test(word.replace(/[,.!?…]+$/, '')),
  );
  let text = words
    .map((word, index) => {
      // A filler between two commas takes both with it.
      const opensPause =
        fillerFlags[index + 1] && words[index + 1]?.endsWith(',');
      return opensPause ? word.replace(/(\D),$/, '$1') : word;
    })
    .filter((_, index) => !fillerFlags[index])
    .join(' ');
  if (text !== '' && fillerFlags.at(-1)) {
    const ending = sentence.match(/[.!?…]*$/)?.[0] ?? '';
    text = text.replace(/,$/, '') + ending;
  }
  if (fillerFlags[0]) {
    text = text.charAt(0).toUpperCase() + text.slice(1);
  }
  return text;
}

export function removeDisfluencies(text: string, language: string): string {
  const fillerPattern = FILLER_PATTERNS[language];
  if (!fillerPattern) {
    return text;
  }
  const fluentText = joinSentences(
    splitSentences(text)
      .map(sentence => removeFillers(sentence, fillerPattern))
      .filter(sentence => sentence !== ''),
  );
  return language === 'en'
    ? fluentText.replace(STUTTER_PATTERN, '$1')
    : fluentText;
}
