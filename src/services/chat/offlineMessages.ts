import { noop, type QueryClient } from '@tanstack/react-query';

import type { Cache } from '../Cache';
import { createMessagesQuery } from './messages';
import type { Conversation } from '../../types/api';

const PREFETCHED_CONVERSATION_COUNT = 10;

/** Prefetches the newest conversations' messages, and removes those of unlisted conversations. */
export async function refreshOfflineMessages(
  cache: Cache,
  conversations: Conversation[],
): Promise<void> {
  const conversationIds = conversations.map(({ id }) => id);
  await cache.removeUnlistedQueries('messages', conversationIds);

  for (const conversation of conversations.slice(0, PREFETCHED_CONVERSATION_COUNT)) {
    await prefetchMessages(cache.queryClient, conversation);
  }
}

async function prefetchMessages(
  queryClient: QueryClient,
  { id, preview }: Conversation,
): Promise<void> {
  const query = createMessagesQuery(id);
  // This restores the stored row, and sends a request only without one or after a live update.
  // A failure stays in the query's state, and the next refresh tries again.
  await queryClient.infiniteQuery({ ...query, staleTime: Infinity }).catch(noop);

  // The preview reveals messages that arrived while the app was closed.
  const newestMessage = queryClient.getQueryData(query.queryKey)?.pages[0]?.results[0];
  if (newestMessage && !newestMessage.content.startsWith(preview)) {
    await queryClient.refetchQueries({ queryKey: query.queryKey, type: 'inactive' });
  }
}
