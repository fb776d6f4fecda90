import { createBlankForm, createItemForm, moveFormStart } from './form';
import { buildNewItem, getFormChanges } from './formFields';
import { validateForm } from './formValidation';
import { buildEvent, buildReminder, NOW } from '../../../dev/testing/scheduleBuilders';

const BERLIN = 'Europe/Berlin';
const THIS_MORNING = Date.parse('2027-03-10T08:00Z');
const FRIDAY = Date.parse('2027-03-12T09:00Z');

function buildForm(overrides) {
  return { ...createBlankForm('event', NOW, BERLIN), title: 'Dentist', ...overrides };
}

function listInvalidFields(form, savedForm) {
  const errors = validateForm(form, savedForm, NOW);
  return Object.keys(errors).filter((field) => errors[field]);
}

describe('moveFormStart', () => {
  it('keeps the duration', () => {
    expect(moveFormStart(buildForm(), FRIDAY).end).toBe(Date.parse('2027-03-12T10:00Z'));
  });

  it('moves the default repeat days to the new date', () => {
    expect(moveFormStart(buildForm(), FRIDAY)).toMatchObject({ weekdays: [5], monthDay: 12 });
  });

  it('keeps weekdays that the user chose', () => {
    expect(moveFormStart(buildForm({ weekdays: [1, 3] }), FRIDAY).weekdays).toEqual([1, 3]);
  });
});

describe('validateForm', () => {
  it.each([
    ['a blank title', { title: '  ' }, 'title'],
    ['a past start', { start: THIS_MORNING }, 'start'],
    ['an end in year 9999', { end: Date.UTC(9999, 0) }, 'end'],
    ['an end before the start', { end: THIS_MORNING }, 'end'],
    ['a daily event of two days', { end: FRIDAY, frequency: 'daily' }, 'end'],
    ['a weekly repeat without days', { frequency: 'weekly', weekdays: [] }, 'weekdays'],
  ])('refuses %s', (_name, overrides, expectedField) => {
    expect(listInvalidFields(buildForm(overrides))).toEqual([expectedField]);
  });

  it.each(['', '-1', '1.5', '10081', 'soon'])('refuses the alarm offset "%s"', (alarmMinutes) => {
    expect(listInvalidFields(buildForm({ alarmMinutes }))).toEqual(['alarmMinutes']);
  });

  it.each([
    ['an all-day event today', { start: THIS_MORNING, allDay: true }],
    ['a series that began in the past', { start: THIS_MORNING, frequency: 'daily' }],
    ['an alarm without a title', { type: 'alarm', title: '' }],
    ['the largest alarm offset', { alarmMinutes: ' 10080 ' }],
  ])('accepts %s', (_name, overrides) => {
    expect(listInvalidFields(buildForm(overrides))).toEqual([]);
  });

  it('accepts a new title for a past item', () => {
    const savedForm = buildForm({ start: THIS_MORNING });

    expect(listInvalidFields({ ...savedForm, title: 'Doctor' }, savedForm)).toEqual([]);
  });
});

describe('buildNewItem', () => {
  it('stores all-day dates as UTC midnights', () => {
    expect(buildNewItem('id', buildForm({ allDay: true, end: FRIDAY }), NOW)).toMatchObject({
      start: '2027-03-10T00:00:00.000Z',
      end: '2027-03-12T00:00:00.000Z',
    });
  });

  it('starts a repeating reminder at its next occurrence', () => {
    const form = buildForm({ type: 'reminder', start: THIS_MORNING, frequency: 'daily' });

    expect(buildNewItem('id', form, NOW).dueAt).toBe('2027-03-11T07:00:00.000Z');
  });
});

describe('getFormChanges', () => {
  it('leaves the timing alone when only the title changes in another zone', () => {
    const savedForm = createItemForm(buildEvent({ alarmMinutesBefore: 0 }), 'Asia/Tokyo');

    expect(getFormChanges({ ...savedForm, title: 'Doctor' }, savedForm, NOW)).toEqual({
      title: 'Doctor',
    });
  });

  it('keeps the zone of a series that is moved in another zone', () => {
    const savedForm = createItemForm(
      buildEvent({ recurrence: { frequency: 'daily' } }),
      'Asia/Tokyo',
    );

    expect(getFormChanges(moveFormStart(savedForm, FRIDAY), savedForm, NOW)).toMatchObject({
      start: '2027-03-12T08:00:00.000Z',
      timeZone: BERLIN,
    });
  });

  it('reopens a ticked reminder that is moved', () => {
    const savedForm = createItemForm(buildReminder({ done: true }), BERLIN);

    expect(getFormChanges(moveFormStart(savedForm, FRIDAY), savedForm, NOW).done).toBe(false);
  });
});
