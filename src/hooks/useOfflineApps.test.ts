import { act, waitFor } from '@testing-library/react-native';

import { useOfflineApps } from './useOfflineApps';
import { createFakeApi } from '../../dev/api';
import { createErrorResponse } from '../../dev/api/responses';
import { buildApp } from '../../dev/testing/appBuilders';
import { getSandboxProps, openSavedApp } from '../../dev/testing/miniApps';
import { renderHookWithProviders } from '../../dev/testing/render';
import { useUserStore } from '../contexts/UserStoreProvider';
import { appDataWriteOperation } from '../services/outbox/appDataOperations';

jest.useFakeTimers();

let api;
let app;
let phone;
let cache;
let outbox;

function useStoreWithOfflineApps() {
  useOfflineApps();
  return useUserStore();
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
  phone = await renderHookWithProviders(useStoreWithOfflineApps, { api });
  ({ cache, outbox } = phone.result.current);
  await waitForDataRevision(1);
});

it('lets an app that was never opened run after an offline restart', async () => {
  phone.unmount();
  phone.adapters.connectivity.setIsOnline(false);

  await openSavedApp({ api, adapters: phone.adapters });

  expect(getSandboxProps().html).toContain('Light habits');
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

it('removes the refused writes of a deleted app', async () => {
  api.intercept(`PUT /apps/${app.id}/data`, () => createErrorResponse(409, 'app_data_conflict'));
  await outbox.enqueue(appDataWriteOperation, { appId: app.id, key: 'habits', value: '[]' });
  await waitFor(() => expect(outbox.getAllEntries()[0].error).not.toBeNull());
  api.rows.apps = [];

  act(() => api.publishChange('apps'));

  await waitFor(() => expect(outbox.getAllEntries()).toEqual([]));
});
