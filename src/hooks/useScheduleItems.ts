import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useOutboxEntries } from './useOutbox';
import { scheduleWriteOperation } from '../services/outbox/scheduleOperations';
import { eventsQuery, remindersQuery } from '../services/schedule/items';
import type { ScheduleItem } from '../types/schedule';
import { applyScheduleWrites } from '../utils/schedule/writes';

interface ScheduleItems {
  /** Every known event and reminder, with the writes in the outbox applied. */
  items: ScheduleItem[];
  isComplete: boolean;
  /** Set when a list failed to load and has no cached copy. */
  loadError: Error | null;
  reload: () => void;
}

/** useScheduleSync keeps both lists current, so a screen need not download them when it opens. */
export function useScheduleItems({ refetchOnMount = false } = {}): ScheduleItems {
  const events = useQuery({ ...eventsQuery, refetchOnMount });
  const reminders = useQuery({ ...remindersQuery, refetchOnMount });
  const entries = useOutboxEntries(scheduleWriteOperation);

  const items = useMemo(
    () =>
      applyScheduleWrites(
        [...(events.data ?? []), ...(reminders.data ?? [])],
        entries.map((entry) => entry.payload),
      ),
    [events.data, reminders.data, entries],
  );
  const unloadedQueries = [events, reminders].filter((query) => query.data === undefined);

  return {
    items,
    isComplete: unloadedQueries.length === 0,
    loadError: unloadedQueries.find((query) => query.error)?.error ?? null,
    reload: () => unloadedQueries.forEach((query) => void query.refetch()),
  };
}
