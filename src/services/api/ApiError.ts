import type { ApiError as ErrorBody } from '../../types/api';

/** The serializable part of a failed request. */
export interface ApiFailure {
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  code: string;
  fieldErrors?: Record<string, string[]>;
  /** When a rate limit resets, in milliseconds since the epoch. */
  retryAt?: number;
  body?: unknown;
}

export class ApiError extends Error implements ApiFailure {
  override readonly name = 'ApiError';
  readonly status: number | null;
  readonly code: string;
  readonly fieldErrors?: Record<string, string[]>;
  readonly retryAt?: number;
  readonly body?: unknown;

  constructor({ status, code, fieldErrors, retryAt, body }: ApiFailure, cause?: unknown) {
    super(`Request failed with status ${status} and code ${code}`, { cause });
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.retryAt = retryAt;
    this.body = body;
  }
}

export function createNetworkError(cause: unknown): ApiError {
  return new ApiError({ status: null, code: 'network_error' }, cause);
}

export function createResponseError(status: number, body: unknown): ApiError {
  // A reverse proxy answers with its own error page while the server is down.
  if (!isErrorBody(body)) {
    return new ApiError({ status, code: 'server_error' });
  }

  const { code, fieldErrors, retryAfterSeconds } = body;
  const retryAt =
    retryAfterSeconds === undefined ? undefined : Date.now() + retryAfterSeconds * 1_000;
  return new ApiError({ status, code, fieldErrors, retryAt, body });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns true for a 4xx response, which the same request would get again. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}

/** A `catch` handler for requests whose target may have been deleted already. */
export function ignoreNotFound(error: unknown): undefined {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

export function serializeError(error: unknown): ApiFailure {
  if (!(error instanceof ApiError)) {
    return { status: null, code: 'unknown' };
  }

  const { status, code, fieldErrors, retryAt, body } = error;
  return { status, code, fieldErrors, retryAt, body };
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body;
}
