/** Writes Formal and Polished, one paragraph-sized piece at a time. */
import { removeDisfluencies } from './disfluencies';
import type { ModelSession } from './model-session';
import { extractNames } from './names';
import { buildRewriteContent } from './output-text';
import { joinPassages } from './passage-chunks';
import { PROMPTS } from './prompts';
import { parseRewrite } from './rewrite-parser';
import type { OutputContent, Passage, RewriteKind } from './types';

/** Small models start to summarize when they see more than this at once. */
const MAX_PIECE_TOKEN_COUNT = 220;

/**
 * A segment can start with a capital in mid-sentence. Such a word counts as a
 * name only if the note never has it in lowercase.
 */
function listNames(
  chunk: readonly Passage[],
  noteText: string,
  language: string,
): string[] {
  return [
    ...chunk.flatMap(passage => extractNames(passage.text, language)),
    ...extractNames(joinPassages(chunk), language).filter(
      name => !new RegExp(` ${name}[ .,?!]`).test(noteText),
    ),
  ];
}

export async function writeRewrite(
  session: ModelSession,
  passages: readonly Passage[],
  kind: RewriteKind,
): Promise<OutputContent | null> {
  const { language } = session;
  const chunks = await session.splitIntoChunks(passages, MAX_PIECE_TOKEN_COUNT);
  const noteText = joinPassages(passages);
  const knownNames = new Set<string>();
  const finishedTexts: string[] = [];
  let hasResponse = false;

  const pieces = await session.mapWithProgress(chunks, 1, async chunk => {
    const sourceText = joinPassages(chunk);
    listNames(chunk, noteText, language).forEach(name => knownNames.add(name));
    const rewrittenText = await session.requestResult({
      sourceText,
      prompt: PROMPTS[kind],
      draftText: removeDisfluencies(sourceText, language),
      parseResponse: response => {
        hasResponse = true;
        return parseRewrite(response, {
          sourceText,
          kind,
          language,
          knownNames,
        });
      },
    });
    const text = rewrittenText ?? sourceText;
    finishedTexts.push(text);
    session.reportPieces([...finishedTexts]);
    const { startMs = 0, segmentIndex = 0 } = chunk[0] ?? {};
    return { text, startMs, segmentIndex, isVerbatim: rewrittenText === null };
  });
  return hasResponse ? buildRewriteContent(pieces) : null;
}
