import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConversationSearch } from './hooks/useConversationSearch';
import { ConversationList } from '../../components/chat/ConversationList';
import { EmptyState, ErrorState, SkeletonRows } from '../../components/shared';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { Conversation } from '../../types/api';

interface SearchResultsProps {
  conversations: Conversation[];
  query: string;
}

export function SearchResults({ conversations, query }: SearchResultsProps): ReactElement {
  const { t } = useTranslation('chat');
  const { results, isSearching, error, retry } = useConversationSearch(conversations, query);

  if (results.length > 0) {
    return <ConversationList conversations={results} />;
  }
  if (isSearching) {
    return <SkeletonRows rowCount={2} />;
  }
  if (error) {
    return <ErrorState message={getErrorMessage(error)} onRetry={retry} />;
  }
  return (
    <EmptyState
      icon="search"
      title={t('list.noResultsTitle')}
      message={t('list.noResultsMessage')}
    />
  );
}
