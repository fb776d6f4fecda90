import {
  type DataTag,
  type DefaultOptions,
  onlineManager,
  QueryClient,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';

import { isRefusal } from './api/ApiError';

const MAX_RETRY_COUNT = 1;

export type TypedQueryKey<Data> = DataTag<QueryKey, Data, Error>;

/** Return type of a function that builds its options with `queryOptions<Data>()`. */
export type QueryDefinition<Data> = UseQueryOptions<Data> & { queryKey: TypedQueryKey<Data> };

export function createQueryClient(queryDefaults?: DefaultOptions['queries']): QueryClient {
  // The default network mode pauses requests while offline: stored rows would not be restored,
  // and a screen without one would load forever instead of showing its error state.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetryQuery,
        ...queryDefaults,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

function shouldRetryQuery(retryCount: number, error: Error): boolean {
  return retryCount < MAX_RETRY_COUNT && onlineManager.isOnline() && !isRefusal(error);
}
