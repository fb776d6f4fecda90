import * as Passkeys from 'react-native-passkeys';

import type {
  PasskeyAssertionRequest,
  PasskeyAttestationRequest,
  PasskeyRegistrationOptions,
  PasskeySignInOptions,
} from '../types/api';
import { handleAuthenticatorError } from '../utils/passkeyErrors';

/** A request resolves with `null` when the user cancels it, and rejects with a `PasskeyError`. */
export interface PasskeysAdapter {
  isSupported: () => Promise<boolean>;
  createCredential: (
    options: PasskeyRegistrationOptions,
  ) => Promise<PasskeyAttestationRequest | null>;
  getAssertion: (options: PasskeySignInOptions) => Promise<PasskeyAssertionRequest | null>;
}

export const nativePasskeys: PasskeysAdapter = {
  isSupported: () => Promise.resolve(Passkeys.isSupported()),
  createCredential: (options) => Passkeys.create(options).catch(handleAuthenticatorError),
  getAssertion: (options) => Passkeys.get(options).catch(handleAuthenticatorError),
};
