/** Accepts a rewritten piece only if it is faithful to what was said. */
import { joinSentences, splitSentences } from '../text/sentences';
import { countWords } from '../text/word-count';
import { removeDisfluencies } from './disfluencies';
import { listCapitalizedWords } from './names';
import { parseLines, type ModelResponse } from './response-parser';
import type { RewriteKind } from './types';
import { extractValues, Vocabulary } from './vocabulary';

export interface RewriteSource {
  sourceText: string;
  kind: RewriteKind;
  language: string;
  /** The note's names up to and including this piece. A rewrite must keep them. */
  knownNames: ReadonlySet<string>;
}

/** `minRetention` is the fraction of the source's content terms to keep. */
const LIMITS = {
  formal: { minRetention: 0.3, maxLengthRatio: 1.7 },
  polished: { minRetention: 0.7, maxLengthRatio: 1.2 },
};
const MIN_LENGTH_RATIO = 0.5;
/** Lets a very short piece grow into a full sentence. */
const LENGTH_TOLERANCE_WORD_COUNT = 5;
const MIN_LINE_COVERAGE = 0.2;
const MIN_LEAD_IN_COVERAGE = 0.6;
const QUESTION_MARK_PATTERN = /[?？؟]/;

/** Drops an introduction or a closing remark that has a line to itself. */
function removeCommentary(text: string, source: Vocabulary): string {
  const lines = parseLines(text);
  const keptLines = lines.filter(line => {
    const isLeadIn = /[:：]$/.test(line);
    const minCoverage = isLeadIn ? MIN_LEAD_IN_COVERAGE : MIN_LINE_COVERAGE;
    return lines.length === 1 || source.measureCoverage(line) >= minCoverage;
  });
  return joinSentences(keptLines).replace(/^["“]([^"“”]*)["”]$/, '$1');
}

function hasSimilarLength(
  text: string,
  fluentSourceText: string,
  kind: RewriteKind,
): boolean {
  const wordCount = countWords(text);
  const sourceWordCount = countWords(fluentSourceText);
  return (
    wordCount > 0 &&
    wordCount >= sourceWordCount * MIN_LENGTH_RATIO &&
    wordCount <=
      sourceWordCount * LIMITS[kind].maxLengthRatio +
        LENGTH_TOLERANCE_WORD_COUNT
  );
}

/** Returns null for a response that summarizes, invents or was cut short. */
export function parseRewrite(
  response: ModelResponse,
  { sourceText, kind, language, knownNames }: RewriteSource,
): string | null {
  const fluentSourceText = removeDisfluencies(sourceText, language);
  const source = new Vocabulary(fluentSourceText, language);
  const text = removeDisfluencies(
    removeCommentary(response.text, source),
    language,
  );
  const rewrite = new Vocabulary(text, language);

  const requiredFacts = [
    ...extractValues(fluentSourceText, language),
    ...listCapitalizedWords(fluentSourceText, language)
      .map(word => word.term)
      .filter(term => knownNames.has(term)),
  ];
  const losesFact = requiredFacts.some(fact => !rewrite.hasFact(fact));
  // Polished adds no words, so any new capitalized word counts as a name.
  const addsFact =
    !source.hasAllFacts(text) ||
    (kind === 'polished' &&
      listCapitalizedWords(text, language).some(
        ({ term }) => !source.hasFact(term),
      ));
  const isComplete =
    response.finishReason === 'stop' &&
    hasSimilarLength(text, fluentSourceText, kind) &&
    rewrite.measureCoverage(fluentSourceText) >= LIMITS[kind].minRetention;
  const answersQuestion =
    splitSentences(sourceText).every(sentence =>
      QUESTION_MARK_PATTERN.test(sentence),
    ) && !QUESTION_MARK_PATTERN.test(text);
  return isComplete && !losesFact && !addsFact && !answersQuestion
    ? text
    : null;
}
