import type { Event, Reminder } from './api';

export type EventItem = Required<Event> & { kind: 'event' };
export type ReminderItem = Required<Reminder> & { kind: 'reminder' };
export type ScheduleItem = EventItem | ReminderItem;

export type ScheduleChanges = Partial<Omit<Event & Reminder, 'id'>>;

/** A change that waits in the outbox. `item` is the item as the user saw it. */
export type ScheduleWrite =
  | { type: 'create' | 'delete'; item: ScheduleItem }
  | { type: 'update'; item: ScheduleItem; changes: ScheduleChanges };

/** Times are epoch milliseconds. `end` is exclusive, and equals `start` when there is no end. */
export interface Occurrence {
  item: ScheduleItem;
  start: number;
  end: number;
}
