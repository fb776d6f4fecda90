import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useCurrentUser } from './useCurrentUser';
import { DICTATION_OWNER_ID } from './useDictation';
import { useReadAloud } from './useReadAloud';
import { useScreenExit } from './useScreenExit';
import { getAudioFocusOwnerId, releaseAudioFocus } from '../services/voice/audioFocus';
import type { Message } from '../types/api';

/** Reads a reply that finishes while the screen is focused, and ends all reading on exit. */
export function useAutoSpeak(latestMessage: Message | undefined): void {
  const { autoSpeak } = useCurrentUser();
  const { readMessage } = useReadAloud();
  const isFocused = useIsFocused();
  const isAwaitingReply = latestMessage?.role === 'user' || latestMessage?.status === 'streaming';
  const wasAwaitingReplyRef = useRef(false);

  const handleAwaitingChange = useEffectEvent(() => {
    const hasReplyFinished = wasAwaitingReplyRef.current && latestMessage?.status === 'done';
    // A request made while Talk Mode covers this screen is answered there.
    wasAwaitingReplyRef.current = isAwaitingReply && isFocused;

    const isVisible = isFocused && AppState.currentState !== 'background';
    const isDictating = getAudioFocusOwnerId() === DICTATION_OWNER_ID;
    if (autoSpeak && hasReplyFinished && isVisible && !isDictating) {
      void readMessage(latestMessage.id, latestMessage.content);
    }
  });

  useEffect(() => handleAwaitingChange(), [isAwaitingReply]);
  useScreenExit(releaseAudioFocus);
}
