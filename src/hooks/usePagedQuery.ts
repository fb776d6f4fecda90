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
  const { data, error, hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;
  const items = useMemo(() => data && flattenPages(data), [data]);

  return {
    items,
    error,
    isLoadingMore: isFetchingNextPage,
    hasLoadMoreFailed: isFetchNextPageError,
    loadMore() {
      if (hasNextPage && !isFetchingNextPage) {
        void query.fetchNextPage();
      }
    },
    reload: () => void query.refetch(),
  };
}
