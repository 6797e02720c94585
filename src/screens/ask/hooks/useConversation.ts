/** The open conversation, and asking within it. */
import { useState } from 'react';
import type { Message } from '../../../chat/types';
import { describeError } from '../../../common/app-error';
import { useServices } from '../../../hooks/useServices';

interface ConversationControls {
  /** Null for a new conversation that has no question yet. */
  conversationId: string | null;
  /** Why the last question has no answer. */
  errorMessage: string | null;
  openConversation(conversationId: string | null): void;
  /** Resolves to the answer, or null when there is none. */
  askQuestion(question: string): Promise<Message | null>;
  retryAnswer(conversationId: string): Promise<Message | null>;
}

export function useConversation(): ConversationControls {
  const { ask } = useServices();
  const [conversationId, setConversationId] = useState(
    ask.state.getState().conversationId,
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function awaitAnswer(
    answer: Promise<Message | null>,
  ): Promise<Message | null> {
    setErrorMessage(null);
    try {
      return await answer;
    } catch (error) {
      setErrorMessage(describeError(error));
      return null;
    }
  }

  return {
    conversationId,
    errorMessage,
    openConversation: id => {
      setErrorMessage(null);
      setConversationId(id);
    },
    askQuestion: question => {
      const answer = ask.askQuestion({
        question,
        conversationId: conversationId ?? undefined,
      });
      setConversationId(ask.state.getState().conversationId ?? conversationId);
      return awaitAnswer(answer);
    },
    retryAnswer: id => awaitAnswer(ask.retryAnswer(id)),
  };
}
