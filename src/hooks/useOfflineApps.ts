import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUserStore } from '../contexts/UserStoreProvider';
import { appsQuery } from '../services/miniApps/apps';
import { refreshOfflineApps } from '../services/miniApps/offlineApps';
import type { MiniApp } from '../types/api';

/** Keeps every saved app runnable offline. A failed download resumes after the next list fetch. */
export function useOfflineApps(): void {
  const { cache, outbox } = useUserStore();
  const { data: apps, dataUpdatedAt } = useQuery(appsQuery);
  const { mutate: refreshApps } = useMutation({
    mutationFn: (listedApps: MiniApp[]) => refreshOfflineApps(cache, outbox, listedApps),
    // Mutations with one scope run one after another.
    scope: { id: 'offlineApps' },
  });

  useEffect(() => {
    if (apps) {
      refreshApps(apps);
    }
  }, [apps, dataUpdatedAt, refreshApps]);
}
