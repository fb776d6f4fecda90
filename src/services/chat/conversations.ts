import type { Conversation, ReplyRequest } from '../../types/api';
import { truncateText } from '../../utils/truncateText';
import { getConversation, listConversations } from '../api/generated';
import type { Cache } from '../Cache';
import { createPagedQuery, flattenPages, mapPages } from '../pagination';

export const MAX_TITLE_LENGTH = 80;

/** The user's conversations, most recently active first. */
export const conversationsQuery = createPagedQuery(
  ['conversations'],
  async (cursor, signal) => (await listConversations({ query: { cursor }, signal })).data,
);

export async function fetchConversation(
  conversationId: string,
  signal: AbortSignal,
): Promise<Conversation> {
  return (await getConversation({ path: { conversationId }, signal })).data;
}

/** Returns the conversation as the server lists it after accepting `request`. */
export function deriveConversation(
  conversations: Conversation[],
  request: ReplyRequest,
): Conversation {
  return {
    id: request.conversationId,
    title: truncateText(request.content.replace(/\s+/g, ' '), MAX_TITLE_LENGTH),
    createdAt: request.composedAt,
    ...conversations.find(({ id }) => id === request.conversationId),
    preview: request.content,
    updatedAt: request.composedAt,
  };
}

export function omitConversation(
  conversations: Conversation[],
  conversationId: string,
): Conversation[] {
  return conversations.filter(({ id }) => id !== conversationId);
}

/** Puts the conversation of an accepted request at the top of the cached list. */
export function moveConversationToTop(cache: Cache, request: ReplyRequest): Promise<void> {
  return cache.updateQuery(conversationsQuery.queryKey, (data) => {
    if (!data) {
      return undefined;
    }

    const conversation = deriveConversation(flattenPages(data), request);
    return mapPages(data, (conversations, pageIndex) => {
      const others = omitConversation(conversations, conversation.id);
      return pageIndex === 0 ? [conversation, ...others] : others;
    });
  });
}
