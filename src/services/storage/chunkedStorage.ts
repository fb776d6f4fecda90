import AsyncStorage from '@react-native-async-storage/async-storage';

import { truncateText } from '../../utils/truncateText';

// Android cannot read a row over about 2 MB, and a UTF-16 code unit takes up to 3 bytes in it.
const MAX_CHUNK_LENGTH = 500_000;
const CHUNK_KEY_SUFFIX = /#\d+$/;

/** Stores `<chunk count>:<first chunk>` under `key`, and further chunks under `<key>#<index>`. */
export async function writeValue(key: string, value: string): Promise<void> {
  const chunks = splitIntoChunks(value);
  await AsyncStorage.multiSet(
    chunks.map((chunk, index) =>
      index === 0 ? [key, `${chunks.length}:${chunk}`] : [`${key}#${index}`, chunk],
    ),
  );
}

export function readValue(key: string): Promise<string | null> {
  return readChunks(key, 1);
}

export async function removeValue(key: string): Promise<void> {
  await AsyncStorage.removeItem(key);
  await removeValuesByPrefix(`${key}#`);
}

export async function removeValuesByPrefix(prefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await findRowKeys(prefix));
}

export async function findKeysByPrefix(prefix: string): Promise<string[]> {
  const rowKeys = await findRowKeys(prefix);
  return rowKeys.filter((rowKey) => !CHUNK_KEY_SUFFIX.test(rowKey));
}

// All chunks are read in one call, so that a concurrent write cannot mix two values.
async function readChunks(key: string, expectedCount: number): Promise<string | null> {
  const rows = await AsyncStorage.multiGet(
    Array.from({ length: expectedCount }, (_, index) => (index === 0 ? key : `${key}#${index}`)),
  );
  const chunks = rows.map(([, chunk]) => chunk);
  if (!chunks.every(Boolean)) {
    return null;
  }

  const text = chunks.join('');
  const chunkCount = parseInt(text, 10) || 1;
  return chunkCount === expectedCount
    ? text.slice(text.indexOf(':') + 1)
    : readChunks(key, chunkCount);
}

function splitIntoChunks(value: string): string[] {
  const chunk = truncateText(value, MAX_CHUNK_LENGTH);
  return chunk === value ? [chunk] : [chunk, ...splitIntoChunks(value.slice(chunk.length))];
}

async function findRowKeys(prefix: string): Promise<string[]> {
  const rowKeys = await AsyncStorage.getAllKeys();
  return rowKeys.filter((rowKey) => rowKey.startsWith(prefix));
}
