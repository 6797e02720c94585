/** Runs the model on retrieved sources and decides what the reply is. */
import type { Generator } from '../device/generator';
import type { EngineScheduler } from '../engines/engine-scheduler';
import type { SqlExecutor } from '../storage/sql-executor';
import { extractContentTerms } from '../text/content-terms';
import {
  checkSentences,
  isRefusal,
  splitResponse,
  splitTruncatedResponse,
} from './answer-checker';
import { buildAnswerRequest, countFittingSources } from './answer-prompt';
import {
  buildCitation,
  findBestSegment,
  loadEvidence,
  type Evidence,
} from './evidence';
import type { Retrieval } from './retrieval-service';
import type { MessageContent } from './types';

export interface AnswerWriterConfig {
  database: SqlExecutor;
  generator: Generator;
  scheduler: EngineScheduler;
}

export interface AnswerTask {
  question: string;
  retrieval: Retrieval;
  signal: AbortSignal;
  /** Receives the checked answer so far, starting with an empty one. */
  onDraft(draft: MessageContent): void;
}

const NO_MATCH_REPLY: MessageContent = {
  kind: 'noMatch',
  text: '',
  citations: [],
};

function buildFallbackReply(
  task: AnswerTask,
  [bestSource]: readonly Evidence[],
): MessageContent {
  if (!bestSource || !task.retrieval.isStrongMatch) {
    return NO_MATCH_REPLY;
  }
  const terms = extractContentTerms(task.question, bestSource.language);
  const segment = findBestSegment(bestSource, terms);
  return segment
    ? { kind: 'quote', text: '', citations: [buildCitation(1, segment)] }
    : NO_MATCH_REPLY;
}

async function generateReply(
  generator: Generator,
  task: AnswerTask,
  allSources: readonly Evidence[],
): Promise<MessageContent> {
  const { question, retrieval, signal, onDraft } = task;
  const input = {
    question,
    contextQuestions: retrieval.contextQuestions,
    sources: allSources,
  };
  const sources = allSources.slice(
    0,
    await countFittingSources(generator, input),
  );
  if (sources.length === 0) {
    return buildFallbackReply(task, allSources);
  }

  const questions = [...retrieval.contextQuestions, question];
  let checkedCount = 0;
  onDraft(checkSentences([], questions, sources));
  const { text, finishReason } = await generator.generateText(
    buildAnswerRequest({ ...input, sources }),
    {
      signal,
      onText(response) {
        // The last sentence may still gain words or a marker.
        const sentences = splitResponse(response).slice(0, -1);
        if (sentences.length !== checkedCount && !signal.aborted) {
          checkedCount = sentences.length;
          onDraft(checkSentences(sentences, questions, sources));
        }
      },
    },
  );

  const sentences =
    finishReason === 'stop'
      ? splitResponse(text)
      : splitTruncatedResponse(text);
  const answer = checkSentences(sentences, questions, sources);
  if (answer.citations.length > 0) {
    return answer;
  }
  return isRefusal(text) ? NO_MATCH_REPLY : buildFallbackReply(task, sources);
}

/** Without sources it neither loads nor calls the model. */
export async function writeAnswer(
  { database, generator, scheduler }: AnswerWriterConfig,
  task: AnswerTask,
): Promise<MessageContent> {
  if (task.retrieval.sources.length === 0) {
    return NO_MATCH_REPLY;
  }
  const sources = await Promise.all(
    task.retrieval.sources.map(source => loadEvidence(database, source)),
  );
  return scheduler.runJob(
    { modelKind: 'llm', priority: 'urgent', signal: task.signal },
    job =>
      job.runStep(signal =>
        generateReply(generator, { ...task, signal }, sources),
      ),
  );
}
