import { useRegionalSettings } from './useRegionalSettings';
import type { Recurrence } from '../types/api';
import { describeRecurrence } from '../utils/schedule/recurrenceText';
import { toWallClock } from '../utils/wallClock';

/** `start` is an ISO instant, and `timeZone` is the item's own, or UTC for an all-day event. */
type DescribeRecurrence = (recurrence: Recurrence, start: string, timeZone: string) => string;

export function useRecurrenceDescription(): DescribeRecurrence {
  const settings = useRegionalSettings();

  return (recurrence, start, timeZone) =>
    describeRecurrence(recurrence, toWallClock(Date.parse(start), timeZone), settings);
}
