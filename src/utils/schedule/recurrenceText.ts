import { enUS } from 'date-fns/locale/en-US';

import { i18n } from '../../i18n';
import type { Recurrence } from '../../types/api';
import type { RegionalSettings } from '../../types/regionalSettings';
import { formatInstant } from '../dateFormat';
import { formatList } from '../listFormat';
import type { WallClock } from '../wallClock';

export function formatWeekday(
  isoWeekday: number,
  settings: RegionalSettings,
  width: 'long' | 'short',
): string {
  // 1 January 2024 was a Monday.
  const date = new Date(Date.UTC(2024, 0, isoWeekday));
  return formatInstant(date, { ...settings, timeZone: 'UTC' }, { weekday: width });
}

function describeWeekdays(weekdays: number[], settings: RegionalSettings): string {
  if (weekdays.length === 7) {
    return i18n.t('calendar:recurrence.daily');
  }
  if (weekdays.length === 5 && weekdays.every((weekday) => weekday <= 5)) {
    return i18n.t('calendar:recurrence.weekdays');
  }

  const names = weekdays.map((weekday) => formatWeekday(weekday, settings, 'long'));
  return i18n.t('calendar:recurrence.weekly', { days: formatList(names) });
}

/** Returns a lower-case phrase such as "every Monday and Friday". */
export function describeRecurrence(
  recurrence: Recurrence,
  start: WallClock,
  settings: RegionalSettings,
): string {
  const startDate = new Date(start);

  switch (recurrence.frequency) {
    case 'daily':
      return i18n.t('calendar:recurrence.daily');
    case 'weekly':
      return describeWeekdays(recurrence.weekdays ?? [], settings);
    case 'monthly':
      return i18n.t('calendar:recurrence.monthly', {
        day: enUS.localize.ordinalNumber(recurrence.monthDay ?? startDate.getUTCDate()),
      });
    case 'yearly':
      return i18n.t('calendar:recurrence.yearly', {
        date: formatInstant(
          startDate,
          { ...settings, timeZone: 'UTC' },
          { day: 'numeric', month: 'long' },
        ),
      });
  }
}
