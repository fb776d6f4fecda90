import type { OutboxContext, OutboxEntry, OutboxOperation } from './types';
import type { AppData } from '../../types/api';
import type { AppDataWrite } from '../../types/appData';
import { hasErrorCode } from '../api/ApiError';
import { writeAppData } from '../api/generated';
import type { Cache } from '../Cache';
import { createAppDataQuery } from '../miniApps/apps';

export const appDataWriteOperation: OutboxOperation<AppDataWrite> = {
  type: 'writeAppData',
  getOrderingKey: ({ appId }) => `app:${appId}`,
  coalesce: (queued, next) => (queued.key === next.key ? { ...queued, value: next.value } : null),
  send: sendWrite,
};

export const APP_DATA_OPERATIONS: OutboxOperation[] = [appDataWriteOperation];

export function isConflict({ error }: OutboxEntry): boolean {
  return error?.code === 'app_data_conflict';
}

async function sendWrite(write: AppDataWrite, { cache, outbox }: OutboxContext): Promise<void> {
  const { appId, key, value } = write;
  const failedEntry = outbox
    .getEntries(appDataWriteOperation)
    .find(({ payload, error }) => error && payload.appId === appId && payload.key === key);

  // The server would refuse this write too, so the open conflict takes over its value.
  if (failedEntry && isConflict(failedEntry)) {
    await outbox.replacePayload(failedEntry, { ...failedEntry.payload, value });
    return;
  }

  if (failedEntry) {
    await outbox.remove(failedEntry.id);
  }
  await uploadWrite(cache, write);
}

async function uploadWrite(cache: Cache, write: AppDataWrite): Promise<void> {
  const { appId, ...body } = write;

  try {
    const { revision } = (await writeAppData({ path: { appId }, body })).data;
    await cache.updateQuery(
      createAppDataQuery(appId).queryKey,
      (data) => data && applyAcceptedWrite(data, write, revision),
    );
  } catch (error) {
    // The data of a deleted app has nowhere to go.
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}

function applyAcceptedWrite(
  data: AppData,
  { key, value, writerId }: AppDataWrite,
  revision: number,
): AppData {
  const entriesByKey = new Map(data.entries.map((entry) => [entry.key, entry]));
  if (value === null) {
    entriesByKey.delete(key);
  } else {
    entriesByKey.set(key, { key, value, revision, writerId });
  }
  return { revision: Math.max(data.revision, revision), entries: [...entriesByKey.values()] };
}
