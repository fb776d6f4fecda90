import { addDays, format, parseISO } from 'date-fns';

const DAY_PHRASE =
  /\s*\b(?:on |for )?(yesterday|today|tomorrow|(?:mon|tues|wednes|thurs|fri|satur|sun)day)\b/i;
const CLOCK_PHRASE = /\s*\b(?:at|to|it) (\d{1,2})(?::(\d\d))? ?(am|pm)?\b/i;
const RELATIVE_DAY_OFFSETS: Record<string, number> = { yesterday: -1, today: 0, tomorrow: 1 };
const WEEKDAY_OFFSETS = [1, 2, 3, 4, 5, 6, 7];
const FIRST_MORNING_HOUR = 7;

/** Returns the day that `text` names. It and `today` are YYYY-MM-DD. */
export function findDay(text: string, today: string): string | undefined {
  const name = DAY_PHRASE.exec(text)?.[1]?.toLowerCase();
  if (!name) return undefined;

  const getDay = (offset: number): Date => addDays(parseISO(today), offset);
  const weekdayOffset = WEEKDAY_OFFSETS.find(
    (offset) => format(getDay(offset), 'EEEE').toLowerCase() === name,
  );
  return format(getDay(weekdayOffset ?? RELATIVE_DAY_OFFSETS[name] ?? 0), 'yyyy-MM-dd');
}

/** Returns the time that `text` names as a tool argument: a day, or a day with a clock time. */
export function findLocalTime(text: string, today: string, defaultDay = today): string | undefined {
  const day = findDay(text, today);
  const [, hourText, minute = '00', meridiem] = CLOCK_PHRASE.exec(text) ?? [];
  if (!hourText) return day;

  const hour = Number(hourText);
  const isAfternoon = meridiem ? meridiem.toLowerCase() === 'pm' : hour < FIRST_MORNING_HOUR;
  const hourOfDay = isAfternoon ? (hour % 12) + 12 : hour;
  return `${day ?? defaultDay}T${String(hourOfDay).padStart(2, '0')}:${minute}`;
}

export function removeTimePhrases(text: string): string {
  return text.replace(DAY_PHRASE, '').replace(CLOCK_PHRASE, '').trim();
}
