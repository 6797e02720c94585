/** Answers an Ask prompt by copying the excerpt sentence closest to the question. */
import {
  ANSWER_SYSTEM_MESSAGE,
  CONTEXT_LABEL,
  NOT_FOUND_RESPONSE,
  QUESTION_LABEL,
} from '../../src/chat/answer-prompt';
import type { GenerationRequest } from '../../src/device/generator';
import { extractContentTerms } from '../../src/text/content-terms';
import { findMaximum } from '../../src/text/scoring';
import { splitSentences } from '../../src/text/sentences';

const EXCERPT_PATTERN = /^(\[\d+\]) .*\n"(.*)"$/gm;
const QUESTION_PATTERN = new RegExp(
  `(?<=^${QUESTION_LABEL}|^${CONTEXT_LABEL}).*`,
  'gm',
);

/** Returns null when `request` is not an Ask prompt. */
export function createCannedAnswer(request: GenerationRequest): string | null {
  if (request.systemMessage !== ANSWER_SYSTEM_MESSAGE) {
    return null;
  }
  const questions = request.userMessage.match(QUESTION_PATTERN) ?? [];
  const questionTerms = extractContentTerms(questions.join(' '), null);
  const sentences = [...request.userMessage.matchAll(EXCERPT_PATTERN)].flatMap(
    ([, marker, excerpt = '']) =>
      splitSentences(excerpt).map(text => ({ text, marker })),
  );
  const best = findMaximum(sentences, ({ text }) => {
    const terms = extractContentTerms(text, null);
    return questionTerms.filter(term => terms.includes(term)).length;
  });
  return best ? `${best.text} ${best.marker}` : NOT_FOUND_RESPONSE;
}
