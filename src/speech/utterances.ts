/** Splits text of any length into pieces that a system voice accepts. */
import { splitSentences } from '../text/sentences';

export const MAX_UTTERANCE_LENGTH = 1000;

// Voices pronounce the markers of headings, bullets and check boxes.
const LINE_MARKER_PATTERN = /^[ \t]*(?:#{1,6}|[-*•](?: \[[ xX]\])?)[ \t]+/gm;
const BOLD_PATTERN = /\*\*([^*\n]+)\*\*/g;
const SPEAKABLE_PATTERN = /[\p{L}\p{N}]/u;
const BREAK_CHARACTERS = [' ', '，', '、'];

function findSplitOffset(text: string): number {
  const breakIndex = Math.max(
    ...BREAK_CHARACTERS.map(character =>
      text.lastIndexOf(character, MAX_UTTERANCE_LENGTH - 1),
    ),
  );
  if (breakIndex > 0) {
    return breakIndex + 1;
  }
  const splitsSurrogatePair =
    (text.codePointAt(MAX_UTTERANCE_LENGTH - 1) ?? 0) > 0xffff;
  return MAX_UTTERANCE_LENGTH - Number(splitsSurrogatePair);
}

function splitLongSentence(sentence: string): string[] {
  const pieces: string[] = [];
  let remainder = sentence;
  while (remainder.length > MAX_UTTERANCE_LENGTH) {
    const offset = findSplitOffset(remainder);
    pieces.push(remainder.slice(0, offset).trim());
    remainder = remainder.slice(offset);
  }
  return [...pieces, remainder];
}

export function splitUtterances(text: string): string[] {
  const plainText = text
    .replace(LINE_MARKER_PATTERN, '')
    .replace(BOLD_PATTERN, '$1');
  return splitSentences(plainText)
    .flatMap(splitLongSentence)
    .filter(utterance => SPEAKABLE_PATTERN.test(utterance));
}
