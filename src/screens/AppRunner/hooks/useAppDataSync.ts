import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../../contexts/OverlayContext';
import { useUserStore } from '../../../contexts/UserStoreProvider';
import { useOutboxEntries } from '../../../hooks/useOutbox';
import { appDataWriteOperation } from '../../../services/outbox/appDataOperations';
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
  const { t } = useTranslation('apps');
  const { outbox } = useUserStore();
  const { showToast } = useOverlays();
  const entries = useOutboxEntries(appDataWriteOperation).filter(
    ({ payload }) => payload.appId === appId,
  );
  const unsentWrites = entries.map(({ payload }) => payload);

  const [snapshot] = useState(() => createSnapshot(data, unsentWrites, randomUUID()));
  const [hasWritten, setHasWritten] = useState(false);

  function queueWrite(write: ValueWrite): void {
    const baseRevision = snapshot.revisionsByKey.get(write.key) ?? 0;

    setHasWritten(true);
    outbox
      .enqueue(appDataWriteOperation, {
        ...write,
        appId,
        baseRevision,
        writerId: snapshot.writerId,
      })
      .catch(() => showToast({ message: t('runner.writeFailed') }));
  }

  return {
    initialValues: snapshot.values,
    isOutdated: isSnapshotOutdated(snapshot, data),
    hasWritten,
    failedEntries: entries.filter(({ error }) => error !== null),
    queueWrite,
  };
}
