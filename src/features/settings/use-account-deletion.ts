import { EmailAuthProvider, reauthenticateWithCredential } from 'firebase/auth';
import { useEffect } from 'react';

import { createRefusal } from '@domain/refusals';

import { useAccountSession } from '@/hooks/use-account-session';
import { useRetryingMutation } from '@/hooks/use-retrying-mutation';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { useSignOut } from '@/hooks/use-sign-out';
import { useSnackbar } from '@/hooks/use-snackbar';
import { eraseAccountData } from '@/services/account-session';

interface AccountDeletion {
  isVerifying: boolean;
  isDeleting: boolean;
  error: Error | null;
  verifyPassword(password: string, onVerified: () => void): void;
  deleteAccount(): void;
}

/** The two steps are separate mutations because a retry cannot re-authenticate a deleted user. */
export function useAccountDeletion(): AccountDeletion {
  const services = useServices();
  const accountSession = useAccountSession();
  const signOut = useSignOut();
  const { showSnackbar } = useSnackbar();
  const { auth, callFunction } = services.backend;

  const verification = useRetryingMutation(async (password: string) => {
    const user = auth.currentUser;
    if (!user?.email) throw createRefusal('signedOut');
    await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
  });

  // The screen can unmount as the member disappears, so the cleanup is part of the mutation.
  const deletion = useRetryingMutation(async () => {
    await callFunction('deleteAccount', {});
    accountSession.close();
    await eraseAccountData(services, accountSession.memberId);
    await signOut();
    showSnackbar('Your account has been deleted');
  });

  // A deletion that an earlier launch began needs no password, and its cleanup is still due.
  const isInterrupted = useSession().status === 'deleting' && deletion.isIdle;
  const { mutate: deleteAccount } = deletion;
  useEffect(() => {
    if (isInterrupted) deleteAccount();
  }, [isInterrupted, deleteAccount]);

  return {
    isVerifying: verification.isPending,
    isDeleting: deletion.isPending || deletion.isSuccess,
    error: verification.error ?? deletion.error,
    verifyPassword: (password, onVerified) => {
      deletion.reset();
      verification.mutate(password, { onSuccess: onVerified });
    },
    deleteAccount,
  };
}
