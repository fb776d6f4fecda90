import { queryOptions } from '@tanstack/react-query';

import type { AppData, AppVersion, MiniAppDetail } from '../../types/api';
import { getApp, getAppData, listApps, listAppVersions } from '../api/generated';
import type { Cache } from '../Cache';
import type { QueryDefinition } from '../queryClient';

export const appsQuery = queryOptions({
  queryKey: ['apps'],
  queryFn: async ({ signal }) => (await listApps({ signal })).data,
});

export function createAppQuery(appId: string): QueryDefinition<MiniAppDetail> {
  return queryOptions<MiniAppDetail>({
    queryKey: ['apps', appId],
    queryFn: async ({ signal }) => (await getApp({ path: { appId }, signal })).data,
  });
}

export function createVersionsQuery(appId: string): QueryDefinition<AppVersion[]> {
  return queryOptions<AppVersion[]>({
    queryKey: ['apps', appId, 'versions'],
    queryFn: async ({ signal }) => (await listAppVersions({ path: { appId }, signal })).data,
  });
}

export function createAppDataQuery(appId: string): QueryDefinition<AppData> {
  return queryOptions<AppData>({
    queryKey: ['appData', appId],
    queryFn: async ({ signal }) => (await getAppData({ path: { appId }, signal })).data,
  });
}

/** Caches an app that was just saved or edited, and moves it to the top of the list. */
export async function storeEditedApp(cache: Cache, app: MiniAppDetail): Promise<void> {
  const { id, name, currentVersionId, dataRevision, createdAt, updatedAt } = app;

  await cache.updateQuery(createAppQuery(id).queryKey, () => app);
  await cache.updateQuery(
    appsQuery.queryKey,
    (apps) =>
      apps && [
        { id, name, currentVersionId, dataRevision, createdAt, updatedAt },
        ...apps.filter((other) => other.id !== id),
      ],
  );
}
