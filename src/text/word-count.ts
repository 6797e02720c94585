/** Word limits that also hold for scripts written without spaces. */
import { hasUnspacedScript, tokenizeText } from './normalizer';

/** Slightly under the mean Chinese word length, so limits err on the low side. */
const UNSPACED_CHARACTERS_PER_WORD = 1.5;

interface WordBoundary {
  end: number;
  wordCount: number;
}

function listWordBoundaries(text: string): WordBoundary[] {
  const boundaries: WordBoundary[] = [];
  let spacedCount = 0;
  let unspacedCount = 0;
  function addBoundary(end: number): void {
    const unspacedWordCount = unspacedCount / UNSPACED_CHARACTERS_PER_WORD;
    boundaries.push({
      end,
      wordCount: spacedCount + Math.ceil(unspacedWordCount),
    });
  }

  for (const run of text.matchAll(/\S+/g)) {
    const tokens = tokenizeText(run[0]);
    if (!tokens.some(token => token.isUnspaced)) {
      spacedCount += 1;
      addBoundary(run.index + run[0].length);
      continue;
    }
    for (const token of tokens) {
      if (token.isUnspaced) {
        unspacedCount += 1;
      } else {
        spacedCount += 1;
      }
      addBoundary(run.index + token.end);
    }
  }
  return boundaries;
}

export function countWords(text: string): number {
  // Indexing counts every segment, and most need no tokenizing.
  if (!hasUnspacedScript(text)) {
    return text.match(/\S+/g)?.length ?? 0;
  }
  return listWordBoundaries(text).at(-1)?.wordCount ?? 0;
}

/** Returns the longest prefix of `text` with at most `maxWordCount` words. */
export function truncateWords(text: string, maxWordCount: number): string {
  const boundaries = listWordBoundaries(text);
  const excessIndex = boundaries.findIndex(
    boundary => boundary.wordCount > maxWordCount,
  );
  return excessIndex === -1
    ? text
    : text.slice(0, boundaries[excessIndex - 1]?.end ?? 0);
}
