import { getFormRecurrence, type ScheduleForm, toStoredTime } from './form';
import { parseAlarmMinutes } from './formValidation';
import { iterateStarts } from './recurrence';
import { i18n } from '../../i18n';
import type { Event, Reminder } from '../../types/api';
import type { ScheduleChanges, ScheduleItem } from '../../types/schedule';

type EventTiming = Pick<
  Event,
  'start' | 'end' | 'allDay' | 'timeZone' | 'recurrence' | 'snoozedUntil'
>;
type ReminderTiming = Omit<Reminder, 'id' | 'text' | 'isAlarm'>;

function getEventDetails(form: ScheduleForm): Pick<Event, 'title' | 'alarmMinutesBefore'> {
  return { title: form.title.trim(), alarmMinutesBefore: parseAlarmMinutes(form.alarmMinutes) };
}

function getEventTiming(form: ScheduleForm): EventTiming {
  return {
    start: new Date(toStoredTime(form, form.start)).toISOString(),
    end: form.end === null ? null : new Date(toStoredTime(form, form.end)).toISOString(),
    allDay: form.allDay,
    timeZone: form.timeZone,
    recurrence: getFormRecurrence(form),
    snoozedUntil: null,
  };
}

function getReminderDetails(form: ScheduleForm): Pick<Reminder, 'text' | 'isAlarm'> {
  return {
    text: form.title.trim() || i18n.t('calendar:type.alarm'),
    isAlarm: form.type === 'alarm',
  };
}

function getReminderTiming(form: ScheduleForm, now: number): ReminderTiming {
  const { timeZone } = form;
  const recurrence = getFormRecurrence(form);
  const firstStart = toStoredTime(form, form.start);
  // A series begins at its next occurrence, or it would be overdue as soon as it is saved.
  const [dueAt = firstStart] = iterateStarts({ firstStart, recurrence, timeZone }, now);

  return {
    dueAt: new Date(dueAt).toISOString(),
    timeZone,
    recurrence,
    done: false,
    completedThrough: null,
    snoozedUntil: null,
  };
}

export function buildNewItem(id: string, form: ScheduleForm, now: number): ScheduleItem {
  return form.type === 'event'
    ? { kind: 'event', id, ...getEventDetails(form), ...getEventTiming(form) }
    : { kind: 'reminder', id, ...getReminderDetails(form), ...getReminderTiming(form, now) };
}

/**
 * Returns only what the user changed, so that another phone's edit to other fields survives.
 * The timing fields depend on each other and are sent together.
 */
export function getFormChanges(
  form: ScheduleForm,
  savedForm: ScheduleForm,
  now: number,
): ScheduleChanges {
  const getDetails = form.type === 'event' ? getEventDetails : getReminderDetails;
  const getTiming = form.type === 'event' ? getEventTiming : getReminderTiming;

  const savedDetails: Record<string, unknown> = getDetails(savedForm);
  const changedDetails = Object.entries(getDetails(form)).filter(
    ([name, value]) => value !== savedDetails[name],
  );

  const timing = getTiming(form, now);
  const isTimingChanged = JSON.stringify(timing) !== JSON.stringify(getTiming(savedForm, now));
  return { ...Object.fromEntries(changedDetails), ...(isTimingChanged && timing) };
}
