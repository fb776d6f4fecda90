import fc from 'fast-check';

import { toInstant, toWallClock } from './wallClock';

it('reads the same clock time as Intl', () => {
  const timeZone = 'America/Santiago';
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  // The days around a daylight saving transition.
  const dates = fc.date({
    min: new Date('2024-09-06'),
    max: new Date('2024-09-10'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(dates, (date) => {
      const wallClockText = new Date(toWallClock(date.getTime(), timeZone)).toISOString();

      expect(wallClockText).toContain(formatter.format(date).replace(' ', 'T'));
    }),
    { seed: 20270328 },
  );
});

it.each([
  ['an ordinary time', '2027-07-01T08:00Z', '2027-07-01T06:00Z'],
  ['a skipped time', '2027-03-28T02:30Z', '2027-03-28T01:30Z'],
  ['a repeated time', '2027-10-31T02:30Z', '2027-10-31T00:30Z'],
])('resolves %s in Berlin', (_name, wallClock, expected) => {
  expect(toInstant(Date.parse(wallClock), 'Europe/Berlin')).toBe(Date.parse(expected));
});
