import { randomUUID } from 'expo-crypto';

import { createMessagesQuery } from './messages';
import type { ReplyRequest } from '../../types/api';
import { sendMessageOperation, stopReplyOperation } from '../outbox/messageOperations';
import { flattenPages } from '../pagination';
import { readRegionalSettings } from '../regionalSettings';
import type { UserStore } from '../session/userStore';

/** Queues a request for a new reply to `message`, and returns that reply's id. */
export async function requestReply(
  { outbox }: UserStore,
  message: Omit<ReplyRequest, 'replyId' | 'timeZone' | 'uses24HourClock'>,
): Promise<string> {
  const replyId = randomUUID();
  const { timeZone, uses24HourClock } = readRegionalSettings();

  await outbox.enqueue(sendMessageOperation, { ...message, replyId, timeZone, uses24HourClock });
  return replyId;
}

/** Ends a reply at the text that is displayed now. */
export function stopReply(
  { cache, outbox, replyStreams }: UserStore,
  conversationId: string,
  replyId: string,
): Promise<void> {
  const data = cache.queryClient.getQueryData(createMessagesQuery(conversationId).queryKey);
  const reply = data && flattenPages(data).find(({ id }) => id === replyId);
  const content = reply ? replyStreams.getDisplayedText(reply) : '';

  replyStreams.abortReply(replyId);
  return outbox.enqueue(stopReplyOperation, { conversationId, replyId, content });
}
