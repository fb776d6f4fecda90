import { queryOptions } from '@tanstack/react-query';

import type { HubCredentialsRequest } from '../../types/api';
import { getHomeLink, linkHub, unlinkHub } from '../api/generated';
import type { Cache } from '../Cache';

export const homeLinkQuery = queryOptions({
  queryKey: ['homeLink'],
  queryFn: async ({ signal }) => (await getHomeLink({ signal })).data,
});

export async function saveHomeLink(
  cache: Cache,
  credentials: HubCredentialsRequest,
): Promise<void> {
  const { data: link } = await linkHub({ body: credentials });
  await cache.updateQuery(homeLinkQuery.queryKey, () => ({ link }));
}

export async function deleteHomeLink(cache: Cache): Promise<void> {
  await unlinkHub();
  await cache.updateQuery(homeLinkQuery.queryKey, () => ({ link: null }));
}
