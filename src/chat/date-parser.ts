/** Finds a date phrase in a question and resolves it in local time. */
import { extractTerms, tokenizeText } from '../text/normalizer';
import { DATE_RULES, type Calendar, type DateRange } from './date-rules';

export interface DatePhrase {
  range: DateRange;
  /** True when the phrase may be what a note says, not when it was made. */
  isAmbiguous: boolean;
  /** The question without the phrase. */
  remainder: string;
}

const COUNT_PLACEHOLDER = '0';
/** Folded, starting at 1. */
const COUNT_WORDS = [
  ['a', 'one', 'einem', 'einer'],
  ['two', 'zwei'],
  ['three', 'drei'],
  ['four', 'vier'],
  ['five', 'funf'],
  ['six', 'sechs'],
];

const PATTERNS = DATE_RULES.flatMap(rule =>
  rule.phrases
    .split(',')
    .map(phrase => ({ rule, terms: extractTerms(phrase) })),
);

/** Returns 0 when `term` is not a count. */
function parseCount(term = ''): number {
  return /^\d{1,3}$/.test(term)
    ? Number(term)
    : COUNT_WORDS.findIndex(words => words.includes(term)) + 1;
}

export function findDatePhrase(
  question: string,
  calendar: Calendar,
): DatePhrase | null {
  const tokens = tokenizeText(question);
  for (const { rule, terms } of PATTERNS) {
    const startIndex = tokens.findIndex((_, index) =>
      terms.every((expectedTerm, offset) => {
        const term = tokens[index + offset]?.term;
        return expectedTerm === COUNT_PLACEHOLDER
          ? parseCount(term) > 0
          : term === expectedTerm;
      }),
    );
    if (startIndex !== -1) {
      const match = tokens.slice(startIndex, startIndex + terms.length);
      const count = parseCount(match[terms.indexOf(COUNT_PLACEHOLDER)]?.term);
      return {
        range: rule.getRange(calendar, count),
        isAmbiguous: rule.isAmbiguous ?? false,
        remainder: `${question.slice(0, match[0]?.start)} ${question.slice(match.at(-1)?.end)}`,
      };
    }
  }
  return null;
}
