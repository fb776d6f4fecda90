import type { Message, ReplyRequest } from '../../types/api';
import { ignoreNotFound } from '../api/ApiError';
import { listMessages } from '../api/generated';
import type { Cache } from '../Cache';
import { createEmptyPagedData, createPagedQuery, mapPages, type PagedQuery } from '../pagination';

export const MAX_MESSAGE_LENGTH = 8_000;

/** A conversation's messages, newest first. A new or deleted conversation has none. */
export function createMessagesQuery(conversationId: string): PagedQuery<Message> {
  return createPagedQuery(['messages', conversationId], async (cursor, signal) => {
    const request = listMessages({ path: { conversationId }, query: { cursor }, signal });
    const response = await request.catch(ignoreNotFound);
    return response?.data ?? { results: [], next: null };
  });
}

export function createUserMessage(request: ReplyRequest): Message {
  return {
    id: request.messageId,
    conversationId: request.conversationId,
    role: 'user',
    content: request.content,
    action: null,
    status: 'done',
    createdAt: request.composedAt,
  };
}

/** Caches the two messages that the server inserts when it accepts `request`. */
export function storeAcceptedRequest(cache: Cache, request: ReplyRequest): Promise<void> {
  return cache.updateQuery(createMessagesQuery(request.conversationId).queryKey, (data) =>
    mapPages(data ?? createEmptyPagedData(), (messages, pageIndex) =>
      pageIndex === 0 ? insertRequestMessages(messages, request) : messages,
    ),
  );
}

/** Replaces the cached copy of `message`. */
export function storeMessage(cache: Cache, message: Message): Promise<void> {
  return updateMessage(cache, message.conversationId, message.id, () => message);
}

/** Changes the cached reply to `request`, unless a refetch has already brought its final state. */
export function updateStreamingReply(
  cache: Cache,
  request: ReplyRequest,
  changes: Pick<Message, 'content' | 'status'>,
): Promise<void> {
  return updateMessage(cache, request.conversationId, request.replyId, (reply) =>
    reply.status === 'streaming' ? { ...reply, ...changes } : reply,
  );
}

function updateMessage(
  cache: Cache,
  conversationId: string,
  messageId: string,
  update: (message: Message) => Message,
): Promise<void> {
  const updatePage = (messages: Message[]): Message[] =>
    messages.map((message) => (message.id === messageId ? update(message) : message));

  return cache.updateQuery(
    createMessagesQuery(conversationId).queryKey,
    (data) => data && mapPages(data, updatePage),
  );
}

function insertRequestMessages(messages: Message[], request: ReplyRequest): Message[] {
  if (messages.some(({ id }) => id === request.replyId)) {
    return messages;
  }

  const userMessage = createUserMessage(request);
  const reply: Message = {
    ...userMessage,
    id: request.replyId,
    role: 'assistant',
    content: '',
    status: 'streaming',
  };

  // A known user message is being regenerated, and the new reply replaces the one after it.
  const userMessageIndex = messages.findIndex(({ id }) => id === request.messageId);
  return userMessageIndex === -1
    ? [reply, userMessage, ...messages]
    : [reply, ...messages.slice(userMessageIndex)];
}
