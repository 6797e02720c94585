/** Answers whether a text contains the words, names and numbers of another. */
import { extractContentTerms } from '../text/content-terms';
import { extractTerms } from '../text/normalizer';
import { stemTerm } from '../text/stemmer';
import { extractNames } from './names';
import { extractNumbers } from './numbers';

/** A folded word of a name, or the value of a number. */
export type Fact = string | number;

const UNINFLECTED_NAME_LANGUAGES = ['en', 'es', 'fr', 'it', 'nl', 'pt'];

export function extractValues(text: string, language: string): number[] {
  return extractNumbers(text, language)
    .filter(mention => !mention.isAmbiguous)
    .map(mention => mention.value);
}

export function extractFacts(text: string, language: string): Fact[] {
  return [
    ...new Set([
      ...extractNames(text, language),
      ...extractValues(text, language),
    ]),
  ];
}

export class Vocabulary {
  private readonly contentTerms: ReadonlySet<string>;
  private readonly nameKeys: ReadonlySet<string>;
  private readonly values: ReadonlySet<number>;

  constructor(
    text: string,
    private readonly language: string,
  ) {
    this.contentTerms = new Set(extractContentTerms(text, language));
    this.nameKeys = new Set(
      extractTerms(text).map(term => this.getNameKey(term)),
    );
    this.values = new Set(
      extractNumbers(text, language).map(mention => mention.value),
    );
  }

  hasFact(fact: Fact): boolean {
    return typeof fact === 'number'
      ? this.values.has(fact)
      : this.nameKeys.has(this.getNameKey(fact));
  }

  hasAllFacts(text: string): boolean {
    return extractFacts(text, this.language).every(fact => this.hasFact(fact));
  }

  /** The fraction of the content terms of `text` found here, or 1 for none. */
  measureCoverage(text: string): number {
    const terms = [...new Set(extractContentTerms(text, this.language))];
    const foundTerms = terms.filter(term => this.contentTerms.has(term));
    return terms.length === 0 ? 1 : foundTerms.length / terms.length;
  }

  /** False for a text without content terms, such as "Okay!". */
  sharesContent(text: string, minCoverage: number): boolean {
    return (
      extractContentTerms(text, this.language).length > 0 &&
      this.measureCoverage(text) >= minCoverage
    );
  }

  /** Stemming merges "Anna" with "Anne", so it is kept for inflected languages. */
  private getNameKey(term: string): string {
    return UNINFLECTED_NAME_LANGUAGES.includes(this.language)
      ? term.replace(/s$/, '')
      : stemTerm(term);
  }
}
