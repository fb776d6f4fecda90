import type {
  CallContactAction,
  CreateEventAction,
  CreateEventArgs,
  SetReminderAction,
  SetReminderArgs,
} from '../../src/types/api';

const PROPOSED = { state: 'proposed', error: null } as const;
const NEW_ITEM = {
  operation: 'create',
  targetId: null,
  previous: null,
  timeZone: 'Europe/Berlin',
  recurrence: null,
} as const;

export function buildReminderAction(overrides: Partial<SetReminderArgs> = {}): SetReminderAction {
  const args = {
    ...NEW_ITEM,
    text: 'Water plants',
    dueAt: '2027-01-09T07:00:00Z',
    isAlarm: false,
    done: false,
    ...overrides,
  };
  return { ...PROPOSED, type: 'set_reminder', args };
}

export function buildEventAction(overrides: Partial<CreateEventArgs> = {}): CreateEventAction {
  const args = {
    ...NEW_ITEM,
    title: 'Dentist',
    start: '2027-01-09T14:00:00Z',
    end: null,
    allDay: false,
    alarmMinutesBefore: null,
    overlaps: [],
    ...overrides,
  };
  return { ...PROPOSED, type: 'create_event', args };
}

export function buildCallAction(contactName: string): CallContactAction {
  return { ...PROPOSED, type: 'call_contact', args: { contactName } };
}
