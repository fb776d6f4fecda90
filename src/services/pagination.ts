import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';

import type { TypedQueryKey } from './queryClient';

export interface Page<Item> {
  results: Item[];
  next: string | null;
}

type Cursor = string | null;

export type PagedData<Item> = InfiniteData<Page<Item>>;

export type PagedQuery<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  PagedData<Item>,
  QueryKey,
  Cursor
> & { queryKey: TypedQueryKey<PagedData<Item>> };

export function createPagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
): PagedQuery<Item> {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as Cursor,
    getNextPageParam: (page) => page.next,
  });
}

export function createEmptyPagedData<Item>(): PagedData<Item> {
  return { pages: [{ results: [], next: null }], pageParams: [null] };
}

export function flattenPages<Item>(data: PagedData<Item>): Item[] {
  return data.pages.flatMap((page) => page.results);
}

export function mapPages<Item>(
  data: PagedData<Item>,
  mapResults: (results: Item[], pageIndex: number) => Item[],
): PagedData<Item> {
  const pages = data.pages.map((page, pageIndex) => ({
    ...page,
    results: mapResults(page.results, pageIndex),
  }));
  return { ...data, pages };
}
