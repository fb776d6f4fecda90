import type { OutboxContext, OutboxOperation } from './types';
import type { AppData } from '../../types/api';
import type { AppDataWrite } from '../../types/appData';
import { hasErrorCode } from '../api/ApiError';
import { writeAppData } from '../api/generated';
import { createAppDataQuery } from '../apps';

export const appDataWriteOperation: OutboxOperation<AppDataWrite> = {
  type: 'writeAppData',
  getOrderingKey: ({ appId }) => `app:${appId}`,
  coalesce: (queued, next) => (queued.key === next.key ? { ...queued, value: next.value } : null),
  send: sendWrite,
};

export const APP_DATA_OPERATIONS: OutboxOperation[] = [appDataWriteOperation];

async function sendWrite(write: AppDataWrite, context: OutboxContext): Promise<void> {
  const { appId, ...body } = write;
  await removeSupersededFailures(write, context);

  try {
    const { revision } = (await writeAppData({ path: { appId }, body })).data;
    await context.cache.updateQuery(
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

async function removeSupersededFailures(
  { appId, key }: AppDataWrite,
  { outbox }: OutboxContext,
): Promise<void> {
  const failedEntries = outbox
    .getEntries(appDataWriteOperation)
    .filter(({ payload, error }) => error && payload.appId === appId && payload.key === key);
  await Promise.all(failedEntries.map(({ id }) => outbox.remove(id)));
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
