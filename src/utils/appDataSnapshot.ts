import { applyWrites, type StoredValues } from './sandbox/storedValues';
import type { AppData } from '../types/api';
import type { AppDataWrite } from '../types/appData';

/**
 * The data that one run of a mini app started from. The run's writes carry these revisions and not
 * the cache's, because a refetch updates the cache without the running app seeing it.
 */
interface AppDataSnapshot {
  values: StoredValues;
  revisionsByKey: ReadonlyMap<string, number>;
  latestRevision: number;
  writerId: string;
}

export function createSnapshot(
  { entries }: AppData,
  unsentWrites: AppDataWrite[],
  newWriterId: string,
): AppDataSnapshot {
  return {
    values: applyWrites(new Map(entries.map(({ key, value }) => [key, value])), unsentWrites),
    revisionsByKey: new Map([
      ...entries.map(({ key, revision }) => [key, revision] as const),
      ...unsentWrites.map(({ key, baseRevision }) => [key, baseRevision] as const),
    ]),
    latestRevision: Math.max(0, ...entries.map(({ revision }) => revision)),
    // Under a new id, this run would conflict with the unsent writes once the server accepts them.
    writerId: unsentWrites.at(-1)?.writerId ?? newWriterId,
  };
}

export function isSnapshotOutdated(snapshot: AppDataSnapshot, { entries }: AppData): boolean {
  return entries.some(
    ({ revision, writerId }) =>
      revision > snapshot.latestRevision && writerId !== snapshot.writerId,
  );
}
