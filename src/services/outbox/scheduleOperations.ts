import type { OutboxOperation } from './types';
import type { ScheduleItem, ScheduleWrite } from '../../types/schedule';
import { deleteItem, eventsQuery, patchItem, postItem, remindersQuery } from '../schedule/items';

/** Resolves to the item as the server stored it, or to null after a deletion. */
async function sendWrite(write: ScheduleWrite): Promise<ScheduleItem | null> {
  switch (write.type) {
    case 'create':
      return postItem(write.item);
    case 'update':
      return patchItem(write.item, write.changes);
    case 'delete':
      await deleteItem(write.item);
      return null;
  }
}

export const scheduleWriteOperation: OutboxOperation<ScheduleWrite> = {
  type: 'scheduleWrite',
  getOrderingKey: ({ item }) => `${item.kind}:${item.id}`,

  async send(write, { cache }) {
    const storedItem = await sendWrite(write);
    const { queryKey } = write.item.kind === 'event' ? eventsQuery : remindersQuery;

    await cache.updateQuery(queryKey, (items) =>
      items?.filter((item) => item.id !== write.item.id).concat(storedItem ?? []),
    );
  },
};

export const SCHEDULE_OPERATIONS = [scheduleWriteOperation];
