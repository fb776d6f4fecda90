import AsyncStorage from '@react-native-async-storage/async-storage';

/** Raise an area's version when the format of its rows changes: older rows are then not read. */
const FORMAT_VERSIONS = { cache: 1, drafts: 1, outbox: 1, sync: 1 };

type StorageArea = keyof typeof FORMAT_VERSIONS;

/** One user's AsyncStorage rows in one area, under `sayso:<user id>:<area>:v<version>:<key>`. */
export class UserStorage {
  private readonly areaPrefix: string;
  private readonly keyPrefix: string;
  private isClosed = false;

  constructor(userId: string, area: StorageArea) {
    this.areaPrefix = `sayso:${userId}:${area}:`;
    this.keyPrefix = `${this.areaPrefix}v${FORMAT_VERSIONS[area]}:`;
  }

  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(this.keyPrefix + key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!this.isClosed) {
      await AsyncStorage.setItem(this.keyPrefix + key, value);
    }
  }

  async removeItem(key: string): Promise<void> {
    if (!this.isClosed) {
      await AsyncStorage.removeItem(this.keyPrefix + key);
    }
  }

  async getKeys(): Promise<string[]> {
    const storageKeys = await findStorageKeys(this.keyPrefix);
    return storageKeys.map((storageKey) => storageKey.slice(this.keyPrefix.length));
  }

  /** Removes the area's rows of every format version, also after `close`. */
  async clear(): Promise<void> {
    await AsyncStorage.multiRemove(await findStorageKeys(this.areaPrefix));
  }

  /** Ignores later writes, so that a response which arrives after sign-out leaves no row. */
  close(): void {
    this.isClosed = true;
  }
}

async function findStorageKeys(prefix: string): Promise<string[]> {
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys.filter((storageKey) => storageKey.startsWith(prefix));
}
