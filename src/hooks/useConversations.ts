import { useMemo } from 'react';

import { useOutboxEntries } from './useOutbox';
import { type PagedQueryState, usePagedQuery } from './usePagedQuery';
import { conversationsQuery } from '../services/conversations';
import { sendMessageOperation } from '../services/outbox/messageOperations';
import { applySendToConversations } from '../services/outbox/pendingMessages';
import type { Conversation } from '../types/api';

/** Returns the conversations, newest first, including those whose first message is unsent. */
export function useConversations(): PagedQueryState & {
  conversations: Conversation[] | undefined;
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
