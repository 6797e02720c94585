/** Groups consecutive passages into chunks that fit a token budget. */
import {
  isCompleteSentence,
  joinSentences,
  splitSentences,
} from '../text/sentences';
import type { Passage } from './types';

export type TokenCounter = (texts: string[]) => Promise<number[]>;

interface MeasuredPassage {
  passage: Passage;
  tokenCount: number;
}

const SEPARATOR_TOKEN_COUNT = 1;

export function joinPassages(passages: readonly Passage[]): string {
  return joinSentences(passages.map(passage => passage.text));
}

export function sortByPosition<Item extends Passage>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((a, b) => a.segmentIndex - b.segmentIndex);
}

/** Keeps at most `maxCount` evenly spaced items, starting with the first. */
export function sampleEvenly<Item>(
  items: readonly Item[],
  maxCount: number,
): Item[] {
  const step = (items.length - 1) / Math.max(1, maxCount - 1);
  const indexes = new Set(
    Array.from({ length: maxCount }, (_, index) => Math.round(index * step)),
  );
  return items.filter((_, index) => indexes.has(index));
}

/** Cuts between sentences if possible, else words, else characters. */
function halveText(text: string): string[] {
  const sentences = splitSentences(text);
  const spacedParts = sentences.length > 1 ? sentences : text.split(/\s+/);
  const isSpaced = spacedParts.length > 1;
  const parts = isSpaced ? spacedParts : [...text];
  const middleIndex = Math.ceil(parts.length / 2);
  return [parts.slice(0, middleIndex), parts.slice(middleIndex)].map(half =>
    isSpaced ? joinSentences(half) : half.join(''),
  );
}

async function measurePassages(
  passages: readonly Passage[],
  maxTokenCount: number,
  countTokens: TokenCounter,
): Promise<MeasuredPassage[]> {
  const tokenCounts = await countTokens(passages.map(({ text }) => text));
  const measuredPassages: MeasuredPassage[] = [];
  for (const [index, passage] of passages.entries()) {
    const tokenCount = (tokenCounts[index] ?? 0) + SEPARATOR_TOKEN_COUNT;
    if (tokenCount <= maxTokenCount || [...passage.text].length <= 1) {
      measuredPassages.push({ passage, tokenCount });
    } else {
      const halves = halveText(passage.text).map(text => ({
        ...passage,
        text,
      }));
      measuredPassages.push(
        ...(await measurePassages(halves, maxTokenCount, countTokens)),
      );
    }
  }
  return measuredPassages;
}

/** Returns how many of `remaining` form the next chunk. */
function findChunkLength(
  remaining: readonly MeasuredPassage[],
  maxTokenCount: number,
): number {
  let totalTokenCount = 0;
  let lengthAtSentenceEnd = 0;
  for (const [index, { passage, tokenCount }] of remaining.entries()) {
    totalTokenCount += tokenCount;
    if (totalTokenCount > maxTokenCount && index > 0) {
      return lengthAtSentenceEnd > 0 ? lengthAtSentenceEnd : index;
    }
    if (
      totalTokenCount > maxTokenCount / 2 &&
      isCompleteSentence(passage.text)
    ) {
      lengthAtSentenceEnd = index + 1;
    }
  }
  return remaining.length;
}

/** Splits an oversized passage, and ends chunks on a sentence where it can. */
export async function chunkPassages(
  passages: readonly Passage[],
  maxTokenCount: number,
  countTokens: TokenCounter,
): Promise<Passage[][]> {
  const remaining = await measurePassages(passages, maxTokenCount, countTokens);
  const chunks: Passage[][] = [];
  while (remaining.length > 0) {
    const length = findChunkLength(remaining, maxTokenCount);
    chunks.push(remaining.splice(0, length).map(({ passage }) => passage));
  }
  return chunks;
}
