export function AutoSpeakButton(): null {
  return null;
}
