import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useCurrentUser } from './useCurrentUser';
import { DICTATION_OWNER_ID } from './useDictation';
import { useReadAloud } from './useReadAloud';
import { useScreenExit } from './useScreenExit';
import { getAudioFocusOwnerId, releaseAudioFocus } from '../services/audioFocus';
import type { Message } from '../types/api';

/** Reads each finished reply once if auto-speak is on, and ends the screen's audio on exit. */
export function useAutoSpeak(finishedReply: Message | null): void {
  const { autoSpeak } = useCurrentUser();
  const { readMessage } = useReadAloud();

  const readFinishedReply = useEffectEvent(() => {
    if (!autoSpeak || !finishedReply) return;

    const isDictating = getAudioFocusOwnerId() === DICTATION_OWNER_ID;
    if (!isDictating && AppState.currentState !== 'background') void readMessage(finishedReply);
  });

  useEffect(() => readFinishedReply(), [finishedReply?.id]);
  useScreenExit(releaseAudioFocus);
}
