import type { PasskeysAdapter } from '../../../src/adapters/passkeys';
import { handleAuthenticatorError } from '../../../src/utils/passkeyErrors';

async function readCredentialJson<Json>(request: Promise<Credential | null>): Promise<Json | null> {
  const credential = await request.catch(handleAuthenticatorError);
  return credential instanceof PublicKeyCredential ? (credential.toJSON() as Json) : null;
}

export const browserPasskeys: PasskeysAdapter = {
  isSupported: async () =>
    isSecureContext && (await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable()),

  createCredential: (options) => {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return readCredentialJson(navigator.credentials.create({ publicKey }));
  },

  getAssertion: (options) => {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return readCredentialJson(navigator.credentials.get({ publicKey }));
  },
};
