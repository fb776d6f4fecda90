import axios, { type AxiosError } from 'axios';

import { type ApiError, createNetworkError, createResponseError } from './ApiError';
import { client } from './generated/client.gen';
import type { NetworkAdapter } from '../../adapters/network';

const REQUEST_TIMEOUT_MS = 20_000;

/** What requests, the reply stream and the live-update socket need to reach the server. */
export interface ApiConnection {
  apiUrl: string;
  network: NetworkAdapter;
  token?: string;
  onUnauthorized?: () => void;
}

/** Points every function of the generated SDK at `connection` and makes it reject with ApiError. */
export function configureApiClient(connection: ApiConnection): void {
  const instance = axios.create({
    adapter: connection.network.httpAdapter,
    headers: getAuthorizationHeaders(connection),
    timeout: REQUEST_TIMEOUT_MS,
  });

  instance.interceptors.response.use(undefined, (error: AxiosError) => {
    throw error.response
      ? handleErrorResponse(connection, error.response.status, error.response.data)
      : createNetworkError(error);
  });

  client.setConfig({ axios: instance, baseURL: connection.apiUrl });
}

export function getAuthorizationHeaders({ token }: ApiConnection): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Reports a 401 to the session, and returns the error for the caller to throw. */
export function handleErrorResponse(
  connection: ApiConnection,
  status: number,
  body: unknown,
): ApiError {
  if (status === 401) {
    connection.onUnauthorized?.();
  }
  return createResponseError(status, body);
}
