import type { ConnectivityAdapter } from '../../src/adapters/connectivity';

interface FakeConnectivity extends ConnectivityAdapter {
  getIsOnline(): boolean;
  setIsOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    subscribe(_healthUrl, onChange) {
      listeners.add(onChange);
      onChange(isOnline);
      return () => listeners.delete(onChange);
    },
    getIsOnline: () => isOnline,
    setIsOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
