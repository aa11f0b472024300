import { onAuthStateChanged } from 'firebase/auth';
import { useSyncExternalStore } from 'react';

import { useServices } from './use-services';

/** Undefined while signed out, and at launch until Auth has restored its user. */
export function useAuthEmail(): string | undefined {
  const { auth } = useServices().backend;
  return useSyncExternalStore(
    (onChange) => onAuthStateChanged(auth, onChange),
    () => auth.currentUser?.email ?? undefined,
  );
}
