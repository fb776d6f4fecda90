import fc from 'fast-check';

import { buildAgenda } from './agenda';
import { buildEvent, buildReminder, NOW } from '../../../dev/testing/scheduleBuilders';

const DAILY = { frequency: 'daily' };

/** Lists where the item appears: section names, and day indexes counted from today. */
function listSections(item, timeZone = 'Europe/Berlin') {
  const { overdue, days, later, past } = buildAgenda([item], { now: NOW, timeZone });
  return [
    ...overdue.map(() => 'overdue'),
    ...days.flatMap((day, index) => day.entries.map(() => index)),
    ...later.map(() => 'later'),
    ...past.map(() => 'past'),
  ];
}

function buildBerlinAgenda(...items) {
  return buildAgenda(items, { now: NOW, timeZone: 'Europe/Berlin' });
}

it.each([
  ['a reminder due earlier today', buildReminder({ dueAt: '2027-03-10T07:00Z' }), ['overdue']],
  ['a reminder ticked today', buildReminder({ dueAt: '2027-03-10T07:00Z', done: true }), [0]],
  ['an older ticked reminder', buildReminder({ dueAt: '2027-03-09T07:00Z', done: true }), ['past']],
  ['an alarm that rang today', buildReminder({ dueAt: '2027-03-10T07:00Z', isAlarm: true }), [0]],
  ['an older alarm', buildReminder({ dueAt: '2027-03-09T07:00Z', isAlarm: true }), ['past']],
  ['an event that is over', buildEvent({ start: '2027-03-09T14:00Z' }), ['past']],
  ['an event just after local midnight', buildEvent({ start: '2027-03-10T23:00Z' }), [1]],
  ['an event in the last minute of day 30', buildEvent({ start: '2027-04-08T21:59Z' }), [29]],
  ['an event on day 31', buildEvent({ start: '2027-04-08T22:00Z' }), ['later']],
  [
    'a multi-day event',
    buildEvent({ start: '2027-03-08T14:00Z', end: '2027-03-12T09:00Z' }),
    [0, 1, 2],
  ],
  ['an event that ends at midnight', buildEvent({ end: '2027-03-11T23:00Z' }), [1]],
  [
    'a distant yearly event',
    buildEvent({ start: '2001-09-01T10:00Z', recurrence: { frequency: 'yearly' } }),
    ['later'],
  ],
  [
    'a weekly event',
    buildEvent({ recurrence: { frequency: 'weekly', weekdays: [4] } }),
    [1, 8, 15, 22, 29],
  ],
])('lists %s', (_name, item, expectedSections) => {
  expect(listSections(item)).toEqual(expectedSections);
});

it.each(['Pacific/Pago_Pago', 'UTC', 'Asia/Kamchatka'])(
  'keeps an all-day event on its dates in %s',
  (timeZone) => {
    const event = buildEvent({
      allDay: true,
      start: '2027-03-11T00:00Z',
      end: '2027-03-12T00:00Z',
    });

    expect(listSections(event, timeZone)).toEqual([1, 2]);
  },
);

it('orders a day by start, with all-day events first', () => {
  const items = [
    buildEvent({ allDay: true, start: '2027-03-11T00:00Z' }),
    buildReminder(),
    buildEvent(),
  ];

  const { days } = buildBerlinAgenda(...items.toReversed());

  expect(days[1].entries.map((entry) => entry.item)).toEqual(items);
});

it('lists only the latest missed occurrence of a series as overdue', () => {
  const { overdue } = buildBerlinAgenda(
    buildReminder({ dueAt: '2027-03-01T07:00Z', recurrence: DAILY }),
  );

  expect(overdue.map((entry) => entry.start)).toEqual([Date.parse('2027-03-10T07:00Z')]);
});

it('never lists a repeating alarm as overdue', () => {
  const alarm = buildReminder({ dueAt: '2027-03-01T07:00Z', recurrence: DAILY, isAlarm: true });

  expect(listSections(alarm)).not.toContain('overdue');
});

it('allows ticking a series only up to its next open occurrence', () => {
  const { days } = buildBerlinAgenda(
    buildReminder({ recurrence: DAILY, completedThrough: '2027-03-11T07:00Z' }),
  );

  expect(days.slice(1, 4).map((day) => day.entries[0].isTickDisabled)).toEqual([
    false,
    false,
    true,
  ]);
});

it('lists every item somewhere', () => {
  const instants = fc
    .date({ min: new Date('2026-01-01'), max: new Date('2028-06-01'), noInvalidDate: true })
    .map((date) => date.toISOString());
  const recurrence = fc.constantFrom(
    null,
    DAILY,
    { frequency: 'monthly' },
    { frequency: 'yearly' },
  );
  const items = fc.oneof(
    fc.record({ start: instants, recurrence }).map(buildEvent),
    fc
      .record({ dueAt: instants, recurrence, done: fc.boolean(), completedThrough: instants })
      .map(buildReminder),
  );

  fc.assert(
    fc.property(items, (item) => listSections(item).length > 0),
    { seed: 20270328 },
  );
});
