import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from './useIsOnline';
import { useUserStore } from '../contexts/UserStoreProvider';
import { conversationsQuery } from '../services/conversations';
import { refreshOfflineMessages } from '../services/offlineMessages';
import { flattenPages } from '../services/pagination';

/** Keeps the messages of recent conversations readable offline, opened on this phone or not. */
export function useOfflineMessages(): void {
  const { cache } = useUserStore();
  const isOnline = useIsOnline();
  const { data } = useInfiniteQuery({ ...conversationsQuery, refetchOnMount: false });

  useEffect(() => {
    if (data && isOnline) {
      void refreshOfflineMessages(cache, flattenPages(data));
    }
  }, [cache, data, isOnline]);
}
