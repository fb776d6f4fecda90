import type { OutboxOperation } from './types';
import type { ReplyRequest } from '../../types/api';
import { ignoreNotFound } from '../api/ApiError';
import { stopMessage } from '../api/generated';
import { storeMessage } from '../chat/messages';

export interface StopRequest {
  conversationId: string;
  replyId: string;
  /** The text that was displayed when the user pressed Stop. */
  content: string;
}

export function getConversationOrderingKey(conversationId: string): string {
  return `conversation:${conversationId}`;
}

export const sendMessageOperation: OutboxOperation<ReplyRequest> = {
  type: 'sendMessage',
  maxAttemptCount: 3,
  getOrderingKey: ({ conversationId }) => getConversationOrderingKey(conversationId),
  send: (request, { replyStreams }) => replyStreams.open(request),
};

export const stopReplyOperation: OutboxOperation<StopRequest> = {
  type: 'stopReply',
  getOrderingKey: ({ conversationId }) => getConversationOrderingKey(conversationId),
  async send({ replyId, content }, { cache, replyStreams }) {
    // When Stop was pressed before the `start` event, the stream has opened since.
    replyStreams.abortReply(replyId);

    const request = stopMessage({ path: { messageId: replyId }, body: { content } });
    const response = await request.catch(ignoreNotFound);
    if (response) {
      await storeMessage(cache, response.data);
    }
  },
};

export const MESSAGE_OPERATIONS: OutboxOperation[] = [sendMessageOperation, stopReplyOperation];
