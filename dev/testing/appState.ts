import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, type NativeEventSubscription } from 'react-native';

/** Calls every listener that is still subscribed to React Native's AppState mock. */
export function emitAppState(state: AppStateStatus): void {
  const { calls, results } = jest.mocked(AppState).addEventListener.mock;
  const subscribedCalls = calls.filter((_call, index) => {
    const subscription = results[index]?.value as NativeEventSubscription;
    return jest.mocked(subscription).remove.mock.calls.length === 0;
  });

  act(() => subscribedCalls.forEach(([, listener]) => listener(state)));
}
