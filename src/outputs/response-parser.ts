/** Extracts lists, titles and prose from whatever the model wrote. */
import type { GenerationResult } from '../device/generator';
import { MAX_TITLE_LENGTH } from '../notes/title';
import { extractTerms } from '../text/normalizer';
import { isCompleteSentence, splitSentences } from '../text/sentences';
import { truncateWords } from '../text/word-count';
import { MAX_ITEM_LENGTH, NO_ACTIONS_RESPONSE } from './grammars';
import { WORD_LIMITS } from './prompts';

export type ModelResponse = Pick<GenerationResult, 'text' | 'finishReason'>;

export interface ParsedItem {
  text: string;
  owner: string | null;
  date: string | null;
}

const BULLET_PATTERN = /^\s*(?:[-*•–]|\d{1,2}[.)])\s+(?:\[[ xX]\]\s+)?/;
const HEADING_PATTERN = /^\s*(?:#+\s.*|\*\*[^*]*[^*.!?]\*\*|.*[:：]\**)\s*$/;
const LABEL_PATTERN =
  /^(?:(?:sure|certainly|okay)[,.!] )?(?:here(?:'s| is) (?:an? |the |your ))?(?:(?:short|long|brief|concise) )?(?:summary|title|titel|titre|título|zusammenfassung|résumé|resumen|(?:formal|polished|rewritten) (?:version|text|transcript))(?: of the transcript)? ?: */i;

function hasWords(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

function removeFormatting(line: string): string {
  return line
    .replace(BULLET_PATTERN, '')
    .replace(/^\s*#+\s|\*\*|```\w*|<\/?transcript>/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(LABEL_PATTERN, '');
}

function parseField(fields: readonly string[], label: string): string | null {
  const value = fields
    .find(field => field.startsWith(label))
    ?.slice(label.length)
    .replace(/\.$/, '')
    .trim();
  return value && hasWords(value) ? value : null;
}

/** The grammar ends an overlong item wherever it is, even inside a word. */
function shortenItem(text: string): string {
  const characters = [...text];
  if (characters.length < MAX_ITEM_LENGTH) {
    return text;
  }
  const prefix = characters.slice(0, MAX_ITEM_LENGTH).join('');
  return removeIncompleteSentence(prefix) || `${prefix.replace(/ \S*$/, '')}…`;
}

/** Ignores lines without a bullet, and an item that the token limit cut short. */
export function parseItems({
  text,
  finishReason,
}: ModelResponse): ParsedItem[] {
  const lines = text.split('\n');
  if (finishReason === 'length') {
    lines.pop();
  }
  return lines
    .filter(line => BULLET_PATTERN.test(line))
    .map(line => {
      const [itemText = '', ...fields] = removeFormatting(line)
        .split('|')
        .map(field => field.trim());
      return {
        text: shortenItem(itemText),
        owner: parseField(fields, 'Owner:'),
        date: parseField(fields, 'Due:'),
      };
    })
    .filter(item => hasWords(item.text));
}

/** Returns the lines that are prose, without headings or Markdown marks. */
export function parseParagraphs(text: string): string[] {
  return text
    .split('\n')
    .filter(line => !HEADING_PATTERN.test(line))
    .flatMap(parseLines);
}

/** Returns every line that has words, without Markdown marks. */
export function parseLines(text: string): string[] {
  return text.split('\n').map(removeFormatting).filter(hasWords);
}

/** Returns '' when the response has no title. */
export function parseGeneratedTitle(text: string): string {
  const line = parseLines(text).find(candidate => !/[:：]$/.test(candidate));
  const unquotedLine = (line ?? '')
    .replace(/["“”„«»「」《》*]/g, '')
    .replace(/^'(.*)'$/, '$1')
    .trim();
  return [...truncateWords(unquotedLine, WORD_LIMITS.title)]
    .slice(0, MAX_TITLE_LENGTH)
    .join('')
    .replace(/[\s.,;:。，、–—-]+$/, '');
}

/** Removes the last sentence of `text` if it is incomplete. */
export function removeIncompleteSentence(text: string): string {
  const lastSentence = splitSentences(text).at(-1) ?? '';
  return isCompleteSentence(lastSentence)
    ? text
    : text.slice(0, text.lastIndexOf(lastSentence)).trimEnd();
}

/** Cuts `text` where a sentence that occurs three times first recurs. */
export function removeLoop(text: string): string {
  const offsetsByKey = new Map<string, number[]>();
  let searchOffset = 0;
  for (const sentence of splitSentences(text).filter(hasWords)) {
    const offset = text.indexOf(sentence, searchOffset);
    const key = extractTerms(sentence).join(' ');
    const earlierOffsets = offsetsByKey.get(key) ?? [];
    if (earlierOffsets.length === 2) {
      return text.slice(0, earlierOffsets[1]).trimEnd();
    }
    offsetsByKey.set(key, [...earlierOffsets, offset]);
    searchOffset = offset + sentence.length;
  }
  return text;
}

/** Hides the parts of an unfinished list that exist only for the parser. */
export function formatStreamingList(text: string): string {
  return NO_ACTIONS_RESPONSE.startsWith(text)
    ? ''
    : text.replace(/ ?\|.*/g, '');
}
