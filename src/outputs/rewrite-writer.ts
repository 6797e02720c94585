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

export async function writeRewrite(
  session: ModelSession,
  passages: readonly Passage[],
  kind: RewriteKind,
): Promise<OutputContent | null> {
  const { language } = session;
  const chunks = await session.splitIntoChunks(passages, MAX_PIECE_TOKEN_COUNT);
  const sourcePieces = chunks.flatMap(chunk =>
    chunk[0] ? [{ ...chunk[0], text: joinPassages(chunk) }] : [],
  );
  const knownNames = new Set<string>();
  const finishedTexts: string[] = [];
  let hasResponse = false;

  const pieces = await session.mapWithProgress(sourcePieces, 1, async piece => {
    const sourceText = piece.text;
    extractNames(sourceText, language).forEach(name => knownNames.add(name));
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
    return { ...piece, text, isVerbatim: rewrittenText === null };
  });
  return hasResponse ? buildRewriteContent(pieces) : null;
}
