import { queryOptions } from '@tanstack/react-query';

import type { ScheduleChanges, ScheduleItem } from '../../types/schedule';
import { hasErrorCode } from '../api/ApiError';
import {
  createEvent,
  createReminder,
  deleteEvent,
  deleteReminder,
  listEvents,
  listReminders,
  updateEvent,
  updateReminder,
} from '../api/generated';
import type { Page } from '../pagination';

const PAGE_SIZE = 500;

type ListOperation<Item> = (options: {
  query: { cursor?: string; pageSize: number };
  signal: AbortSignal;
}) => Promise<{ data: Page<Item> }>;

// Alerts are derived from the complete lists, so each query holds every page.
async function fetchAllPages<Item>(
  list: ListOperation<Item>,
  signal: AbortSignal,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;

  do {
    const { data: page } = await list({ query: { cursor, pageSize: PAGE_SIZE }, signal });
    items.push(...page.results);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items;
}

export const eventsQuery = queryOptions({
  queryKey: ['events'],
  async queryFn({ signal }): Promise<ScheduleItem[]> {
    const events = await fetchAllPages(listEvents<true>, signal);
    return events.map((event) => ({ ...event, kind: 'event' }));
  },
});

export const remindersQuery = queryOptions({
  queryKey: ['reminders'],
  async queryFn({ signal }): Promise<ScheduleItem[]> {
    const reminders = await fetchAllPages(listReminders<true>, signal);
    return reminders.map((reminder) => ({ ...reminder, kind: 'reminder' }));
  },
});

export async function postItem(item: ScheduleItem): Promise<ScheduleItem> {
  if (item.kind === 'event') {
    const { kind, ...body } = item;
    return { kind, ...(await createEvent({ body })).data };
  }
  const { kind, ...body } = item;
  return { kind, ...(await createReminder({ body })).data };
}

export async function patchItem(item: ScheduleItem, body: ScheduleChanges): Promise<ScheduleItem> {
  const { kind, id } = item;
  if (kind === 'event') {
    return { kind, ...(await updateEvent({ path: { eventId: id }, body })).data };
  }
  return { kind, ...(await updateReminder({ path: { reminderId: id }, body })).data };
}

/** An item that is already deleted counts as a success. */
export async function deleteItem({ kind, id }: ScheduleItem): Promise<void> {
  try {
    await (kind === 'event'
      ? deleteEvent({ path: { eventId: id } })
      : deleteReminder({ path: { reminderId: id } }));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}
