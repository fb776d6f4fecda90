import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartConversation } from './hooks/useStartConversation';
import { SearchResults } from './SearchResults';
import { ConversationList } from '../../components/chat/ConversationList';
import { SearchField } from '../../components/chat/SearchField';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { EmptyState, ErrorState, Screen, SkeletonRows, TabHeader } from '../../components/shared';
import { useConversations } from '../../hooks/useConversations';
import { getErrorMessage } from '../../i18n/errorMessage';

export function ConversationListScreen(): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const startConversation = useStartConversation();

  return (
    <Screen background="surface">
      <TabHeader
        title={t('common:tabs.ConversationList')}
        action={{ icon: 'edit', label: t('newConversation'), onPress: startConversation }}
      />
      <OfflineBanner />
      <ConversationListContent onStartConversation={startConversation} />
    </Screen>
  );
}

function ConversationListContent({
  onStartConversation,
}: {
  onStartConversation: () => void;
}): ReactElement {
  const { t } = useTranslation('chat');
  const { conversations, ...paging } = useConversations();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  if (!conversations && paging.error) {
    return <ErrorState message={getErrorMessage(paging.error)} onRetry={paging.reload} />;
  }
  if (!conversations) {
    return <SkeletonRows />;
  }
  if (conversations.length === 0) {
    return (
      <EmptyState
        icon="message-circle"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{ label: t('list.emptyAction'), onPress: onStartConversation }}
      />
    );
  }

  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} />
      {query === '' ? (
        <ConversationList conversations={conversations} paging={paging} />
      ) : (
        <SearchResults conversations={conversations} query={query} />
      )}
    </>
  );
}
