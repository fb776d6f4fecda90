import { deriveConversation, omitConversation } from './conversations';
import { createUserMessage } from './messages';
import type { Conversation, Message, ReplyRequest } from '../../types/api';
import type { StopRequest } from '../outbox/messageOperations';
import type { OutboxEntry } from '../outbox/types';

interface UnsentState {
  /** The request that the server has yet to accept: waiting, or failed when it has an error. */
  outboxEntry?: OutboxEntry<ReplyRequest>;
}

export type ChatMessage = Message & UnsentState;
export type ListedConversation = Conversation & UnsentState;

/** Adds an unsent message to `messages`, which are ordered oldest first. */
export function applySendToMessages(
  messages: ChatMessage[],
  outboxEntry: OutboxEntry<ReplyRequest>,
): ChatMessage[] {
  const { payload: request, error } = outboxEntry;
  const messageIndex = messages.findIndex(({ id }) => id === request.messageId);
  if (messageIndex === -1) {
    const index = findInsertionIndex(messages, outboxEntry);
    const unsentMessage = { ...createUserMessage(request), outboxEntry };
    return [...messages.slice(0, index), unsentMessage, ...messages.slice(index)];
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
  conversations: ListedConversation[],
  outboxEntry: OutboxEntry<ReplyRequest>,
): ListedConversation[] {
  const conversation = deriveConversation(conversations, outboxEntry.payload);
  return [{ ...conversation, outboxEntry }, ...omitConversation(conversations, conversation.id)];
}

// A failed message blocks no later one, so it stays at the time when it was written.
function findInsertionIndex(
  messages: ChatMessage[],
  { payload, error }: OutboxEntry<ReplyRequest>,
): number {
  const laterMessageIndex = messages.findIndex(
    ({ role, createdAt }) =>
      role === 'user' && Date.parse(createdAt) > Date.parse(payload.composedAt),
  );
  return error && laterMessageIndex !== -1 ? laterMessageIndex : messages.length;
}
