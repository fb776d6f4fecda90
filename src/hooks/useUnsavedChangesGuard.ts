import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';

interface UnsavedChangesGuard {
  /** Runs `navigate` with the guard switched off, for leaving after a save. */
  leaveWithoutPrompt: (navigate: () => void) => void;
}

/** Asks before the screen is removed by a button, a swipe or Android's back button. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isBypassedRef = useRef(false);

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    const canLeave = isBypassedRef.current || (await confirmDiscard());
    if (canLeave) navigation.dispatch(action);
  }

  function leaveWithoutPrompt(navigate: () => void): void {
    isBypassedRef.current = true;
    navigate();
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void confirmRemoval(data.action));

  return { leaveWithoutPrompt };
}
