import type { ReminderItem, ScheduleChanges, ScheduleItem } from '../../types/schedule';

export function isOccurrenceDone(item: ScheduleItem, start: number): boolean {
  if (item.kind === 'event') {
    return false;
  }
  if (!item.recurrence) {
    return item.done;
  }
  return item.completedThrough !== null && start <= Date.parse(item.completedThrough);
}

/** Ticking an occurrence also ticks the earlier ones, and unticking reopens the later ones. */
export function getCompletionChanges(
  reminder: ReminderItem,
  start: number,
  isDone: boolean,
): ScheduleChanges {
  if (!reminder.recurrence) {
    return { done: isDone, snoozedUntil: null };
  }

  const completedThrough = new Date(isDone ? start : start - 1).toISOString();
  return { completedThrough, snoozedUntil: null };
}
