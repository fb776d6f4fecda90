import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/api/responses';
import { createScheduleEnvironment, renderCalendar } from '../../../dev/testing/schedule';
import { buildEvent, buildReminder } from '../../../dev/testing/scheduleBuilders';

function renderItems(...items) {
  return renderCalendar(createScheduleEnvironment(...items));
}

it('shows the empty state for a new account', async () => {
  await renderItems();

  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

it('loads the agenda with Retry after a failure', async () => {
  const environment = createScheduleEnvironment(buildEvent());
  const restore = environment.api.intercept('GET /events', () =>
    createErrorResponse(500, 'internal_error'),
  );
  await renderCalendar(environment);
  await screen.findByText("Couldn't load your calendar");

  restore();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

it('lists a series whose time zone this phone does not know', async () => {
  await renderItems(
    buildEvent({ timeZone: 'Europe/Unknown', recurrence: { frequency: 'yearly' } }),
  );

  expect(await screen.findByText('15:00')).toBeOnTheScreen();
});

it('puts Overdue above the days and Later below them', async () => {
  await renderItems(
    buildEvent({ title: 'Wedding', start: '2027-08-01T10:00Z' }),
    buildEvent(),
    buildReminder({ dueAt: '2027-03-01T07:00Z' }),
  );

  await waitFor(() => {
    const headings = screen.getAllByText(/^(Overdue|Today|Tomorrow|Later)$/);
    expect(headings.map((heading) => heading.props.children)).toEqual([
      'Overdue',
      'Today',
      'Tomorrow',
      'Later',
    ]);
  });
});

it('shows the end time on the last day of a multi-day event', async () => {
  await renderItems(buildEvent({ end: '2027-03-13T09:00Z' }));

  expect(await screen.findByRole('button', { name: /Day 3 of 3/ })).toHaveTextContent(
    /Until\s*10:00/,
  );
});

it('reveals past items on request', async () => {
  await renderItems(buildEvent({ start: '2027-01-01T10:00Z' }));

  fireEvent.press(await screen.findByText('Show 1 past item'));

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

it('lists an item from the last page of a large account', async () => {
  const pastEvents = Array.from({ length: 120 }, () => buildEvent({ start: '2027-01-01T10:00Z' }));

  await renderItems(...pastEvents, buildEvent({ title: 'Newest' }));

  expect(await screen.findByText('Newest')).toBeOnTheScreen();
});

it('ticks one occurrence and keeps the series', async () => {
  await renderItems(buildReminder({ recurrence: { frequency: 'weekly', weekdays: [4] } }));

  fireEvent.press((await screen.findAllByRole('checkbox'))[0]);

  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(1);
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(4);
});

it('unticks a done reminder', async () => {
  const { api } = await renderItems(buildReminder({ done: true }));

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Water plants' }));

  await waitFor(() => expect(api.rows.reminders[0].done).toBe(false));
});

it('sends a tick made offline after reconnecting', async () => {
  const { api, adapters } = await renderItems(buildReminder());
  const checkbox = await screen.findByRole('checkbox');
  act(() => adapters.connectivity.setIsOnline(false));

  fireEvent.press(checkbox);
  await screen.findByRole('checkbox', { checked: true });
  act(() => adapters.connectivity.setIsOnline(true));

  await waitFor(() => expect(api.rows.reminders[0].done).toBe(true));
});

it('restores a deleted event with Undo', async () => {
  const event = buildEvent();
  const { api } = await renderItems(event);
  fireEvent(await screen.findByText('Dentist'), 'longPress');
  fireEvent.press(await screen.findByText('Delete'));
  await waitFor(() => expect(api.rows.events).toEqual([]));

  fireEvent.press(await screen.findByText('Undo'));

  await waitFor(() => expect(api.rows.events).toMatchObject([{ id: event.id, title: 'Dentist' }]));
});

it('reports a change that the server refused', async () => {
  const reminder = buildReminder();
  const { api } = await renderItems(reminder);
  api.intercept(`PATCH /reminders/${reminder.id}`, () =>
    createErrorResponse(400, 'invalid_request'),
  );

  fireEvent.press(await screen.findByRole('checkbox'));

  expect(await screen.findByText(/Your change to “Water plants”/)).toBeOnTheScreen();
});

it('leads from the "No alert" badge to the permission card', async () => {
  const environment = createScheduleEnvironment(buildReminder());
  environment.adapters.notifications.setPermission('denied');
  await renderCalendar(environment);

  fireEvent.press(await screen.findByText('No alert'));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('warns when the phone refuses an alert', async () => {
  const environment = createScheduleEnvironment(buildReminder());
  jest.spyOn(environment.adapters.notifications, 'schedule').mockRejectedValue(new Error('Full'));
  const logError = jest.spyOn(console, 'error').mockImplementation();

  await renderCalendar(environment);

  expect(await screen.findByText(/Some alerts couldn't be set/)).toBeOnTheScreen();
  logError.mockRestore();
});
