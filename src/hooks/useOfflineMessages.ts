import { useEffect } from 'react';

import { useIsOnline } from './useIsOnline';
import { useUserStore } from '../contexts/UserStoreProvider';
import { refreshOfflineMessages } from '../services/chat/offlineMessages';
import { flattenPages, type PagedData } from '../services/pagination';
import type { Conversation } from '../types/api';

/** Keeps the messages of recent conversations readable offline, opened on this phone or not. */
export function useOfflineMessages(conversationPages: PagedData<Conversation> | undefined): void {
  const { cache } = useUserStore();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (conversationPages && isOnline) {
      void refreshOfflineMessages(cache, flattenPages(conversationPages));
    }
  }, [cache, conversationPages, isOnline]);
}
