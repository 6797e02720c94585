/** Turns a question into the retrieval queries to try, most literal first. */
import { extractContentTerms } from '../text/content-terms';
import { extractTerms } from '../text/normalizer';
import { detectLanguage } from '../text/stop-words';
import { countWords } from '../text/word-count';
import { findDatePhrase } from './date-parser';
import type { Calendar, DateRange } from './date-rules';
import {
  extractCapitalizedTerms,
  getFramingTerms,
  hasBackReference,
  isContinuation,
  mentionsMeeting,
  removeSpeaker,
} from './question-words';

export interface RetrievalQuery {
  /** A match must cover these. With none, every chunk in `range` matches. */
  topicTerms: string[];
  /** These affect only the order. */
  hintTerms: string[];
  range: DateRange | null;
  /** True when a partial match should give way to the next query. */
  requiresAllTerms?: boolean;
  /** True when the topic terms all come from an earlier question. */
  isInherited?: boolean;
}

export interface QueryPlan {
  /** The first query with a match supplies the sources. */
  queries: RetrievalQuery[];
  /** The earlier questions that a follow-up depends on, oldest first. */
  contextQuestions: string[];
}

export interface PlanningContext {
  calendar: Calendar;
  /** The languages that the question may be in, most likely first. */
  languages: readonly string[];
}

/** A longer question names its own topic, even if it has a pronoun. */
const MAX_FOLLOW_UP_WORD_COUNT = 7;

function detectQuestionLanguage(
  question: string,
  context: PlanningContext,
): string {
  return detectLanguage(extractTerms(question), context.languages);
}

function buildQuery(
  text: string,
  language: string,
  range: DateRange | null,
): RetrievalQuery {
  const framingTerms = getFramingTerms(language);
  const terms = [...new Set(extractContentTerms(text, language))];
  const subjectTerms = terms.filter(term => !framingTerms.has(term));
  // Transcripts have no speaker labels, so a speaker's name is only a hint.
  const unattributedTerms = extractContentTerms(removeSpeaker(text), language);
  const spokenTerms = subjectTerms.filter(term =>
    unattributedTerms.includes(term),
  );
  const topicTerms = spokenTerms.length > 0 ? spokenTerms : subjectTerms;
  const hintTerms = terms.filter(term => !topicTerms.includes(term));
  return { topicTerms, hintTerms, range };
}

function planStandalone(
  question: string,
  context: PlanningContext,
): RetrievalQuery[] {
  const language = detectQuestionLanguage(question, context);
  const literal = buildQuery(question, language, null);
  const date = findDatePhrase(question, context.calendar);
  if (!date) {
    return [literal];
  }
  const filtered = buildQuery(date.remainder, language, date.range);
  const isAboutRecordings =
    filtered.topicTerms.length === 0 && filtered.hintTerms.length > 0;
  if (!date.isAmbiguous || isAboutRecordings) {
    return [filtered];
  }
  const unfiltered = {
    ...filtered,
    hintTerms: literal.topicTerms,
    range: null,
  };
  return [{ ...literal, requiresAllTerms: true }, filtered, unfiltered];
}

/** "When is the meeting?" has no other topic than its framing word. */
function promoteHints(query: RetrievalQuery): RetrievalQuery {
  return query.topicTerms.length === 0 && !query.range
    ? { ...query, topicTerms: query.hintTerms, hintTerms: [] }
    : query;
}

/**
 * Tries both topics together first. Failing that, "Who leads it?" keeps the
 * previous topic, and "What about the dentist?" keeps its own.
 */
function planFollowUp(
  queries: readonly RetrievalQuery[],
  previousQueries: readonly RetrievalQuery[],
  hasPronoun: boolean,
): RetrievalQuery[] {
  const own = queries.find(query => query.range) ?? queries[0];
  if (!own) {
    return [...previousQueries];
  }
  const inherited = previousQueries.map(previous => ({
    ...previous,
    hintTerms: [...own.topicTerms, ...own.hintTerms],
    range: own.range ?? previous.range,
    isInherited: true,
  }));
  if (own.topicTerms.length === 0) {
    return inherited;
  }
  const combined = inherited.map(query => ({
    ...query,
    topicTerms: [...query.topicTerms, ...own.topicTerms],
    requiresAllTerms: true,
    isInherited: false,
  }));
  return [...combined, ...(hasPronoun ? inherited : queries)];
}

/** A name outweighs a pronoun: "Is it raining in Peru?" refers to nothing. */
function refersBack(question: string, context: PlanningContext): boolean {
  const language = detectQuestionLanguage(question, context);
  const text =
    findDatePhrase(question, context.calendar)?.remainder ?? question;
  return (
    hasBackReference(text, language) &&
    extractCapitalizedTerms(removeSpeaker(text), language).length === 0
  );
}

function isFollowUp(question: string, context: PlanningContext): boolean {
  const hasOwnSubject =
    mentionsMeeting(question) ||
    planStandalone(question, context).some(
      query => query.topicTerms.length > 0 || query.range,
    );
  const isShort = countWords(question) <= MAX_FOLLOW_UP_WORD_COUNT;
  return (
    !hasOwnSubject ||
    (isShort && (isContinuation(question) || refersBack(question, context)))
  );
}

/** Returns the latest question that named its own topic. */
function findAnchorQuestion(
  previousQuestions: readonly string[],
  context: PlanningContext,
): string | undefined {
  const latestFirst = [...previousQuestions].reverse();
  return (
    latestFirst.find(text => !isFollowUp(text, context)) ?? previousQuestions[0]
  );
}

export function planQueries(
  question: string,
  previousQuestions: readonly string[],
  context: PlanningContext,
): QueryPlan {
  const queries = planStandalone(question, context);
  const anchor = findAnchorQuestion(previousQuestions, context);
  if (anchor === undefined || !isFollowUp(question, context)) {
    return { queries: queries.map(promoteHints), contextQuestions: [] };
  }
  const anchorQueries = planStandalone(anchor, context).map(promoteHints);
  const hasPronoun = refersBack(question, context);
  return {
    queries: planFollowUp(queries, anchorQueries, hasPronoun),
    contextQuestions: [...new Set([anchor, ...previousQuestions.slice(-1)])],
  };
}
