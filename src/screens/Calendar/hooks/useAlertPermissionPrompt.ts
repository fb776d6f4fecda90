import { useState } from 'react';

import { useNotificationPermission } from '../../../hooks/useNotificationPermission';

interface AlertPermissionPrompt {
  /** Asks the system, then opens the sheet after a refusal. Undefined unless it is needed. */
  askForPermission: (() => void) | undefined;
  isSheetOpen: boolean;
  closeSheet: () => void;
}

export function useAlertPermissionPrompt(): AlertPermissionPrompt {
  const { permission, requestPermission } = useNotificationPermission();
  const [wasRefused, setWasRefused] = useState(false);
  const isPermissionMissing = permission === 'denied' || permission === 'undetermined';

  async function askForPermission(): Promise<void> {
    setWasRefused((await requestPermission()) !== 'granted');
  }

  return {
    askForPermission: isPermissionMissing ? () => void askForPermission() : undefined,
    isSheetOpen: wasRefused && isPermissionMissing,
    closeSheet: () => setWasRefused(false),
  };
}
