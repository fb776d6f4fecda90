import { searchConversations } from '../api/generated';
import type { Cache } from '../Cache';
import { createMessagesQuery } from './messages';
import type { Conversation, Message } from '../../types/api';
import { stripMarkdown } from '../../utils/markdown';
import { flattenPages } from '../pagination';

const EXCERPT_CONTEXT_LENGTH = 12;

/** Searches the titles on the server, which include those of pages that are not loaded. */
export async function fetchTitleMatches(
  query: string,
  signal: AbortSignal,
): Promise<Conversation[]> {
  return (await searchConversations({ body: { query }, signal })).data;
}

export async function readCachedMessages(cache: Cache): Promise<Message[]> {
  const queryKeys = await cache.getStoredQueryKeys('messages');
  const cachedData = await Promise.all(
    queryKeys.map(([, id]) => cache.readQuery(createMessagesQuery(String(id)).queryKey)),
  );
  return cachedData.flatMap((data) => (data ? flattenPages(data) : []));
}

/** Keeps the conversations whose title or messages hold `query`, and previews the matching text. */
export function filterConversations(
  conversations: Conversation[],
  messages: Message[],
  query: string,
): Conversation[] {
  const matchingMessages = messages.filter(({ content }) => findMatchIndex(content, query) !== -1);

  return conversations.flatMap((conversation) => {
    if (findMatchIndex(conversation.title, query) !== -1) {
      return [conversation];
    }

    const message = matchingMessages.find(
      ({ conversationId }) => conversationId === conversation.id,
    );
    return message ? [{ ...conversation, preview: createExcerpt(message.content, query) }] : [];
  });
}

function findMatchIndex(text: string, query: string): number {
  return text.toLowerCase().indexOf(query.toLowerCase());
}

function createExcerpt(markdown: string, query: string): string {
  const text = stripMarkdown(markdown);
  const spaceIndex = text.lastIndexOf(' ', findMatchIndex(text, query) - EXCERPT_CONTEXT_LENGTH);
  return spaceIndex === -1 ? text : `…${text.slice(spaceIndex + 1)}`;
}
