import type { Message } from '../../types/api';
import { cancelAction, confirmAction } from '../api/generated';
import type { Cache } from '../Cache';
import { storeMessage } from '../chat/messages';

export async function submitConfirmation(
  cache: Cache,
  messageId: string,
  entityIds?: string[],
): Promise<Message> {
  const { data: message } = await confirmAction({ path: { messageId }, body: { entityIds } });
  await storeMessage(cache, message);
  return message;
}

export async function submitCancellation(cache: Cache, messageId: string): Promise<void> {
  const { data: message } = await cancelAction({ path: { messageId } });
  await storeMessage(cache, message);
}
