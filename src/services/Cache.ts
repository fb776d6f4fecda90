import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { hashKey, type InfiniteData, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { createQueryClient, type TypedQueryKey } from './queryClient';
import type { UserStorage } from './storage/UserStorage';

const ROW_KEY_PREFIX = 'query';

/** One user's query client. Each query is stored in its own row and restored on first use. */
export class Cache {
  readonly queryClient: QueryClient;
  private readonly persister: ReturnType<typeof experimental_createQueryPersister<string>>;

  constructor(private readonly storage: UserStorage) {
    this.persister = experimental_createQueryPersister({
      storage,
      prefix: ROW_KEY_PREFIX,
      maxAge: Infinity,
      serialize: serializeQuery,
    });
    this.queryClient = createQueryClient({ persister: this.persister.persisterFn });
  }

  /** Returns the query's data from memory or storage, without a request. */
  async readQuery<Data>(queryKey: TypedQueryKey<Data>): Promise<Data | undefined> {
    const data = this.queryClient.getQueryData<Data>(queryKey);
    return data === undefined ? this.persister.retrieveQuery<Data>(hashKey(queryKey)) : data;
  }

  /** Changes the query's data in memory and storage. `update` may return undefined to skip. */
  async updateQuery<Data>(
    queryKey: TypedQueryKey<Data>,
    update: (data: NoInfer<Data> | undefined) => NoInfer<Data> | undefined,
  ): Promise<void> {
    const filters = { queryKey, exact: true };
    const storedData = await this.readQuery(queryKey);

    // A request in flight may have been answered before this change, and would overwrite it.
    const wasFetching = this.queryClient.isFetching(filters) > 0;
    await this.queryClient.cancelQueries(filters);

    const updatedData = this.queryClient.setQueryData<Data>(queryKey, (data = storedData) =>
      update(data),
    );
    if (wasFetching) {
      void this.queryClient.refetchQueries(filters);
    }
    if (updatedData !== undefined) {
      await this.persister.persistQueryByKey(queryKey, this.queryClient);
    }
  }

  async removeQuery(queryKey: QueryKey): Promise<void> {
    this.queryClient.removeQueries({ queryKey, exact: true });
    await this.storage.removeItem(`${ROW_KEY_PREFIX}-${hashKey(queryKey)}`);
  }

  /** Returns the keys of the resource's stored queries without reading their rows. */
  async getStoredQueryKeys(resource: string): Promise<QueryKey[]> {
    const rowKeys = await this.storage.getKeys();
    return rowKeys
      .map((rowKey) => JSON.parse(rowKey.slice(`${ROW_KEY_PREFIX}-`.length)) as QueryKey)
      .filter((queryKey) => queryKey[0] === resource);
  }

  /** Removes the stored queries of the resource's rows that are not in `ids` and not on screen. */
  async removeUnlistedQueries(resource: string, ids: string[]): Promise<void> {
    for (const queryKey of await this.getStoredQueryKeys(resource)) {
      const [, id] = queryKey;
      const isUnlisted = typeof id === 'string' && !ids.includes(id);
      if (isUnlisted && !this.queryClient.getQueryCache().find({ queryKey, type: 'active' })) {
        await this.removeQuery(queryKey);
      }
    }
  }

  /** Discards all data, and refetches the queries that are on screen. */
  async reset(): Promise<void> {
    await this.queryClient.cancelQueries();
    await this.storage.clear();
    void this.queryClient.resetQueries();
  }
}

// A paged query stores only its first page, which bounds the work of a cold start.
function serializeQuery({ state: { data, dataUpdatedAt }, ...query }: PersistedQuery): string {
  const storedData = isPagedData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return JSON.stringify({
    ...query,
    state: { data: storedData, dataUpdatedAt, errorUpdatedAt: 0 },
  });
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}
