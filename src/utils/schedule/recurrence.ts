import { millisecondsInDay } from 'date-fns/constants';

import type { Recurrence } from '../../types/api';
import {
  getDayStart,
  getIsoWeekday,
  getTimeOfDayMs,
  toInstant,
  toWallClock,
  type WallClock,
} from '../wallClock';

export interface Series {
  /** Epoch milliseconds. */
  firstStart: number;
  recurrence: Recurrence | null;
  timeZone: string;
}

/** The longest distance between two consecutive occurrences. */
export const MAX_INTERVAL_DAYS = { daily: 1, weekly: 7, monthly: 31, yearly: 366 };

function* iterateByDay(recurrence: Recurrence, earliestDay: WallClock): Generator<WallClock> {
  for (let day = earliestDay; ; day += millisecondsInDay) {
    if (!recurrence.weekdays || recurrence.weekdays.includes(getIsoWeekday(day))) {
      yield day;
    }
  }
}

function* iterateByMonth(
  recurrence: Recurrence,
  earliestDay: WallClock,
  firstDate: Date,
): Generator<WallClock> {
  const monthDay = recurrence.monthDay ?? firstDate.getUTCDate();
  const earliestDate = new Date(earliestDay);
  const year = earliestDate.getUTCFullYear();

  // Date.UTC carries a month above 11 into later years, and reads day 0 as the previous day.
  for (let month = earliestDate.getUTCMonth(); ; month += 1) {
    const day = Math.min(Date.UTC(year, month, monthDay), Date.UTC(year, month + 1, 0));
    const isMonthIncluded =
      recurrence.frequency === 'monthly' || month % 12 === firstDate.getUTCMonth();

    if (isMonthIncluded && day >= earliestDay) {
      yield day;
    }
  }
}

/** Yields each start at or after `notBefore`, in order. A repeating series never ends. */
export function* iterateStarts(series: Series, notBefore: number): Generator<number> {
  const { firstStart, recurrence, timeZone } = series;
  if (!recurrence) {
    if (firstStart >= notBefore) {
      yield firstStart;
    }
    return;
  }

  const firstWallClock = toWallClock(firstStart, timeZone);
  // A daylight saving gap can move the previous day's occurrence past midnight.
  const previousDay = toWallClock(notBefore, timeZone) - millisecondsInDay;
  const earliestDay = getDayStart(Math.max(firstWallClock, previousDay));
  const days =
    recurrence.frequency === 'daily' || recurrence.frequency === 'weekly'
      ? iterateByDay(recurrence, earliestDay)
      : iterateByMonth(recurrence, earliestDay, new Date(firstWallClock));

  for (const day of days) {
    // firstStart may be the second instant of a repeated clock time.
    const start = Math.max(toInstant(day + getTimeOfDayMs(firstWallClock), timeZone), firstStart);
    if (start >= notBefore) {
      yield start;
    }
  }
}

export function listStarts(series: Series, notBefore: number, count: number): number[] {
  const starts: number[] = [];

  for (const start of iterateStarts(series, notBefore)) {
    starts.push(start);
    if (starts.length === count) {
      break;
    }
  }
  return starts;
}

export function findLatestStart(series: Series, notAfter: number): number | undefined {
  const { firstStart, recurrence } = series;
  const notBefore = recurrence
    ? notAfter - (MAX_INTERVAL_DAYS[recurrence.frequency] + 1) * millisecondsInDay
    : firstStart;
  let latestStart: number | undefined;

  for (const start of iterateStarts(series, notBefore)) {
    if (start > notAfter) {
      break;
    }
    latestStart = start;
  }
  return latestStart;
}
