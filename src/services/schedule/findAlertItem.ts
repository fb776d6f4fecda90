import { eventsQuery, remindersQuery } from './items';
import type { AlertTarget } from '../../types/alerts';
import type { ScheduleItem } from '../../types/schedule';
import { applyScheduleWrites } from '../../utils/schedule/writes';
import { scheduleWriteOperation } from '../outbox/scheduleOperations';
import type { UserStore } from '../session/userStore';

/** Reads the stored list and the outbox, which the alert was derived from. Makes no request. */
export async function findAlertItem(
  { cache, outbox }: UserStore,
  { kind, itemId }: AlertTarget,
): Promise<ScheduleItem | undefined> {
  const query = kind === 'event' ? eventsQuery : remindersQuery;
  const items = await cache.readQuery(query.queryKey);
  const writes = outbox.getEntries(scheduleWriteOperation).map((entry) => entry.payload);

  return applyScheduleWrites(items ?? [], writes).find((item) => item.id === itemId);
}
