import * as SecureStore from 'expo-secure-store';

import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' };

it('stores a value that a backup cannot move to another phone', async () => {
  await nativeSecureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', EXPECTED_OPTIONS);
});

it('removes a value', async () => {
  await nativeSecureStorage.removeItem('session');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', EXPECTED_OPTIONS);
});

it('rejects a failed read instead of reporting a missing value', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Keychain is locked'));

  await expect(nativeSecureStorage.getItem('session')).rejects.toThrow('Keychain is locked');
});
