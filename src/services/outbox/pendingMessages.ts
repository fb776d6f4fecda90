import type { StopRequest } from './messageOperations';
import type { OutboxEntry } from './types';
import type { Conversation, Message, ReplyRequest } from '../../types/api';
import { deriveConversation, omitConversation } from '../conversations';
import { createUserMessage } from '../messages';

export interface ChatMessage extends Message {
  /** The request that the server has yet to accept: waiting, or failed when it has an error. */
  outboxEntry?: OutboxEntry<ReplyRequest>;
}

/** Adds an unsent message to `messages`, which are ordered oldest first. */
export function applySendToMessages(
  messages: ChatMessage[],
  outboxEntry: OutboxEntry<ReplyRequest>,
): ChatMessage[] {
  const { payload: request, error } = outboxEntry;
  const messageIndex = messages.findIndex(({ id }) => id === request.messageId);
  if (messageIndex === -1) {
    return [...messages, { ...createUserMessage(request), outboxEntry }];
  }

  const isAccepted = messages.some(({ id }) => id === request.replyId);
  if (isAccepted && !error) {
    return messages;
  }

  // The request regenerates a reply. The old one is hidden meanwhile, and returns after a failure.
  return messages
    .map((message, index) => (index === messageIndex ? { ...message, outboxEntry } : message))
    .filter((_message, index) => error !== null || index !== messageIndex + 1);
}

export function applyStopToMessages(
  messages: ChatMessage[],
  { payload: { replyId, content } }: OutboxEntry<StopRequest>,
): ChatMessage[] {
  return messages.map((message) =>
    message.id === replyId && message.status === 'streaming'
      ? { ...message, content, status: 'stopped' }
      : message,
  );
}

export function applySendToConversations(
  conversations: Conversation[],
  { payload: request }: OutboxEntry<ReplyRequest>,
): Conversation[] {
  return [
    deriveConversation(conversations, request),
    ...omitConversation(conversations, request.conversationId),
  ];
}
