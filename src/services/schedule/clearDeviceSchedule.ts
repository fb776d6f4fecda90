import { disableCalendarCopies } from './calendarCopies';
import { clearNotifications } from './notifications';
import type { Adapters } from '../../adapters';

/** Removes the user's alerts and calendar copies. A failure must not block sign-out or deletion. */
export async function clearDeviceSchedule(adapters: Adapters): Promise<void> {
  try {
    await Promise.all([
      clearNotifications(adapters.notifications),
      disableCalendarCopies(adapters.deviceCalendar),
    ]);
  } catch (error) {
    console.error('Failed to clear notifications or device calendar copies', error);
  }
}
