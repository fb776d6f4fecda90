import { useMemo } from 'react';

import { useMessages } from './useMessages';
import { useMessageText } from './useMessageText';
import { useOutboxEntries } from './useOutbox';
import { sendMessageOperation } from '../services/outbox/messageOperations';
import type { Message } from '../types/api';

export type Reply =
  | { status: 'sending' | 'streaming'; text: string }
  | { status: 'done' | 'stopped'; text: string; message: Message }
  | { status: 'failed'; text: string; error: { code: string } };

/** Follows one reply from the outbox to its end, also across a dropped stream. */
export function useReply(conversationId: string, replyId: string | null): Reply | null {
  const message = useMessages(conversationId).messages?.find(({ id }) => id === replyId);
  const text = useMessageText(message);
  const sendError = useOutboxEntries(sendMessageOperation).find(
    ({ payload }) => payload.replyId === replyId,
  )?.error;

  return useMemo<Reply | null>(() => {
    if (replyId === null) {
      return null;
    }
    if (!message) {
      return sendError ? { status: 'failed', text, error: sendError } : { status: 'sending', text };
    }

    switch (message.status) {
      case 'streaming':
        return { status: 'streaming', text };
      case 'failed':
        return { status: 'failed', text, error: { code: 'reply_failed' } };
      default:
        return { status: message.status, text, message };
    }
  }, [message, replyId, sendError, text]);
}
