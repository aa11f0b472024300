import type { UseMutationResult } from '@tanstack/react-query';
import { sendPasswordResetEmail } from 'firebase/auth';

import { useRetryingMutation } from '@/hooks/use-retrying-mutation';
import { useServices } from '@/hooks/use-services';
import { isWrongCredentialError } from '@/utils/auth-error-message';

/** Succeeds for an unknown address too, so that the screen never reveals who has an account. */
export function usePasswordReset(): UseMutationResult<void, Error, string> {
  const { auth } = useServices().backend;
  return useRetryingMutation(async (email: string) => {
    try {
      await sendPasswordResetEmail(auth, email);
    } catch (error) {
      if (!isWrongCredentialError(error)) throw error;
    }
  });
}
