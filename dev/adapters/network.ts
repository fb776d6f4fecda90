import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { NetworkAdapter, Socket, SocketHandlers } from '../../src/adapters/network';

/** A server in the same process. `handleRequest` rejects to simulate a network failure. */
export interface InProcessServer {
  handleRequest(url: string, request: RequestInit): Promise<Response>;
  acceptSocket(handlers: SocketHandlers): Socket;
}

export const unreachableServer: InProcessServer = {
  handleRequest: (url) => Promise.reject(new Error(`No server answers at ${url}`)),
  acceptSocket: () => ({ send: () => undefined, close: () => undefined }),
};

export function createFakeNetwork(server = unreachableServer): NetworkAdapter {
  return {
    httpAdapter: (config) => sendAxiosRequest(server, config),
    fetchStream: (url, request) => server.handleRequest(url, request),
    openSocket: (_url, handlers) => server.acceptSocket(handlers),
  };
}

async function sendAxiosRequest(
  server: InProcessServer,
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const fetchResponse = await server
    .handleRequest(config.url ?? '', {
      method: config.method?.toUpperCase(),
      headers: config.headers.toJSON(true),
      body: config.data as string | undefined,
    })
    .catch((error: unknown) => {
      throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
    });

  const { ok, status, statusText } = fetchResponse;
  const response = { status, statusText, headers: {}, config, data: await fetchResponse.text() };
  if (!ok) {
    throw new AxiosError(`Request failed with status ${status}`, undefined, config, null, response);
  }
  return response;
}
