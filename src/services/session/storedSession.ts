import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorageAdapter } from '../../adapters/secureStorage';
import type { SignInResult } from '../../types/api';

const SESSION_KEY = 'sayso.session.v1';
// The iOS keychain outlives an uninstall and AsyncStorage does not, so this key detects one.
const INSTALLATION_MARKER_KEY = 'sayso:installed';

export async function readStoredSession(
  secureStorage: SecureStorageAdapter,
): Promise<SignInResult | null> {
  if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    await removeStoredSession(secureStorage);
    return null;
  }

  const storedText = await secureStorage.getItem(SESSION_KEY);
  return storedText === null ? null : (JSON.parse(storedText) as SignInResult);
}

export async function storeSession(
  secureStorage: SecureStorageAdapter,
  session: SignInResult,
): Promise<void> {
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

export function removeStoredSession(secureStorage: SecureStorageAdapter): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}
