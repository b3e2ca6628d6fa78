import type { TFunction } from 'i18next';

import { ApiError, NetworkError } from './errors';

/** The sentence that tells the user why a request failed. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (error instanceof ApiError) return error.message;
  return t(error instanceof NetworkError ? 'common.networkError' : 'common.unexpectedError');
}
