/**
 * The one definition of a word and of equal spelling. The full-text index
 * stores its output, so a change here needs a migration that reindexes.
 */

export interface Token {
  /** Folded by `foldText`. */
  term: string;
  /** UTF-16 offsets into the original text. `end` is exclusive. */
  start: number;
  end: number;
  /** True for one character of a script that is written without spaces. */
  isUnspaced: boolean;
}

// Thai, Lao, Myanmar, Khmer, kana and Han.
const UNSPACED_CHARACTER =
  '[\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3005-\\u3007\\u3040-\\u30FF' +
  '\\u3400-\\u9FFF\\uF900-\\uFAFF\\uFF66-\\uFF9D\\u{20000}-\\u{323AF}]';
const UNSPACED_PATTERN = new RegExp(UNSPACED_CHARACTER, 'u');
const TOKEN_PATTERN = new RegExp(
  '(?=[\\p{L}\\p{N}])' +
    `(?:(${UNSPACED_CHARACTER}[\\p{M}\\uFF9E\\uFF9F]*)` +
    `|(?:(?!${UNSPACED_CHARACTER})[\\p{L}\\p{N}\\p{M}])+)`,
  'gu',
);

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, tatweel,
// nukta and variation selectors. Indic vowel signs and kana voicing marks
// distinguish words, so they stay.
const OPTIONAL_MARKS =
  /[\u0300-\u036F]|[\u0591-\u05C7]|[\u064B-\u065F]|\u0640|\u0670|\u093C|[\uFE00-\uFE0F]/g;

/** Letter variants that Unicode decomposition does not unify. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '\u0629': '\u0647',
  '\u0649': '\u064A',
};
const FOLDED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_FOLDS).join('')}]`,
  'g',
);
const NON_ASCII = /[^ -~]/;

/** Removes differences of case, accent and character width. */
export function foldText(text: string): string {
  // Hermes normalizes through the platform, which is slow per word.
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(FOLDED_LETTERS, letter => LETTER_FOLDS[letter] ?? letter)
    .normalize('NFC');
}

/** Splits at everything except letters and digits, apostrophes included. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const term = foldText(match[0]);
    if (term !== '') {
      tokens.push({
        term,
        start: match.index,
        end: match.index + match[0].length,
        isUnspaced: match[1] !== undefined,
      });
    }
  }
  return tokens;
}

export function extractTerms(text: string): string[] {
  // Indexing calls this for every segment, and ASCII needs no Unicode classes.
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  }
  return tokenizeText(text).map(token => token.term);
}

export function hasUnspacedScript(text: string): boolean {
  return UNSPACED_PATTERN.test(text);
}
