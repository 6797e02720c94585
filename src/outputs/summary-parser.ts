/** Reduces a response to whole, supported sentences within a word limit. */
import { extractTerms, tokenizeText } from '../text/normalizer';
import { sumScores } from '../text/scoring';
import {
  isCompleteSentence,
  joinSentences,
  splitSentences,
} from '../text/sentences';
import { countWords } from '../text/word-count';
import { parseParagraphs, type ModelResponse } from './response-parser';
import { Vocabulary } from './vocabulary';

export interface SummarySource {
  sourceText: string;
  language: string;
  maxWordCount: number;
}

interface Sentence {
  text: string;
  paragraphIndex: number;
}

/** Low, because a summary paraphrases. It rejects asides and other languages. */
const MIN_COVERAGE = 0.3;
/** Thai ends a sentence with a space and has no full stop. */
const THAI = 'th';

function endSentence(text: string, language: string): string {
  if (isCompleteSentence(text) || language === THAI) {
    return text;
  }
  const fullStop = tokenizeText(text).at(-1)?.isUnspaced ? '。' : '.';
  return text.replace(/[,;，、]$/, '') + fullStop;
}

function listSentences(response: ModelResponse, language: string): Sentence[] {
  const sentences = parseParagraphs(response.text).flatMap(
    (paragraph, paragraphIndex) => {
      const texts =
        language === THAI ? paragraph.split(' ') : splitSentences(paragraph);
      return texts.map(text => ({ text, paragraphIndex }));
    },
  );
  if (
    response.finishReason === 'length' &&
    !isCompleteSentence(response.text)
  ) {
    sentences.pop();
  }
  const keys = sentences.map(({ text }) => extractTerms(text).join(' '));
  return sentences
    .filter((_, index) => keys.indexOf(keys[index] ?? '') === index)
    .map(({ text, paragraphIndex }) => ({
      text: endSentence(text, language),
      paragraphIndex,
    }));
}

/** Cuts before the last sentence, which tends to hold the outcome. */
function limitWords(
  sentences: readonly Sentence[],
  maxWordCount: number,
): Sentence[] {
  const kept = sentences.filter(({ text }) => countWords(text) <= maxWordCount);
  while (sumScores(kept, ({ text }) => countWords(text)) > maxWordCount) {
    kept.splice(Math.max(1, kept.length - 2), 1);
  }
  return kept;
}

function joinParagraphs(sentences: readonly Sentence[]): string {
  const paragraphs = new Map<number, string[]>();
  for (const { text, paragraphIndex } of sentences) {
    const earlierTexts = paragraphs.get(paragraphIndex) ?? [];
    paragraphs.set(paragraphIndex, [...earlierTexts, text]);
  }
  return [...paragraphs.values()].map(joinSentences).join('\n\n');
}

/** Returns null when no sentence remains. */
export function parseSummary(
  response: ModelResponse,
  { sourceText, language, maxWordCount }: SummarySource,
): string | null {
  const vocabulary = new Vocabulary(sourceText, language);
  const supportedSentences = listSentences(response, language).filter(
    ({ text }) =>
      vocabulary.sharesContent(text, MIN_COVERAGE) &&
      vocabulary.hasAllFacts(text),
  );
  const sentences = limitWords(supportedSentences, maxWordCount);
  return sentences.length > 0 ? joinParagraphs(sentences) : null;
}
