import { useMemo, useSyncExternalStore } from 'react';

import { useIsOnline } from './useIsOnline';
import { useOutboxEntries } from './useOutbox';
import { type PagedQueryState, usePagedQuery } from './usePagedQuery';
import { useUserStore } from '../contexts/UserStoreProvider';
import { createMessagesQuery } from '../services/chat/messages';
import {
  applySendToMessages,
  applyStopToMessages,
  type ChatMessage,
} from '../services/chat/pendingMessages';
import { sendMessageOperation, stopReplyOperation } from '../services/outbox/messageOperations';
import type { Message } from '../types/api';

const POLL_INTERVAL_MS = 1_000;

/** Returns a conversation's messages, oldest first, including those that are still unsent. */
export function useMessages(
  conversationId: string,
): PagedQueryState & { messages: ChatMessage[] | undefined } {
  const { items, ...queryState } = useStoredMessages(conversationId);
  const sendEntries = useOutboxEntries(sendMessageOperation);
  const stopEntries = useOutboxEntries(stopReplyOperation);

  const messages = useMemo(() => {
    const ownEntries = sendEntries.filter(
      ({ payload }) => payload.conversationId === conversationId,
    );
    if (!items && ownEntries.length === 0) {
      return undefined;
    }

    const storedMessages = [...(items ?? [])].reverse();
    const messagesWithUnsent = ownEntries.reduce(applySendToMessages, storedMessages);
    return stopEntries.reduce(applyStopToMessages, messagesWithUnsent);
  }, [conversationId, items, sendEntries, stopEntries]);

  return { messages, ...queryState };
}

/** Polls while the server is working on a message for which this phone holds no stream. */
function useStoredMessages(conversationId: string): ReturnType<typeof usePagedQuery<Message>> {
  const { replyStreams } = useUserStore();
  const isOnline = useIsOnline();
  const hasStream = useSyncExternalStore(replyStreams.subscribe, () =>
    replyStreams.hasStream(conversationId),
  );

  return usePagedQuery({
    ...createMessagesQuery(conversationId),
    refetchInterval: ({ state }) => {
      const isServerWorking = state.data?.pages[0]?.results.some(isInProgress);
      return isOnline && isServerWorking && !hasStream ? POLL_INTERVAL_MS : false;
    },
  });
}

function isInProgress(message: Message): boolean {
  return message.status === 'streaming' || message.action?.state === 'confirmed';
}
