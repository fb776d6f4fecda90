import { useSyncExternalStore } from 'react';

import { getAudioFocusOwnerId, subscribeToAudioFocus } from '../services/voice/audioFocus';

export function useHasAudioFocus(ownerId: string): boolean {
  return useSyncExternalStore(subscribeToAudioFocus, () => getAudioFocusOwnerId() === ownerId);
}
