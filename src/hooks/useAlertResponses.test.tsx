import { act, screen, waitFor } from '@testing-library/react-native';
import { differenceInMinutes } from 'date-fns';

import { renderApp } from '../../dev/testing/renderApp';
import { createScheduleEnvironment } from '../../dev/testing/schedule';
import { buildEvent, buildReminder } from '../../dev/testing/scheduleBuilders';

/** Starts the app, and moves the clock to the item's first alert. */
async function renderAtAlert(item) {
  const environment = createScheduleEnvironment(item);
  const { notifications } = environment.adapters;
  await renderApp(environment);
  await waitFor(() => expect(notifications.getScheduled()).not.toEqual([]));

  const [{ fireAt, target }] = notifications.getScheduled();
  jest.setSystemTime(fireAt);
  const respond = (action, overrides) =>
    act(async () => notifications.respond({ action, target: { ...target, ...overrides } }));
  return { ...environment, fireAt, respond };
}

it('opens the item when its notification is tapped', async () => {
  const { respond } = await renderAtAlert(buildReminder());

  await respond('open');

  expect(await screen.findByDisplayValue('Water plants')).toBeOnTheScreen();
});

it('opens the item when its notification starts the app offline', async () => {
  const { api, adapters, respond } = await renderAtAlert(buildEvent({ alarmMinutesBefore: 15 }));
  screen.unmount();
  adapters.connectivity.setIsOnline(false);

  await respond('open');
  await renderApp({ api, adapters });

  expect(await screen.findByDisplayValue('Dentist')).toBeOnTheScreen();
});

it('explains that the item of a notification was deleted', async () => {
  const { respond } = await renderAtAlert(buildReminder());

  await respond('done', { itemId: 'deleted' });

  expect(await screen.findByText('This item is gone')).toBeOnTheScreen();
});

it('ticks the reminder when Done starts the app', async () => {
  const { api, adapters, respond } = await renderAtAlert(buildReminder());
  screen.unmount();

  await respond('done');
  await renderApp({ api, adapters });

  await waitFor(() => expect(api.rows.reminders[0].done).toBe(true));
});

it('ticks only the announced occurrence of a series', async () => {
  const { api, respond } = await renderAtAlert(
    buildReminder({ recurrence: { frequency: 'daily' } }),
  );

  await respond('done');

  const expectedFields = { done: false, completedThrough: '2027-03-11T07:00:00.000Z' };
  await waitFor(() => expect(api.rows.reminders[0]).toMatchObject(expectedFields));
});

it.each([buildReminder(), buildEvent({ alarmMinutesBefore: 15 })])(
  'repeats a snoozed $kind alert after ten minutes',
  async (item) => {
    const { adapters, fireAt, respond } = await renderAtAlert(item);

    await respond('snooze');

    await waitFor(() => {
      const lastNotification = adapters.notifications.getScheduled().at(-1);
      expect(differenceInMinutes(lastNotification.fireAt, fireAt)).toBe(10);
    });
  },
);
