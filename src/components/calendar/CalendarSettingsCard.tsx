export function CalendarSettingsCard(): null {
  return null;
}
