/**
 * Light stemming: remove common affixes, then truncate. The rules depend on
 * the script and not on the language, so a word has the same stem in a short
 * question, whose language is uncertain, as in a transcript.
 */

interface StemmingRule {
  script: RegExp;
  /** Each is removed once, in order, if `minLength` characters remain. */
  affixes: RegExp[];
  minLength: number;
  maxLength: number;
}

// The patterns apply to folded terms.
const STEMMING_RULES: StemmingRule[] = [
  {
    script: /^[a-z]+$/,
    affixes: [
      /(?<!s)s$/,
      /(?:ing|ly|ung(?:en)?)$/,
      /e(?:[dmnr]|rn)$/,
      /e[nr]$/,
      /[aeiouy]$/,
      /[aeiouy]$/,
      /(?<!s)s$/,
      // The second letter of a final pair, as in "planned".
      /(?<=([a-z]))\1$/,
    ],
    minLength: 3,
    maxLength: 6,
  },
  {
    script: /^[\u0400-\u04FF]+$/,
    affixes: [
      /с[яь]$/,
      /(?:[аяиы]м?[их]|[ое](?:го|му|в|м)|[аяиы]м|ть|[еиюуя]т|л[аои])$/,
      /[аеиоуыэюяьіє]+$/,
    ],
    minLength: 3,
    maxLength: 6,
  },
  {
    script: /^[α-ω]+$/,
    affixes: [/[αεηιουω]+[σν]?$/],
    minLength: 3,
    maxLength: 6,
  },
  {
    // Arabic: attached particles and pronouns, plurals and verb prefixes.
    script: /^[\u0621-\u064A\u0671-\u06D3]+$/,
    affixes: [
      /^و/,
      /^(?:[بكف]?ال|لل|[بل])/,
      /(?:ها|هم|ان|ات|ون|ين|وا|ه)$/,
      /[تيا]$/,
      /^[يت]/,
    ],
    minLength: 3,
    maxLength: 5,
  },
  {
    // Hebrew: attached prepositions and articles, and plural endings.
    script: /^[\u05D0-\u05EA]+$/,
    affixes: [/^ו/, /^[בלש]/, /^ה/, /(?:ים|ות|ה|ת)$/],
    minLength: 3,
    maxLength: 6,
  },
  {
    // Devanagari and Tamil: inflection changes the final vowel signs.
    script: /^[\u0904-\u0939\u0B85-\u0BB9]/,
    affixes: [/\p{M}+$/u],
    minLength: 2,
    maxLength: 5,
  },
  {
    // Hangul: particles attach to stems that mostly have two syllables.
    script: /^[\uAC00-\uD7A3]+$/,
    affixes: [/[은는이가을를에]$/],
    minLength: 1,
    maxLength: 2,
  },
];

/** `term` must be folded. A term that contains a digit is left as it is. */
export function stemTerm(term: string): string {
  const rule = STEMMING_RULES.find(({ script }) => script.test(term));
  if (!rule) {
    return term;
  }
  let stem = term;
  for (const affix of rule.affixes) {
    const remainder = stem.replace(affix, '');
    if (remainder.length >= rule.minLength) {
      stem = remainder;
    }
  }
  return stem.slice(0, rule.maxLength);
}
