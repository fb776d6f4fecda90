import { getLocales } from 'expo-localization';

import type { SignInResult } from '../../types/api';
import { requestSignInCode, verifySignInCode } from '../api/generated';

export async function sendSignInCode(email: string): Promise<void> {
  await requestSignInCode({ body: { email } });
}

export async function authenticateWithCode(email: string, code: string): Promise<SignInResult> {
  const [{ languageTag }] = getLocales();
  return (await verifySignInCode({ body: { email, code, locale: languageTag } })).data;
}
