import type { ScheduleItem, ScheduleWrite } from '../../types/schedule';

/** Applying a write that `items` already reflects changes nothing. */
export function applyScheduleWrites(
  items: ScheduleItem[],
  writes: ScheduleWrite[],
): ScheduleItem[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));

  for (const write of writes) {
    const { id } = write.item;
    const currentItem = itemsById.get(id);

    if (write.type === 'delete') {
      itemsById.delete(id);
    } else if (write.type === 'create') {
      itemsById.set(id, currentItem ?? write.item);
    } else if (write.type === 'update' && currentItem) {
      itemsById.set(id, { ...currentItem, ...write.changes });
    }
  }
  return [...itemsById.values()];
}
