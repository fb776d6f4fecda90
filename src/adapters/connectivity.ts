import NetInfo from '@react-native-community/netinfo';

export interface ConnectivityAdapter {
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  subscribe(healthUrl: string, onChange: (isOnline: boolean) => void): () => void;
}

export const nativeConnectivity: ConnectivityAdapter = {
  subscribe(healthUrl, onChange) {
    // On iOS, NetInfo probes a Google host unless reachabilityUrl is set before the first listener.
    NetInfo.configure({ reachabilityUrl: healthUrl, reachabilityMethod: 'GET' });

    // Both fields are null until the first check ends; requests are allowed during that time.
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      onChange(isConnected !== false && isInternetReachable !== false),
    );
  },
};
