import type { PasskeysAdapter } from '../../src/adapters/passkeys';

const CREDENTIAL = {
  type: 'public-key',
  id: 'credential-id',
  rawId: 'credential-id',
  response: {
    clientDataJSON: 'client-data',
    attestationObject: 'attestation',
    authenticatorData: 'authenticator-data',
    signature: 'signature',
  },
} as const;

export interface FakePasskeys extends PasskeysAdapter {
  hasAuthenticator: boolean;
  /** How the system prompt ends. */
  promptResult: 'approved' | 'cancelled' | Error;
}

export function createFakePasskeys(): FakePasskeys {
  const fake: FakePasskeys = {
    hasAuthenticator: false,
    promptResult: 'approved',
    isSupported: () => Promise.resolve(fake.hasAuthenticator),
    createCredential: answerPrompt,
    getAssertion: answerPrompt,
  };

  function answerPrompt(): Promise<typeof CREDENTIAL | null> {
    if (fake.promptResult instanceof Error) return Promise.reject(fake.promptResult);
    return Promise.resolve(fake.promptResult === 'approved' ? CREDENTIAL : null);
  }

  return fake;
}
