import { handleAuthenticatorError } from './passkeyErrors';

it.each([
  { code: 'ERR_USER_CANCELLED' },
  { message: 'User cancelled the passkey interaction' },
  { message: 'UserCancelled' },
  { message: 'DomError: NotAllowedError - Cancelled' },
])('treats %j as a cancellation', (error) => {
  expect(handleAuthenticatorError(error)).toBeNull();
});

it.each([
  ['NoCredentials', 'passkey_not_found'],
  ['DomError: InvalidStateError - Excluded credential', 'passkey_already_exists'],
  ['Biometrics must be enabled', 'passkey_unavailable'],
])('reports "%s" as %s', (message, code) => {
  expect(() => handleAuthenticatorError(new Error(message))).toThrow(
    expect.objectContaining({ code }),
  );
});
