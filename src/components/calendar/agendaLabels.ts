import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import type { IconName } from '../../types/controls';
import type { RegionalSettings } from '../../types/regionalSettings';
import { formatTime } from '../../utils/dateFormat';
import type { AgendaEntry } from '../../utils/schedule/agenda';
import { describeAlarmOffset } from '../../utils/schedule/alarmOffset';
import { findSnoozeEnd } from '../../utils/schedule/alerts';
import { isAllDay } from '../../utils/schedule/occurrences';

interface EntryBadge {
  label: string;
  icon: IconName;
  tone?: Tone;
}

/** Returns the one or two lines of a row's time column. */
export function getTimeLabels(entry: AgendaEntry, settings: RegionalSettings): [string, string?] {
  const { item, start, end, dayNumber, dayCount } = entry;
  if (isAllDay(item) || (dayNumber > 1 && dayNumber < dayCount)) {
    return [i18n.t('calendar:item.allDay')];
  }
  if (dayNumber > 1) {
    return [i18n.t('calendar:item.until'), formatTime(new Date(end), settings)];
  }

  const startTime = formatTime(new Date(start), settings);
  return end > start && dayCount === 1
    ? [startTime, formatTime(new Date(end), settings)]
    : [startTime];
}

export function getBadges(entry: AgendaEntry, settings: RegionalSettings, now: Date): EntryBadge[] {
  const { item, start, dayNumber, dayCount } = entry;
  const badges: EntryBadge[] = [];

  if (dayCount > 1) {
    const label = i18n.t('calendar:item.dayOfCount', { dayNumber, dayCount });
    badges.push({ label, icon: 'calendar' });
  }
  if (item.kind === 'reminder' && item.isAlarm) {
    badges.push({ label: i18n.t('calendar:type.alarm'), icon: 'bell', tone: 'accent' });
  }
  if (item.recurrence) {
    badges.push({
      label: i18n.t(`calendar:frequency.${item.recurrence.frequency}`),
      icon: 'repeat',
    });
  }
  if (item.kind === 'event' && item.alarmMinutesBefore !== null) {
    badges.push({ label: describeAlarmOffset(item.alarmMinutesBefore), icon: 'bell' });
  }

  const snoozeEnd = findSnoozeEnd(item, now.getTime());
  if (snoozeEnd !== null && (!item.recurrence || start <= snoozeEnd)) {
    const time = formatTime(new Date(snoozeEnd), settings);
    badges.push({
      label: i18n.t('calendar:item.snoozedUntil', { time }),
      icon: 'clock',
      tone: 'info',
    });
  }
  return badges;
}
