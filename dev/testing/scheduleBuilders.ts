import { randomUUID } from 'node:crypto';

import type { EventItem, ReminderItem } from '../../src/types/schedule';

/** Wednesday at noon in Berlin. The builders' default times fall on the next day. */
export const NOW = Date.parse('2027-03-10T11:00:00Z');
export const BERLIN_SETTINGS = {
  timeZone: 'Europe/Berlin',
  locale: 'en-GB',
  uses24HourClock: true,
};

export function buildEvent(overrides: Partial<EventItem> = {}): EventItem {
  return {
    kind: 'event',
    id: randomUUID(),
    title: 'Dentist',
    start: '2027-03-11T14:00:00Z',
    end: null,
    allDay: false,
    alarmMinutesBefore: null,
    timeZone: 'Europe/Berlin',
    recurrence: null,
    snoozedUntil: null,
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<ReminderItem> = {}): ReminderItem {
  return {
    kind: 'reminder',
    id: randomUUID(),
    text: 'Water plants',
    dueAt: '2027-03-11T07:00:00Z',
    isAlarm: false,
    done: false,
    completedThrough: null,
    timeZone: 'Europe/Berlin',
    recurrence: null,
    snoozedUntil: null,
    ...overrides,
  };
}
