/** Groups consecutive segments into the passages that retrieval ranks. */
import type { Segment } from '../notes/types';
import { joinSentences, splitSentences } from '../text/sentences';
import { countWords, truncateWords } from '../text/word-count';

export const MAX_CHUNK_WORD_COUNT = 150;

export interface ChunkContent {
  segmentStartIndex: number;
  segmentEndIndex: number;
  language: string | null;
  text: string;
}

interface TextPart {
  text: string;
  wordCount: number;
}

/** Splits between sentences, and inside a sentence only if it is too long. */
function splitToChunkSize(text: string): TextPart[] {
  const wordCount = countWords(text);
  if (wordCount <= MAX_CHUNK_WORD_COUNT) {
    return wordCount === 0 ? [] : [{ text: text.trim(), wordCount }];
  }
  const sentences = splitSentences(text);
  if (sentences.length > 1) {
    return sentences.flatMap(splitToChunkSize);
  }
  const head = truncateWords(text, Math.ceil(wordCount / 2));
  return [head, text.slice(head.length)].flatMap(splitToChunkSize);
}

/**
 * A segment that needs several chunks shares them with no other segment, so
 * any chunk's segment range can be rebuilt without changing its neighbors.
 */
export function buildChunks(
  segments: readonly Pick<Segment, 'index' | 'text' | 'language'>[],
): ChunkContent[] {
  const chunks: ChunkContent[] = [];
  let freeWordCount = 0;
  for (const { index, text, language } of segments) {
    const parts = splitToChunkSize(text);
    const isOversized = parts.length > 1;
    if (isOversized || language !== chunks.at(-1)?.language) {
      freeWordCount = 0;
    }
    for (const part of parts) {
      const chunk = chunks.at(-1);
      if (chunk && part.wordCount <= freeWordCount) {
        chunk.segmentEndIndex = index;
        chunk.text = joinSentences([chunk.text, part.text]);
        freeWordCount -= part.wordCount;
      } else {
        chunks.push({
          segmentStartIndex: index,
          segmentEndIndex: index,
          language,
          text: part.text,
        });
        freeWordCount = MAX_CHUNK_WORD_COUNT - part.wordCount;
      }
    }
    if (isOversized) {
      freeWordCount = 0;
    }
  }
  return chunks;
}
