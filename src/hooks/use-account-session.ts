import type { AccountSession } from '@/services/account-session';

import { useSession } from './use-session';

export function useAccountSession(): AccountSession {
  const session = useSession();
  if (session.status === 'signedOut') {
    throw new Error('useAccountSession was called while signed out');
  }
  return session.accountSession;
}
