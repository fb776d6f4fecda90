import { act, waitFor } from '@testing-library/react-native';

import { useAppsPrefetch } from './useAppsPrefetch';
import { createFakeApi } from '../../dev/api';
import { buildApp } from '../../dev/testing/appBuilders';
import { renderHookWithProviders } from '../../dev/testing/render';
import { useUserStore } from '../contexts/UserStoreProvider';

let api;
let app;
let cache;

function useCacheWithPrefetch() {
  useAppsPrefetch();
  return useUserStore().cache;
}

function waitForDataRevision(revision) {
  return waitFor(async () => {
    expect(await cache.readQuery(['appData', app.id])).toMatchObject({ revision });
    expect(cache.queryClient.isMutating()).toBe(0);
  });
}

beforeEach(async () => {
  api = createFakeApi();
  app = buildApp();
  api.rows.apps.push(app);
  cache = (await renderHookWithProviders(useCacheWithPrefetch, { api })).result.current;
  await waitForDataRevision(1);
});

it('stores the HTML and data of an app that was never opened', async () => {
  expect(await cache.getStoredQueryKeys('apps')).toContainEqual(['apps', app.id]);
  expect(await cache.getStoredQueryKeys('appData')).toEqual([['appData', app.id]]);
});

it('downloads changed data without the unchanged HTML', async () => {
  const earlierRequestCount = api.requests.length;
  app.dataRevision = 2;

  act(() => api.publishChange('apps'));

  await waitForDataRevision(2);
  const paths = api.requests.slice(earlierRequestCount).map(({ path }) => path);
  expect(paths).not.toContain(`/apps/${app.id}`);
});

it('removes the rows of a deleted app', async () => {
  api.rows.apps = [];

  act(() => api.publishChange('apps'));

  await waitFor(async () => expect(await cache.getStoredQueryKeys('appData')).toEqual([]));
  expect(await cache.getStoredQueryKeys('apps')).toEqual([['apps']]);
});
