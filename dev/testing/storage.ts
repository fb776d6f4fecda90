import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Returns every AsyncStorage key and value as one string. */
export async function dumpStorage(): Promise<string> {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.flat().join('\n');
}

export async function waitForStoredText(text: string): Promise<void> {
  await waitFor(async () => expect(await dumpStorage()).toContain(text));
}
