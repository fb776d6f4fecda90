import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { isPermissionPromptOpen } from '../services/permissions';

/** Calls `onExit` when the screen is covered or removed, or the app moves to the background. */
export function useScreenExit(onExit: () => void): void {
  const isFocused = useIsFocused();
  const handleExit = useEffectEvent(onExit);

  useEffect(() => {
    if (!isFocused) return;

    const subscription = AppState.addEventListener('change', (state) => {
      // Android also reports `background` while its permission prompt covers the screen.
      if (state === 'background' && !isPermissionPromptOpen()) handleExit();
    });
    return () => {
      subscription.remove();
      handleExit();
    };
  }, [isFocused]);
}
