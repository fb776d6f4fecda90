import type { ConnectivityAdapter } from '../../../src/adapters/connectivity';

export const browserConnectivity: ConnectivityAdapter = {
  subscribe(_healthUrl, onChange) {
    const subscription = new AbortController();
    const reportState = (): void => onChange(navigator.onLine);

    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};
