import { applyWrites, type StoredValues } from './sandbox/storedValues';
import type { AppData } from '../types/api';
import type { AppDataWrite } from '../types/appData';

/**
 * The data that one run of a mini app started from. The run's writes carry these revisions and not
 * the cache's, because a refetch updates the cache without the running app seeing it.
 */
interface AppDataSnapshot {
  values: StoredValues;
  cachedRevisionsByKey: ReadonlyMap<string, number>;
  /** Differs from the cached revision only where an unsent write has an older base. */
  baseRevisionsByKey: ReadonlyMap<string, number>;
  writerId: string;
}

export function createSnapshot(
  { entries }: AppData,
  unsentWrites: AppDataWrite[],
  newWriterId: string,
): AppDataSnapshot {
  const cachedRevisionsByKey = new Map(entries.map(({ key, revision }) => [key, revision]));

  return {
    values: applyWrites(new Map(entries.map(({ key, value }) => [key, value])), unsentWrites),
    cachedRevisionsByKey,
    baseRevisionsByKey: new Map([
      ...cachedRevisionsByKey,
      ...unsentWrites.map(({ key, baseRevision }) => [key, baseRevision] as const),
    ]),
    // Under a new id, this run would conflict with the unsent writes once the server accepts them.
    writerId: unsentWrites.at(-1)?.writerId ?? newWriterId,
  };
}

/** True when another writer has changed or removed a key. `writtenKeys` are this run's own. */
export function isSnapshotOutdated(
  { values, cachedRevisionsByKey, writerId }: AppDataSnapshot,
  { entries }: AppData,
  writtenKeys: readonly string[],
): boolean {
  const hasChangedKey = entries.some(
    (entry) =>
      entry.writerId !== writerId && entry.revision !== cachedRevisionsByKey.get(entry.key),
  );

  const knownKeys = new Set([...entries.map(({ key }) => key), ...writtenKeys]);
  const hasRemovedKey = [...values.keys()].some(
    (key) => cachedRevisionsByKey.has(key) && !knownKeys.has(key),
  );

  return hasChangedKey || hasRemovedKey;
}
