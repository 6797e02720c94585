/** The map and merge steps that lists and summaries of long notes share. */
import { MAX_ITEM_COUNT } from './grammars';
import {
  buildItem,
  groundActionItems,
  groundKeyPoints,
} from './item-grounding';
import { removeRepeats } from './item-matching';
import type { ModelRequest, ModelSession } from './model-session';
import { joinPassages, sampleEvenly, sortByPosition } from './passage-chunks';
import { buildMergePrompt, PROMPTS } from './prompts';
import type { OutputItem, OutputKind, Passage } from './types';

/** A list is null when the model gave no usable response for it. */
export interface ChunkLists {
  keyPoints: OutputItem[] | null;
  actionItems: OutputItem[] | null;
}

const CHUNK_PROGRESS_SHARE = 0.85;
const MERGE_PROGRESS_SHARE = 0.5;
/** Small models choose poorly from a longer list. */
const MAX_MERGE_GROUP_SIZE = 24;

export function formatLines(passages: readonly Passage[]): string {
  return passages.map(passage => passage.text).join('\n');
}

/** Returns null when the model wrote no point that `passages` support. */
export function requestPoints(
  session: ModelSession,
  passages: readonly Passage[],
  request: Omit<ModelRequest<unknown>, 'parseResponse'>,
): Promise<OutputItem[] | null> {
  return session.requestResult({
    ...request,
    parseResponse: response => {
      const items = groundKeyPoints(response, passages, session.language);
      return items.length > 0 ? items : null;
    },
  });
}

/**
 * Reading a chunk costs far more than writing a list about it. With several
 * chunks, both lists are therefore made while each is in the engine's cache.
 */
export function listChunkItems(
  session: ModelSession,
  chunks: readonly Passage[][],
  kind: OutputKind,
): Promise<ChunkLists[]> {
  return session.mapWithProgress(chunks, CHUNK_PROGRESS_SHARE, async chunk => {
    const sourceText = joinPassages(chunk);
    const lists: ChunkLists = { keyPoints: null, actionItems: null };
    if (kind === 'keyPoints' || chunks.length > 1) {
      lists.keyPoints = await requestPoints(session, chunk, {
        sourceText,
        prompt: PROMPTS.keyPoints,
        sharedKind: 'keyPoints',
        isHidden: kind !== 'keyPoints',
      });
    }
    if (kind === 'actionItems' || chunks.length > 1) {
      lists.actionItems = await session.requestResult({
        sourceText,
        prompt: PROMPTS.actionItems,
        sharedKind: 'actionItems',
        isHidden: kind !== 'actionItems',
        parseResponse: response =>
          groundActionItems(response, chunk, session.language),
      });
    }
    return lists;
  });
}

function splitIntoGroups(points: readonly Passage[]): Passage[][] {
  const groupCount = Math.ceil(points.length / MAX_MERGE_GROUP_SIZE);
  const groupSize = points.length / groupCount;
  return Array.from({ length: groupCount }, (_, index) =>
    points.slice(
      Math.round(index * groupSize),
      Math.round((index + 1) * groupSize),
    ),
  );
}

async function mergeGroup(
  session: ModelSession,
  group: readonly Passage[],
): Promise<OutputItem[]> {
  const maxItemCount = Math.min(MAX_ITEM_COUNT, Math.ceil(group.length / 2));
  const chosenPoints = await requestPoints(session, group, {
    sourceText: formatLines(group),
    prompt: buildMergePrompt(maxItemCount),
    isHidden: true,
  });
  return sampleEvenly(
    chosenPoints ?? group.map(point => buildItem(point.text, point)),
    maxItemCount,
  );
}

/** Runs one merge round, which leaves about half of `points` or fewer. */
export async function mergePoints(
  session: ModelSession,
  points: readonly Passage[],
): Promise<OutputItem[]> {
  const chunks = await session.splitIntoChunks(points);
  const mergedGroups = await session.mapWithProgress(
    chunks.flatMap(splitIntoGroups),
    MERGE_PROGRESS_SHARE,
    group => mergeGroup(session, group),
  );
  const mergedPoints = removeRepeats(mergedGroups.flat(), session.language);
  if (mergedPoints.length >= points.length) {
    throw new Error(
      `contextTokenCount is too small to merge any of pointCount=${points.length}`,
    );
  }
  return sortByPosition(mergedPoints);
}
