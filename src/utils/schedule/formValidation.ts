import { millisecondsInDay } from 'date-fns/constants';
import { number } from 'yup';

import { type ScheduleForm, toStoredTime } from './form';
import { MAX_INTERVAL_DAYS } from './recurrence';
import { i18n } from '../../i18n';
import { toWallClock, type WallClock } from '../wallClock';

export const MAX_TITLE_LENGTH = 200;
const MAX_ALARM_MINUTES = 10_080;
// One year inside the server's limits, which apply in UTC.
const YEAR_RANGE = { minYear: 1971, maxYear: 2198 };

const alarmMinutesSchema = number().required().integer().min(0).max(MAX_ALARM_MINUTES);

export type FormErrors = Partial<Record<keyof ScheduleForm, string>>;

function validateYear(time: WallClock): string | undefined {
  const year = new Date(time).getUTCFullYear();
  const isValid = year >= YEAR_RANGE.minYear && year <= YEAR_RANGE.maxYear;
  return isValid ? undefined : i18n.t('calendar:formErrors.yearOutOfRange', YEAR_RANGE);
}

/** A series may start in the past, and a past item may be saved with the time that it has. */
function validateStart(
  form: ScheduleForm,
  savedForm: ScheduleForm | undefined,
  now: number,
): string | undefined {
  const isUnchanged = savedForm?.frequency === 'never' && savedForm.start === form.start;
  const isPast =
    toStoredTime(form, form.start) < toStoredTime(form, toWallClock(now, form.timeZone));

  if (form.frequency === 'never' && isPast && !isUnchanged) {
    return i18n.t('calendar:formErrors.pastTime');
  }
  return validateYear(form.start);
}

function validateEnd(form: ScheduleForm): string | undefined {
  if (form.end === null) {
    return undefined;
  }

  const dayCount =
    (toStoredTime(form, form.end) - toStoredTime(form, form.start)) / millisecondsInDay;
  if (dayCount < 0) {
    return i18n.t('calendar:formErrors.endBeforeStart');
  }
  if (form.frequency !== 'never' && dayCount > MAX_INTERVAL_DAYS[form.frequency]) {
    return i18n.t('calendar:formErrors.tooLongToRepeat');
  }
  return validateYear(form.end);
}

/** `savedForm` is the form of the item being edited, and undefined for a new item. */
export function validateForm(
  form: ScheduleForm,
  savedForm: ScheduleForm | undefined,
  now: number,
): FormErrors {
  const errors: FormErrors = { start: validateStart(form, savedForm, now) };

  if (form.type !== 'alarm' && form.title.trim() === '') {
    errors.title = i18n.t('calendar:formErrors.titleMissing');
  }
  if (form.frequency === 'weekly' && form.weekdays.length === 0) {
    errors.weekdays = i18n.t('calendar:formErrors.weekdaysMissing');
  }
  if (form.type === 'event') {
    errors.end = validateEnd(form);
    if (form.alarmMinutes !== null && !alarmMinutesSchema.isValidSync(form.alarmMinutes)) {
      errors.alarmMinutes = i18n.t('calendar:formErrors.alarmOutOfRange');
    }
  }
  return errors;
}

export function parseAlarmMinutes(text: string | null): number | null {
  return text === null ? null : alarmMinutesSchema.cast(text);
}
