import { useSyncExternalStore } from 'react';

import { useUserStore } from '../contexts/UserStoreProvider';
import type { Message } from '../types/api';

/** Returns the message's text, which changes at most 20 times a second while it streams. */
export function useMessageText(message: Message | undefined): string {
  const { replyStreams } = useUserStore();

  return useSyncExternalStore(replyStreams.subscribe, () =>
    message ? replyStreams.getDisplayedText(message) : '',
  );
}
