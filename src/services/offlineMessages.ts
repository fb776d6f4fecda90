import type { Cache } from './Cache';
import { createMessagesQuery } from './messages';
import type { Conversation } from '../types/api';

const PREFETCHED_CONVERSATION_COUNT = 10;

/** Prefetches the newest conversations' messages, and removes those of unlisted conversations. */
export async function refreshOfflineMessages(
  cache: Cache,
  conversations: Conversation[],
): Promise<void> {
  await removeUnlistedMessages(cache, conversations);

  for (const { id } of conversations.slice(0, PREFETCHED_CONVERSATION_COUNT)) {
    // With an infinite stale time, only a query that a live update invalidated is fetched again.
    await cache.queryClient.prefetchInfiniteQuery({
      ...createMessagesQuery(id),
      staleTime: Infinity,
    });
  }
}

async function removeUnlistedMessages(cache: Cache, conversations: Conversation[]): Promise<void> {
  const listedIds = new Set<unknown>(conversations.map(({ id }) => id));

  for (const queryKey of await cache.getStoredQueryKeys('messages')) {
    const [, conversationId] = queryKey;
    const isOnScreen = cache.queryClient.getQueryCache().find({ queryKey })?.isActive();
    if (!listedIds.has(conversationId) && !isOnScreen) {
      await cache.removeQuery(queryKey);
    }
  }
}
