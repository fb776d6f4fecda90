import { LiveUpdates } from './LiveUpdates';

const ABNORMAL_CLOSE_CODE = 1006;

describe('LiveUpdates', () => {
  let sockets;
  let onUnauthorized;
  let liveUpdates;

  function openSocket(url, handlers) {
    const socket = { url, ...handlers, send: jest.fn(), close: () => handlers.onClose(1000) };
    sockets.push(socket);
    return socket;
  }

  function measureReconnectDelay() {
    const closedAt = Date.now();
    sockets.at(-1).onClose(ABNORMAL_CLOSE_CODE);
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    sockets = [];
    onUnauthorized = jest.fn();
    liveUpdates = new LiveUpdates(
      {
        apiUrl: 'https://api.sayso.test',
        network: { openSocket },
        token: 'secret',
        onUnauthorized,
      },
      { onReady: jest.fn(), onDisconnect: jest.fn(), onChange: jest.fn() },
    );
    liveUpdates.open();
  });

  afterEach(() => jest.useRealTimers());

  it('sends the token as the first message and not in the URL', () => {
    sockets[0].onOpen();

    expect(sockets[0].url).toBe('wss://api.sayso.test/updates');
    expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
  });

  it('reconnects with a growing delay', () => {
    expect(Array.from({ length: 3 }, measureReconnectDelay)).toEqual([1_000, 2_000, 4_000]);
  });

  it('resets the delay once a connection is ready', () => {
    measureReconnectDelay();

    sockets.at(-1).onMessage('{"ready":true}');

    expect(measureReconnectDelay()).toBe(1_000);
  });

  it('does not reconnect after it is closed', () => {
    liveUpdates.close();
    jest.runAllTimers();

    expect(sockets).toHaveLength(1);
  });

  it('ends the session when the server rejects the token', () => {
    sockets[0].onClose(4401);

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });
});
