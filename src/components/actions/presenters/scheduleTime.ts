import { i18n } from '../../../i18n';
import type { Recurrence } from '../../../types/api';
import type { RegionalSettings } from '../../../types/regionalSettings';
import { formatLongDate, formatTime } from '../../../utils/dateFormat';
import { describeRecurrence } from '../../../utils/schedule/recurrenceText';
import { toWallClock } from '../../../utils/wallClock';
import type { PresenterContext } from '../types';

/** With `allDay`, `start` and `end` are dates stored as midnight UTC. */
interface Timing {
  start: string;
  end?: string | null;
  allDay?: boolean;
  timeZone: string;
  recurrence: Recurrence | null;
}

/** Returns a phrase such as "Friday, January 15 from 3:00 PM to 4:00 PM". */
export function describeTimeRange(
  { start, end, allDay }: Timing,
  { settings, now }: PresenterContext,
): string {
  const dateSettings = allDay ? { ...settings, timeZone: 'UTC' } : settings;
  const parts = {
    date: formatLongDate(start, dateSettings, now),
    endDate: formatLongDate(end ?? start, dateSettings, now),
    time: formatUnbreakableTime(start, settings),
    endTime: formatUnbreakableTime(end ?? start, settings),
  };

  if (parts.date !== parts.endDate) {
    return i18n.t(allDay ? 'actions:time.allDayRange' : 'actions:time.multiDayRange', parts);
  }
  if (allDay) return i18n.t('actions:time.allDay', parts);
  if (parts.time === parts.endTime) return i18n.t('actions:time.instant', parts);
  return i18n.t('actions:time.range', parts);
}

export function describeRepeat(
  { start, allDay, timeZone, recurrence }: Timing,
  { settings }: PresenterContext,
): string | null {
  if (!recurrence) return null;

  const localStart = toWallClock(Date.parse(start), allDay ? 'UTC' : timeZone);
  return describeRecurrence(recurrence, localStart, settings);
}

/** Keeps "3:00 PM" on one line. */
function formatUnbreakableTime(instant: string, settings: RegionalSettings): string {
  return formatTime(instant, settings).replace(' ', '\u00a0');
}
