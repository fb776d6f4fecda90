import type { Agenda, AgendaEntry } from './agenda';

// A longer backlog would push today off the first screen.
const COLLAPSED_OVERDUE_COUNT = 3;

type NamedSection = 'overdue' | 'later' | 'past';
export type CollapsibleSection = 'overdue' | 'past';

export interface EntryRow {
  type: 'entry';
  section: NamedSection | 'day';
  entry: AgendaEntry;
  isFirst: boolean;
  isLast: boolean;
}

export type AgendaListRow =
  | EntryRow
  | { type: 'sectionHeading'; section: NamedSection }
  | { type: 'dayHeading'; start: number }
  | { type: 'freeToday' }
  | { type: 'expander'; section: CollapsibleSection; hiddenCount: number };

function buildEntryRows(section: EntryRow['section'], entries: AgendaEntry[]): EntryRow[] {
  return entries.map((entry, index) => ({
    type: 'entry',
    section,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

function buildSectionRows(section: NamedSection, entries: AgendaEntry[]): AgendaListRow[] {
  return entries.length > 0
    ? [{ type: 'sectionHeading', section }, ...buildEntryRows(section, entries)]
    : [];
}

function buildDayRows(
  { start, entries }: Agenda['days'][number],
  dayIndex: number,
): AgendaListRow[] {
  if (entries.length > 0) {
    return [{ type: 'dayHeading', start }, ...buildEntryRows('day', entries)];
  }
  return dayIndex === 0 ? [{ type: 'dayHeading', start }, { type: 'freeToday' }] : [];
}

function buildExpanderRows(section: CollapsibleSection, hiddenCount: number): AgendaListRow[] {
  return hiddenCount > 0 ? [{ type: 'expander', section, hiddenCount }] : [];
}

/** Flattens the agenda for a recycling list. */
export function buildAgendaRows(
  agenda: Agenda,
  expandedSections: CollapsibleSection[],
): AgendaListRow[] {
  const overdue = expandedSections.includes('overdue')
    ? agenda.overdue
    : agenda.overdue.slice(-COLLAPSED_OVERDUE_COUNT);
  const past = expandedSections.includes('past') ? agenda.past : [];

  return [
    ...buildSectionRows('overdue', overdue),
    ...buildExpanderRows('overdue', agenda.overdue.length - overdue.length),
    ...agenda.days.flatMap(buildDayRows),
    ...buildSectionRows('later', agenda.later),
    ...buildSectionRows('past', past),
    ...buildExpanderRows('past', agenda.past.length - past.length),
  ];
}

export function getRowKey(row: AgendaListRow): string {
  switch (row.type) {
    case 'entry':
      return `${row.entry.item.id}:${row.entry.start}:${row.entry.dayNumber}`;
    case 'dayHeading':
      return String(row.start);
    case 'freeToday':
      return row.type;
    default:
      return `${row.type}:${row.section}`;
  }
}
