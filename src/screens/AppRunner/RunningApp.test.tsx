import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/api';
import { createErrorResponse } from '../../../dev/api/responses';
import { buildApp, buildVersion } from '../../../dev/testing/appBuilders';
import { pressButton } from '../../../dev/testing/chat';
import { getSandboxProps, openSavedApp, postSandboxMessage } from '../../../dev/testing/miniApps';
import { MAX_DATA_BYTE_COUNT } from '../../config/miniAppLimits';

jest.useFakeTimers();

let api;
let app;
let phone;

beforeEach(async () => {
  api = createFakeApi();
  app = buildApp({ entries: [{ key: 'habit', value: '"Reading"', revision: 1, writerId: null }] });
  api.rows.apps.push(app);
  phone = await openSavedApp({ api });
});

function writeHabit(name) {
  return postSandboxMessage({ type: 'write', key: 'habit', value: JSON.stringify(name) });
}

function writeOnOtherPhone(name) {
  app.dataRevision = 2;
  app.entries = [{ key: 'habit', value: JSON.stringify(name), revision: 2, writerId: 'other' }];
}

function getSentWrites() {
  return api.requests.filter(({ method }) => method === 'PUT').map(({ body }) => body);
}

function waitForStoredHabit(name) {
  return waitFor(() => expect(app.entries[0].value).toBe(JSON.stringify(name)));
}

function setIsOnline(isOnline) {
  act(() => phone.adapters.connectivity.setIsOnline(isOnline));
}

async function causeConflict() {
  writeOnOtherPhone('Swimming');
  const restoreRoute = api.intercept(`PUT /apps/${app.id}/data`, () =>
    createErrorResponse(409, 'app_data_conflict'),
  );
  await writeHabit('Running');
  await screen.findByText('Which copy should stay?');
  restoreRoute();
}

it('saves a write without reloading the app', async () => {
  const expectedHtml = getSandboxProps().html;

  await writeHabit('Running');

  await waitForStoredHabit('Running');
  expect(getSandboxProps().html).toBe(expectedHtml);
});

it('coalesces offline writes to one key', async () => {
  setIsOnline(false);
  await writeHabit('Running');
  await writeHabit('Cycling');

  setIsOnline(true);

  await waitForStoredHabit('Cycling');
  expect(getSentWrites()).toHaveLength(1);
});

it('runs with its unsent writes after an offline restart', async () => {
  setIsOnline(false);
  await writeHabit('Running');

  phone.unmount();
  await openSavedApp({ api, adapters: phone.adapters });

  expect(getSandboxProps().html).toContain('Running');
});

it('refuses a write over the quota visibly', async () => {
  await writeHabit('é'.repeat(MAX_DATA_BYTE_COUNT / 2));

  expect(await screen.findByText(/This app is full/)).toBeOnTheScreen();
  expect(getSentWrites()).toEqual([]);
});

it('removes the quota banner once the user makes room', async () => {
  await postSandboxMessage({ type: 'quotaExceeded' });
  await screen.findByText(/This app is full/);

  await writeHabit('Run');

  await waitForStoredHabit('Run');
  expect(screen.queryByText(/This app is full/)).toBeNull();
});

it('restarts with the current data after the system ends the web process', async () => {
  await writeHabit('Running');

  act(() => getSandboxProps().onTerminate());

  expect(getSandboxProps().html).toContain('Running');
});

it('restarts with the current data when the document loads a second time', async () => {
  await postSandboxMessage({ type: 'hostStart' });
  await writeHabit('Running');

  await postSandboxMessage({ type: 'hostStart' });

  expect(getSandboxProps().html).toContain('Running');
});

it("shows another phone's write while nothing was entered here", async () => {
  writeOnOtherPhone('Swimming');

  act(() => api.publishChange('appData', app.id));

  await waitFor(() => expect(getSandboxProps().html).toContain('Swimming'));
});

it('writes on the revision that the running app saw, even after a refetch', async () => {
  await postSandboxMessage({ type: 'write', key: 'filter', value: '"all"' });
  await waitFor(() => expect(app.entries).toHaveLength(2));
  writeOnOtherPhone('Swimming');
  act(() => api.publishChange('appData', app.id));
  await screen.findByText('This app has newer entries from another phone.');

  await writeHabit('Running');

  await waitFor(() =>
    expect(getSentWrites().at(-1)).toMatchObject({ key: 'habit', baseRevision: 1 }),
  );
});

it("resends on the server's revision when the user keeps this phone's copy", async () => {
  await causeConflict();

  await pressButton("Keep this phone's");

  await waitForStoredHabit('Running');
  expect(getSentWrites().at(-1).baseRevision).toBe(2);
});

it("restarts with the server's data when the user keeps the other phone's copy", async () => {
  await causeConflict();

  await pressButton("Keep the other phone's");

  await waitFor(() => expect(getSandboxProps().html).toContain('Swimming'));
  expect(getSentWrites()).toHaveLength(1);
});

it("sends what was entered during a conflict when the user keeps this phone's copy", async () => {
  await causeConflict();
  await pressButton('Dismiss');
  await writeHabit('Cycling');

  await pressButton('Choose');
  await pressButton("Keep this phone's");

  await waitForStoredHabit('Cycling');
  expect(getSentWrites()).toMatchObject([{ baseRevision: 1 }, { baseRevision: 2 }]);
});

it('starts a new version with a write that is still in flight', async () => {
  api.intercept(`PUT /apps/${app.id}/data`, () => new Promise(() => undefined));
  await writeHabit('Running');
  const version = buildVersion({ number: 2 });
  app.versions.unshift(version);
  app.currentVersionId = version.id;

  act(() => api.publishChange('apps', app.id));

  await screen.findByText('Version 2');
  expect(getSandboxProps().html).toContain('Running');
});

it('marks the app in My Apps while a conflict is open', async () => {
  await causeConflict();
  await pressButton('Dismiss');

  await pressButton('Back');

  expect(await screen.findByText('Not synced')).toBeOnTheScreen();
});
