import { useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from './useDebouncedValue';
import { useUserStore } from '../../../contexts/UserStoreProvider';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  fetchTitleMatches,
  filterConversations,
  readCachedMessages,
} from '../../../services/chat/conversationSearch';
import type { Conversation } from '../../../types/api';

const SERVER_SEARCH_DELAY_MS = 250;

interface ConversationSearch {
  results: Conversation[];
  isSearching: boolean;
  error: Error | null;
  retry: () => void;
}

/** Searches the loaded titles and cached messages at once, then adds the server's title matches. */
export function useConversationSearch(
  conversations: Conversation[],
  query: string,
): ConversationSearch {
  const { cache } = useUserStore();
  const isOnline = useIsOnline();
  const debouncedQuery = useDebouncedValue(query, SERVER_SEARCH_DELAY_MS);

  const cachedMessages = useQuery({
    queryKey: ['messages'],
    queryFn: () => readCachedMessages(cache),
    persister: undefined,
    gcTime: 0,
  });
  const titleMatches = useQuery({
    queryKey: ['conversations', 'search', query],
    queryFn: ({ signal }) => fetchTitleMatches(query, signal),
    persister: undefined,
    gcTime: 0,
    enabled: isOnline && query === debouncedQuery,
  });

  const localResults = filterConversations(conversations, cachedMessages.data ?? [], query);
  const localResultIds = new Set(localResults.map(({ id }) => id));
  const olderResults = titleMatches.data?.filter(({ id }) => !localResultIds.has(id)) ?? [];

  return {
    results: [...localResults, ...olderResults],
    isSearching: cachedMessages.isPending || (isOnline && titleMatches.isPending),
    error: titleMatches.error,
    retry: () => void titleMatches.refetch(),
  };
}
