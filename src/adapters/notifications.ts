import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { toPermissionState } from './permissionState';
import type { AlertResponse, AlertTarget, LocalNotification } from '../types/alerts';
import type { PermissionState } from '../types/permissions';

interface NotificationLabels {
  reminderChannel: string;
  alarmChannel: string;
  done: string;
  snooze: string;
}

export interface NotificationsAdapter {
  /** Must finish before `requestPermission` and `schedule` are called. Safe to repeat. */
  configure(labels: NotificationLabels): Promise<void>;
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. `fireAt` must be in the future. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  /** Cancels pending notifications and removes delivered ones. */
  clearAll(): Promise<void>;
  /** Reports each response once, including the one that launched the app. */
  subscribeToResponses(listener: (response: AlertResponse) => void): () => void;
}

const REMINDER_CHANNEL_ID = 'reminders';
const ALARM_CHANNEL_ID = 'alarms';
const CATEGORY_ID = 'scheduleItem';

async function createAndroidChannels(labels: NotificationLabels): Promise<void> {
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: labels.reminderChannel,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(ALARM_CHANNEL_ID, {
    name: labels.alarmChannel,
    importance: Notifications.AndroidImportance.MAX,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
  });
}

async function configure(labels: NotificationLabels): Promise<void> {
  // Without a handler, a notification that falls due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  if (Platform.OS === 'android') {
    await createAndroidChannels(labels);
  }

  // A terminated app receives a button press only when that button launches it.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    { identifier: 'done', buttonTitle: labels.done, options },
    { identifier: 'snooze', buttonTitle: labels.snooze, options },
  ]);
}

async function schedule(notification: LocalNotification): Promise<void> {
  const { id, title, body, fireAt, isAlarm, target } = notification;

  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      interruptionLevel: isAlarm ? 'timeSensitive' : 'active',
      ...(target && { categoryIdentifier: CATEGORY_ID, data: { target } }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: isAlarm ? ALARM_CHANNEL_ID : REMINDER_CHANNEL_ID,
    },
  });
}

function subscribeToResponses(listener: (response: AlertResponse) => void): () => void {
  // The response that launched the app can arrive both as the last response and as an event.
  const handledIds = new Set<string>();

  function handleResponse(response: Notifications.NotificationResponse): void {
    const { actionIdentifier } = response;
    const { identifier, content } = response.notification.request;
    if (handledIds.has(identifier)) {
      return;
    }

    handledIds.add(identifier);
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification in the tray after one of its buttons is pressed.
    void Notifications.dismissNotificationAsync(identifier);

    const target = content.data?.target as AlertTarget | undefined;
    const isButton = actionIdentifier === 'done' || actionIdentifier === 'snooze';
    if (target) {
      listener({ action: isButton ? actionIdentifier : 'open', target });
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

export const nativeNotifications: NotificationsAdapter = {
  configure,
  schedule,
  subscribeToResponses,

  async getPermission() {
    return toPermissionState(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    return toPermissionState(await Notifications.requestPermissionsAsync());
  },

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  cancel(notificationId) {
    return Notifications.cancelScheduledNotificationAsync(notificationId);
  },

  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
