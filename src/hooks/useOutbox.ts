import { useSyncExternalStore } from 'react';

import { useUserStore } from '../contexts/UserStoreProvider';
import type { OutboxEntry, OutboxOperation } from '../services/outbox/types';

/** Returns the operation's waiting and failed entries, oldest first. */
export function useOutboxEntries<Payload>(
  operation: OutboxOperation<Payload>,
): OutboxEntry<Payload>[] {
  const { outbox } = useUserStore();
  return useSyncExternalStore(outbox.subscribe, () => outbox.getEntries(operation));
}

export function useUnsentCount(): number {
  const { outbox } = useUserStore();
  return useSyncExternalStore(outbox.subscribe, () => outbox.getAllEntries().length);
}
