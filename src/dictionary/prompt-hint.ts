/** Turns the dictionary into the text that conditions Whisper's decoder. */
import type { DictionaryTerm } from './types';

/** Whisper keeps half of its 448-token context, less one marker, for a prompt. */
export const MAX_PROMPT_TOKEN_COUNT = 223;

/** A term takes at least one token, and so does the punctuation after it. */
const MAX_CANDIDATE_COUNT = Math.floor(MAX_PROMPT_TOKEN_COUNT / 2);

/** Lists the newest terms that fit the budget. Returns '' for no terms. */
export async function buildPromptHint(
  terms: readonly Pick<DictionaryTerm, 'term' | 'createdAt'>[],
  countTokens: (texts: string[]) => Promise<number[]>,
): Promise<string> {
  if (terms.length === 0) {
    return '';
  }
  const candidates = terms
    .map(({ term, createdAt }) => ({ term, createdMs: Date.parse(createdAt) }))
    .sort((left, right) => right.createdMs - left.createdMs)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ term }) => term);
  // The tokenizer splits before a space, so these counts add up exactly.
  const tokenCounts = await countTokens(candidates.map(term => ` ${term},`));

  const includedTerms: string[] = [];
  let remainingTokenCount = MAX_PROMPT_TOKEN_COUNT;
  candidates.forEach((term, index) => {
    const tokenCount = tokenCounts[index] ?? Infinity;
    if (tokenCount <= remainingTokenCount) {
      includedTerms.push(term);
      remainingTokenCount -= tokenCount;
    }
  });
  // Whisper truncates a prompt from its start, so the newest term goes last.
  return includedTerms.length > 0
    ? `${includedTerms.reverse().join(', ')}.`
    : '';
}
