import { queryOptions } from '@tanstack/react-query';

import type { PatchedUserRequest } from '../../types/api';
import { getMe, updateMe } from '../api/generated';
import type { Cache } from '../Cache';

export const currentUserQuery = queryOptions({
  queryKey: ['me'],
  queryFn: async ({ signal }) => (await getMe({ signal })).data,
  // List rows read the user, so a refetch on mount would send a request per row.
  refetchOnMount: false,
});

export async function updateCurrentUser(cache: Cache, changes: PatchedUserRequest): Promise<void> {
  const { data: user } = await updateMe({ body: changes });
  await cache.updateQuery(currentUserQuery.queryKey, () => user);
}
