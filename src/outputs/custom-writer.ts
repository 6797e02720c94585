/**
 * Applies the user's own instruction to each chunk and merges the results.
 * Nothing is grounded, because an instruction may ask for a translation.
 */
import { formatLines } from './chunk-lists';
import type { ModelSession } from './model-session';
import { buildTextContent } from './output-text';
import { joinPassages } from './passage-chunks';
import { buildCustomMergePrompt, buildCustomPrompt } from './prompts';
import {
  removeIncompleteSentence,
  removeLoop,
  type ModelResponse,
} from './response-parser';
import type { OutputContent, Passage } from './types';

const ROUND_PROGRESS_SHARE = 0.75;

function parseCustomResponse(response: ModelResponse): string {
  if (response.finishReason === 'stop') {
    return response.text;
  }
  const text = removeLoop(response.text);
  return text === response.text ? removeIncompleteSentence(text) || text : text;
}

export async function writeCustomOutput(
  session: ModelSession,
  passages: readonly Passage[],
  instruction: string,
): Promise<OutputContent | null> {
  let prompt = buildCustomPrompt(instruction);
  const mergePrompt = buildCustomMergePrompt(instruction);
  const tokenBudget = await session.measureSourceBudget([prompt, mergePrompt]);
  const chunks = await session.splitIntoChunks(passages, tokenBudget);
  let sourceTexts = chunks.map(joinPassages);

  while (true) {
    const results = await session.mapWithProgress(
      sourceTexts,
      ROUND_PROGRESS_SHARE,
      sourceText =>
        session.requestResult({
          sourceText,
          prompt,
          parseResponse: parseCustomResponse,
        }),
    );
    if (!results.every(result => result !== null)) {
      return null;
    }
    const groups = await session.splitIntoChunks(
      results.map(text => ({ text, startMs: 0, segmentIndex: 0 })),
      tokenBudget,
    );
    // True for a single result, and when no two results fit in one prompt.
    if (groups.length >= results.length) {
      return buildTextContent(results.join('\n\n'));
    }
    sourceTexts = groups.map(formatLines);
    prompt = mergePrompt;
  }
}
