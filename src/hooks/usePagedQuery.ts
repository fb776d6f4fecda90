import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { flattenPages, type PagedQuery } from '../services/pagination';

export interface PagedQueryState {
  error: Error | null;
  isLoadingMore: boolean;
  hasLoadMoreFailed: boolean;
  loadMore: () => void;
  reload: () => void;
}

/** Returns the loaded pages as one list, which is undefined until the first page is known. */
export function usePagedQuery<Item>(
  options: PagedQuery<Item>,
): PagedQueryState & { items: Item[] | undefined } {
  const query = useInfiniteQuery(options);
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError } = query;
  const items = useMemo(() => data && flattenPages(data), [data]);

  async function fetchNextPage(): Promise<void> {
    if (!hasNextPage || isFetchingNextPage) {
      return;
    }
    // Fetching a page cancels a running refetch, which would leave the loaded pages outdated.
    if (isFetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage();
  }

  return {
    items,
    error,
    isLoadingMore: isFetchingNextPage,
    hasLoadMoreFailed: isFetchNextPageError,
    loadMore: () => void fetchNextPage(),
    reload: () => void query.refetch(),
  };
}
