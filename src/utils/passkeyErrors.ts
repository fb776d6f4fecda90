type PasskeyErrorCode = 'passkey_already_exists' | 'passkey_not_found' | 'passkey_unavailable';

export class PasskeyError extends Error {
  override readonly name = 'PasskeyError';
  readonly code: PasskeyErrorCode;

  constructor(code: PasskeyErrorCode, cause?: unknown) {
    super(`Passkey request failed with code ${code}`, { cause });
    this.code = code;
  }
}

/**
 * A `catch` handler for an authenticator request: returns `null` for a cancellation and throws a
 * `PasskeyError` otherwise. iOS gives the reason in `code` and Android in `message`.
 */
export function handleAuthenticatorError(error: Error & { code?: string }): null {
  const description = [error.name, error.code, error.message].join(' ');

  if (/user.?cancelled|NotAllowedError/i.test(description)) return null;
  if (description.includes('NoCredentials')) throw new PasskeyError('passkey_not_found', error);
  if (description.includes('InvalidStateError'))
    throw new PasskeyError('passkey_already_exists', error);
  throw new PasskeyError('passkey_unavailable', error);
}
