import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions } from '@tanstack/react-query';
import Constants from 'expo-constants';

import type { PasskeysAdapter } from '../../adapters/passkeys';
import { i18n } from '../../i18n';
import type { SignInResult } from '../../types/api';
import { ignoreNotFound } from '../api/ApiError';
import {
  createPasskeyRegistrationOptions,
  createPasskeySignInOptions,
  deletePasskey,
  listPasskeys,
  registerPasskey,
  verifyPasskey,
} from '../api/generated';
import type { Cache } from '../Cache';

const MAX_NAME_LENGTH = 80;
const OFFERED_USER_ID_KEY = 'passkeyOfferUserId';

export const passkeysQuery = queryOptions({
  queryKey: ['passkeys'],
  queryFn: async ({ signal }) => (await listPasskeys({ signal })).data,
});

/** Resolves with `null` when the user cancels the system prompt. */
export async function authenticateWithPasskey(
  passkeys: PasskeysAdapter,
): Promise<SignInResult | null> {
  const { data: options } = await createPasskeySignInOptions();
  const assertion = await passkeys.getAssertion(options);
  if (!assertion) return null;

  return (await verifyPasskey({ body: assertion })).data;
}

/** Resolves with `false` when the user cancels the system prompt. */
export async function addPasskey(passkeys: PasskeysAdapter, cache: Cache): Promise<boolean> {
  const { data: options } = await createPasskeyRegistrationOptions();
  const credential = await passkeys.createCredential(options);
  if (!credential) return false;

  await registerPasskey({ body: { name: getDeviceName(), credential } });
  await cache.queryClient.invalidateQueries(passkeysQuery);
  return true;
}

export async function removePasskey(passkeyId: string, cache: Cache): Promise<void> {
  await deletePasskey({ path: { passkeyId } }).catch(ignoreNotFound);
  await cache.queryClient.invalidateQueries(passkeysQuery);
}

/** Returns `true` once: when an account without a passkey is first used on this phone. */
export async function claimPasskeyOffer(userId: string): Promise<boolean> {
  if ((await AsyncStorage.getItem(OFFERED_USER_ID_KEY)) === userId) return false;

  const { data: existingPasskeys } = await listPasskeys();
  await AsyncStorage.setItem(OFFERED_USER_ID_KEY, userId);
  return existingPasskeys.length === 0;
}

function getDeviceName(): string {
  const deviceName = Constants.deviceName?.trim() || i18n.t('settings:passkeys.defaultName');
  return Array.from(deviceName).slice(0, MAX_NAME_LENGTH).join('');
}
