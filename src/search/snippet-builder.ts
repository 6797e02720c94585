import { tokenizeText, type Token } from '../text/normalizer';
import type { Snippet, TextRange } from './types';

/** Short enough that the first highlight is on a row's first line. */
const LEADING_LENGTH = 24;
const MAX_SNIPPET_LENGTH = 160;
const ELLIPSIS = '…';

function findPhraseRanges(
  tokens: readonly Token[],
  phrase: string,
): TextRange[] {
  const termCount = phrase.split(' ').length;
  return tokens.flatMap(({ start }, index) => {
    const lastToken = tokens[index + termCount - 1];
    const terms = tokens
      .slice(index, index + termCount)
      .map(({ term }) => term);
    return lastToken && terms.join(' ').startsWith(phrase)
      ? [{ start, end: lastToken.end }]
      : [];
  });
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const range of ranges.sort(
    (first, second) => first.start - second.start,
  )) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      merged.push(range);
    }
  }
  return merged;
}

/** Cuts `text` around the first match and highlights each matching word. */
export function buildSnippet(
  text: string,
  phrases: readonly string[],
): Snippet {
  const tokens = tokenizeText(text);
  const ranges = mergeRanges(
    phrases.flatMap(phrase => findPhraseRanges(tokens, phrase)),
  );
  function findTokenStart(minOffset: number): number {
    return tokens.find(token => token.start >= minOffset)?.start ?? text.length;
  }

  const minStart = (ranges[0]?.start ?? 0) - LEADING_LENGTH;
  const start = minStart > 0 ? findTokenStart(minStart) : 0;
  const end = findTokenStart(start + MAX_SNIPPET_LENGTH);
  const prefix = start > 0 ? ELLIPSIS : '';
  const shift = prefix.length - start;
  return {
    text: prefix + text.slice(start, end) + (end < text.length ? ELLIPSIS : ''),
    highlights: ranges
      .filter(range => range.start < end)
      .map(range => ({
        start: range.start + shift,
        end: Math.min(range.end, end) + shift,
      })),
  };
}
