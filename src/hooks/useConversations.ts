import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useOutboxEntries } from './useOutbox';
import { type PagedQueryState, usePagedQuery } from './usePagedQuery';
import { conversationsQuery, fetchConversation } from '../services/chat/conversations';
import {
  applySendToConversations,
  type ListedConversation,
} from '../services/chat/pendingMessages';
import { sendMessageOperation } from '../services/outbox/messageOperations';

/** Returns the conversations, newest first, including those whose first message is unsent. */
export function useConversations(): PagedQueryState & {
  conversations: ListedConversation[] | undefined;
} {
  const { items, ...queryState } = usePagedQuery(conversationsQuery);
  const sendEntries = useOutboxEntries(sendMessageOperation);

  const conversations = useMemo(
    () =>
      sendEntries.length === 0 ? items : sendEntries.reduce(applySendToConversations, items ?? []),
    [items, sendEntries],
  );

  return { conversations, ...queryState };
}

/** Returns one conversation. It is fetched only when the loaded pages of the list lack it. */
export function useConversation(
  conversationId: string,
  { hasMessages }: { hasMessages: boolean },
): ListedConversation | undefined {
  const { conversations } = useConversations();
  const listedConversation = conversations?.find(({ id }) => id === conversationId);

  const { data: fetchedConversation } = useQuery({
    queryKey: ['conversations', conversationId],
    queryFn: ({ signal }) => fetchConversation(conversationId, signal),
    persister: undefined,
    enabled: hasMessages && !listedConversation,
  });

  return listedConversation ?? fetchedConversation;
}
