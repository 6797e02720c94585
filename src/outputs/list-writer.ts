/** Writes Key points and Action items. */
import { listChunkItems, mergePoints } from './chunk-lists';
import { removeRepeats } from './item-matching';
import { coverMarks } from './mark-coverage';
import type { ModelSession } from './model-session';
import { buildListContent } from './output-text';
import { sortByPosition } from './passage-chunks';
import type { OutputContent, Passage } from './types';

/** Points for marks come on top of this. */
export const MAX_KEY_POINT_COUNT = 20;

export async function writeKeyPoints(
  session: ModelSession,
  passages: readonly Passage[],
  markPositions: readonly number[],
): Promise<OutputContent | null> {
  const chunks = await session.splitIntoChunks(passages);
  const lists = await listChunkItems(session, chunks, 'keyPoints');
  const chunkPoints = lists.flatMap(list => list.keyPoints ?? []);
  let points = sortByPosition(removeRepeats(chunkPoints, session.language));
  while (points.length > MAX_KEY_POINT_COUNT) {
    points = await mergePoints(session, points);
  }
  if (points.length === 0) {
    return null;
  }
  return buildListContent(
    await coverMarks(session, passages, markPositions, points),
  );
}

/** Tasks are never merged away, and one unread chunk fails the whole list. */
export async function writeActionItems(
  session: ModelSession,
  passages: readonly Passage[],
): Promise<OutputContent | null> {
  const chunks = await session.splitIntoChunks(passages);
  const lists = await listChunkItems(session, chunks, 'actionItems');
  if (lists.some(list => list.actionItems === null)) {
    return null;
  }
  const items = lists.flatMap(list => list.actionItems ?? []);
  return buildListContent(
    sortByPosition(removeRepeats(items, session.language)),
  );
}
