import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import type { Conversation } from '../../../chat/types';
import { AppText } from '../../../components/AppText';
import { SidePanel } from '../../../components/dialogs/SidePanel';
import { IconButton } from '../../../components/IconButton';
import { MenuRow } from '../../../components/MenuRow';
import { QueryView } from '../../../components/QueryView';
import { Touchable } from '../../../components/Touchable';
import { VirtualList } from '../../../components/VirtualList';
import { useServices } from '../../../hooks/useServices';
import { formatDate } from '../../../i18n/format';
import { getText } from '../../../i18n/text';

interface ConversationPanelProps {
  openId: string | null;
  onOpen(conversationId: string | null): void;
  onOptions(conversation: Conversation): void;
}

export function ConversationPanel({
  openId,
  onOpen,
  onOptions,
}: ConversationPanelProps): React.JSX.Element {
  const { conversations } = useServices();
  const query = useQuery({
    queryKey: ['conversations'],
    queryFn: () => conversations.listConversations(),
  });

  function renderConversation({
    item,
  }: {
    item: Conversation;
  }): React.JSX.Element {
    return (
      <View
        className={`flex-row items-center rounded-lg ${item.id === openId ? 'bg-highlight' : 'bg-card'}`}
      >
        <Touchable
          onPress={() => onOpen(item.id)}
          className="flex-1 justify-center p-2"
        >
          <AppText numberOfLines={2}>{item.title}</AppText>
          <AppText variant="caption" color="muted">
            {formatDate(new Date(item.updatedAt), 'full')}
          </AppText>
        </Touchable>
        <IconButton
          icon="more"
          color="muted"
          label={getText('ask.options', { title: item.title })}
          onPress={() => onOptions(item)}
        />
      </View>
    );
  }

  return (
    <SidePanel>
      <View className="mx-5 border-b border-control pb-2">
        <AppText role="heading" variant="title">
          {getText('ask.conversations')}
        </AppText>
        <MenuRow
          icon="newChat"
          label={getText('ask.new')}
          onPress={() => onOpen(null)}
        />
      </View>
      <QueryView query={query}>
        {items =>
          items.length === 0 ? (
            <AppText variant="detail" color="muted" className="p-5">
              {getText('ask.conversations.empty')}
            </AppText>
          ) : (
            <VirtualList
              data={items}
              keyExtractor={item => item.id}
              estimatedItemSize={64}
              rowGap={2}
              renderItem={renderConversation}
            />
          )
        }
      </QueryView>
    </SidePanel>
  );
}
