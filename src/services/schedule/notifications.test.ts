import { clearNotifications, reconcileNotifications } from './notifications';
import { createFakeNotifications } from '../../../dev/adapters/notifications';
import {
  BERLIN_SETTINGS,
  buildEvent,
  buildReminder,
  NOW,
} from '../../../dev/testing/scheduleBuilders';

let notifications;

function reconcile(items, { isComplete = true, signal = new AbortController().signal } = {}) {
  return reconcileNotifications(
    notifications,
    { items, isComplete, settings: BERLIN_SETTINGS },
    signal,
  );
}

function listTitles() {
  return notifications.getScheduled().map((notification) => notification.title);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  notifications = createFakeNotifications();
});

it('words the start relative to the moment when the notification fires', async () => {
  await reconcile([buildEvent({ start: '2027-03-20T14:00Z', alarmMinutesBefore: 1440 })]);

  expect(notifications.getScheduled()).toMatchObject([
    { title: 'Dentist', body: 'Tomorrow at 15:00' },
  ]);
});

it('marks the notification of an alarm', async () => {
  await reconcile([buildReminder({ isAlarm: true })]);

  expect(notifications.getScheduled()).toMatchObject([{ isAlarm: true }]);
});

it('replaces the notification of a moved reminder', async () => {
  const reminder = buildReminder();
  await reconcile([reminder]);

  await reconcile([{ ...reminder, dueAt: '2027-03-12T07:00Z' }]);

  expect(notifications.getScheduled()).toMatchObject([{ fireAt: Date.parse('2027-03-12T07:00Z') }]);
});

it('cancels the notification of a deleted reminder', async () => {
  await reconcile([buildReminder()]);

  await reconcile([]);

  expect(listTitles()).toEqual([]);
});

it('only adds notifications while a list is not loaded', async () => {
  await reconcile([buildReminder()]);

  await reconcile([buildEvent({ alarmMinutesBefore: 0 })], { isComplete: false });

  expect(listTitles()).toEqual(['Water plants', 'Dentist']);
});

it('keeps a notification that is due but not yet delivered', async () => {
  const reminder = buildReminder();
  await reconcile([reminder]);
  jest.setSystemTime(Date.parse(reminder.dueAt) + 1000);

  await reconcile([reminder]);

  expect(listTitles()).toEqual(['Water plants']);
});

it('ends a full set of 60 with a request to open the app', async () => {
  await reconcile([buildReminder({ recurrence: { frequency: 'daily' } })]);

  expect(listTitles()).toEqual([
    ...Array(59).fill('Water plants'),
    'Open Sayso to keep your alerts coming',
  ]);
});

it('schedules nothing without permission', async () => {
  notifications.setPermission('denied');

  await reconcile([buildReminder()]);

  expect(listTitles()).toEqual([]);
});

it('skips a reconciliation that was superseded while it waited', async () => {
  const controller = new AbortController();

  const reconciliation = reconcile([buildReminder()], { signal: controller.signal });
  controller.abort();
  await reconciliation;

  expect(listTitles()).toEqual([]);
});

it('clears what an unfinished reconciliation schedules', async () => {
  await Promise.all([reconcile([buildReminder()]), clearNotifications(notifications)]);

  expect(listTitles()).toEqual([]);
});

it('reconciles again after a failure', async () => {
  jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Too many alarms'));
  await expect(reconcile([buildReminder()])).rejects.toThrow('Too many alarms');

  await reconcile([buildReminder()]);

  expect(listTitles()).toEqual(['Water plants']);
});
