/** Selects the chunks that may answer a question, or none if nothing matches. */
import type { SystemInfo } from '../device/system';
import { localeStore } from '../i18n/text';
import type { Chunk } from '../search/types';
import type { SqlExecutor } from '../storage/sql-executor';
import {
  CandidateStore,
  type Candidate,
  type TermStatistics,
} from './candidate-store';
import { rankChunks, type RankedChunk } from './chunk-ranker';
import {
  planQueries,
  type QueryPlan,
  type RetrievalQuery,
} from './query-planner';
import { computeQueryWeights } from './term-weights';
import type { Source } from './types';

export interface RetrievalServiceConfig {
  database: SqlExecutor;
  systemInfo: Pick<SystemInfo, 'firstWeekday'>;
}

export interface Retrieval extends Pick<QueryPlan, 'contextQuestions'> {
  /** Best first. Empty when nothing matches. */
  sources: Source[];
  /** True when the first source covers nearly the whole question. */
  isStrongMatch: boolean;
}

const MAX_SOURCE_COUNT = 8;
const MIN_COVERAGE = 0.33;
const STRONG_COVERAGE = 0.8;
/** Bounds the index entries that one query scores. */
const MAX_POSTING_COUNT = 25_000;

/** Drops the most common terms, which cost the most and discriminate least. */
function selectSearchTerms(statistics: readonly TermStatistics[]): string[] {
  const terms: string[] = [];
  let postingCount = 0;
  const rarestFirst = [...statistics].sort(
    (first, second) => first.matchCount - second.matchCount,
  );
  for (const { term, matchCount } of rarestFirst) {
    if (postingCount > 0 && postingCount + matchCount > MAX_POSTING_COUNT) {
      break;
    }
    postingCount += matchCount;
    terms.push(term);
  }
  return terms;
}

function getMinCoverage(query: RetrievalQuery): number {
  if (query.requiresAllTerms) {
    return 1;
  }
  return query.topicTerms.length > 0 ? MIN_COVERAGE : 0;
}

export class RetrievalService {
  private readonly store: CandidateStore;

  constructor(private readonly config: RetrievalServiceConfig) {
    this.store = new CandidateStore(config.database);
  }

  /** Returns at most 8 chunks of at most 150 words, best first. */
  async retrieveChunks(
    question: string,
    previousQuestions: readonly string[] = [],
  ): Promise<Chunk[]> {
    const { sources } = await this.retrieveSources(question, previousQuestions);
    return sources.map(source => source.chunk);
  }

  /** `previousQuestions` are those of the same conversation, oldest first. */
  async retrieveSources(
    question: string,
    previousQuestions: readonly string[],
  ): Promise<Retrieval> {
    const { queries, contextQuestions } = planQueries(
      question,
      previousQuestions,
      {
        calendar: {
          now: new Date(),
          firstWeekday: this.config.systemInfo.firstWeekday,
        },
        languages: [
          ...(await this.store.listLanguages()),
          localeStore.getState().language,
        ],
      },
    );
    for (const query of queries) {
      const chunks = await this.rankQuery(query);
      if (chunks.some(chunk => chunk.coverage >= getMinCoverage(query))) {
        const bestChunks = chunks.slice(0, MAX_SOURCE_COUNT);
        return {
          sources: await this.store.listSources(
            bestChunks.map(chunk => chunk.chunkKey),
          ),
          isStrongMatch:
            !query.isInherited &&
            (bestChunks[0]?.coverage ?? 0) >= STRONG_COVERAGE,
          contextQuestions,
        };
      }
    }
    return { sources: [], isStrongMatch: false, contextQuestions };
  }

  private async rankQuery(query: RetrievalQuery): Promise<RankedChunk[]> {
    const { store } = this;
    const { topicTerms, hintTerms, range } = query;
    const topics = await store.listTermStatistics(topicTerms);
    const hints = await store.listTermStatistics(
      hintTerms.filter(term => !topicTerms.includes(term)),
    );
    const searchTerms = selectSearchTerms(topics.length > 0 ? topics : hints);
    const candidates: Candidate[] = [];
    if (searchTerms.length > 0) {
      candidates.push(...(await store.listTextMatches(searchTerms, range)));
    }
    if (topics.length > 0) {
      candidates.push(...(await store.listTitleMatches(searchTerms, range)));
    } else if (range) {
      candidates.push(...(await store.listDateMatches(range)));
    }
    return rankChunks(candidates, computeQueryWeights(topics, hints));
  }
}
