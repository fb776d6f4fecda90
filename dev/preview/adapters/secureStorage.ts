import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorageAdapter } from '../../../src/adapters/secureStorage';

/** A browser has no keychain. AsyncStorage uses localStorage there, which survives a reload. */
export const browserSecureStorage: SecureStorageAdapter = AsyncStorage;
