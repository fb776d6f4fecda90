import { eventsQuery, remindersQuery } from './items';
import type { AlertTarget } from '../../types/alerts';
import type { ScheduleItem } from '../../types/schedule';
import { applyScheduleWrites } from '../../utils/schedule/writes';
import { scheduleWriteOperation } from '../outbox/scheduleOperations';
import type { UserStore } from '../session/userStore';

/** Looks in the cache and the outbox, and asks the server only when nothing is cached. */
export async function findAlertItem(
  { cache, outbox }: UserStore,
  { kind, itemId }: AlertTarget,
): Promise<ScheduleItem | undefined> {
  const query = kind === 'event' ? eventsQuery : remindersQuery;
  let items = await cache.readQuery(query.queryKey);
  if (!items) {
    await cache.queryClient.prefetchQuery(query);
    items = await cache.readQuery(query.queryKey);
  }

  const writes = outbox.getEntries(scheduleWriteOperation).map((entry) => entry.payload);
  return applyScheduleWrites(items ?? [], writes).find((item) => item.id === itemId);
}
