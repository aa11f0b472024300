import type { QueryClient } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';

import { openAccountSession, type AccountSession } from '@/services/account-session';
import { logIfRejected } from '@/services/account-storage/device-write';
import { eraseQueryCache, persistQueryCache } from '@/services/live-query/query-persistence';
import type { Services } from '@/services/services';

export type AccountState =
  | { status: 'starting' | 'signedOut' }
  | { status: 'signedIn'; accountSession: AccountSession }
  | { status: 'failed'; error: unknown };

const MEMBER_ID_KEY = 'signed-in-member-id';

/**
 * Opens the device state of whichever account Auth reports, and erases the caches of an account
 * that signs out. Returns a function that stops watching and erases nothing.
 */
export function watchAccount(
  services: Services,
  queryClient: QueryClient,
  onChange: (state: AccountState) => void,
): () => void {
  const { storage, backend } = services;
  let currentAccount: { accountSession: AccountSession; stopPersisting(): void } | null = null;
  let pendingWork = Promise.resolve();

  function enqueueWork(work: () => Promise<void>): void {
    pendingWork = pendingWork
      .then(work)
      .catch((error: unknown) => onChange({ status: 'failed', error }));
  }

  async function openAccount(memberId: string): Promise<void> {
    const [accountSession, stopPersisting] = await Promise.all([
      openAccountSession(services, memberId),
      persistQueryCache(queryClient, storage, memberId),
    ]);
    currentAccount = { accountSession, stopPersisting };
    onChange({ status: 'signedIn', accountSession });
  }

  function closeAccount(): void {
    currentAccount?.stopPersisting();
    currentAccount?.accountSession.close();
    currentAccount = null;
  }

  async function handleAuthChange(memberId: string | null): Promise<void> {
    const previousSession = currentAccount?.accountSession;
    if (previousSession?.memberId === memberId) {
      previousSession.outbox.flush();
      return;
    }
    closeAccount();
    if (previousSession || memberId === null) {
      onChange({ status: 'signedOut' });
      await storage.removeItem(MEMBER_ID_KEY);
      await previousSession?.mediaCache.clear();
      await eraseQueryCache(queryClient, storage);
    }
    if (memberId !== null) {
      await logIfRejected(`Writing ${MEMBER_ID_KEY}`, storage.setItem(MEMBER_ID_KEY, memberId));
      await openAccount(memberId);
    }
  }

  // Auth asks the server before it reports the stored user, which on a stalled connection takes up
  // to a minute. The last account opens meanwhile, and its requests wait for Auth.
  enqueueWork(async () => {
    const storedMemberId = await storage.getItem(MEMBER_ID_KEY);
    if (storedMemberId !== null) {
      await openAccount(storedMemberId);
    }
  });
  const unsubscribe = onAuthStateChanged(backend.auth, (user) =>
    enqueueWork(() => handleAuthChange(user?.uid ?? null)),
  );

  return () => {
    unsubscribe();
    void pendingWork.then(closeAccount);
  };
}
