import { presentAction } from '.';
import { buildEventAction, buildReminderAction } from '../../../../dev/testing/actionBuilders';

const SETTINGS = { timeZone: 'Europe/Berlin', locale: 'en-US', uses24HourClock: true };
const NOW = new Date('2027-01-08T09:00:00Z');
const DAILY = { frequency: 'daily' };

function presentInZone(action, timeZone = SETTINGS.timeZone) {
  return presentAction(action, { settings: { ...SETTINGS, timeZone }, now: NOW });
}

function presentEventUpdate(changes, previousValues = {}) {
  const previous = buildEventAction(previousValues).args;
  return presentInZone(
    buildEventAction({ ...previous, operation: 'update', previous, ...changes }),
  );
}

function presentReminderUpdate(changes, previousValues = {}) {
  const previous = buildReminderAction(previousValues).args;
  return presentInZone(buildReminderAction({ operation: 'update', previous, ...changes }));
}

describe('a new item', () => {
  it('names the weekday, date and time of a reminder', () => {
    expect(presentInZone(buildReminderAction()).sentence).toBe(
      'Set the reminder “Water plants” for Saturday, January 9 at 08:00.',
    );
  });

  it('names the repeat of an alarm', () => {
    expect(presentInZone(buildReminderAction({ isAlarm: true, recurrence: DAILY })).sentence).toBe(
      'Set an alarm for Saturday, January 9 at 08:00, repeating every day.',
    );
  });

  it.each([
    [null, 'Saturday, January 9 at 15:00'],
    ['2027-01-09T15:30:00Z', 'Saturday, January 9 from 15:00 to 16:30'],
    ['2027-01-10T09:00:00Z', 'Saturday, January 9 at 15:00 until Sunday, January 10 at 10:00'],
  ])('describes an event whose end is %s', (end, expected) => {
    expect(presentInZone(buildEventAction({ end })).sentence).toBe(
      `Add “Dentist” to your calendar on ${expected}.`,
    );
  });

  it('keeps an all-day event on its date west of UTC', () => {
    const action = buildEventAction({ allDay: true, start: '2027-01-09T00:00:00Z' });

    expect(presentInZone(action, 'America/Los_Angeles').sentence).toContain('January 9, all day');
  });

  it('tells an alert at the start from no alert', () => {
    const [atStart] = presentInZone(buildEventAction({ alarmMinutesBefore: 0 })).details;
    const [withoutAlert] = presentInZone(buildEventAction()).details;

    expect(atStart.value).toMatch(/start/);
    expect(withoutAlert.value).toBe('None');
  });

  it('warns about every overlapping event', () => {
    const overlaps = [
      { title: 'Lunch', start: '2027-01-09T13:00:00Z' },
      { title: 'Yoga', start: '2027-01-09T14:00:00Z' },
    ];

    expect(presentInZone(buildEventAction({ overlaps })).warning).toBe(
      'This overlaps “Lunch” at 14:00 and “Yoga” at 15:00.',
    );
  });

  it.each(['$t(common:cancel)', '<b>$&</b>', '{{name}}'])('shows the title %s as text', (title) => {
    expect(presentInZone(buildEventAction({ title })).sentence).toContain(`“${title}”`);
  });
});

describe('an update', () => {
  it('shows the old and the new time of a move', () => {
    expect(presentEventUpdate({ start: '2027-01-11T14:00:00Z' })).toMatchObject({
      sentence: 'Move “Dentist” to Monday, January 11 at 15:00.',
      details: [
        {
          label: 'When',
          value: 'Monday, January 11 at 15:00',
          previousValue: 'Saturday, January 9 at 15:00',
        },
      ],
    });
  });

  it('names every change in its sentence', () => {
    expect(presentEventUpdate({ title: 'Check-up', alarmMinutesBefore: 15 }).sentence).toBe(
      'For “Dentist”, change the name to “Check-up” and the alert to 15 minutes before.',
    );
  });

  it('warns that a whole series changes', () => {
    expect(presentEventUpdate({ title: 'Check-up' }, { recurrence: DAILY }).warning).toMatch(
      /changes every repeat/,
    );
  });

  it('describes ticking a reminder', () => {
    expect(presentReminderUpdate({ done: true }).sentence).toBe('Mark “Water plants” as done.');
  });

  it('describes moving a done reminder as a move', () => {
    const { sentence } = presentReminderUpdate({ dueAt: '2027-01-11T07:00:00Z' }, { done: true });

    expect(sentence).toMatch(/^Move/);
  });
});

it('warns that a deletion removes a whole series', () => {
  const action = buildEventAction({ operation: 'delete', recurrence: DAILY });

  expect(presentInZone(action)).toMatchObject({
    sentence: 'Delete “Dentist” on Saturday, January 9 at 15:00, repeating every day.',
    warning: 'This deletes every repeat, not just the next one.',
  });
});
