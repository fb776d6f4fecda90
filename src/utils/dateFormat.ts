import { millisecondsInDay } from 'date-fns/constants';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { getDayStart, toWallClock } from './wallClock';
import { i18n } from '../i18n';
import type { RegionalSettings } from '../types/regionalSettings';

/** A `Date`, or an ISO 8601 string with an offset. */
type Instant = Date | string;

// Each Intl.DateTimeFormat construction is a native call on Hermes, too slow to repeat per row.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

export function formatInstant(
  instant: Instant,
  { locale, timeZone }: RegionalSettings,
  options: Intl.DateTimeFormatOptions,
): string {
  const cacheKey = JSON.stringify([locale, timeZone, options]);
  const formatter =
    formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, { timeZone, ...options });
  formatterCache.set(cacheKey, formatter);

  return formatter.format(new Date(instant));
}

export function formatTime(instant: Instant, settings: RegionalSettings): string {
  const hourOptions: Intl.DateTimeFormatOptions = settings.uses24HourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  return formatInstant(instant, settings, { ...hourOptions, minute: '2-digit' });
}

export function formatDate(instant: Instant, settings: RegionalSettings): string {
  return formatInstant(instant, settings, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** Returns "Friday, January 15", with the year when it differs from that of `now`. */
export function formatLongDate(instant: Instant, settings: RegionalSettings, now: Date): string {
  const year = getYearOption(instant, settings, now);
  return formatInstant(instant, settings, { weekday: 'long', day: 'numeric', month: 'long', year });
}

/** Returns "Yesterday", "Today", "Tomorrow" or a date such as "Fri, Jan 15". */
export function formatDay(instant: Instant, settings: RegionalSettings, now: Date): string {
  const dayOffset = getDayOffset(instant, settings, now);
  if (dayOffset === -1) return i18n.t('yesterday');
  if (dayOffset === 0) return i18n.t('today');
  if (dayOffset === 1) return i18n.t('tomorrow');

  const year = getYearOption(instant, settings, now);
  return formatInstant(instant, settings, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year,
  });
}

/** Describes a past `instant` as "Just now", "5 min ago", "3 hr ago", "Yesterday" or a date. */
export function formatRelativeTime(
  instant: Instant,
  settings: RegionalSettings,
  now: Date,
): string {
  const minuteCount = differenceInMinutes(now, instant);
  const hourCount = differenceInHours(now, instant);
  if (minuteCount < 1) return i18n.t('relativeTime.justNow');
  if (hourCount < 1) return i18n.t('relativeTime.minutesAgo', { minuteCount });

  const dayOffset = getDayOffset(instant, settings, now);
  if (dayOffset === 0) return i18n.t('relativeTime.hoursAgo', { hourCount });
  if (dayOffset === -1) return i18n.t('yesterday');

  const year = getYearOption(instant, settings, now);
  return formatInstant(instant, settings, { day: 'numeric', month: 'short', year });
}

function getDayOffset(instant: Instant, settings: RegionalSettings, now: Date): number {
  const offsetMs = getLocalDay(instant, settings).getTime() - getLocalDay(now, settings).getTime();
  return offsetMs / millisecondsInDay;
}

function getYearOption(
  instant: Instant,
  settings: RegionalSettings,
  now: Date,
): 'numeric' | undefined {
  const year = getLocalDay(instant, settings).getUTCFullYear();
  return year === getLocalDay(now, settings).getUTCFullYear() ? undefined : 'numeric';
}

/** Returns the calendar day of `instant` in the device's zone, as midnight UTC. */
function getLocalDay(instant: Instant, { timeZone }: RegionalSettings): Date {
  return new Date(getDayStart(toWallClock(new Date(instant).getTime(), timeZone)));
}
