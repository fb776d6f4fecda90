import {
  formatDate,
  formatDay,
  formatLongDate,
  formatRelativeTime,
  formatTime,
} from './dateFormat';

const BERLIN = { timeZone: 'Europe/Berlin', locale: 'en-US', uses24HourClock: true };
const NOW = new Date('2027-01-08T12:00:00+01:00');

describe('formatTime', () => {
  it.each([
    [true, /^00:05$/],
    [false, /^12:05\sAM$/],
  ])('follows uses24HourClock = %s rather than the region', (uses24HourClock, expected) => {
    expect(formatTime('2027-01-07T23:05:00Z', { ...BERLIN, uses24HourClock })).toMatch(expected);
  });
});

describe('formatDate', () => {
  it.each([
    ['en-US', 'Jan 8, 2027'],
    ['en-GB', '8 Jan 2027'],
  ])('follows the order of %s', (locale, expected) => {
    expect(formatDate(NOW, { ...BERLIN, locale })).toBe(expected);
  });
});

describe('formatLongDate', () => {
  it('omits the current year', () => {
    expect(formatLongDate('2027-01-15T12:00:00Z', BERLIN, NOW)).toBe('Friday, January 15');
  });
});

describe('formatDay', () => {
  it.each([
    ['2027-01-07T22:59:00Z', 'Yesterday'],
    ['2027-01-07T23:00:00Z', 'Today'],
    ['2027-01-08T23:00:00Z', 'Tomorrow'],
    ['2027-01-15T12:00:00Z', 'Fri, Jan 15'],
    ['2027-12-31T23:00:00Z', 'Sat, Jan 1, 2028'],
  ])('formats %s as "%s" in the given zone', (instant, expected) => {
    expect(formatDay(instant, BERLIN, NOW)).toBe(expected);
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['2027-01-08T12:03:00+01:00', 'Just now'],
    ['2027-01-08T11:59:30+01:00', 'Just now'],
    ['2027-01-08T11:01:00+01:00', '59 min ago'],
    ['2027-01-08T09:00:00+01:00', '3 hr ago'],
    ['2027-01-07T23:00:00+01:00', 'Yesterday'],
    ['2027-01-03T12:00:00+01:00', 'Jan 3'],
    ['2026-12-24T12:00:00+01:00', 'Dec 24, 2026'],
  ])('formats %s as "%s"', (instant, expected) => {
    expect(formatRelativeTime(instant, BERLIN, NOW)).toBe(expected);
  });
});
