import { ignoreNotFound } from '../api/ApiError';
import { deleteConversation, renameConversation } from '../api/generated';
import type { Cache } from '../Cache';
import { conversationsQuery, omitConversation } from './conversations';
import { createMessagesQuery } from './messages';
import type { Conversation } from '../../types/api';
import { getConversationOrderingKey } from '../outbox/messageOperations';
import { mapPages } from '../pagination';
import type { UserStore } from '../session/userStore';

export async function changeConversationTitle(
  { cache }: UserStore,
  conversationId: string,
  title: string,
): Promise<void> {
  const { data: renamed } = await renameConversation({ path: { conversationId }, body: { title } });

  await updateConversationList(cache, (conversations) =>
    conversations.map((conversation) => (conversation.id === renamed.id ? renamed : conversation)),
  );
}

/** Deletes the conversation on the server, then its unsent messages, draft and cached rows. */
export async function removeConversation(
  { cache, drafts, outbox, replyStreams }: UserStore,
  conversationId: string,
): Promise<void> {
  await deleteConversation({ path: { conversationId } }).catch(ignoreNotFound);

  const orderingKey = getConversationOrderingKey(conversationId);
  replyStreams.abortConversation(conversationId);
  await Promise.all([
    outbox.removeWhere((entry) => entry.orderingKey === orderingKey),
    drafts.removeItem(conversationId),
    cache.removeQuery(createMessagesQuery(conversationId).queryKey),
    updateConversationList(cache, (conversations) =>
      omitConversation(conversations, conversationId),
    ),
  ]);
}

async function updateConversationList(
  cache: Cache,
  updatePage: (conversations: Conversation[]) => Conversation[],
): Promise<void> {
  const { queryKey } = conversationsQuery;
  await cache.updateQuery(queryKey, (data) => data && mapPages(data, updatePage));

  // Search results and single conversations have keys that start with the list's.
  void cache.queryClient.invalidateQueries({ queryKey });
}
