export function VoiceSettingsCard(): null {
  return null;
}
