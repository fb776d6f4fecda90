import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAppForeground } from './useAppForeground';
import { useAdapters } from '../contexts/AdaptersProvider';
import { useUserStore } from '../contexts/UserStoreProvider';
import { obtainPermission } from '../services/permissions';
import { readSpeechConsent, writeSpeechConsent } from '../services/voice/speechConsent';
import type { Recognizer, SpeechAccessBlocker } from '../types/speech';

export interface SpeechAccess {
  blocker: SpeechAccessBlocker | null;
  requestAccess: () => Promise<void>;
  grantConsent: () => Promise<void>;
  dismissBlocker: () => void;
}

/** Obtains consent and permission, in that order, and then calls `onGranted`. */
export function useSpeechAccess(
  languageTag: string,
  onGranted: (recognizer: Recognizer) => void,
): SpeechAccess {
  const navigation = useNavigation();
  const { speechRecognition } = useAdapters();
  const { preferences } = useUserStore();
  const [blocker, setBlocker] = useState<SpeechAccessBlocker | null>(null);

  async function findBlocker(recognizer: Recognizer): Promise<SpeechAccessBlocker | null> {
    if (!recognizer.isOnDevice && !(await readSpeechConsent(preferences))) return 'consentRequired';

    const permission = await obtainPermission({
      getPermission: () => speechRecognition.getPermission(recognizer),
      requestPermission: () => speechRecognition.requestPermission(recognizer),
    });
    return permission === 'granted' ? null : 'permissionDenied';
  }

  async function requestAccess(): Promise<void> {
    const recognizer = await speechRecognition.findRecognizer(languageTag);
    const currentBlocker = await findBlocker(recognizer);

    setBlocker(currentBlocker);
    // The user can leave the screen while the checks run.
    if (!currentBlocker && navigation.isFocused()) onGranted(recognizer);
  }

  async function grantConsent(): Promise<void> {
    await writeSpeechConsent(preferences, true);
    await requestAccess();
  }

  // Closing a system prompt also counts as a return to the foreground, so this must not prompt.
  async function recheckPermission(): Promise<void> {
    const recognizer = await speechRecognition.findRecognizer(languageTag);
    if ((await speechRecognition.getPermission(recognizer)) === 'granted') await requestAccess();
  }

  useAppForeground(() => {
    if (blocker === 'permissionDenied') void recheckPermission();
  });

  return { blocker, requestAccess, grantConsent, dismissBlocker: () => setBlocker(null) };
}
