import type { Event, Reminder } from './api';
import type { RegionalSettings } from './regionalSettings';

export type EventItem = Event & { kind: 'event' };
export type ReminderItem = Reminder & { kind: 'reminder' };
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

/** What notifications and device calendar copies are derived from. */
export interface ScheduleSnapshot {
  items: ScheduleItem[];
  /** False while either list is not loaded. A missing item then says nothing about a deletion. */
  isComplete: boolean;
  settings: RegionalSettings;
}
