import type { LegendListRef } from '@legendapp/list/react-native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Message } from '../../../chat/types';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { VirtualList } from '../../../components/VirtualList';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import { MessageBubble, PendingAnswerBubble } from './MessageBubble';

interface MessageThreadProps {
  conversationId: string;
  errorMessage: string | null;
  onRetry(conversationId: string): unknown;
}

function renderMessage({ item }: { item: Message }): React.JSX.Element {
  return <MessageBubble message={item} />;
}

export function MessageThread({
  conversationId,
  errorMessage,
  onRetry,
}: MessageThreadProps): React.JSX.Element {
  const { conversations, ask } = useServices();
  const list = useRef<LegendListRef>(null);
  const isAnswering = useStore(
    ask.state,
    state => state.conversationId === conversationId,
  );
  const query = useQuery({
    queryKey: ['messages', conversationId],
    queryFn: () => conversations.listMessages(conversationId),
  });
  const isUnanswered = query.data?.at(-1)?.role === 'user' && !query.isFetching;
  const messageCount = query.data?.length;

  useEffect(() => {
    list.current?.scrollToEnd({ animated: false });
  }, [messageCount]);

  const footer = (
    <View className="pt-3">
      {isAnswering && <PendingAnswerBubble />}
      {!isAnswering && isUnanswered && (
        <Notice
          tone={errorMessage === null ? 'info' : 'error'}
          message={errorMessage ?? getText('ask.unanswered')}
          action={{
            label: getText('action.retry'),
            onPress: () => onRetry(conversationId),
          }}
        />
      )}
    </View>
  );
  return (
    <QueryView query={query}>
      {messages => (
        <VirtualList
          ref={list}
          data={messages}
          keyExtractor={message => message.id}
          estimatedItemSize={140}
          paddingBottom={12}
          initialScrollAtEnd
          maintainScrollAtEnd
          renderItem={renderMessage}
          ListFooterComponent={footer}
        />
      )}
    </QueryView>
  );
}
