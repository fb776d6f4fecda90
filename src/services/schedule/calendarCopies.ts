import {
  type CalendarCopy,
  readCopies,
  readTargetCalendar,
  removeCopy,
  removeTargetCalendar,
  storeCopy,
  storeTargetCalendar,
} from './calendarCopyStorage';
import type { DeviceCalendarAdapter } from '../../adapters/deviceCalendar';
import type { DeviceEvent } from '../../types/deviceCalendar';
import type { ScheduleSnapshot } from '../../types/schedule';
import { buildDeviceEvents } from '../../utils/schedule/deviceEvents';
import { createTaskQueue } from '../../utils/taskQueue';
import { obtainPermission } from '../permissions';

type CopyingRefusal = 'permissionDenied' | 'noCalendar';

const enqueueTask = createTaskQueue();

function buildEventsBySignature({ items, settings }: ScheduleSnapshot): Map<string, DeviceEvent> {
  const eventsBySignature = new Map<string, DeviceEvent>();

  for (const event of items.filter((item) => item.kind === 'event')) {
    for (const deviceEvent of buildDeviceEvents(event, Date.now(), settings.timeZone)) {
      eventsBySignature.set(JSON.stringify([event.id, deviceEvent]), deviceEvent);
    }
  }
  return eventsBySignature;
}

async function deleteCopies(
  deviceCalendar: DeviceCalendarAdapter,
  copies: CalendarCopy[],
): Promise<void> {
  for (const copy of copies) {
    await deviceCalendar.deleteEvent(copy.deviceEventId);
    await removeCopy(copy);
  }
}

/** Makes the phone's calendar match the snapshot. An edited event is deleted and written again. */
export function reconcileCalendarCopies(
  deviceCalendar: DeviceCalendarAdapter,
  snapshot: ScheduleSnapshot,
  signal: AbortSignal,
): Promise<void> {
  return enqueueTask(async () => {
    const calendar = snapshot.isComplete && !signal.aborted ? await readTargetCalendar() : null;
    if (!calendar || (await deviceCalendar.getPermission()) !== 'granted') {
      return;
    }

    const eventsBySignature = buildEventsBySignature(snapshot);
    const copies = await readCopies();
    const obsoleteCopies = copies.filter((copy) => !eventsBySignature.has(copy.signature));
    await deleteCopies(deviceCalendar, obsoleteCopies);

    const copiedSignatures = new Set(copies.map((copy) => copy.signature));
    for (const [signature, event] of eventsBySignature) {
      if (!copiedSignatures.has(signature) && !signal.aborted) {
        const deviceEventId = await deviceCalendar.createEvent(calendar.id, event);
        await storeCopy({ deviceEventId, signature });
      }
    }
  });
}

/** Resolves to null once copying is on, or to the reason why it stays off. */
export async function enableCalendarCopies(
  deviceCalendar: DeviceCalendarAdapter,
): Promise<CopyingRefusal | null> {
  if ((await obtainPermission(deviceCalendar)) !== 'granted') {
    return 'permissionDenied';
  }

  const calendar = await deviceCalendar.findWritableCalendar();
  if (!calendar) {
    return 'noCalendar';
  }

  await storeTargetCalendar(calendar);
  return null;
}

/** Turns copying off and deletes the copies. Without permission they stay in the calendar. */
export function disableCalendarCopies(deviceCalendar: DeviceCalendarAdapter): Promise<void> {
  return enqueueTask(async () => {
    await removeTargetCalendar();

    const copies = await readCopies();
    if ((await deviceCalendar.getPermission()) === 'granted') {
      await deleteCopies(deviceCalendar, copies);
    } else {
      await Promise.all(copies.map(removeCopy));
    }
  });
}
