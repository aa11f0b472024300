import type { QueryClient } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';

import { openAccountSession, type AccountSession } from '@/services/account-session';
import { eraseQueryCache, persistQueryCache } from '@/services/live-query/query-persistence';
import type { Services } from '@/services/services';

export type AccountState =
  | { status: 'starting' | 'signedOut' }
  | { status: 'signedIn'; accountSession: AccountSession }
  | { status: 'failed'; error: unknown };

/**
 * Opens the device state of whichever account Auth reports, and erases the caches of an account
 * that signs out. Returns a function that stops watching and erases nothing.
 */
export function watchAccount(
  services: Services,
  queryClient: QueryClient,
  onChange: (state: AccountState) => void,
): () => void {
  let openAccount: { accountSession: AccountSession; stopPersisting(): void } | null = null;
  let pendingWork = Promise.resolve();

  function closeAccount(): void {
    openAccount?.stopPersisting();
    openAccount?.accountSession.close();
    openAccount = null;
  }

  async function switchAccount(memberId: string | null): Promise<void> {
    const previousSession = openAccount?.accountSession;
    closeAccount();
    if (previousSession || memberId === null) {
      onChange({ status: 'signedOut' });
      await previousSession?.mediaCache.clear();
      await eraseQueryCache(queryClient, services.storage);
    }
    if (memberId !== null) {
      const [accountSession, stopPersisting] = await Promise.all([
        openAccountSession(services, memberId),
        persistQueryCache(queryClient, services.storage, memberId),
      ]);
      openAccount = { accountSession, stopPersisting };
      onChange({ status: 'signedIn', accountSession });
    }
  }

  const unsubscribe = onAuthStateChanged(services.backend.auth, (user) => {
    pendingWork = pendingWork
      .then(() => switchAccount(user?.uid ?? null))
      .catch((error: unknown) => onChange({ status: 'failed', error }));
  });

  return () => {
    unsubscribe();
    void pendingWork.then(closeAccount);
  };
}
