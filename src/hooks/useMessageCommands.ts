import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { useUserStore } from '../contexts/UserStoreProvider';
import { requestReply, stopReply } from '../services/chat/replyCommands';
import type { Message, ReplyRequest } from '../types/api';

interface MessageCommands {
  /** Resolves with the reply's id once the message is stored in the outbox. */
  sendMessage: (content: string, inputMode: ReplyRequest['inputMode']) => Promise<string>;
  /** Replaces the reply to `userMessage`, which must be the user's last message. */
  regenerateReply: (userMessage: Message) => Promise<string>;
  stopReply: (replyId: string) => Promise<void>;
}

export function useMessageCommands(conversationId: string): MessageCommands {
  const userStore = useUserStore();

  return useMemo(
    () => ({
      sendMessage: (content, inputMode) =>
        requestReply(userStore, {
          conversationId,
          messageId: randomUUID(),
          content,
          inputMode,
          composedAt: new Date().toISOString(),
        }),
      regenerateReply: (userMessage) =>
        requestReply(userStore, {
          conversationId,
          messageId: userMessage.id,
          content: userMessage.content,
          inputMode: 'text',
          composedAt: userMessage.createdAt,
        }),
      stopReply: (replyId) => stopReply(userStore, conversationId, replyId),
    }),
    [conversationId, userStore],
  );
}
