import type { Schemas } from './types';

export type ErrorBody = Schemas['Error'];

/** The server answered with its error shape. `message` is for the user, in their locale. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
    readonly retryAfterSeconds: number | null = null
  ) {
    super(body.message);
    this.code = body.code;
  }
}

/** A timeout, a failed connection, or a response that did not come from the API. */
export class NetworkError extends Error {}

/** Whether the same request can succeed later without a change. */
export function isRetryableError(error: unknown): boolean {
  if (error instanceof NetworkError) return true;
  return error instanceof ApiError && ([408, 429].includes(error.status) || error.status >= 500);
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
