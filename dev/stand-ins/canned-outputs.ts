/** Answers the output prompts with sentences taken from their transcript. */
import type { GenerationRequest } from '../../src/device/generator';
import { removeDisfluencies } from '../../src/outputs/disfluencies';
import {
  MAX_ITEM_COUNT,
  NO_ACTIONS_RESPONSE,
  UNKNOWN_FIELD,
} from '../../src/outputs/grammars';
import { MARK_PROMPT, PROMPTS, type Prompt } from '../../src/outputs/prompts';
import { extractContentTerms } from '../../src/text/content-terms';
import { extractTerms } from '../../src/text/normalizer';
import { joinSentences, splitSentences } from '../../src/text/sentences';
import { detectLanguage } from '../../src/text/stop-words';
import { truncateWords } from '../../src/text/word-count';

const TITLE_WORD_COUNT = 6;
const MAX_SENTENCE_WORD_COUNT = 30;
const DECISION_SCORE = 100;

const DECISION_PATTERN =
  /decided|decision|agreed|approved|beschlossen|entschieden|décidé|决定/i;
const TASK_PATTERN =
  /\b(?:will|must|should|needs? to|ha(?:ve|s) to|remember to|please|muss|müssen|soll|doit|devons)\b|'ll\b/i;
const OWNER_PATTERN =
  /(\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)?) (?:will|must|should|needs|has to|muss|soll|doit)/u;
const DATE_PATTERN =
  /\b(?:(?:next )?(?:mon|tues|wednes|thurs|fri|satur|sun)day|tomorrow|next (?:week|month)|(?:mon|diens|donners|frei)tag|mittwoch|demain|vendredi)\b/i;
const FORMAL_REPLACEMENTS: [RegExp, string][] = [
  [/\bcan't\b/g, 'cannot'],
  [/\bwon't\b/g, 'will not'],
  [/\b(do|does|did|is|are|was|has|have|[cw]ould|should)n't\b/gi, '$1 not'],
  [/'ll\b/g, ' will'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/\bI'm\b/g, 'I am'],
  [/\b(let)'s\b/gi, '$1 us'],
  [/\bgonna\b/g, 'going to'],
  [/\bneeds? to\b/g, 'must'],
];

/** Decisions first, then the sentences with the most content, in text order. */
function selectSentences(
  sentences: string[],
  count: number,
  language: string,
): string[] {
  function scoreSentence(sentence: string): number {
    const termCount = new Set(extractContentTerms(sentence, language)).size;
    return termCount + (DECISION_PATTERN.test(sentence) ? DECISION_SCORE : 0);
  }
  const bestSentences = sentences
    .map(text => ({ text, score: scoreSentence(text) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, count)
    .map(({ text }) => text);
  return sentences.filter(sentence => bestSentences.includes(sentence));
}

function createTitle(sentences: string[], language: string): string {
  function isContentWord(word: string): boolean {
    return extractContentTerms(word, language).length > 0;
  }
  const sentence =
    sentences.find(text => extractContentTerms(text, language).length > 2) ??
    joinSentences(sentences);
  const words = sentence.split(' ');
  const titleWords = words
    .slice(words.findIndex(isContentWord))
    .slice(0, TITLE_WORD_COUNT);
  const title = titleWords
    .slice(0, titleWords.findLastIndex(isContentWord) + 1)
    .join(' ');
  return title.charAt(0).toUpperCase() + title.slice(1);
}

function formatList(lines: string[]): string {
  return lines.map(line => `- ${line}`).join('\n');
}

function createActionItems(sentences: string[], language: string): string {
  const tasks = sentences.filter(sentence => TASK_PATTERN.test(sentence));
  const lines = selectSentences(tasks, MAX_ITEM_COUNT, language).map(task => {
    const owner = task.match(OWNER_PATTERN)?.[1] ?? UNKNOWN_FIELD;
    const date = task.match(DATE_PATTERN)?.[0] ?? UNKNOWN_FIELD;
    return `${task} | Owner: ${owner} | Due: ${date}`;
  });
  return lines.length > 0 ? formatList(lines) : NO_ACTIONS_RESPONSE;
}

export function createCannedOutput(request: GenerationRequest): string {
  const [transcript = '', task = ''] = request.userMessage
    .replace('<transcript>\n', '')
    .split('\n</transcript>');
  const language = detectLanguage(extractTerms(transcript));
  const sentences = [...new Set(splitSentences(transcript))]
    .map(sentence => removeDisfluencies(sentence, language))
    .map(sentence => truncateWords(sentence, MAX_SENTENCE_WORD_COUNT))
    .filter(sentence => sentence !== '');
  function isTask(prompt: Prompt): boolean {
    return task.includes(prompt.instruction);
  }

  if (request.draftText !== undefined) {
    const replacements = isTask(PROMPTS.formal) ? FORMAL_REPLACEMENTS : [];
    return replacements.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      request.draftText,
    );
  }
  if (isTask(PROMPTS.title)) {
    return createTitle(sentences, language);
  }
  if (isTask(PROMPTS.actionItems)) {
    return createActionItems(sentences, language);
  }
  if (isTask(MARK_PROMPT)) {
    return formatList(sentences.slice(-1));
  }
  if (isTask(PROMPTS.summaryShort)) {
    return joinSentences(selectSentences(sentences, 2, language));
  }
  if (isTask(PROMPTS.summaryLong)) {
    return joinSentences(selectSentences(sentences, 8, language));
  }
  // Key points, merge rounds and custom prompts.
  return formatList(selectSentences(sentences, 5, language));
}
