import { describeRecurrence } from './recurrenceText';
import { BERLIN_SETTINGS } from '../../../dev/testing/scheduleBuilders';

it.each([
  [{ frequency: 'daily' }, 'every day'],
  [{ frequency: 'weekly', weekdays: [1, 3, 7] }, 'every Monday, Wednesday and Sunday'],
  [{ frequency: 'weekly', weekdays: [1, 2, 3, 4, 5] }, 'every weekday'],
  [{ frequency: 'weekly', weekdays: [1, 2, 3, 4, 5, 6, 7] }, 'every day'],
  [{ frequency: 'monthly' }, 'every month on the 8th'],
  [{ frequency: 'monthly', monthDay: 31 }, 'every month on the 31st'],
  [{ frequency: 'yearly' }, 'every year on 8 January'],
])('describes %j as "%s"', (recurrence, expected) => {
  expect(describeRecurrence(recurrence, Date.UTC(2027, 0, 8, 23, 30), BERLIN_SETTINGS)).toBe(
    expected,
  );
});
