import { i18n } from '.';
import errors from './locales/en/errors.json';

const MINUTE_MS = 60_000;

interface CodedError {
  code: keyof typeof errors;
  retryAt?: number;
}

/** Translates an ApiError, or any `{ code }`. A rate limit also gives the time until it resets. */
export function getErrorMessage(error: unknown, now = new Date()): string {
  if (!hasKnownCode(error)) {
    return i18n.t('errors:unknown');
  }

  const reason = i18n.t(error.code, { ns: 'errors' });
  if (error.retryAt === undefined) {
    return reason;
  }

  const minuteCount = Math.ceil((error.retryAt - now.getTime()) / MINUTE_MS);
  return minuteCount > 0
    ? i18n.t('chat:rateLimit.retryLater', { reason, count: minuteCount })
    : i18n.t('chat:rateLimit.retryNow', { reason });
}

function hasKnownCode(error: unknown): error is CodedError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    Object.hasOwn(errors, String(error.code))
  );
}
