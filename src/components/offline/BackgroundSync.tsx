import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';

import { useSession } from '../../contexts/SessionProvider';
import { useOfflineApps } from '../../hooks/useOfflineApps';
import { useOfflineMessages } from '../../hooks/useOfflineMessages';
import { useScheduleSync } from '../../hooks/useScheduleSync';
import { conversationsQuery } from '../../services/chat/conversations';
import type { PagedData } from '../../services/pagination';
import type { Conversation } from '../../types/api';

const IDLE_TIMEOUT_MS = 2_000;

/** Keeps alerts and offline copies current while a user is signed in. Renders nothing. */
export function BackgroundSync(): ReactElement | null {
  const { status } = useSession();
  return status === 'signedIn' ? <DeferredSyncTasks /> : null;
}

// The tasks read many cache rows, so a cold start shows the conversation list before they begin.
function DeferredSyncTasks(): ReactElement | null {
  const { data, isFetched } = useInfiniteQuery(conversationsQuery);
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    if (!isFetched) return;

    const callbackId = requestIdleCallback(() => setHasStarted(true), { timeout: IDLE_TIMEOUT_MS });
    return () => cancelIdleCallback(callbackId);
  }, [isFetched]);

  return isFetched && hasStarted ? <SyncTasks conversationPages={data} /> : null;
}

function SyncTasks({ conversationPages }: { conversationPages?: PagedData<Conversation> }): null {
  useScheduleSync();
  useOfflineApps();
  useOfflineMessages(conversationPages);
  return null;
}
