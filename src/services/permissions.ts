import type { PermissionState } from '../types/permissions';

interface PermissionSource {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

let openPromptCount = 0;

export function isPermissionPromptOpen(): boolean {
  return openPromptCount > 0;
}

/**
 * Skips a granted permission, because on Android any request can move the app to the background.
 * A denied one is requested: Android also reports `denied` after a prompt was merely dismissed.
 */
export async function obtainPermission(source: PermissionSource): Promise<PermissionState> {
  if ((await source.getPermission()) === 'granted') return 'granted';

  openPromptCount += 1;
  try {
    return await source.requestPermission();
  } finally {
    openPromptCount -= 1;
  }
}
