import type { NotificationsAdapter } from '../../src/adapters/notifications';
import type { AlertResponse, LocalNotification } from '../../src/types/alerts';
import type { PermissionState } from '../../src/types/permissions';

export interface FakeNotifications extends NotificationsAdapter {
  /** `promptAnswer` is what the user picks when `permission` is `undetermined`. */
  setPermission(permission: PermissionState, promptAnswer?: PermissionState): void;
  /** Pending notifications, earliest first. */
  getScheduled(): LocalNotification[];
  getFired(): LocalNotification[];
  subscribeToFired(listener: (notification: LocalNotification) => void): () => void;
  /** A response given before the app subscribes is delivered then, as on a cold start. */
  respond(response: AlertResponse): void;
}

// setTimeout runs its callback at once when the delay exceeds a signed 32-bit integer.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export function createFakeNotifications(): FakeNotifications {
  const scheduled = new Map<string, LocalNotification>();
  const fired: LocalNotification[] = [];
  let permission: PermissionState = 'granted';
  let promptAnswer: PermissionState = 'granted';
  let firedListener: ((notification: LocalNotification) => void) | undefined;
  let responseListener: ((response: AlertResponse) => void) | undefined;
  let launchResponse: AlertResponse | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getScheduled(): LocalNotification[] {
    return [...scheduled.values()].sort((first, second) => first.fireAt - second.fireAt);
  }

  function fireDueNotifications(): void {
    for (const notification of getScheduled().filter(({ fireAt }) => fireAt <= Date.now())) {
      scheduled.delete(notification.id);
      if (permission === 'granted') {
        fired.push(notification);
        firedListener?.(notification);
      }
    }
    restartTimer();
  }

  // The timer runs only for a subscriber, so that it never keeps a Jest process alive.
  function restartTimer(): void {
    const [next] = getScheduled();
    clearTimeout(timer);
    if (next && firedListener) {
      timer = setTimeout(fireDueNotifications, Math.min(next.fireAt - Date.now(), MAX_TIMEOUT_MS));
    }
  }

  return {
    configure: () => Promise.resolve(),
    getPermission: () => Promise.resolve(permission),
    listScheduledIds: () => Promise.resolve([...scheduled.keys()]),
    getScheduled,
    getFired: () => [...fired],

    requestPermission() {
      permission = permission === 'undetermined' ? promptAnswer : permission;
      return Promise.resolve(permission);
    },

    setPermission(nextPermission, nextPromptAnswer = 'granted') {
      permission = nextPermission;
      promptAnswer = nextPromptAnswer;
    },

    schedule(notification) {
      if (notification.fireAt <= Date.now()) {
        return Promise.reject(new Error(`fireAt (${notification.fireAt}) must be in the future`));
      }
      scheduled.set(notification.id, notification);
      restartTimer();
      return Promise.resolve();
    },

    cancel(notificationId) {
      scheduled.delete(notificationId);
      return Promise.resolve();
    },

    clearAll() {
      scheduled.clear();
      return Promise.resolve();
    },

    subscribeToFired(listener) {
      firedListener = listener;
      restartTimer();
      return () => {
        firedListener = undefined;
        clearTimeout(timer);
      };
    },

    subscribeToResponses(listener) {
      responseListener = listener;
      if (launchResponse) {
        listener(launchResponse);
        launchResponse = undefined;
      }
      return () => {
        responseListener = undefined;
      };
    },

    respond(response) {
      if (responseListener) {
        responseListener(response);
      } else {
        launchResponse = response;
      }
    },
  };
}
