import type { DeviceCalendarAdapter, WritableCalendar } from '../../src/adapters/deviceCalendar';
import type { DeviceEvent } from '../../src/types/deviceCalendar';
import type { PermissionState } from '../../src/types/permissions';

export interface FakeDeviceCalendar extends DeviceCalendarAdapter {
  setPermission(permission: PermissionState): void;
  setWritableCalendar(calendar: WritableCalendar | null): void;
  getEvents(): DeviceEvent[];
}

export function createFakeDeviceCalendar(): FakeDeviceCalendar {
  const events = new Map<string, DeviceEvent>();
  let permission: PermissionState = 'undetermined';
  let writableCalendar: WritableCalendar | null = { id: 'personal', title: 'Personal' };
  let createdCount = 0;

  return {
    getPermission: () => Promise.resolve(permission),
    findWritableCalendar: () => Promise.resolve(writableCalendar),
    getEvents: () => [...events.values()],

    requestPermission() {
      permission = permission === 'denied' ? 'denied' : 'granted';
      return Promise.resolve(permission);
    },

    createEvent(calendarId, event) {
      createdCount += 1;
      const deviceEventId = `${calendarId}-${createdCount}`;
      events.set(deviceEventId, event);
      return Promise.resolve(deviceEventId);
    },

    deleteEvent(deviceEventId) {
      events.delete(deviceEventId);
      return Promise.resolve();
    },

    setPermission(nextPermission) {
      permission = nextPermission;
    },

    setWritableCalendar(calendar) {
      writableCalendar = calendar;
    },
  };
}
