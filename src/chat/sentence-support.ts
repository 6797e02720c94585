/** Measures by shared terms whether a source supports a sentence. */
import { extractContentTerms } from '../text/content-terms';
import type { Evidence } from './evidence';
import { extractCapitalizedTerms, getFramingTerms } from './question-words';

export interface Support {
  evidence: Evidence;
  /** From `MIN_SUPPORT` to 1. */
  share: number;
  /** The sentence's terms. Those that the question lacks occur twice. */
  weightedTerms: string[];
}

const MIN_SUPPORT = 0.6;
const DIGIT_PATTERN = /\p{Nd}/u;

function measureShare(terms: readonly string[], evidence: Evidence): number {
  const foundTerms = terms.filter(term => evidence.terms.has(term));
  return terms.length === 0 ? 1 : foundTerms.length / terms.length;
}

/**
 * A sentence repeats the question's terms whether or not it is true, so the
 * terms that it adds must pass on their own, and so must each name and number.
 */
export function findSupport(
  sentence: string,
  question: string,
  evidence: Evidence,
): Support | null {
  const { language } = evidence;
  const framingTerms = getFramingTerms(language);
  const sentenceTerms = [...new Set(extractContentTerms(sentence, language))];
  // "You said on Monday that" may use the recording date. "It is on Monday" may not.
  const isFramed = sentenceTerms.some(
    term => framingTerms.has(term) && !evidence.terms.has(term),
  );
  const terms = sentenceTerms.filter(term => {
    const isFrame =
      framingTerms.has(term) || (isFramed && evidence.dateTerms.has(term));
    return evidence.terms.has(term) || !isFrame;
  });
  const questionTerms = extractContentTerms(question, language);
  const newTerms = terms.filter(term => !questionTerms.includes(term));
  const names =
    language === 'de' ? [] : extractCapitalizedTerms(sentence, language);
  const requiredTerms = terms.filter(
    term => names.includes(term) || DIGIT_PATTERN.test(term),
  );

  const share = Math.min(
    measureShare(terms, evidence),
    measureShare(newTerms, evidence),
  );
  const isSupported =
    terms.length > 0 &&
    share >= MIN_SUPPORT &&
    measureShare(requiredTerms, evidence) === 1;
  return isSupported
    ? { evidence, share, weightedTerms: [...terms, ...newTerms] }
    : null;
}
