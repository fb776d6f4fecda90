import { getSeries, getStoredDurationMs } from './occurrences';
import { findLatestStart, listStarts, type Series } from './recurrence';
import type { DeviceEvent } from '../../types/deviceCalendar';
import type { EventItem } from '../../types/schedule';
import { toWallClock } from '../wallClock';

const SHORTEST_MONTH_DAY_COUNT = 28;
const FEBRUARY_INDEX = 1;
const EXPANDED_OCCURRENCE_COUNT = 24;

/** A phone's own rules skip a month that lacks the day, where ours fall on its last day. */
function dependsOnMonthLength({ firstStart, recurrence, timeZone }: Series): boolean {
  const firstDate = new Date(toWallClock(firstStart, timeZone));
  const includesFebruary =
    recurrence?.frequency === 'monthly' ||
    (recurrence?.frequency === 'yearly' && firstDate.getUTCMonth() === FEBRUARY_INDEX);
  const monthDay = recurrence?.monthDay ?? firstDate.getUTCDate();

  return includesFebruary && monthDay > SHORTEST_MONTH_DAY_COUNT;
}

/** Returns the device calendar entries that together show `event`. */
export function buildDeviceEvents(
  event: EventItem,
  now: number,
  deviceTimeZone: string,
): DeviceEvent[] {
  const { title, allDay, recurrence } = event;
  const series = getSeries(event);
  const durationMs = getStoredDurationMs(event);
  const timeZone = allDay ? deviceTimeZone : event.timeZone;

  function createEntry(start: number, frequency: DeviceEvent['frequency']): DeviceEvent {
    return { title, start, end: start + durationMs, allDay, timeZone, frequency };
  }

  if (!recurrence) {
    return [createEntry(series.firstStart, null)];
  }
  if (dependsOnMonthLength(series)) {
    const notBefore = findLatestStart(series, now) ?? now;
    const starts = listStarts(series, notBefore, EXPANDED_OCCURRENCE_COUNT);
    return starts.map((start) => createEntry(start, null));
  }

  // expo-calendar drops a rule's weekdays on Android, so each weekday is a series of its own.
  const starts = listStarts(series, series.firstStart, recurrence.weekdays?.length ?? 1);
  return starts.map((start) => createEntry(start, recurrence.frequency));
}
