import type { UseMutationResult } from '@tanstack/react-query';
import { createUserWithEmailAndPassword } from 'firebase/auth';

import { useRetryingMutation } from '@/hooks/use-retrying-mutation';
import { useServices } from '@/hooks/use-services';

import type { Credentials } from './credential-schemas';
import { getInstallationId } from './installation-id';

/** Creates the Auth user, unless an earlier attempt already has, and redeems `code` for it. */
export function useSignUp(code: string): UseMutationResult<void, Error, Credentials> {
  const services = useServices();
  const { auth, callFunction } = services.backend;

  return useRetryingMutation(async ({ email, password }: Credentials) => {
    if (!auth.currentUser) await createUserWithEmailAndPassword(auth, email, password);
    await callFunction('redeemInvite', { code, installationId: await getInstallationId(services) });
  });
}
