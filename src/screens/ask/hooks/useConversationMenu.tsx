/** Opens the conversation list and carries out what the user chose in it. */
import {
  confirmAction,
  showMenu,
} from '../../../components/dialogs/choice-dialogs';
import { showDialog } from '../../../components/dialogs/dialog-store';
import { showRenameForm } from '../../../components/dialogs/note-dialogs';
import type { Conversation } from '../../../chat/types';
import type { UserAction } from '../../../components/toast-store';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import { ConversationPanel } from '../components/ConversationPanel';

export function useConversationMenu(
  openId: string | null,
  onOpen: (conversationId: string | null) => void,
): () => Promise<void> {
  const { conversations } = useServices();

  async function deleteConversation({
    id,
    title,
  }: Conversation): Promise<void> {
    const isConfirmed = await confirmAction({
      title: getText('ask.delete.title'),
      message: title,
      confirmLabel: getText('action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await conversations.deleteConversation(id);
      onOpen(id === openId ? null : openId);
    }
  }

  function showOptions(conversation: Conversation): Promise<void> {
    return showMenu(conversation.title, [
      {
        icon: 'edit',
        label: getText('action.rename'),
        onPress: () =>
          showRenameForm(conversation.title, title =>
            conversations.renameConversation(conversation.id, title),
          ),
      },
      {
        icon: 'delete',
        label: getText('action.delete'),
        isDestructive: true,
        onPress: () => deleteConversation(conversation),
      },
    ]);
  }

  return async () => {
    const runChoice = await showDialog<UserAction>(closeDialog => (
      <ConversationPanel
        openId={openId}
        onOpen={conversationId => closeDialog(() => onOpen(conversationId))}
        onOptions={conversation => closeDialog(() => showOptions(conversation))}
      />
    ));
    await runChoice?.();
  };
}
