import { create, get } from 'react-native-passkeys';

import { nativePasskeys } from './passkeys';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));

const OPTIONS = { challenge: 'Y2hhbGxlbmdl' };

describe.each([
  ['createCredential', create],
  ['getAssertion', get],
])('%s', (methodName, libraryFunction) => {
  it("returns the authenticator's credential", async () => {
    libraryFunction.mockResolvedValue({ id: 'credential-1' });

    expect(await nativePasskeys[methodName](OPTIONS)).toEqual({ id: 'credential-1' });
  });

  it('returns null when the user cancels', async () => {
    libraryFunction.mockRejectedValue(new Error('UserCancelled'));

    expect(await nativePasskeys[methodName](OPTIONS)).toBeNull();
  });

  it('rejects with passkey_unavailable on an unknown failure', async () => {
    libraryFunction.mockRejectedValue(new Error('UnknownError'));

    await expect(nativePasskeys[methodName](OPTIONS)).rejects.toMatchObject({
      code: 'passkey_unavailable',
    });
  });
});
