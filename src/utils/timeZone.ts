const resolvedTimeZones = new Map<string, string>();

function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns `timeZone`, or the default zone when Intl rejects the name. An item saved on another phone
 * can name a zone that this phone's older time zone database lacks, such as Europe/Kyiv.
 */
export function resolveTimeZone(timeZone: string): string {
  let resolvedTimeZone = resolvedTimeZones.get(timeZone);

  if (resolvedTimeZone === undefined) {
    resolvedTimeZone = isTimeZoneSupported(timeZone)
      ? timeZone
      : new Intl.DateTimeFormat().resolvedOptions().timeZone;
    resolvedTimeZones.set(timeZone, resolvedTimeZone);
  }
  return resolvedTimeZone;
}
