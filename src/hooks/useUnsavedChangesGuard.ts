import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../contexts/OverlayContext';

interface UnsavedChangesGuard {
  /** Runs `navigate` with the guard switched off, for leaving after a save. */
  leaveWithoutPrompt: (navigate: () => void) => void;
}

/** Asks before the screen is removed by a button, a swipe or Android's back button. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlays();
  const isBypassedRef = useRef(false);

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    const canLeave =
      isBypassedRef.current ||
      (await requestConfirmation({
        title: t('unsavedChanges.title'),
        message: t('unsavedChanges.message'),
        confirmLabel: t('unsavedChanges.discard'),
        cancelLabel: t('unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  }

  function leaveWithoutPrompt(navigate: () => void): void {
    isBypassedRef.current = true;
    navigate();
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void confirmRemoval(data.action));

  return { leaveWithoutPrompt };
}
