import { Platform } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// Only the native module is replaced, so the library's own JavaScript runs.
const nativeModule = {
  ExpoCalendar: class {},
  ExpoCalendarAttendee: class {},
  ExpoCalendarEvent: class {},
  ExpoCalendarReminder: class {},
};
const modulesCore = jest.requireMock('expo-modules-core');
const { requireNativeModule } = modulesCore;
modulesCore.requireNativeModule = (name) =>
  name === 'CalendarNext' ? nativeModule : requireNativeModule(name);

const { nativeDeviceCalendar } = jest.requireActual('./deviceCalendar');

const HOLIDAYS = { id: 'holidays', title: 'Holidays', allowsModifications: false };
const WORK = { id: 'work', title: 'Work', allowsModifications: true };
const HOME = { id: 'home', title: 'Home', allowsModifications: true, isPrimary: true };
const ALL_DAY = { allDay: true, start: Date.UTC(2027, 2, 11), end: Date.UTC(2027, 2, 12) };

async function getWrittenDetails(overrides) {
  const createEvent = jest.fn().mockResolvedValue({ id: '7' });
  nativeModule.getCalendarById = async () => ({});
  nativeModule.ExpoCalendar.prototype.createEvent = createEvent;

  await nativeDeviceCalendar.createEvent('home', {
    title: 'Dentist',
    start: Date.UTC(2027, 2, 11, 14),
    end: Date.UTC(2027, 2, 11, 15),
    allDay: false,
    timeZone: 'Europe/Berlin',
    frequency: null,
    ...overrides,
  });
  return createEvent.mock.lastCall[0];
}

it('chooses the default calendar on iOS and the primary one on Android', async () => {
  nativeModule.getCalendars = async () => [HOLIDAYS, WORK, HOME];
  nativeModule.getDefaultCalendarSync = () => WORK;

  const calendar = await nativeDeviceCalendar.findWritableCalendar();

  expect(calendar.id).toBe(Platform.select({ ios: 'work', android: 'home' }));
});

it('finds no calendar when all are read-only', async () => {
  nativeModule.getCalendars = async () => [HOLIDAYS];

  expect(await nativeDeviceCalendar.findWritableCalendar()).toBeNull();
});

it('lists only event calendars, which needs no Reminders permission', async () => {
  nativeModule.getCalendars = jest.fn().mockResolvedValue([]);

  await nativeDeviceCalendar.findWritableCalendar();

  expect(nativeModule.getCalendars).toHaveBeenCalledWith('event');
});

it('writes a timed series with its zone and without alarms', async () => {
  expect(await getWrittenDetails({ frequency: 'weekly' })).toEqual({
    title: 'Dentist',
    allDay: false,
    startDate: '2027-03-11T14:00:00.000Z',
    endDate: '2027-03-11T15:00:00.000Z',
    timeZone: 'Europe/Berlin',
    recurrenceRule: { frequency: 'weekly' },
  });
});

it('writes all-day dates as local days on iOS and as UTC midnights on Android', async () => {
  expect(await getWrittenDetails(ALL_DAY)).toMatchObject(
    Platform.select({
      ios: { startDate: '2027-03-10T23:00:00.000Z', endDate: '2027-03-12T22:59:59.000Z' },
      android: {
        startDate: '2027-03-11T00:00:00.000Z',
        endDate: '2027-03-13T00:00:00.000Z',
        timeZone: 'UTC',
      },
    }),
  );
});

it('gives an all-day series an occurrence count, on Android only', async () => {
  const { recurrenceRule } = await getWrittenDetails({ ...ALL_DAY, frequency: 'yearly' });

  expect('occurrence' in recurrenceRule).toBe(Platform.OS === 'android');
});

it('deletes an entry together with its future occurrences', async () => {
  const deletedEvents = [];
  nativeModule.getEventById = async (id) => ({ id });
  Object.assign(nativeModule.ExpoCalendarEvent.prototype, {
    getOccurrenceSync(options) {
      return { id: this.id, ...options };
    },
    async delete() {
      deletedEvents.push(this);
    },
  });

  await nativeDeviceCalendar.deleteEvent('7');

  expect(deletedEvents).toEqual([{ id: '7', futureEvents: true }]);
});

it('accepts the deletion of an entry that no longer exists', async () => {
  nativeModule.getEventById = Platform.select({
    ios: jest.fn().mockRejectedValue({ code: 'ERR_EVENT_NOT_FOUND' }),
    android: jest.fn().mockResolvedValue(null),
  });

  await expect(nativeDeviceCalendar.deleteEvent('7')).resolves.toBeUndefined();
});

it('reports any other deletion failure', async () => {
  nativeModule.getEventById = jest.fn().mockRejectedValue(new Error('Missing permission'));

  await expect(nativeDeviceCalendar.deleteEvent('7')).rejects.toThrow('Missing permission');
});
