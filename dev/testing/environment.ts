import { timeoutManager } from '@tanstack/react-query';

import { storeSession } from '../../src/services/session/storedSession';
import { createFakeAdapters, type FakeAdapters } from '../adapters';
import { createFakeNetwork, unreachableServer } from '../adapters/network';
import { createFakeApi, type FakeApi } from '../api';

export const TEST_API_URL = 'https://api.sayso.test';

// An unused query is discarded after five minutes, and that timer would keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => global.setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => global.setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

export interface TestEnvironment {
  api: FakeApi;
  adapters: FakeAdapters;
}

export interface EnvironmentOptions extends Partial<TestEnvironment> {
  /** False leaves the phone's stored session as it is, which is none on a first start. */
  isSignedIn?: boolean;
}

/** Connects fake adapters to the in-memory API, and stores a session for its account. */
export async function prepareEnvironment({
  api = createFakeApi(),
  adapters = createFakeAdapters(),
  isSignedIn = true,
}: EnvironmentOptions = {}): Promise<TestEnvironment> {
  adapters.network = createFakeNetwork({
    acceptSocket: (handlers) => api.acceptSocket(handlers),
    handleRequest(url, request) {
      const server = adapters.connectivity.getIsOnline() ? api : unreachableServer;
      return server.handleRequest(url, request);
    },
  });

  if (isSignedIn) {
    await storeSession(adapters.secureStorage, { token: api.rows.token, user: api.rows.user });
  }
  return { api, adapters };
}
