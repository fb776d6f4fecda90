import { millisecondsInDay } from 'date-fns/constants';

import { isOccurrenceDone } from './completion';
import { getFirstStart, getSeries, iterateOccurrences } from './occurrences';
import { findLatestStart } from './recurrence';
import type { Occurrence, ScheduleItem } from '../../types/schedule';
import { getDayStart, toInstant, toWallClock, type WallClock } from '../wallClock';

const AGENDA_DAY_COUNT = 30;

export interface AgendaEntry extends Occurrence {
  /** Which of the occurrence's `dayCount` days this entry shows, counted from 1. */
  dayNumber: number;
  dayCount: number;
  /** Ticking this entry would also silence an earlier occurrence that is still to come. */
  isTickDisabled: boolean;
}

interface AgendaDay {
  /** Local midnight, in epoch milliseconds. */
  start: number;
  entries: AgendaEntry[];
}

/** Every item appears in at least one of these. */
export interface Agenda {
  overdue: AgendaEntry[];
  days: AgendaDay[];
  later: AgendaEntry[];
  past: AgendaEntry[];
}

interface AgendaOptions {
  now: number;
  timeZone: string;
}

interface AgendaRange extends AgendaOptions {
  today: WallClock;
  start: number;
  end: number;
}

function createEntry(item: ScheduleItem, start: number): AgendaEntry {
  return { item, start, end: start, dayNumber: 1, dayCount: 1, isTickDisabled: false };
}

// The id breaks ties, so that rows keep their order when an item is edited.
function compareEntries(first: AgendaEntry, second: AgendaEntry): number {
  return first.start - second.start || (first.item.id < second.item.id ? -1 : 1);
}

function getDayIndex(instant: number, { today, timeZone }: AgendaRange): number {
  return (getDayStart(toWallClock(instant, timeZone)) - today) / millisecondsInDay;
}

/** A series is overdue for its latest occurrence only, and an alarm or timer never is. */
function findOverdueStart(item: ScheduleItem, now: number): number | undefined {
  if (item.kind === 'event' || item.isAlarm) {
    return undefined;
  }

  const start = findLatestStart(getSeries(item), now);
  return start === undefined || isOccurrenceDone(item, start) ? undefined : start;
}

function addToDays(
  days: AgendaDay[],
  occurrence: Occurrence,
  isTickDisabled: boolean,
  range: AgendaRange,
): void {
  const { item, start, end } = occurrence;
  const firstIndex = getDayIndex(start, range);
  const lastIndex = end > start ? getDayIndex(end - 1, range) : firstIndex;
  const dayCount = lastIndex - firstIndex + 1;

  for (let index = Math.max(firstIndex, 0); index <= lastIndex && index < days.length; index += 1) {
    const dayNumber = index - firstIndex + 1;
    days[index]?.entries.push({ item, start, end, dayNumber, dayCount, isTickDisabled });
  }
}

function addItem(agenda: Agenda, item: ScheduleItem, range: AgendaRange): void {
  const { now, timeZone } = range;
  const overdueStart = findOverdueStart(item, now);
  if (overdueStart !== undefined) {
    agenda.overdue.push(createEntry(item, overdueStart));
  }

  let isListed = overdueStart !== undefined;
  let hasUpcomingOccurrence = false;
  for (const occurrence of iterateOccurrences(item, range.start, timeZone)) {
    const { start } = occurrence;
    if (start >= range.end) {
      if (!isListed) {
        agenda.later.push(createEntry(item, start));
      }
      return;
    }
    if (start !== overdueStart) {
      addToDays(agenda.days, occurrence, hasUpcomingOccurrence, range);
    }
    isListed = true;
    hasUpcomingOccurrence ||= start > now && !isOccurrenceDone(item, start);
  }

  if (!isListed) {
    agenda.past.push(createEntry(item, getFirstStart(item, timeZone)));
  }
}

export function buildAgenda(items: ScheduleItem[], { now, timeZone }: AgendaOptions): Agenda {
  const today = getDayStart(toWallClock(now, timeZone));
  const getMidnight = (dayIndex: number): number =>
    toInstant(today + dayIndex * millisecondsInDay, timeZone);
  const range = { now, timeZone, today, start: getMidnight(0), end: getMidnight(AGENDA_DAY_COUNT) };

  const days = Array.from({ length: AGENDA_DAY_COUNT }, (_, index) => ({
    start: getMidnight(index),
    entries: [],
  }));
  const agenda: Agenda = { overdue: [], days, later: [], past: [] };

  for (const item of items) {
    addItem(agenda, item, range);
  }

  for (const entries of [agenda.overdue, agenda.later, ...agenda.days.map((day) => day.entries)]) {
    entries.sort(compareEntries);
  }
  agenda.past.sort(compareEntries).reverse();
  return agenda;
}
