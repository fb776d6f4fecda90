import { act, waitFor } from '@testing-library/react-native';

import { useScheduleSync } from './useScheduleSync';
import { createErrorResponse } from '../../dev/api/responses';
import { emitAppState } from '../../dev/testing/appState';
import { renderHookWithProviders } from '../../dev/testing/render';
import { renderApp } from '../../dev/testing/renderApp';
import { createScheduleEnvironment } from '../../dev/testing/schedule';
import { buildEvent } from '../../dev/testing/scheduleBuilders';
import { useUserStore } from '../contexts/UserStoreProvider';
import { enableCalendarCopies } from '../services/schedule/calendarCopies';

let api;
let adapters;

function waitForCopyAndAlertCount(expectedCount) {
  return waitFor(() => {
    expect(adapters.notifications.getScheduled()).toHaveLength(expectedCount);
    expect(adapters.deviceCalendar.getEvents()).toHaveLength(expectedCount);
  });
}

async function renderSyncedApp() {
  await renderApp({ api, adapters });
  await waitForCopyAndAlertCount(1);
}

function endSession() {
  api.intercept('GET /events', () => createErrorResponse(401, 'not_authenticated'));
  api.publishChange('events');
}

beforeEach(async () => {
  ({ api, adapters } = createScheduleEnvironment(buildEvent({ alarmMinutesBefore: 0 })));
  await enableCalendarCopies(adapters.deviceCalendar);
});

it('follows a deletion made on another phone', async () => {
  await renderSyncedApp();

  api.publishChange('events', api.rows.events.pop().id);

  await waitForCopyAndAlertCount(0);
});

it('restores a lost notification on return to the foreground', async () => {
  await renderSyncedApp();
  await adapters.notifications.clearAll();

  emitAppState('active');

  await waitForCopyAndAlertCount(1);
});

it('removes alerts and calendar copies when the session ends', async () => {
  await renderSyncedApp();

  endSession();

  await waitForCopyAndAlertCount(0);
});

it('removes alerts and calendar copies after a deletion, without a request', async () => {
  const { result } = await renderHookWithProviders(
    () => {
      useScheduleSync();
      return useUserStore();
    },
    { api, adapters },
  );
  await waitForCopyAndAlertCount(1);
  act(() => adapters.connectivity.setIsOnline(false));

  await act(() => result.current.clearLocalData());

  await waitForCopyAndAlertCount(0);
});

it('stays registered with the push gateway for the length of the session', async () => {
  await renderSyncedApp();

  endSession();

  await waitFor(() =>
    expect(adapters.pushGateway.calls).toEqual([
      { method: 'register', userId: api.rows.user.id },
      { method: 'unregister' },
    ]),
  );
});
