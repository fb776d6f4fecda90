import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { toPermissionState } from './permissionState';
import type { DeviceEvent } from '../types/deviceCalendar';
import type { PermissionState } from '../types/permissions';
import { toInstant } from '../utils/wallClock';

export interface WritableCalendar {
  id: string;
  title: string;
}

export interface DeviceCalendarAdapter {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Resolves to the phone's main calendar, or to null when no calendar accepts events. */
  findWritableCalendar(): Promise<WritableCalendar | null>;
  /** Resolves to the id of the new entry. An all-day `event.timeZone` must be the device zone. */
  createEvent(calendarId: string, event: DeviceEvent): Promise<string>;
  /** Deletes every occurrence. An entry that no longer exists is not an error. */
  deleteEvent(deviceEventId: string): Promise<void>;
}

type EventDetails = Parameters<Calendar.ExpoCalendar['createEvent']>[0];

const FREQUENCIES = {
  daily: Calendar.Frequency.DAILY,
  weekly: Calendar.Frequency.WEEKLY,
  monthly: Calendar.Frequency.MONTHLY,
  yearly: Calendar.Frequency.YEARLY,
};

// For a rule without an end, expo-calendar writes a duration such as "PT86400S", which Android's
// calendar provider cannot parse on an all-day event. A rule with a count keeps its end date.
// https://github.com/expo/expo/issues/41873
const ANDROID_ALL_DAY_OCCURRENCE_COUNT = 730;

function buildEventDetails(event: DeviceEvent): EventDetails {
  const { title, start, end, allDay, timeZone, frequency } = event;
  const recurrenceRule = frequency ? { frequency: FREQUENCIES[frequency] } : undefined;
  const details = { title, allDay, recurrenceRule };

  if (!allDay) {
    return { ...details, startDate: new Date(start), endDate: new Date(end), timeZone };
  }
  if (Platform.OS === 'ios') {
    return {
      ...details,
      startDate: new Date(toInstant(start, timeZone)),
      endDate: new Date(toInstant(end + millisecondsInDay, timeZone) - millisecondsInSecond),
    };
  }
  return {
    ...details,
    startDate: new Date(start),
    endDate: new Date(end + millisecondsInDay),
    timeZone: 'UTC',
    endTimeZone: 'UTC',
    recurrenceRule: recurrenceRule && {
      ...recurrenceRule,
      occurrence: ANDROID_ALL_DAY_OCCURRENCE_COUNT,
    },
  };
}

// iOS rejects with a code. Android resolves to null, on which the library's wrapper then throws.
function isEventMissingError(error: unknown): boolean {
  return error instanceof TypeError || (error as { code?: string }).code === 'ERR_EVENT_NOT_FOUND';
}

export const nativeDeviceCalendar: DeviceCalendarAdapter = {
  async getPermission() {
    return toPermissionState(await Calendar.getCalendarPermissions());
  },

  async requestPermission() {
    return toPermissionState(await Calendar.requestCalendarPermissions());
  },

  async findWritableCalendar() {
    // Without the entity type, iOS also demands permission for the Reminders app.
    const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
    const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
    const [firstCalendar] = writableCalendars;
    if (!firstCalendar) {
      return null;
    }

    const { id, title } =
      Platform.OS === 'ios'
        ? Calendar.getDefaultCalendarSync()
        : (writableCalendars.find((calendar) => calendar.isPrimary) ?? firstCalendar);
    return { id, title };
  },

  async createEvent(calendarId, event) {
    const calendar = await Calendar.ExpoCalendar.get(calendarId);
    const createdEvent = await calendar.createEvent(buildEventDetails(event));
    return createdEvent.id;
  },

  async deleteEvent(deviceEventId) {
    try {
      const event = await Calendar.ExpoCalendarEvent.get(deviceEventId);
      // Without futureEvents, iOS deletes only the first occurrence of a series.
      await event.getOccurrenceSync({ futureEvents: true }).delete();
    } catch (error) {
      if (!isEventMissingError(error)) {
        throw error;
      }
    }
  },
};
