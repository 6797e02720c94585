/** Gives every moment that the user marked a key point. */
import { SECOND_MS } from '../common/units';
import { extractContentTerms } from '../text/content-terms';
import { truncateWords } from '../text/word-count';
import { requestPoints } from './chunk-lists';
import { removeDisfluencies } from './disfluencies';
import { buildItem } from './item-grounding';
import type { ModelSession } from './model-session';
import { joinPassages, sortByPosition } from './passage-chunks';
import { MARK_PROMPT } from './prompts';
import type { OutputItem, Passage } from './types';

/** People tap Mark after they have heard the point. */
const MAX_REACTION_MS = 15 * SECOND_MS;
const MIN_CONTENT_TERM_COUNT = 2;
const CONTEXT_PASSAGE_COUNT = 2;
const MAX_QUOTE_WORD_COUNT = 40;
const MARK_PROGRESS_SHARE = 0.9;

/** Returns the passage at `positionMs`, skipping back over a mere "Okay". */
export function findMarkedPassage(
  passages: readonly Passage[],
  positionMs: number,
  language: string,
): Passage | undefined {
  const earlierPassages = passages.filter(
    passage => passage.startMs <= positionMs,
  );
  const candidates = earlierPassages.filter(
    ({ startMs, text }) =>
      startMs >= positionMs - MAX_REACTION_MS &&
      extractContentTerms(text, language).length >= MIN_CONTENT_TERM_COUNT,
  );
  return candidates.at(-1) ?? earlierPassages.at(-1) ?? passages[0];
}

function quotePassage(passage: Passage, language: string): OutputItem {
  const text = removeDisfluencies(passage.text, language) || passage.text;
  const quote = truncateWords(text, MAX_QUOTE_WORD_COUNT);
  const ellipsis = quote === text ? '' : '…';
  return buildItem(quote.replace(/\s+/g, ' ') + ellipsis, passage);
}

async function writeMarkedPoint(
  session: ModelSession,
  passages: readonly Passage[],
  markedPassage: Passage,
): Promise<OutputItem> {
  const index = passages.indexOf(markedPassage);
  const chunks = await session.splitIntoChunks(
    passages.slice(Math.max(0, index - CONTEXT_PASSAGE_COUNT), index + 1),
  );
  const excerpt = chunks.at(-1) ?? [];
  const points = await requestPoints(session, excerpt, {
    sourceText: joinPassages(excerpt),
    prompt: MARK_PROMPT,
    isHidden: true,
  });
  return (
    points?.find(point => point.segmentIndex === markedPassage.segmentIndex) ??
    quotePassage(markedPassage, session.language)
  );
}

/** Flags the `points` that cover a mark, and adds one for each other mark. */
export async function coverMarks(
  session: ModelSession,
  passages: readonly Passage[],
  markPositions: readonly number[],
  points: readonly OutputItem[],
): Promise<OutputItem[]> {
  const markedPassages = [
    ...new Set(
      markPositions.flatMap(
        positionMs =>
          findMarkedPassage(passages, positionMs, session.language) ?? [],
      ),
    ),
  ];
  const coveredIndexes = points.map(point => point.segmentIndex);
  const addedPoints = await session.mapWithProgress(
    markedPassages.filter(
      passage => !coveredIndexes.includes(passage.segmentIndex),
    ),
    MARK_PROGRESS_SHARE,
    passage => writeMarkedPoint(session, passages, passage),
  );
  const markedIndexes = markedPassages.map(passage => passage.segmentIndex);
  return sortByPosition([...points, ...addedPoints]).map(point => ({
    ...point,
    isMarked: markedIndexes.includes(point.segmentIndex),
  }));
}
