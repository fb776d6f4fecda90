import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useEnqueueAppData, useUnsentAppData } from '../../../hooks/useAppDataWrites';
import type { OutboxEntry } from '../../../services/outbox/types';
import type { AppData } from '../../../types/api';
import { createSnapshot, isSnapshotOutdated } from '../../../utils/appDataSnapshot';
import type { StoredValues, ValueWrite } from '../../../utils/sandbox/storedValues';

interface AppDataSync {
  initialValues: StoredValues;
  /** Another phone has written since this run started. */
  isOutdated: boolean;
  hasWritten: boolean;
  failedEntries: OutboxEntry[];
  queueWrite: (write: ValueWrite) => void;
}

/** Connects one run of a mini app to the cached `data` and the outbox. */
export function useAppDataSync(appId: string, data: AppData): AppDataSync {
  const enqueueAppData = useEnqueueAppData();
  const entries = useUnsentAppData(appId);
  const unsentWrites = entries.map(({ payload }) => payload);

  const [snapshot] = useState(() => createSnapshot(data, unsentWrites, randomUUID()));
  const [writtenKeys, setWrittenKeys] = useState<string[]>([]);

  function queueWrite({ key, value }: ValueWrite): void {
    const baseRevision = snapshot.baseRevisionsByKey.get(key) ?? 0;

    setWrittenKeys((keys) => (keys.includes(key) ? keys : [...keys, key]));
    enqueueAppData({ appId, key, value, baseRevision, writerId: snapshot.writerId });
  }

  return {
    initialValues: snapshot.values,
    isOutdated: isSnapshotOutdated(snapshot, data, writtenKeys),
    hasWritten: writtenKeys.length > 0,
    failedEntries: entries.filter(({ error }) => error !== null),
    queueWrite,
  };
}
