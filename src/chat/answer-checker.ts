/** Keeps the sentences of a response that a source supports, and cites each. */
import { stripThinking } from '../engines/response-text';
import type { Segment } from '../notes/types';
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
import { findSupport } from './sentence-support';
import type { MessageContent } from './types';

const LINE_PREFIX_PATTERN = /^[ \t]*(?:[-*•#]+|\d[.)]|Answer:)[ \t]+/gm;
const REFUSAL_PATTERNS = [
  new RegExp(NOT_FOUND_RESPONSE, 'i'),
  /^not found\W*$/i,
  /\b(?:excerpts?|notes?) (?:do|does)(?: not|n.t)/i,
  /\bnot?\b.* in (?:the|your) (?:\w+ )?(?:excerpts?|notes)/i,
  /\bnicht erwähnt/i,
];

/** True when the model says that the sources do not hold the answer. */
export function isRefusal(response: string): boolean {
  const text = stripThinking(response) ?? '';
  return REFUSAL_PATTERNS.some(pattern => pattern.test(text));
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
  const supports = sources.flatMap(
    source => findSupport(text, question, source) ?? [],
  );
  const best = findMaximum(
    supports,
    ({ evidence, share }) => share + Number(citedSources.includes(evidence)),
  );
  return best && findBestSegment(best.evidence, best.weightedTerms);
}

/** `sources` is in the prompt's order. Citations are renumbered from 1. */
export function checkSentences(
  sentences: readonly string[],
  questions: readonly string[],
  sources: readonly Evidence[],
): MessageContent {
  const citedSegments: Segment[] = [];
  // Keyed by text, so a sentence that the model repeats appears once.
  const citedSentences = new Map<string, string>();
  for (const sentence of sentences) {
    const text = stripCitationMarkers(sentence);
    const segment = findSupportingSegment(
      sentence,
      questions.join(' '),
      sources,
    );
    if (!segment || isRefusal(text) || questions.includes(text)) {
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
