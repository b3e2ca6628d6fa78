import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasErrorCode, readResponse, type User } from '../api';
import { useSessionManager } from '../session';

const RESEND_INTERVAL_SECONDS = 60;

/** Takes an email address. Resolves with the epoch time at which another code can be sent. */
export function useSendCode(): UseMutationResult<number, Error, string> {
  const { anonymousApi } = useSessionManager();

  async function sendCode(email: string): Promise<number> {
    let delaySeconds = RESEND_INTERVAL_SECONDS;
    try {
      await readResponse(anonymousApi.POST('/auth/code', { body: { email } }));
    } catch (error) {
      // The code that was sent less than a minute ago is still valid, so the user can enter it.
      if (!hasErrorCode(error, 'resend_too_soon')) throw error;
      delaySeconds = error.retryAfterSeconds ?? delaySeconds;
    }
    return Date.now() + delaySeconds * 1_000;
  }
  return useMutation({ mutationFn: sendCode });
}

/** Takes the code. On success the navigator replaces the sign-in screens. */
export function useVerifyCode(email: string): UseMutationResult<User, Error, string> {
  const manager = useSessionManager();
  return useMutation({ mutationFn: (code: string) => manager.signIn(email, code) });
}
