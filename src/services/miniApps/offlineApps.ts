import { queryOptions } from '@tanstack/react-query';

import { createAppDataQuery, createAppQuery } from './apps';
import type { AppData, MiniApp } from '../../types/api';
import { getApp, getAppData } from '../api/generated';
import type { Cache } from '../Cache';
import { appDataWriteOperation } from '../outbox/appDataOperations';
import type { Outbox } from '../outbox/Outbox';

// The list rows as they were at each app's last download. Comparing with them finds the outdated
// apps without reading up to 65 MB of cached HTML and data.
const { queryKey: downloadedAppsKey } = queryOptions<MiniApp[]>({ queryKey: ['downloadedApps'] });

/** Caches the current version and data of each of `apps`, and removes every other app. */
export async function refreshOfflineApps(
  cache: Cache,
  outbox: Outbox,
  apps: MiniApp[],
): Promise<void> {
  const appIds = apps.map(({ id }) => id);
  await removeUnlistedApps(cache, appIds);
  await removeUnlistedFailures(outbox, appIds);

  const downloadedApps = (await cache.readQuery(downloadedAppsKey)) ?? [];

  for (const app of apps) {
    const downloadedApp = downloadedApps.find(({ id }) => id === app.id);
    const wasEdited = app.updatedAt !== downloadedApp?.updatedAt;
    const hasNewData = app.dataRevision !== downloadedApp?.dataRevision;

    if (wasEdited) {
      await downloadCurrentVersion(cache, app.id);
    }
    if (hasNewData) {
      await downloadAppData(cache, app.id);
    }
    if (wasEdited || hasNewData) {
      await cache.updateQuery(downloadedAppsKey, (rows = []) => [
        ...rows.filter(({ id }) => id !== app.id),
        app,
      ]);
    }
  }
}

// prefetchQuery would resolve with the stored row, before the server has answered.
async function downloadCurrentVersion(cache: Cache, appId: string): Promise<void> {
  const { data: app } = await getApp({ path: { appId } });
  await cache.updateQuery(createAppQuery(appId).queryKey, (cachedApp) =>
    cachedApp && cachedApp.updatedAt > app.updatedAt ? cachedApp : app,
  );
}

export async function downloadAppData(cache: Cache, appId: string): Promise<AppData> {
  const { data } = await getAppData({ path: { appId } });
  await cache.updateQuery(createAppDataQuery(appId).queryKey, (cachedData) =>
    cachedData && cachedData.revision > data.revision ? cachedData : data,
  );
  return data;
}

async function removeUnlistedApps(cache: Cache, appIds: string[]): Promise<void> {
  await cache.updateQuery(downloadedAppsKey, (rows) =>
    rows?.filter(({ id }) => appIds.includes(id)),
  );
  await cache.removeUnlistedQueries('apps', appIds);
  await cache.removeUnlistedQueries('appData', appIds);
}

// Only App Runner can resolve a refused write, and a deleted app no longer opens there.
async function removeUnlistedFailures(outbox: Outbox, appIds: string[]): Promise<void> {
  const failedEntries = outbox
    .getEntries(appDataWriteOperation)
    .filter(({ payload, error }) => error && !appIds.includes(payload.appId));
  await Promise.all(failedEntries.map(({ id }) => outbox.remove(id)));
}
