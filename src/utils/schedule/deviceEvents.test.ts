import { buildDeviceEvents } from './deviceEvents';
import { buildEvent, NOW } from '../../../dev/testing/scheduleBuilders';

function listEntries(overrides) {
  return buildDeviceEvents(buildEvent(overrides), NOW, 'Asia/Tokyo').map((entry) => [
    new Date(entry.start).toISOString().slice(0, 10),
    entry.frequency,
  ]);
}

it('writes a daily series as one entry in its own zone', () => {
  const event = buildEvent({ recurrence: { frequency: 'daily' } });

  expect(buildDeviceEvents(event, NOW, 'Asia/Tokyo')).toMatchObject([
    { frequency: 'daily', timeZone: 'Europe/Berlin' },
  ]);
});

it('writes one weekly entry for each chosen weekday', () => {
  expect(listEntries({ recurrence: { frequency: 'weekly', weekdays: [1, 5] } })).toEqual([
    ['2027-03-12', 'weekly'],
    ['2027-03-15', 'weekly'],
  ]);
});

it('writes a monthly series on the 31st as single entries', () => {
  const entries = listEntries({ start: '2026-01-31T09:00Z', recurrence: { frequency: 'monthly' } });

  expect(entries.slice(0, 3)).toEqual([
    ['2027-02-28', null],
    ['2027-03-31', null],
    ['2027-04-30', null],
  ]);
});

it('writes a yearly series on the 31st as one entry', () => {
  expect(listEntries({ start: '2027-12-31T09:00Z', recurrence: { frequency: 'yearly' } })).toEqual([
    ['2027-12-31', 'yearly'],
  ]);
});
