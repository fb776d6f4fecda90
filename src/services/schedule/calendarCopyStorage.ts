import AsyncStorage from '@react-native-async-storage/async-storage';

import type { WritableCalendar } from '../../adapters/deviceCalendar';
import { findKeysByPrefix } from '../storage/chunkedStorage';

const TARGET_CALENDAR_KEY = 'sayso:deviceCalendar:target';
const COPY_KEY_PREFIX = 'sayso:deviceCalendar:copy:';

/** An entry that the app wrote to this phone's calendar. */
export interface CalendarCopy {
  deviceEventId: string;
  /** Identifies the event and everything that was written for it. */
  signature: string;
}

/** Resolves to null while copying is turned off. */
export async function readTargetCalendar(): Promise<WritableCalendar | null> {
  const storedValue = await AsyncStorage.getItem(TARGET_CALENDAR_KEY);
  return storedValue === null ? null : (JSON.parse(storedValue) as WritableCalendar);
}

export function storeTargetCalendar(calendar: WritableCalendar): Promise<void> {
  return AsyncStorage.setItem(TARGET_CALENDAR_KEY, JSON.stringify(calendar));
}

export function removeTargetCalendar(): Promise<void> {
  return AsyncStorage.removeItem(TARGET_CALENDAR_KEY);
}

export async function readCopies(): Promise<CalendarCopy[]> {
  const rows = await AsyncStorage.multiGet(await findKeysByPrefix(COPY_KEY_PREFIX));
  return rows.map(([key, signature]) => ({
    deviceEventId: key.slice(COPY_KEY_PREFIX.length),
    signature: signature ?? '',
  }));
}

export function storeCopy({ deviceEventId, signature }: CalendarCopy): Promise<void> {
  return AsyncStorage.setItem(COPY_KEY_PREFIX + deviceEventId, signature);
}

export function removeCopy({ deviceEventId }: CalendarCopy): Promise<void> {
  return AsyncStorage.removeItem(COPY_KEY_PREFIX + deviceEventId);
}
