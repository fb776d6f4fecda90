import { millisecondsInHour } from 'date-fns/constants';

import { getSeries, getTitle, isAllDay } from './occurrences';
import type { Recurrence } from '../../types/api';
import type { ScheduleItem } from '../../types/schedule';
import { resolveTimeZone } from '../timeZone';
import { getDayStart, getIsoWeekday, toInstant, toWallClock, type WallClock } from '../wallClock';

const DEFAULT_ALARM_MINUTES = 15;
// The clock times that an all-day event gets when "All day" is turned off.
const DEFAULT_START_TIME_MS = 9 * millisecondsInHour;
const DEFAULT_END_TIME_MS = 10 * millisecondsInHour;

export interface ScheduleForm {
  type: 'event' | 'reminder' | 'alarm';
  title: string;
  start: WallClock;
  end: WallClock | null;
  timeZone: string;
  allDay: boolean;
  /** As typed. Null means no alarm. */
  alarmMinutes: string | null;
  frequency: Recurrence['frequency'] | 'never';
  weekdays: number[];
  monthDay: number;
}

function getDefaultRepeatDays(start: WallClock): Pick<ScheduleForm, 'weekdays' | 'monthDay'> {
  return { weekdays: [getIsoWeekday(start)], monthDay: new Date(start).getUTCDate() };
}

export function createBlankForm(
  type: ScheduleForm['type'],
  now: number,
  timeZone: string,
): ScheduleForm {
  const currentHour = Math.floor(toWallClock(now, timeZone) / millisecondsInHour);
  const start = (currentHour + 1) * millisecondsInHour;

  return {
    type,
    title: '',
    start,
    end: start + millisecondsInHour,
    timeZone,
    allDay: false,
    alarmMinutes: String(DEFAULT_ALARM_MINUTES),
    frequency: 'never',
    ...getDefaultRepeatDays(start),
  };
}

export function createItemForm(item: ScheduleItem, deviceTimeZone: string): ScheduleForm {
  const allDay = isAllDay(item);
  // A series is edited in its own zone, where its weekdays and clock time hold.
  const timeZone = item.recurrence && !allDay ? resolveTimeZone(item.timeZone) : deviceTimeZone;
  const event = item.kind === 'event' ? item : undefined;

  function toFormTime(instant: number, defaultTimeMs: number): WallClock {
    return allDay ? instant + defaultTimeMs : toWallClock(instant, timeZone);
  }

  const start = toFormTime(getSeries(item).firstStart, DEFAULT_START_TIME_MS);
  return {
    type: item.kind === 'reminder' && item.isAlarm ? 'alarm' : item.kind,
    title: getTitle(item),
    start,
    end: event?.end ? toFormTime(Date.parse(event.end), DEFAULT_END_TIME_MS) : null,
    timeZone,
    allDay,
    alarmMinutes: event?.alarmMinutesBefore?.toString() ?? null,
    frequency: 'never',
    ...getDefaultRepeatDays(start),
    ...item.recurrence,
  };
}

/** Keeps the duration. Repeat days follow a new date unless the user chose other weekdays. */
export function moveFormStart(form: ScheduleForm, start: WallClock): ScheduleForm {
  const movedForm = {
    ...form,
    start,
    end: form.end === null ? null : form.end + start - form.start,
  };
  if (getDayStart(start) === getDayStart(form.start)) {
    return movedForm;
  }

  const { weekdays, monthDay } = getDefaultRepeatDays(start);
  const hasChosenWeekdays = form.weekdays.some((weekday) => weekday !== getIsoWeekday(form.start));
  return { ...movedForm, monthDay, weekdays: hasChosenWeekdays ? form.weekdays : weekdays };
}

export function isAllDayForm(form: ScheduleForm): boolean {
  return form.type === 'event' && form.allDay;
}

/** Converts one of the form's times to the epoch milliseconds that the item stores. */
export function toStoredTime(form: ScheduleForm, time: WallClock): number {
  return isAllDayForm(form) ? getDayStart(time) : toInstant(time, form.timeZone);
}

export function getFormRecurrence({
  frequency,
  weekdays,
  monthDay,
}: ScheduleForm): Recurrence | null {
  switch (frequency) {
    case 'never':
      return null;
    case 'weekly':
      return { frequency, weekdays };
    case 'monthly':
      return { frequency, monthDay };
    default:
      return { frequency };
  }
}
