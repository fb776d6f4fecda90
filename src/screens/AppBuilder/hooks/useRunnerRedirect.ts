import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useEnqueueAppData } from '../../../hooks/useAppDataWrites';
import type { AppNavigation } from '../../../types/navigation';
import type { ValueWrite } from '../../../utils/sandbox/storedValues';

// The revision that the server gives to the values in the Save request.
const INITIAL_REVISION = 1;

interface RunnerRedirect {
  /** Makes App Runner open Improve with an instruction to fix this error. */
  setScriptError: (errorMessage: string) => void;
  /** Keeps a write that a Save request lacks until the app has an id. */
  deferWrite: (write: ValueWrite) => void;
}

/** Replaces App Builder with App Runner once `savedAppId` is set. */
export function useRunnerRedirect(savedAppId: string | null | undefined): RunnerRedirect {
  const navigation = useNavigation<AppNavigation>();
  const enqueueAppData = useEnqueueAppData();
  const [scriptError, setScriptError] = useState<string>();
  const deferredWritesRef = useRef(new Map<string, ValueWrite>());

  const openRunner = useEffectEvent((appId: string) => {
    const writerId = randomUUID();
    for (const write of deferredWritesRef.current.values()) {
      enqueueAppData({ ...write, appId, writerId, baseRevision: INITIAL_REVISION });
    }
    navigation.replace('AppRunner', { appId, scriptError });
  });

  useEffect(() => {
    if (savedAppId) {
      openRunner(savedAppId);
    }
  }, [savedAppId]);

  function deferWrite(write: ValueWrite): void {
    deferredWritesRef.current.set(write.key, write);
  }

  return { setScriptError, deferWrite };
}
