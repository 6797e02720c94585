/**
 * Answers one question at a time. The question is saved first and the answer
 * last, so after a failure or a crash the conversation ends in a question,
 * which `retryAnswer` answers.
 */
import { createStore } from 'zustand/vanilla';
import { addAbortListener } from '../common/abort';
import { AppError, type ErrorHandler } from '../common/app-error';
import { createId } from '../common/records';
import { isQueryTooLong, MAX_QUERY_LENGTH } from '../search/search-query';
import type { Database } from '../storage/database';
import { writeAnswer, type AnswerWriterConfig } from './answer-writer';
import type { ConversationStore } from './conversation-store';
import type { Retrieval, RetrievalService } from './retrieval-service';
import type { Message, MessageContent } from './types';

export interface AskServiceConfig extends AnswerWriterConfig {
  database: Database;
  conversations: ConversationStore;
  retrieval: RetrievalService;
  onError: ErrorHandler;
}

export interface AskRequest {
  question: string;
  /** Omit it to start a conversation. */
  conversationId?: string;
}

export interface AskState {
  /** 'waiting' lasts while another job has the engines or the model loads. */
  phase: 'idle' | 'searching' | 'waiting' | 'answering';
  /** Set synchronously by `askQuestion`. Null while idle. */
  conversationId: string | null;
  /** The sentences that have passed the check, with their markers. */
  text: string;
}

const IDLE_STATE: AskState = { phase: 'idle', conversationId: null, text: '' };

export function parseQuestion(input: string): MessageContent {
  const text = input.trim();
  if (text === '') {
    throw new AppError('error.questionEmpty');
  }
  if (isQueryTooLong(text)) {
    throw new AppError('error.questionTooLong', { limit: MAX_QUERY_LENGTH });
  }
  return { kind: 'question', text, citations: [] };
}

export class AskService {
  readonly state = createStore<AskState>(() => IDLE_STATE);
  private stopController: AbortController | null = null;

  constructor(private readonly config: AskServiceConfig) {}

  /**
   * Resolves to the saved answer. Resolves null when Stop preceded the first
   * checked sentence, or the conversation was deleted meanwhile.
   */
  async askQuestion(request: AskRequest): Promise<Message | null> {
    const { conversations } = this.config;
    const question = parseQuestion(request.question);
    const conversationId = request.conversationId ?? createId();
    return this.runExclusively(conversationId, async stopSignal => {
      if (conversationId === request.conversationId) {
        await conversations.addMessage(conversationId, question);
      } else {
        await conversations.createConversation(conversationId, question);
      }
      return this.answerLastQuestion(conversationId, stopSignal);
    });
  }

  /** Answers the question that ends the conversation, like `askQuestion`. */
  retryAnswer(conversationId: string): Promise<Message | null> {
    return this.runExclusively(conversationId, stopSignal =>
      this.answerLastQuestion(conversationId, stopSignal),
    );
  }

  /** The sentences shown so far become the answer. */
  stopAnswer(): void {
    this.stopController?.abort();
  }

  private async runExclusively(
    conversationId: string,
    work: (stopSignal: AbortSignal) => Promise<Message | null>,
  ): Promise<Message | null> {
    if (this.stopController) {
      throw new AppError('error.answerInProgress');
    }
    this.stopController = new AbortController();
    try {
      this.state.setState({ phase: 'searching', conversationId });
      return await work(this.stopController.signal);
    } finally {
      this.stopController = null;
      this.state.setState(IDLE_STATE);
    }
  }

  /** Repeats when a deletion invalidates an attempt. */
  private async answerLastQuestion(
    conversationId: string,
    stopSignal: AbortSignal,
  ): Promise<Message | null> {
    const { conversations } = this.config;
    while (true) {
      const messages = await conversations.listMessages(conversationId);
      const lastMessage = messages.pop();
      if (lastMessage?.role === 'assistant') {
        return lastMessage;
      }
      if (!lastMessage || stopSignal.aborted) {
        return null;
      }
      const reply = await this.attemptReply(lastMessage, messages, stopSignal);
      if (reply) {
        await conversations.addMessage(conversationId, reply);
      }
    }
  }

  /** Returns null when there is nothing to save. */
  private async attemptReply(
    { text: question, conversationId }: Message,
    history: readonly Message[],
    stopSignal: AbortSignal,
  ): Promise<MessageContent | null> {
    this.state.setState({ phase: 'searching', text: '' });
    const retrieval = await this.config.retrieval.retrieveSources(
      question,
      history.filter(({ role }) => role === 'user').map(({ text }) => text),
    );
    if (stopSignal.aborted) {
      return null;
    }

    const controller = new AbortController();
    const removeStopListener = addAbortListener(stopSignal, () =>
      controller.abort(),
    );
    const removeChangeListener = this.config.database.changes.addListener(
      () => {
        this.isInputDeleted(conversationId, retrieval)
          .then(isDeleted => isDeleted && controller.abort())
          .catch(this.config.onError);
      },
    );
    let reply: MessageContent | null = null;
    try {
      this.state.setState({ phase: 'waiting' });
      reply = await writeAnswer(this.config, {
        question,
        retrieval,
        signal: controller.signal,
        onDraft: draft => {
          reply = draft.citations.length > 0 ? draft : null;
          this.state.setState({ phase: 'answering', text: draft.text });
        },
      });
    } catch (error) {
      if (!controller.signal.aborted) {
        throw error;
      }
    } finally {
      removeStopListener();
      removeChangeListener();
    }
    return (await this.isInputDeleted(conversationId, retrieval))
      ? null
      : reply;
  }

  /** True when the conversation or a retrieved note no longer exists. */
  private async isInputDeleted(
    conversationId: string,
    { sources }: Retrieval,
  ): Promise<boolean> {
    const rows = await this.config.database.executeSql(
      `SELECT 1 WHERE ? NOT IN (SELECT id FROM conversations)
         OR EXISTS (SELECT 1 FROM json_each(?) WHERE value NOT IN (SELECT id FROM notes))`,
      [
        conversationId,
        JSON.stringify(sources.map(({ chunk }) => chunk.noteId)),
      ],
    );
    return rows.length > 0;
  }
}
