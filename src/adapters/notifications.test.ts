import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const LABELS = {
  reminderChannel: 'Reminders',
  alarmChannel: 'Alarms',
  done: 'Done',
  snooze: 'Snooze',
};
const target = { kind: 'reminder', itemId: 'item', occurrenceStart: 1000 };
const notification = {
  id: 'item:1000',
  title: 'Wake up',
  body: '',
  fireAt: 1000,
  isAlarm: false,
  target,
};

function buildResponse(actionIdentifier, data = { target }) {
  return {
    actionIdentifier,
    notification: { request: { identifier: 'item:1000', content: { data } } },
  };
}

function subscribeAndEmit(response) {
  const listener = jest.fn();
  nativeNotifications.subscribeToResponses(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  return listener;
}

async function getScheduleRequest(overrides) {
  await nativeNotifications.schedule({ ...notification, ...overrides });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

afterEach(() => {
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
});

it('creates a separate alarm channel, on Android only', async () => {
  await nativeNotifications.configure(LABELS);

  const alarmChannel = { audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM } };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({
      ios: [],
      android: [
        ['reminders', { name: 'Reminders' }],
        ['alarms', alarmChannel],
      ],
    }),
  );
});

it('shows notifications with sound while the app is open', async () => {
  await nativeNotifications.configure(LABELS);

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('attaches Done and Snooze buttons that launch the app', async () => {
  await nativeNotifications.configure(LABELS);

  const { content } = await getScheduleRequest();

  const options = { opensAppToForeground: true };
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
    content.categoryIdentifier,
    [
      { identifier: 'done', buttonTitle: 'Done', options },
      { identifier: 'snooze', buttonTitle: 'Snooze', options },
    ],
  );
});

it('attaches no buttons to a notification without a target', async () => {
  const { content } = await getScheduleRequest({ target: null });

  expect(content).not.toHaveProperty('categoryIdentifier');
});

it('schedules under its own id, with the channel on the date trigger', async () => {
  expect(await getScheduleRequest()).toMatchObject({
    identifier: 'item:1000',
    trigger: { type: 'date', date: 1000, channelId: 'reminders' },
  });
});

it('schedules an alarm as time-sensitive, on the alarm channel', async () => {
  expect(await getScheduleRequest({ isAlarm: true })).toMatchObject({
    content: { interruptionLevel: 'timeSensitive' },
    trigger: { channelId: 'alarms' },
  });
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await nativeNotifications.getPermission()).toBe(expected);
});

it('clears delivered notifications as well as pending ones', async () => {
  await nativeNotifications.clearAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it.each([
  ['expo.modules.notifications.actions.DEFAULT', 'open'],
  ['done', 'done'],
  ['snooze', 'snooze'],
])('reports the action %s as %s', (actionIdentifier, action) => {
  expect(subscribeAndEmit(buildResponse(actionIdentifier))).toHaveBeenCalledWith({
    action,
    target,
  });
});

it('reports the response that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('done'));

  nativeNotifications.subscribeToResponses(listener);

  expect(listener).toHaveBeenCalledWith({ action: 'done', target });
});

it('reports a launch response once when it also arrives as an event', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('snooze'));

  expect(subscribeAndEmit(buildResponse('snooze'))).toHaveBeenCalledTimes(1);
});

it('discards a handled response and its notification', () => {
  subscribeAndEmit(buildResponse('done'));

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('item:1000');
});

it('ignores a response without a target', () => {
  expect(subscribeAndEmit(buildResponse('done', null))).not.toHaveBeenCalled();
});
