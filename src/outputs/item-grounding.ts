/** Turns a list response into items that the source passages support. */
import { createId } from '../common/records';
import { extractContentTerms } from '../text/content-terms';
import { EvidenceIndex, type Evidence } from './evidence-index';
import { removeRepeats } from './item-matching';
import { parseItems, type ModelResponse } from './response-parser';
import type { OutputItem, Passage } from './types';
import { Vocabulary } from './vocabulary';

const ENGLISH_COMMITMENT_PATTERN =
  /['’]ll\b|\b(?:will|shall|should|must|ought|needs?|(?:ha(?:ve|s)|got|going|wants?|like|plan(?:s|ning)?|supposed|agreed|decided|is|are) to|gonna|gotta|wanna|let['’]s|please|remember|remind(?:er)?|forget|make sure|(?:can|could|would) (?:you|we|someone)|(?:I|we|you) can|you to|to[- ]?dos?|tasks?|actions?|due|deadline|asked|promised|assigned|responsible|in charge|working on|next|tomorrow)\b/i;

export function buildItem(text: string, source: Passage): OutputItem {
  return {
    id: createId(),
    text,
    startMs: source.startMs,
    segmentIndex: source.segmentIndex,
    isDone: false,
    owner: null,
    date: null,
    isMarked: false,
  };
}

export function groundKeyPoints(
  response: ModelResponse,
  passages: readonly Passage[],
  language: string,
): OutputItem[] {
  const index = new EvidenceIndex(passages, language);
  const items = parseItems(response).flatMap(({ text }) => {
    const evidence = index.findEvidence(text);
    return evidence ? [buildItem(text, evidence.passage)] : [];
  });
  return removeRepeats(items, language);
}

/** Returns null for a pronoun, and for a value that was not said nearby. */
function keepIfSpoken(
  value: string | null,
  evidence: Evidence,
  language: string,
): string | null {
  if (value === null || extractContentTerms(value, language).length === 0) {
    return null;
  }
  const vocabulary = new Vocabulary(evidence.nearbyText, language);
  // Numbers are compared by value, so "May 3" matches "May 3rd".
  const words = value.replace(/\d+[a-z]*/g, ' ');
  return vocabulary.measureCoverage(words) === 1 &&
    vocabulary.hasAllFacts(value)
    ? value
    : null;
}

/**
 * Small models turn any statement into a task. In English, a real task comes
 * with a word of commitment or is spoken as an imperative.
 */
function isSpokenAsTask(
  task: string,
  { nearbyText }: Evidence,
  language: string,
): boolean {
  if (language !== 'en' || ENGLISH_COMMITMENT_PATTERN.test(nearbyText)) {
    return true;
  }
  const [verb = ''] = task.toLowerCase().split(' ');
  return (
    extractContentTerms(verb, language).length > 0 &&
    nearbyText
      .toLowerCase()
      .split(/[.,:;!?]|\b(?:and|then|also|so)\b/)
      .some(clause => clause.trim().startsWith(`${verb} `))
  );
}

export function groundActionItems(
  response: ModelResponse,
  passages: readonly Passage[],
  language: string,
): OutputItem[] {
  const index = new EvidenceIndex(passages, language);
  const items = parseItems(response).flatMap(item => {
    const evidence = index.findEvidence(item.text);
    if (!evidence) {
      return [];
    }
    const owner = keepIfSpoken(item.owner, evidence, language);
    const date = keepIfSpoken(item.date, evidence, language);
    const isAssigned = owner !== null && date !== null;
    return isAssigned || isSpokenAsTask(item.text, evidence, language)
      ? [{ ...buildItem(item.text, evidence.passage), owner, date }]
      : [];
  });
  return removeRepeats(items, language);
}
