import { useEffect } from 'react';

import { useAdapters } from '../contexts/AdaptersProvider';
import { useUserStore } from '../contexts/UserStoreProvider';

function logGatewayFailure(error: unknown): void {
  console.error('Push gateway request failed', error);
}

/** Keeps this phone registered with the push gateway, if there is one, while signed in. */
export function usePushRegistration(): void {
  const { pushGateway } = useAdapters();
  const userId = useUserStore().initialUser.id;

  useEffect(() => {
    pushGateway?.register(userId).catch(logGatewayFailure);
    return () => void pushGateway?.unregister().catch(logGatewayFailure);
  }, [pushGateway, userId]);
}
