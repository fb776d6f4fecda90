import { fetch } from 'expo/fetch';

import { nativeNetwork } from './network';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

function openMockSocket() {
  globalThis.WebSocket = jest.fn();
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  return { handlers, socket: nativeNetwork.openSocket('wss://api.sayso.test/updates', handlers) };
}

it('streams through expo/fetch with the abort signal', async () => {
  const request = { method: 'POST', signal: new AbortController().signal };

  await nativeNetwork.fetchStream('https://api.sayso.test/assistant/stream', request);

  expect(fetch).toHaveBeenCalledWith('https://api.sayso.test/assistant/stream', request);
});

it("passes a socket message's text to its handler", () => {
  const { handlers, socket } = openMockSocket();

  socket.onmessage({ data: '{"ready":true}' });

  expect(handlers.onMessage).toHaveBeenCalledWith('{"ready":true}');
});

it("passes a socket's close code to its handler", () => {
  const { handlers, socket } = openMockSocket();

  socket.onclose({ code: 4401 });

  expect(handlers.onClose).toHaveBeenCalledWith(4401);
});
