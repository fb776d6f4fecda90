import { planAlerts } from './alerts';
import { buildEvent, buildReminder, NOW } from '../../../dev/testing/scheduleBuilders';

const DAILY = { frequency: 'daily' };

function listFireTimes(items, timeZone = 'Europe/Berlin') {
  const alerts = planAlerts(items, { after: NOW, timeZone, limit: 3 });
  return alerts.map((alert) => new Date(alert.fireAt).toISOString().slice(5, 16));
}

it.each([
  ['a reminder', buildReminder(), ['03-11T07:00']],
  ['a ticked reminder', buildReminder({ done: true }), []],
  ['a past reminder', buildReminder({ dueAt: '2027-03-10T07:00Z' }), []],
  ['an event without an alarm', buildEvent(), []],
  ['an event with an offset of 0', buildEvent({ alarmMinutesBefore: 0 }), ['03-11T14:00']],
  ['an event with an offset', buildEvent({ alarmMinutesBefore: 90 }), ['03-11T12:30']],
  ['an event whose alarm time has passed', buildEvent({ alarmMinutesBefore: 10_080 }), []],
  [
    'a snoozed reminder',
    buildReminder({ dueAt: '2027-03-10T07:00Z', snoozedUntil: '2027-03-10T11:10Z' }),
    ['03-10T11:10'],
  ],
  [
    'a snoozed reminder that was ticked',
    buildReminder({ done: true, snoozedUntil: '2027-03-10T11:10Z' }),
    [],
  ],
  [
    'a series with a ticked occurrence',
    buildReminder({ recurrence: DAILY, completedThrough: '2027-03-11T07:00Z' }),
    ['03-12T07:00', '03-13T07:00', '03-14T07:00'],
  ],
])('plans the alerts of %s', (_name, item, expectedTimes) => {
  expect(listFireTimes([item])).toEqual(expectedTimes);
});

it('counts an all-day alarm back from midnight in the device zone', () => {
  const event = buildEvent({ allDay: true, start: '2027-03-12T00:00Z', alarmMinutesBefore: 60 });

  expect(listFireTimes([event], 'America/New_York')).toEqual(['03-12T04:00']);
});

it('keeps the nearest alerts across all items', () => {
  const items = [
    buildReminder({ dueAt: '2027-06-01T07:00Z' }),
    buildReminder({ recurrence: DAILY }),
    buildEvent({ alarmMinutesBefore: 0 }),
  ];

  expect(listFireTimes(items)).toEqual(['03-11T07:00', '03-11T14:00', '03-12T07:00']);
});
