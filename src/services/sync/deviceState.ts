import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import type { ConnectivityAdapter } from '../../adapters/connectivity';

/**
 * Feeds connectivity and the foreground state into TanStack Query's managers, where the rest of
 * the app reads them. Returns the function that unsubscribes.
 */
export function trackDeviceState(connectivity: ConnectivityAdapter, apiUrl: string): () => void {
  const unsubscribeFromConnectivity = connectivity.subscribe(`${apiUrl}/health`, (isOnline) =>
    onlineManager.setOnline(isOnline),
  );
  const appStateSubscription = AppState.addEventListener('change', updateFocus);
  updateFocus(AppState.currentState);

  return () => {
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
  };
}

// iOS reports `inactive` under a system prompt or the app switcher, while the app keeps running.
function updateFocus(appState: AppStateStatus): void {
  focusManager.setFocused(appState !== 'background');
}
