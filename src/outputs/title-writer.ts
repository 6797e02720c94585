/** Writes a title with one model call, however long the note is. */
import type { ModelSession } from './model-session';
import { buildTextContent } from './output-text';
import { joinPassages, sampleEvenly } from './passage-chunks';
import { PROMPTS } from './prompts';
import { parseGeneratedTitle } from './response-parser';
import type { OutputContent, Passage } from './types';
import { extractValues, Vocabulary } from './vocabulary';

const EXCERPT_COUNT = 8;
const EXCERPT_TOKEN_COUNT = 110;
const MIN_COVERAGE = 0.2;

/** A transcript that fits is used whole, which caches it for the other kinds. */
async function selectPassages(
  session: ModelSession,
  passages: readonly Passage[],
): Promise<readonly Passage[]> {
  if ((await session.splitIntoChunks(passages)).length === 1) {
    return passages;
  }
  const excerpts = await session.splitIntoChunks(passages, EXCERPT_TOKEN_COUNT);
  return sampleEvenly(excerpts, EXCERPT_COUNT).flat();
}

export async function writeTitle(
  session: ModelSession,
  passages: readonly Passage[],
): Promise<OutputContent | null> {
  const sourceText = joinPassages(await selectPassages(session, passages));
  const vocabulary = new Vocabulary(sourceText, session.language);
  return session.requestResult({
    sourceText,
    prompt: PROMPTS.title,
    parseResponse: response => {
      const title = parseGeneratedTitle(response.text);
      // Title case makes every word look like a name, so only numbers are checked.
      const hasInventedNumber = extractValues(title, session.language).some(
        value => !vocabulary.hasFact(value),
      );
      return vocabulary.sharesContent(title, MIN_COVERAGE) && !hasInventedNumber
        ? buildTextContent(title)
        : null;
    },
  });
}
