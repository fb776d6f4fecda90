import NetInfo from '@react-native-community/netinfo';

import { nativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const HEALTH_URL = 'https://api.sayso.test/health';

describe('nativeConnectivity', () => {
  beforeEach(() => jest.clearAllMocks());

  it('points the reachability probe at our server before it subscribes', () => {
    nativeConnectivity.subscribe(HEALTH_URL, jest.fn());

    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(HEALTH_URL);
    expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
      NetInfo.addEventListener.mock.invocationCallOrder[0],
    );
  });

  it.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('maps %j to isOnline %s', (state, expectedIsOnline) => {
    const onChange = jest.fn();
    nativeConnectivity.subscribe(HEALTH_URL, onChange);

    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(onChange).toHaveBeenCalledWith(expectedIsOnline);
  });
});
