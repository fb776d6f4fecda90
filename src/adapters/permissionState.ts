import type { PermissionState } from '../types/permissions';

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

/** Ignores Expo's `status`, which Android can report as `denied` before the first prompt. */
export function toPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}
