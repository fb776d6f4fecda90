import type { Cache } from '../Cache';
import { downloadAppData } from './offlineApps';
import type { AppDataWrite } from '../../types/appData';
import { appDataWriteOperation, isConflict } from '../outbox/appDataOperations';
import type { Outbox } from '../outbox/Outbox';
import type { OutboxEntry } from '../outbox/types';

/** Sends the conflicting writes again, on top of the server's current revisions. */
export async function keepLocalCopy(cache: Cache, outbox: Outbox, appId: string): Promise<void> {
  const { entries } = await downloadAppData(cache, appId);

  await Promise.all(
    getConflicts(outbox, appId).map(async (conflict) => {
      const baseRevision = entries.find(({ key }) => key === conflict.payload.key)?.revision ?? 0;
      await outbox.replacePayload(conflict, { ...conflict.payload, baseRevision });
      await outbox.retry(conflict.id);
    }),
  );
}

/** Caches the server's values, then drops the conflicting writes. */
export async function keepRemoteCopy(cache: Cache, outbox: Outbox, appId: string): Promise<void> {
  await downloadAppData(cache, appId);
  await Promise.all(getConflicts(outbox, appId).map(({ id }) => outbox.remove(id)));
}

function getConflicts(outbox: Outbox, appId: string): OutboxEntry<AppDataWrite>[] {
  return outbox
    .getEntries(appDataWriteOperation)
    .filter((entry) => entry.payload.appId === appId && isConflict(entry));
}
