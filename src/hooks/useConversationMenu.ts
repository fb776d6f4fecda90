import { useTranslation } from 'react-i18next';

import { type OptionMenuRequest, useOverlays } from '../contexts/OverlayContext';
import { useUserStore } from '../contexts/UserStoreProvider';
import { getErrorMessage } from '../i18n/errorMessage';
import { changeConversationTitle, removeConversation } from '../services/chat/conversationCommands';
import { MAX_TITLE_LENGTH } from '../services/chat/conversations';
import type { ListedConversation } from '../services/chat/pendingMessages';

type MenuOption = OptionMenuRequest['options'][number];

/** Returns the function that offers Rename and Delete for a conversation. */
export function useConversationMenu({ onDeleted }: { onDeleted?: () => void } = {}): (
  conversation: ListedConversation,
) => void {
  const { t } = useTranslation(['chat', 'common']);
  const userStore = useUserStore();
  const { requestConfirmation, requestName, showOptionMenu, showToast } = useOverlays();

  async function promptRename({ id, title }: ListedConversation): Promise<void> {
    const newTitle = await requestName({
      title: t('menu.renameTitle'),
      label: t('menu.nameLabel'),
      initialValue: title,
      maxLength: MAX_TITLE_LENGTH,
    });
    if (newTitle !== null) {
      await changeConversationTitle(userStore, id, newTitle);
    }
  }

  async function promptDelete({ id, title }: ListedConversation): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('menu.deleteTitle'),
      message: t('menu.deleteMessage', { title }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeConversation(userStore, id);
      onDeleted?.();
    }
  }

  function showError(error: unknown): void {
    showToast({ message: getErrorMessage(error) });
  }

  return (conversation) => {
    const renameOption: MenuOption = {
      label: t('common:rename'),
      icon: 'edit-2',
      onSelect: () => void promptRename(conversation).catch(showError),
    };
    const deleteOption: MenuOption = {
      label: t('common:delete'),
      icon: 'trash-2',
      isDestructive: true,
      onSelect: () => void promptDelete(conversation).catch(showError),
    };

    // While a message is unsent, the server may have no conversation to rename.
    const options = conversation.outboxEntry ? [deleteOption] : [renameOption, deleteOption];
    showOptionMenu({ title: conversation.title, options });
  };
}
