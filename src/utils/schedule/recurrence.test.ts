import { TZDate } from '@date-fns/tz';
import { getDaysInMonth, getISODay } from 'date-fns';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { findLatestStart, listStarts, MAX_INTERVAL_DAYS } from './recurrence';
import sharedCases from '../../../server/schedule/tests/recurrence_cases.json';

const ZONES = ['Europe/Berlin', 'America/New_York', 'America/Santiago', 'Australia/Lord_Howe'];

const weeklyRules = fc.record({
  frequency: fc.constant('weekly'),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
});
const monthlyRules = fc.record({
  frequency: fc.constant('monthly'),
  monthDay: fc.integer({ min: 1, max: 31 }),
});
const allRules = fc.oneof(
  weeklyRules,
  monthlyRules,
  fc.record({ frequency: fc.constantFrom('daily', 'yearly') }),
);

function checkSeries(rules, check) {
  const allSeries = fc.record({
    firstStart: fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) }),
    recurrence: rules,
    timeZone: fc.constantFrom(...ZONES),
  });
  fc.assert(
    fc.property(allSeries, (series) => check(series, listStarts(series, series.firstStart, 20))),
    { seed: 20270328 },
  );
}

it.each(sharedCases)('$name', ({ firstStart, timeZone, recurrence, notBefore, expectedStarts }) => {
  const series = { firstStart: Date.parse(firstStart), timeZone, recurrence };

  const starts = listStarts(series, Date.parse(notBefore), expectedStarts.length);

  expect(starts).toEqual(expectedStarts.map(Date.parse));
});

it('advances by at most one interval', () => {
  checkSeries(allRules, ({ recurrence }, starts) => {
    const distances = starts.slice(1).map((start, index) => start - starts[index]);

    expect(Math.min(...distances)).toBeGreaterThan(0);
    expect(Math.max(...distances)).toBeLessThanOrEqual(
      MAX_INTERVAL_DAYS[recurrence.frequency] * millisecondsInDay + millisecondsInHour,
    );
  });
});

it('keeps the clock time', () => {
  checkSeries(allRules, ({ firstStart, timeZone }, starts) => {
    const { format } = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'medium' });
    // No zone in ZONES skips a clock time after 04:00.
    fc.pre(format(firstStart) >= '04:00');

    expect(new Set(starts.map((start) => format(start)))).toEqual(new Set([format(firstStart)]));
  });
});

it('covers exactly the chosen weekdays', () => {
  checkSeries(weeklyRules, ({ recurrence, timeZone }, starts) => {
    const weekdays = starts.map((start) => getISODay(new TZDate(start, timeZone)));

    expect(new Set(weekdays)).toEqual(new Set(recurrence.weekdays));
  });
});

it('falls on the day of the month, or on the last day of a shorter month', () => {
  checkSeries(monthlyRules, ({ recurrence, timeZone }, starts) => {
    for (const date of starts.map((start) => new TZDate(start, timeZone))) {
      expect(date.getDate()).toBe(Math.min(recurrence.monthDay, getDaysInMonth(date)));
    }
  });
});

it('finds the predecessor of each start', () => {
  checkSeries(allRules, (series, starts) => {
    const predecessors = starts.map((start) => findLatestStart(series, start - 1));

    expect(predecessors).toEqual([undefined, ...starts.slice(0, -1)]);
  });
});
