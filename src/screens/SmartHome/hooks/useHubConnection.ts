import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useHubRefresh } from '../../../hooks/useDevices';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../i18n/errorMessage';
import type { HomeLink } from '../../../types/api';
import type { HubStatus } from '../../../types/devices';

interface HubConnection {
  status: HubStatus;
  /** Why the hub cannot be reached, for the status `unreachable`. */
  failureMessage: string;
  /** True only during a refresh that the user asked for. */
  isRefreshing: boolean;
  /** Absent while the phone is offline or the token is refused. */
  refreshDevices?: () => void;
}

export function useHubConnection(linkStatus: HomeLink['status']): HubConnection {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const canRefresh = isOnline && linkStatus !== 'unauthorized';
  const { error, refetch } = useHubRefresh(canRefresh && isFocused);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshDevices(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  // When the refresh fails before it reaches the server, the cached link still says `ok`.
  const onlineStatus = linkStatus === 'ok' && error ? 'unreachable' : linkStatus;

  return {
    status: isOnline ? onlineStatus : 'offline',
    failureMessage: getErrorMessage(error ?? { code: 'hub_unreachable' }),
    isRefreshing,
    refreshDevices: canRefresh ? refreshDevices : undefined,
  };
}
