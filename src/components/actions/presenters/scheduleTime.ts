import { i18n } from '../../../i18n';
import { formatLongDate, formatTime } from '../../../utils/dateFormat';
import type { PresenterContext } from '../types';

interface TimeRange {
  start: string;
  end?: string | null;
  allDay?: boolean;
}

/** Returns a phrase such as "Friday, January 15 from 3:00 PM to 4:00 PM". */
export function describeTimeRange(
  { start, end, allDay }: TimeRange,
  { settings, now }: PresenterContext,
): string {
  // All-day events store their dates as midnight UTC.
  const dateSettings = allDay ? { ...settings, timeZone: 'UTC' } : settings;
  const parts = {
    date: formatLongDate(start, dateSettings, now),
    endDate: formatLongDate(end ?? start, dateSettings, now),
    time: formatTime(start, settings),
    endTime: formatTime(end ?? start, settings),
  };

  if (parts.date !== parts.endDate) {
    return i18n.t(allDay ? 'actions:time.allDayRange' : 'actions:time.multiDayRange', parts);
  }
  if (allDay) {
    return i18n.t('actions:time.allDay', parts);
  }
  return i18n.t(
    parts.time === parts.endTime ? 'actions:time.instant' : 'actions:time.range',
    parts,
  );
}
