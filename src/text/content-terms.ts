/**
 * The terms of a text that carry its meaning, for ranking and grounding. The
 * retrieval index stores them, so a change here needs a migration that reindexes.
 */
import { tokenizeText, type Token } from './normalizer';
import { stemTerm } from './stemmer';
import { detectLanguage, getStopTerms } from './stop-words';

const HAN_PATTERN = /^[\u3400-\u9FFF\u{20000}-\u{323AF}]/u;
/** Japanese writes its particles and inflections in hiragana. */
const HIRAGANA_PATTERN = /^[\u3041-\u3096]/;

/** Returns the character if it has a meaning alone, and the bigram it starts. */
function listUnspacedTerms(
  token: Token,
  nextToken: Token | undefined,
  stopTerms: ReadonlySet<string>,
): string[] {
  function isContent({ term }: Token): boolean {
    return !stopTerms.has(term) && !HIRAGANA_PATTERN.test(term);
  }

  const terms: string[] = [];
  if (HAN_PATTERN.test(token.term) && isContent(token)) {
    terms.push(token.term);
  }
  if (
    nextToken?.isUnspaced &&
    nextToken.start === token.end &&
    isContent(token) &&
    isContent(nextToken)
  ) {
    terms.push(token.term + nextToken.term);
  }
  return terms;
}

/**
 * Returns stems in text order, with repeats and without stop words.
 * `language` is a Whisper code, or null to detect it from `text`.
 */
export function extractContentTerms(
  text: string,
  language: string | null,
): string[] {
  const tokens = tokenizeText(text);
  const stopTerms = getStopTerms(
    language ?? detectLanguage(tokens.map(token => token.term)),
  );
  const terms: string[] = [];
  tokens.forEach((token, index) => {
    if (token.isUnspaced) {
      terms.push(...listUnspacedTerms(token, tokens[index + 1], stopTerms));
    } else if (!stopTerms.has(token.term)) {
      terms.push(stemTerm(token.term));
    }
  });
  return terms;
}
