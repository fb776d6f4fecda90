import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  disableCalendarCopies,
  enableCalendarCopies,
  reconcileCalendarCopies,
} from './calendarCopies';
import { createFakeDeviceCalendar } from '../../../dev/adapters/deviceCalendar';
import { BERLIN_SETTINGS, buildEvent, buildReminder } from '../../../dev/testing/scheduleBuilders';

const event = buildEvent();
let deviceCalendar;

function reconcile(items, isComplete = true) {
  const snapshot = { items, isComplete, settings: BERLIN_SETTINGS };
  return reconcileCalendarCopies(deviceCalendar, snapshot, new AbortController().signal);
}

function listTitles() {
  return deviceCalendar.getEvents().map((deviceEvent) => deviceEvent.title);
}

beforeEach(async () => {
  deviceCalendar = createFakeDeviceCalendar();
  await enableCalendarCopies(deviceCalendar);
  await reconcile([event]);
});

it('copies events but not reminders', async () => {
  await reconcile([event, buildReminder()]);

  expect(listTitles()).toEqual(['Dentist']);
});

it('does not write an unchanged event again', async () => {
  const createEvent = jest.spyOn(deviceCalendar, 'createEvent');

  await reconcile([event]);

  expect(createEvent).not.toHaveBeenCalled();
});

it('replaces the copy of an edited event', async () => {
  await reconcile([{ ...event, title: 'Doctor' }]);

  expect(listTitles()).toEqual(['Doctor']);
});

it('deletes the copy of a deleted event', async () => {
  await reconcile([]);

  expect(listTitles()).toEqual([]);
});

it('deletes nothing while a list is not loaded', async () => {
  await reconcile([], false);

  expect(listTitles()).toEqual(['Dentist']);
});

it('changes nothing after the permission is revoked', async () => {
  deviceCalendar.setPermission('denied');

  await reconcile([]);

  expect(listTitles()).toEqual(['Dentist']);
});

it('repeats a deletion that failed', async () => {
  jest.spyOn(deviceCalendar, 'deleteEvent').mockRejectedValueOnce(new Error('Provider busy'));
  await expect(reconcile([])).rejects.toThrow('Provider busy');

  await reconcile([]);

  expect(listTitles()).toEqual([]);
});

it('leaves no copy once copying is turned off', async () => {
  await disableCalendarCopies(deviceCalendar);
  await reconcile([event]);

  expect(listTitles()).toEqual([]);
});

it('keeps no stored title when copying is turned off without permission', async () => {
  deviceCalendar.setPermission('denied');

  await disableCalendarCopies(deviceCalendar);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
