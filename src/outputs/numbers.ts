/** Reads the numbers in a text by value, so "twenty five" equals "25". */
import { extractTerms, tokenizeText } from '../text/normalizer';

export interface NumberMention {
  value: number;
  /** True for a word that is often not a number, such as "one" or "second". */
  isAmbiguous: boolean;
}

interface NumberPart extends NumberMention {
  isSpelled: boolean;
}

const WORD_VALUES = [
  ...Array.from({ length: 20 }, (_, index) => index + 1),
  ...[30, 40, 50, 60, 70, 80, 90, 100, 1e3, 1e6, 1e9],
];

/** In the order of WORD_VALUES. A slash separates forms of the same number. */
const CARDINAL_WORDS: Record<string, string> = {
  en: `one two three four five six seven eight nine ten eleven twelve thirteen
    fourteen fifteen sixteen seventeen eighteen nineteen twenty thirty forty
    fifty sixty seventy eighty ninety hundred thousand million billion`,
  de: `eins/ein/eine zwei drei vier fünf sechs sieben acht neun zehn elf zwölf
    dreizehn vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn zwanzig
    dreißig vierzig fünfzig sechzig siebzig achtzig neunzig hundert tausend
    million/millionen milliarde/milliarden`,
  es: 'uno/una dos tres cuatro cinco seis siete ocho nueve diez once doce',
  fr: 'un/une deux trois quatre cinq six sept huit neuf dix onze douze',
  it: 'uno/una due tre quattro cinque sei sette otto nove dieci undici dodici',
  pt: 'um/uma dois/duas três quatro cinco seis sete oito nove dez onze doze',
  ru: 'один/одна два/две три четыре пять шесть семь восемь девять десять',
  zh: '一 二/两 三 四 五 六 七 八 九 十',
};
const ENGLISH_ORDINAL_WORDS = `first second third fourth fifth sixth seventh
  eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth
  seventeenth eighteenth nineteenth twentieth thirtieth`;

const THOUSANDS_SEPARATOR = /(\d)[.,'\u00A0\u202F](?=\d{3}(?!\d))/g;
const ZERO_FRACTION = /(\d)[.,:]00(?!\d)/g;
const MIN_SCALE = 100;

function buildValueMap(words: string): Map<string, number | undefined> {
  return new Map(
    words
      .split(/\s+/)
      .flatMap((forms, index) =>
        extractTerms(forms).map(term => [term, WORD_VALUES[index]] as const),
      ),
  );
}

const CARDINAL_VALUES = new Map(
  Object.entries(CARDINAL_WORDS).map(([language, words]) => [
    language,
    buildValueMap(words),
  ]),
);
const ORDINAL_VALUES = buildValueMap(ENGLISH_ORDINAL_WORDS);

function parseTerm(term: string, language: string): NumberPart[] {
  const cardinal = CARDINAL_VALUES.get(language)?.get(term);
  const value = cardinal ?? ORDINAL_VALUES.get(term);
  if (value !== undefined) {
    // Chinese numerals are also parts of ordinary words.
    const isAmbiguous = !cardinal || value === 1 || language === 'zh';
    return [{ value, isAmbiguous, isSpelled: true }];
  }
  return (term.match(/\d+/g) ?? []).map(digits => ({
    value: Number(digits),
    isAmbiguous: false,
    isSpelled: false,
  }));
}

function continuesNumber(previous: NumberPart, part: NumberPart): boolean {
  if (!part.isSpelled) {
    return false;
  }
  if (part.value >= MIN_SCALE) {
    return part.value > previous.value;
  }
  return (
    previous.isSpelled &&
    (previous.value >= MIN_SCALE || (previous.value >= 20 && part.value < 10))
  );
}

function combineParts(parts: readonly NumberPart[]): NumberMention {
  let total = 0;
  let group = 0;
  for (const { value, isSpelled } of parts) {
    if (!isSpelled || value < MIN_SCALE) {
      group += value;
    } else if (value === MIN_SCALE) {
      group = (group || 1) * value;
    } else {
      total += (group || 1) * value;
      group = 0;
    }
  }
  return {
    value: total + group,
    isAmbiguous: parts.every(part => part.isAmbiguous),
  };
}

/** A decimal or a time gives two numbers, as it does when spoken. */
export function extractNumbers(
  text: string,
  language: string,
): NumberMention[] {
  const plainText = text
    .replace(THOUSANDS_SEPARATOR, '$1')
    .replace(ZERO_FRACTION, '$1')
    .replace(/\b(hundred|thousand) and\b/gi, '$1');
  const numbers: NumberPart[][] = [];
  let previousEnd = 0;
  for (const token of tokenizeText(plainText)) {
    for (const part of parseTerm(token.term, language)) {
      const parts = numbers.at(-1) ?? [];
      const previous = parts.at(-1);
      const isAdjacent = /^[ -]$/.test(
        plainText.slice(previousEnd, token.start),
      );
      if (previous && isAdjacent && continuesNumber(previous, part)) {
        parts.push(part);
      } else {
        numbers.push([part]);
      }
      previousEnd = token.end;
    }
  }
  return numbers.map(combineParts);
}
