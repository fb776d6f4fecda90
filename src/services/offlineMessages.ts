import type { Cache } from './Cache';
import { createMessagesQuery } from './messages';
import type { Conversation } from '../types/api';

const PREFETCHED_CONVERSATION_COUNT = 10;

/** Prefetches the newest conversations' messages, and removes those of unlisted conversations. */
export async function refreshOfflineMessages(
  cache: Cache,
  conversations: Conversation[],
): Promise<void> {
  const conversationIds = conversations.map(({ id }) => id);
  await cache.removeUnlistedQueries('messages', conversationIds);

  for (const id of conversationIds.slice(0, PREFETCHED_CONVERSATION_COUNT)) {
    // With an infinite stale time, only a query that a live update invalidated is fetched again.
    await cache.queryClient.prefetchInfiniteQuery({
      ...createMessagesQuery(id),
      staleTime: Infinity,
    });
  }
}
