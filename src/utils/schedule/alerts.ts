import { millisecondsInMinute } from 'date-fns/constants';

import { isOccurrenceDone } from './completion';
import { iterateOccurrences } from './occurrences';
import type { ScheduleItem } from '../../types/schedule';

export interface PlannedAlert {
  item: ScheduleItem;
  /** Epoch milliseconds. */
  fireAt: number;
  /** The start of the announced occurrence, or null for a snoozed alert. */
  start: number | null;
}

interface AlertOptions {
  /** Only alerts that fire after this instant are planned. */
  after: number;
  timeZone: string;
  limit: number;
}

function getLeadMs(item: ScheduleItem): number | null {
  const minutes = item.kind === 'event' ? item.alarmMinutesBefore : 0;
  return minutes === null ? null : minutes * millisecondsInMinute;
}

export function findSnoozeEnd(item: ScheduleItem, now: number): number | null {
  const snoozeEnd = item.snoozedUntil === null ? now : Date.parse(item.snoozedUntil);
  return snoozeEnd > now && !isOccurrenceDone(item, snoozeEnd) ? snoozeEnd : null;
}

export function hasUpcomingAlert(item: ScheduleItem, start: number, now: number): boolean {
  const leadMs = getLeadMs(item);
  return leadMs !== null && start - leadMs > now && !isOccurrenceDone(item, start);
}

function keepEarliest(alerts: PlannedAlert[], limit: number): PlannedAlert[] {
  return alerts.sort((first, second) => first.fireAt - second.fireAt).slice(0, limit);
}

function planItemAlerts(item: ScheduleItem, options: AlertOptions): PlannedAlert[] {
  const { after, timeZone, limit } = options;
  const alerts: PlannedAlert[] = [];

  const leadMs = getLeadMs(item);
  if (leadMs !== null) {
    for (const { start } of iterateOccurrences(item, after + leadMs, timeZone)) {
      if (hasUpcomingAlert(item, start, after)) {
        alerts.push({ item, start, fireAt: start - leadMs });
      }
      if (alerts.length === limit) {
        break;
      }
    }
  }

  const snoozeEnd = findSnoozeEnd(item, after);
  if (snoozeEnd !== null) {
    alerts.push({ item, start: null, fireAt: snoozeEnd });
  }
  return keepEarliest(alerts, limit);
}

/** Returns the `limit` nearest alerts, earliest first. */
export function planAlerts(items: ScheduleItem[], options: AlertOptions): PlannedAlert[] {
  // An item whose first alert is not among the nearest has no other alert among them.
  const firstAlerts = items.flatMap((item) => planItemAlerts(item, { ...options, limit: 1 }));
  const nearestItems = keepEarliest(firstAlerts, options.limit).map((alert) => alert.item);

  return keepEarliest(
    nearestItems.flatMap((item) => planItemAlerts(item, options)),
    options.limit,
  );
}
