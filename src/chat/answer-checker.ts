/** Keeps the sentences of a response that a source supports, and cites each. */
import { stripThinking } from '../engines/response-text';
import type { Segment } from '../notes/types';
import { extractContentTerms } from '../text/content-terms';
import { findMaximum } from '../text/scoring';
import { isCompleteSentence, splitSentences } from '../text/sentences';
import { NOT_FOUND_RESPONSE } from './answer-prompt';
import {
  formatMarker,
  listMarkerNumbers,
  moveMarkersIntoSentences,
  stripCitationMarkers,
} from './citation-markers';
import { buildCitation, findBestSegment, type Evidence } from './evidence';
import { getFramingTerms } from './question-words';
import type { MessageContent } from './types';

/** The share of a sentence's terms, and of its new terms, that a source holds. */
const MIN_SUPPORT = 0.6;
const LINE_PREFIX_PATTERN = /^[ \t]*(?:[-*•#]+|\d[.)]|Answer:)[ \t]+/gm;
const REFUSAL_PATTERN = new RegExp(
  `${NOT_FOUND_RESPONSE}|^not found\\W*$|\\bexcerpts? (?:do|does)(?: not|n.t)|\\bnot\\b.* in the (?:\\w+ )?excerpts?`,
  'i',
);

interface Support {
  evidence: Evidence;
  share: number;
  /** The sentence's terms. Those that the question lacks occur twice. */
  weightedTerms: string[];
}

function measureShare(terms: readonly string[], evidence: Evidence): number {
  return terms.filter(term => evidence.terms.has(term)).length / terms.length;
}

/**
 * A sentence repeats the question's terms whether or not it is true, so the
 * terms that it adds must pass the check on their own. So must every number.
 */
function measureSupport(
  sentence: string,
  question: string,
  evidence: Evidence,
): Support {
  const { language } = evidence;
  const framingTerms = getFramingTerms(language);
  const questionTerms = new Set(extractContentTerms(question, language));
  const terms = [...new Set(extractContentTerms(sentence, language))].filter(
    term => evidence.terms.has(term) || !framingTerms.has(term),
  );
  const newTerms = terms.filter(term => !questionTerms.has(term));
  const hasUnknownNumber = terms.some(
    term => /\p{Nd}/u.test(term) && !evidence.terms.has(term),
  );
  const shares = [terms, newTerms]
    .filter(group => group.length > 0)
    .map(group => measureShare(group, evidence));
  return {
    evidence,
    share: hasUnknownNumber || terms.length === 0 ? 0 : Math.min(...shares),
    weightedTerms: [...terms, ...newTerms],
  };
}

/** True when the model says that the sources do not hold the answer. */
export function isRefusal(response: string): boolean {
  return REFUSAL_PATTERN.test(stripThinking(response) ?? '');
}

/** Returns sentences with their markers. The last one may be incomplete. */
export function splitResponse(response: string): string[] {
  const text = (stripThinking(response) ?? '')
    .replace(/\*\*/g, '')
    .replace(LINE_PREFIX_PATTERN, '');
  return splitSentences(moveMarkersIntoSentences(text));
}

/** Like `splitResponse`, for a response that Stop or the token limit cut off. */
export function splitTruncatedResponse(response: string): string[] {
  const sentences = splitResponse(response);
  return isCompleteSentence(sentences.at(-1) ?? '')
    ? sentences
    : sentences.slice(0, -1);
}

/** Prefers the sources that the sentence cites, then tries the others. */
function findSupportingSegment(
  sentence: string,
  question: string,
  sources: readonly Evidence[],
): Segment | undefined {
  const citedSources = listMarkerNumbers(sentence).map(
    number => sources[number - 1],
  );
  const text = stripCitationMarkers(sentence);
  const supports = sources
    .map(source => measureSupport(text, question, source))
    .filter(({ share }) => share >= MIN_SUPPORT);
  const best = findMaximum(
    supports,
    ({ evidence, share }) => share + Number(citedSources.includes(evidence)),
  );
  return best && findBestSegment(best.evidence, best.weightedTerms);
}

/** `sources` is in the prompt's order. Citations are renumbered from 1. */
export function checkSentences(
  sentences: readonly string[],
  question: string,
  sources: readonly Evidence[],
): MessageContent {
  const citedSegments: Segment[] = [];
  // Keyed by text, so a sentence that the model repeats appears once.
  const citedSentences = new Map<string, string>();
  for (const sentence of sentences) {
    const text = stripCitationMarkers(sentence);
    const segment = findSupportingSegment(sentence, question, sources);
    if (!segment || isRefusal(text) || text === question) {
      continue;
    }
    if (!citedSegments.some(({ id }) => id === segment.id)) {
      citedSegments.push(segment);
    }
    const citationIndex = citedSegments.findIndex(
      ({ id }) => id === segment.id,
    );
    citedSentences.set(text, `${text} ${formatMarker(citationIndex + 1)}`);
  }
  return {
    kind: 'answer',
    text: [...citedSentences.values()].join(' '),
    citations: citedSegments.map((segment, index) =>
      buildCitation(index + 1, segment),
    ),
  };
}
