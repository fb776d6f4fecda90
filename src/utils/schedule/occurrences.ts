import { millisecondsInDay } from 'date-fns/constants';

import { iterateStarts, type Series } from './recurrence';
import type { Occurrence, ScheduleItem } from '../../types/schedule';
import { toInstant, toWallClock } from '../wallClock';

export function getTitle(item: ScheduleItem): string {
  return item.kind === 'event' ? item.title : item.text;
}

export function isAllDay(item: ScheduleItem): boolean {
  return item.kind === 'event' && item.allDay;
}

/** An all-day event stores its dates as 00:00 UTC, so its series runs in UTC. */
export function getSeries(item: ScheduleItem): Series {
  return {
    firstStart: Date.parse(item.kind === 'event' ? item.start : item.dueAt),
    recurrence: item.recurrence,
    timeZone: isAllDay(item) ? 'UTC' : item.timeZone,
  };
}

export function getFirstStart(item: ScheduleItem, timeZone: string): number {
  const { firstStart } = getSeries(item);
  return isAllDay(item) ? toInstant(firstStart, timeZone) : firstStart;
}

/** The distance from `start` to `end` as stored, which excludes an all-day event's last day. */
export function getStoredDurationMs(item: ScheduleItem): number {
  return item.kind === 'event' && item.end ? Date.parse(item.end) - Date.parse(item.start) : 0;
}

/** Yields each occurrence in progress at `from` or later. All-day dates resolve in `timeZone`. */
export function* iterateOccurrences(
  item: ScheduleItem,
  from: number,
  timeZone: string,
): Generator<Occurrence> {
  const series = getSeries(item);

  if (isAllDay(item)) {
    const durationMs = getStoredDurationMs(item) + millisecondsInDay;
    for (const day of iterateStarts(series, toWallClock(from, timeZone) - durationMs + 1)) {
      yield { item, start: toInstant(day, timeZone), end: toInstant(day + durationMs, timeZone) };
    }
    return;
  }

  const durationMs = getStoredDurationMs(item);
  for (const start of iterateStarts(series, Math.min(from, from - durationMs + 1))) {
    yield { item, start, end: start + durationMs };
  }
}
