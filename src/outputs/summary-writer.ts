/** Writes both summaries: from the transcript if it fits, else from its lists. */
import { formatLines, listChunkItems, mergePoints } from './chunk-lists';
import { removeRepeats } from './item-matching';
import type { ModelSession } from './model-session';
import { buildTextContent, formatItem } from './output-text';
import { joinPassages, sortByPosition } from './passage-chunks';
import { PROMPTS, WORD_LIMITS } from './prompts';
import { parseSummary } from './summary-parser';
import type { OutputContent, Passage, SummaryKind } from './types';

async function buildSourceText(
  session: ModelSession,
  passages: readonly Passage[],
  kind: SummaryKind,
): Promise<string> {
  const chunks = await session.splitIntoChunks(passages);
  if (chunks.length === 1) {
    return joinPassages(passages);
  }
  const lists = await listChunkItems(session, chunks, kind);
  const items = lists.flatMap(({ keyPoints, actionItems }) => [
    ...(keyPoints ?? []),
    ...(actionItems ?? []),
  ]);
  let points = sortByPosition(removeRepeats(items, session.language)).map(
    item => ({ ...item, text: formatItem(item) }),
  );
  while ((await session.splitIntoChunks(points)).length > 1) {
    points = await mergePoints(session, points);
  }
  return formatLines(points);
}

export async function writeSummary(
  session: ModelSession,
  passages: readonly Passage[],
  kind: SummaryKind,
): Promise<OutputContent | null> {
  const sourceText = await buildSourceText(session, passages, kind);
  if (sourceText === '') {
    return null;
  }
  const summary = await session.requestResult({
    sourceText,
    prompt: PROMPTS[kind],
    parseResponse: response =>
      parseSummary(response, {
        sourceText,
        language: session.language,
        maxWordCount: WORD_LIMITS[kind],
      }),
  });
  return summary === null ? null : buildTextContent(summary);
}
