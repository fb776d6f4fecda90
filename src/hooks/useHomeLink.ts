import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUserStore } from '../contexts/UserStoreProvider';
import { devicesQuery } from '../services/home/devices';
import { deleteHomeLink, homeLinkQuery, saveHomeLink } from '../services/home/homeLink';
import type { HomeLinkLookup, HubCredentialsRequest } from '../types/api';

export function useHomeLink(): UseQueryResult<HomeLinkLookup> {
  const { cache } = useUserStore();
  const query = useQuery(homeLinkQuery);
  const isUnlinked = query.data?.link === null;

  // The hub may have been unlinked on another phone, so this follows the data, not the mutation.
  useEffect(() => {
    if (isUnlinked) {
      void cache.removeQuery(devicesQuery.queryKey);
    }
  }, [cache, isUnlinked]);

  return query;
}

export function useLinkHub(): UseMutationResult<void, Error, HubCredentialsRequest> {
  const { cache } = useUserStore();
  // The variables hold the token, so the mutation is not kept after its form closes.
  return useMutation({ mutationFn: (credentials) => saveHomeLink(cache, credentials), gcTime: 0 });
}

export function useUnlinkHub(): UseMutationResult<void, Error, void> {
  const { cache } = useUserStore();
  return useMutation({ mutationFn: () => deleteHomeLink(cache) });
}
