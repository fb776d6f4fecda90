import type { StoredValues } from '../../utils/sandbox/storedValues';
import type { UserStorage } from '../storage/UserStorage';

function getDraftKey(buildId: string): string {
  return `preview:${buildId}`;
}

export async function readPreviewValues(
  drafts: UserStorage,
  buildId: string,
): Promise<StoredValues> {
  const entriesJson = (await drafts.getItem(getDraftKey(buildId))) ?? '[]';
  return new Map(JSON.parse(entriesJson) as [string, string][]);
}

export function storePreviewValues(
  drafts: UserStorage,
  buildId: string,
  values: StoredValues,
): Promise<void> {
  return drafts.setItem(getDraftKey(buildId), JSON.stringify([...values]));
}

export function removePreviewValues(drafts: UserStorage, buildId: string): Promise<void> {
  return drafts.removeItem(getDraftKey(buildId));
}
