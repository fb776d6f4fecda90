import {
  findKeysByPrefix,
  readValue,
  removeValue,
  removeValuesByPrefix,
  writeValue,
} from './chunkedStorage';

/** Raise an area's version when the format of its values changes: older ones are then not read. */
const FORMAT_VERSIONS = { cache: 1, drafts: 1, outbox: 1, preferences: 1, sync: 1 };

export type StorageArea = keyof typeof FORMAT_VERSIONS;

/** One user's stored values in one area, under `sayso:<user id>:<area>:v<version>:<key>`. */
export class UserStorage {
  private readonly areaPrefix: string;
  private readonly keyPrefix: string;
  private isClosed = false;

  constructor(userId: string, area: StorageArea) {
    this.areaPrefix = `sayso:${userId}:${area}:`;
    this.keyPrefix = `${this.areaPrefix}v${FORMAT_VERSIONS[area]}:`;
  }

  getItem(key: string): Promise<string | null> {
    return readValue(this.keyPrefix + key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!this.isClosed) {
      await writeValue(this.keyPrefix + key, value);
    }
  }

  async removeItem(key: string): Promise<void> {
    if (!this.isClosed) {
      await removeValue(this.keyPrefix + key);
    }
  }

  async getKeys(): Promise<string[]> {
    const storageKeys = await findKeysByPrefix(this.keyPrefix);
    return storageKeys.map((storageKey) => storageKey.slice(this.keyPrefix.length));
  }

  /** Removes the area's values of every format version, also after `close`. */
  clear(): Promise<void> {
    return removeValuesByPrefix(this.areaPrefix);
  }

  /** Ignores later writes, so that a response which arrives after sign-out leaves no row. */
  close(): void {
    this.isClosed = true;
  }
}
