import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { resolveTimeZone } from './timeZone';

/**
 * A local date and time without a zone, as the epoch milliseconds of the same reading in UTC.
 * Every day is 24 hours long in this form, so calendar arithmetic needs no zone look-up.
 */
export type WallClock = number;

// tzOffset formats a date with Intl, which is too slow to repeat for every occurrence in an agenda.
const dayStartOffsetsByZone = new Map<string, Map<number, number>>();

function readOffsetMs(instant: number, timeZone: string): number {
  const offsetMinutes = tzOffset(resolveTimeZone(timeZone), new Date(instant));
  return Math.round(offsetMinutes * millisecondsInMinute);
}

function getDayStartOffsetMs(utcDayIndex: number, timeZone: string): number {
  const offsets = dayStartOffsetsByZone.get(timeZone) ?? new Map<number, number>();
  let offsetMs = offsets.get(utcDayIndex);

  if (offsetMs === undefined) {
    offsetMs = readOffsetMs(utcDayIndex * millisecondsInDay, timeZone);
    offsets.set(utcDayIndex, offsetMs);
    dayStartOffsetsByZone.set(timeZone, offsets);
  }
  return offsetMs;
}

function getOffsetMs(instant: number, timeZone: string): number {
  const utcDayIndex = Math.floor(instant / millisecondsInDay);
  const offsetMs = getDayStartOffsetMs(utcDayIndex, timeZone);
  const hasTransition = offsetMs !== getDayStartOffsetMs(utcDayIndex + 1, timeZone);

  return hasTransition ? readOffsetMs(instant, timeZone) : offsetMs;
}

export function toWallClock(instant: number, timeZone: string): WallClock {
  return instant + getOffsetMs(instant, timeZone);
}

/**
 * Resolves like Python's zoneinfo: a repeated clock time is its first instant, and a skipped one
 * moves forward by the length of the gap.
 */
export function toInstant(wallClock: WallClock, timeZone: string): number {
  const beforeTransition = wallClock - getOffsetMs(wallClock - millisecondsInDay, timeZone);
  const afterTransition = wallClock - getOffsetMs(wallClock + millisecondsInDay, timeZone);

  if (beforeTransition === afterTransition) {
    return beforeTransition;
  }
  const exactInstant = [beforeTransition, afterTransition].find(
    (instant) => toWallClock(instant, timeZone) === wallClock,
  );
  return exactInstant ?? beforeTransition;
}

export function getDayStart(wallClock: WallClock): WallClock {
  return Math.floor(wallClock / millisecondsInDay) * millisecondsInDay;
}

export function getTimeOfDayMs(wallClock: WallClock): number {
  return wallClock - getDayStart(wallClock);
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(wallClock: WallClock): number {
  return new Date(wallClock).getUTCDay() || 7;
}
