/** The occurrence that a notification announces. */
export interface AlertTarget {
  kind: 'event' | 'reminder';
  itemId: string;
  /** Epoch milliseconds. */
  occurrenceStart: number;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  fireAt: number;
  isAlarm: boolean;
  /** A notification without a target offers neither Done nor Snooze. */
  target: AlertTarget | null;
}

export interface AlertResponse {
  action: 'open' | 'done' | 'snooze';
  target: AlertTarget;
}
