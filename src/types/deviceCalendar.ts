/** One entry in the phone's calendar, limited to what both platforms can store. */
export interface DeviceEvent {
  title: string;
  /** Epoch milliseconds. When `allDay` is set, 00:00 UTC of the first date. */
  start: number;
  /** Epoch milliseconds. When `allDay` is set, 00:00 UTC of the last date. */
  end: number;
  allDay: boolean;
  timeZone: string;
  frequency: 'daily' | 'weekly' | 'monthly' | 'yearly' | null;
}
