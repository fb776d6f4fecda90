import { useTranslation } from 'react-i18next';

import { useOutboxEntries } from './useOutbox';
import { useOverlays } from '../contexts/OverlayContext';
import { useUserStore } from '../contexts/UserStoreProvider';
import { appDataWriteOperation } from '../services/outbox/appDataOperations';
import type { OutboxEntry } from '../services/outbox/types';
import type { AppDataWrite } from '../types/appData';

/** Returns the app's waiting and failed writes, oldest first. */
export function useUnsentAppData(appId: string): OutboxEntry<AppDataWrite>[] {
  return useOutboxEntries(appDataWriteOperation).filter(({ payload }) => payload.appId === appId);
}

/** Returns a function that adds a write to the outbox and reports a storage failure in a toast. */
export function useEnqueueAppData(): (write: AppDataWrite) => void {
  const { t } = useTranslation('apps');
  const { outbox } = useUserStore();
  const { showToast } = useOverlays();

  return (write) => {
    outbox
      .enqueue(appDataWriteOperation, write)
      .catch(() => showToast({ message: t('runner.writeFailed') }));
  };
}
