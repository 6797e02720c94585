/** Questions to the notebook. The side panel lists earlier conversations. */
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ModelMissingNotice } from '../../components/ModelMissingNotice';
import { Screen } from '../../components/Screen';
import { useIsModelInstalled } from '../../hooks/useIsModelInstalled';
import { useServices } from '../../hooks/useServices';
import { getText } from '../../i18n/text';
import { MessageThread } from './components/MessageThread';
import { QuestionBar } from './components/QuestionBar';
import { useConversation } from './hooks/useConversation';
import { useConversationMenu } from './hooks/useConversationMenu';

export function AskScreen(): React.JSX.Element {
  const { notes } = useServices();
  const isModelInstalled = useIsModelInstalled('llm');
  const {
    conversationId,
    errorMessage,
    openConversation,
    askQuestion,
    retryAnswer,
  } = useConversation();
  const showConversations = useConversationMenu(
    conversationId,
    openConversation,
  );
  const { data: isNotebookEmpty } = useQuery({
    queryKey: ['notes', 'isEmpty'],
    queryFn: async () => (await notes.listNotes(1)).length === 0,
  });

  return (
    <Screen>
      <Header title={getText('ask.title')}>
        <IconButton
          icon="menu"
          label={getText('ask.conversations')}
          onPress={showConversations}
        />
        <IconButton
          icon="newChat"
          label={getText('ask.new')}
          onPress={() => openConversation(null)}
        />
      </Header>
      {!isModelInstalled && (
        <View className="px-4 pt-3">
          <ModelMissingNotice message={getText('error.modelMissing')} />
        </View>
      )}
      {conversationId === null ? (
        <EmptyState
          title={getText(isNotebookEmpty ? 'ask.emptyNotebook' : 'ask.empty')}
          hint={getText('ask.empty.hint')}
        />
      ) : (
        <MessageThread
          key={conversationId}
          conversationId={conversationId}
          errorMessage={errorMessage}
          onRetry={retryAnswer}
        />
      )}
      {!isNotebookEmpty && <QuestionBar onAsk={askQuestion} />}
    </Screen>
  );
}
