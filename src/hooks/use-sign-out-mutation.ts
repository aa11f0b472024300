import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSignOut } from './use-sign-out';
import { useSnackbar } from './use-snackbar';

/** Bypasses the retry policy, which refuses while offline; signing out must work offline. */
export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const signOut = useSignOut();
  const { showSnackbar } = useSnackbar();
  return useMutation({
    mutationFn: signOut,
    onError: () => showSnackbar('Couldn’t sign out. Try again.', { tone: 'error' }),
  });
}
