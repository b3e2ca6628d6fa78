import { ApiError } from './errors';

/**
 * For a write whose row may be gone, after a delete on another device or an earlier attempt whose
 * response was lost. Resolves with undefined on a 404.
 */
export async function ignoreNotFound<Data>(request: Promise<Data>): Promise<Data | undefined> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return undefined;
    throw error;
  }
}
