import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createScheduleEnvironment, renderCalendar } from '../../../dev/testing/schedule';
import { buildEvent } from '../../../dev/testing/scheduleBuilders';

async function openNewItem(type, environment = createScheduleEnvironment()) {
  const app = await renderCalendar(environment);
  fireEvent.press(await screen.findByText('Plan something'));
  fireEvent.press(await screen.findByRole('radio', { name: type }));
  fillField('Title', 'Swimming');
  return app;
}

async function openEvent(event) {
  const app = await renderCalendar(createScheduleEnvironment(event));
  fireEvent.press(await screen.findByText(event.title));
  await screen.findByText('Edit event');
  return app;
}

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function pressSave() {
  fireEvent.press(screen.getByText('Save'));
}

it('saves an event in the device zone, with an alarm offset of 0', async () => {
  const { api } = await openNewItem('Event');

  fillField('Starts: date', '2027-07-01');
  fillField('Starts: time', '09:30');
  fireEvent.press(screen.getByText('At start time'));
  pressSave();

  await waitFor(() =>
    expect(api.rows.events).toMatchObject([
      { start: '2027-07-01T07:30:00.000Z', end: '2027-07-01T08:30:00.000Z', alarmMinutesBefore: 0 },
    ]),
  );
});

it('saves a custom alarm offset', async () => {
  const { api } = await openNewItem('Event');

  fireEvent.press(screen.getByText('Custom'));
  fillField('Minutes before', '45');
  pressSave();

  await waitFor(() => expect(api.rows.events).toMatchObject([{ alarmMinutesBefore: 45 }]));
});

it('saves an alarm on chosen weekdays', async () => {
  const { api } = await openNewItem('Alarm');

  fireEvent.press(screen.getByText('Weekly'));
  fireEvent.press(screen.getByLabelText('Monday'));
  pressSave();

  const recurrence = { frequency: 'weekly', weekdays: [1, 3] };
  await waitFor(() => expect(api.rows.reminders).toMatchObject([{ isAlarm: true, recurrence }]));
});

it('shows an inline error for an end before the start', async () => {
  await openNewItem('Event');

  fillField('Ends: time', '12:30');

  expect(await screen.findByText("The end can't be before the start.")).toBeOnTheScreen();
});

it('saves a past time only after it is corrected', async () => {
  const { api } = await openNewItem('Reminder');
  fillField('When: time', '08:00');
  pressSave();
  await screen.findByText(/Not saved yet. That time has already passed/);

  fillField('When: time', '20:00');
  pressSave();

  await waitFor(() =>
    expect(api.rows.reminders).toMatchObject([{ dueAt: '2027-03-10T19:00:00.000Z' }]),
  );
});

it('creates one item when Save is pressed twice', async () => {
  await openNewItem('Reminder');

  pressSave();
  pressSave();

  expect(await screen.findAllByRole('checkbox', { name: 'Swimming' })).toHaveLength(1);
});

it('schedules the alert of a reminder created offline', async () => {
  const { adapters } = await openNewItem('Reminder');
  act(() => adapters.connectivity.setIsOnline(false));

  pressSave();

  await waitFor(() =>
    expect(adapters.notifications.getScheduled()).toMatchObject([{ title: 'Swimming' }]),
  );
});

it('asks for notification permission when the first alert is saved', async () => {
  const environment = createScheduleEnvironment();
  environment.adapters.notifications.setPermission('undetermined');
  const { adapters } = await openNewItem('Reminder', environment);

  pressSave();

  await waitFor(() => expect(adapters.notifications.getScheduled()).toHaveLength(1));
});

it('sends only the changed field', async () => {
  const event = buildEvent();
  const { api } = await openEvent(event);

  fillField('Title', 'Doctor');
  pressSave();

  const expectedRequest = {
    method: 'PATCH',
    path: `/events/${event.id}`,
    body: { title: 'Doctor' },
  };
  await waitFor(() => expect(api.requests).toContainEqual(expectedRequest));
});

it('returns to the agenda after deleting the item', async () => {
  await openEvent(buildEvent());

  fireEvent.press(screen.getByLabelText('Delete'));

  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

it('asks before discarding a typed title', async () => {
  await openNewItem('Event');

  fireEvent.press(screen.getByLabelText('Close'));

  expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
});
