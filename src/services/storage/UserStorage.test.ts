import AsyncStorage from '@react-native-async-storage/async-storage';

import { UserStorage } from './UserStorage';

const ANDROID_MAX_ROW_BYTES = 2_000_000;
// The leading letter puts a surrogate pair across the first chunk boundary.
const LARGE_VALUE = `a${'😀'.repeat(700_000)}`;

async function readAllRows() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.map(([, row]) => row);
}

describe('UserStorage', () => {
  let storage;

  beforeEach(() => {
    storage = new UserStorage('user-1', 'cache');
  });

  it.each(['text', '', '12:30'])('returns the stored value %j', async (value) => {
    await storage.setItem('key', value);

    expect(await storage.getItem('key')).toBe(value);
  });

  it("does not return another user's value", async () => {
    await new UserStorage('user-2', 'cache').setItem('key', 'private');

    expect(await storage.getItem('key')).toBeNull();
  });

  it('does not return a value of another format version', async () => {
    await AsyncStorage.setItem('sayso:user-1:cache:v0:key', '1:old');

    expect(await storage.getItem('key')).toBeNull();
  });

  it('clears every format version of its own area only', async () => {
    await AsyncStorage.setItem('sayso:user-1:cache:v0:key', '1:old');
    await storage.setItem('key', 'new');
    await new UserStorage('user-1', 'outbox').setItem('key', 'unsent');

    await storage.clear();

    expect(await AsyncStorage.getAllKeys()).toEqual(['sayso:user-1:outbox:v1:key']);
  });

  it('ignores a write after it is closed', async () => {
    storage.close();

    await storage.setItem('key', 'late');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  describe("with a value over Android's row limit", () => {
    beforeEach(() => storage.setItem('key', LARGE_VALUE));

    it('returns the whole value', async () => {
      expect(await storage.getItem('key')).toBe(LARGE_VALUE);
    });

    it('keeps every row under the limit', async () => {
      const byteCounts = (await readAllRows()).map((row) => Buffer.byteLength(row));

      expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
    });

    it('splits no surrogate pair', async () => {
      expect((await readAllRows()).every((row) => row.isWellFormed())).toBe(true);
    });

    it('lists the key once', async () => {
      expect(await storage.getKeys()).toEqual(['key']);
    });

    it('replaces it with a short value', async () => {
      await storage.setItem('key', 'short');

      expect(await storage.getItem('key')).toBe('short');
    });

    it('removes all of its rows', async () => {
      await storage.removeItem('key');

      expect(await AsyncStorage.getAllKeys()).toEqual([]);
    });
  });
});
