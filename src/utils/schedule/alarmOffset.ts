import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { i18n } from '../../i18n';

/** Uses the largest unit that divides `minutes`: "2 hours before", but "90 minutes before". */
export function describeAlarmOffset(minutes: number): string {
  if (minutes === 0) {
    return i18n.t('calendar:alarmOffset.atStart');
  }
  if (minutes % minutesInDay === 0) {
    return i18n.t('calendar:alarmOffset.days', { count: minutes / minutesInDay });
  }
  if (minutes % minutesInHour === 0) {
    return i18n.t('calendar:alarmOffset.hours', { count: minutes / minutesInHour });
  }
  return i18n.t('calendar:alarmOffset.minutes', { count: minutes });
}
