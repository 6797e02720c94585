/** Finds and removes the loops that Whisper's decoder can fall into. */
import { tokenizeText, type Token } from '../text/normalizer';

const MAX_PHRASE_TOKEN_COUNT = 60;
/** People say a sentence two or three times, and "no" up to a dozen. */
const MIN_REPEAT_COUNT = 4;
const MIN_LOOP_TOKEN_COUNT = 14;

/** Returns the character range that holds every repeat after the first. */
function findLoop(text: string): Pick<Token, 'start' | 'end'> | null {
  const tokens = tokenizeText(text);
  for (let period = 1; period <= MAX_PHRASE_TOKEN_COUNT; period++) {
    const minTokenCount = Math.max(
      MIN_LOOP_TOKEN_COUNT,
      period * MIN_REPEAT_COUNT,
    );
    let runStart = period;
    for (let index = period; index <= tokens.length; index++) {
      if (tokens[index]?.term === tokens[index - period]?.term) {
        continue;
      }
      if (index - runStart + period >= minTokenCount) {
        return {
          start: tokens[runStart]?.start ?? 0,
          end: tokens[index]?.start ?? text.length,
        };
      }
      runStart = index + 1;
    }
  }
  return null;
}

function joinLines(segments: readonly { text: string }[]): string {
  return segments.map(segment => segment.text.replace(/\n/g, ' ')).join('\n');
}

export function hasLoop(segments: readonly { text: string }[]): boolean {
  return findLoop(joinLines(segments)) !== null;
}

/** Keeps one occurrence of each looped phrase. */
export function removeLoops<Item extends { text: string }>(
  segments: readonly Item[],
): Item[] {
  let text = joinLines(segments);
  for (let loop = findLoop(text); loop; loop = findLoop(text)) {
    const lineBreaks = text.slice(loop.start, loop.end).replace(/[^\n]/g, '');
    text = text.slice(0, loop.start) + lineBreaks + text.slice(loop.end);
  }
  const lines = text.split('\n');
  return segments
    .map((segment, index) => ({ ...segment, text: lines[index]?.trim() ?? '' }))
    .filter(segment => segment.text !== '');
}
