import { getCalendars, getLocales } from 'expo-localization';

import { i18n } from '../i18n';
import type { RegionalSettings } from '../types/regionalSettings';

/** Reads the system's current values. Hermes keeps the zone it started in, so `Date` may be stale. */
export function readRegionalSettings(): RegionalSettings {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const [{ regionCode }] = getLocales();

  return {
    timeZone: timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    locale: regionCode ? `${i18n.language}-${regionCode}` : i18n.language,
    uses24HourClock: uses24hourClock ?? false,
  };
}
