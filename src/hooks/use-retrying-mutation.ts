import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { FirebaseError } from 'firebase/app';

import { MAX_ATTEMPT_COUNT } from '@domain/limits';
import { createRefusal, Refusal } from '@domain/refusals';
import { getRetryWaitMs } from '@domain/retry-policy';

import { ConnectionError } from '@/services/connection-error';

import { useServices } from './use-services';
import { useSession } from './use-session';

export type MutationCallbacks<Result, Input> = Pick<
  UseMutationOptions<Result, Error, Input>,
  'onSuccess' | 'onError'
>;

function isRetryable(error: Error): boolean {
  const isAuthError = error instanceof FirebaseError && error.code.startsWith('auth/');
  return !(error instanceof Refusal || error instanceof ConnectionError || isAuthError);
}

/**
 * The policy for every call outside the outbox: a refusal or being offline fails at once, and any
 * other failure is attempted five times. `mutationFn` must be safe to repeat.
 */
export function useRetryingMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  callbacks: MutationCallbacks<Result, Input> = {},
): UseMutationResult<Result, Error, Input> {
  const { backend, network } = useServices();
  const session = useSession();
  const memberId = 'member' in session ? session.member.id : null;

  return useMutation({
    ...callbacks,
    mutationFn: async (input: Input) => {
      if (!network.getState().isOnline) {
        throw new ConnectionError();
      }
      await backend.auth.authStateReady();
      // A retry can come due after a change of account.
      if (memberId !== null && backend.auth.currentUser?.uid !== memberId) {
        throw createRefusal('signedOut');
      }
      return mutationFn(input);
    },
    retry: (retryCount, error) => retryCount + 1 < MAX_ATTEMPT_COUNT && isRetryable(error),
    retryDelay: (retryCount) => getRetryWaitMs(retryCount + 1),
  });
}
