export interface RegionalSettings {
  /** IANA zone name, such as `Europe/Lisbon`. */
  timeZone: string;
  /** The app's language with the device's region, such as `en-PT`. */
  locale: string;
  uses24HourClock: boolean;
}
