import { createContext, use } from 'react';

import type { Member } from '@domain/documents';

import type { AccountSession } from '@/services/account-session';

export type Session =
  | { status: 'signedOut' }
  // `loading`: signed in, and the member document has not arrived yet.
  | { status: 'loading' | 'noMember'; accountSession: AccountSession }
  | {
      status: 'profileSetup' | 'active' | 'deactivated' | 'deleting';
      accountSession: AccountSession;
      member: Member;
    };

export const SessionContext = createContext<Session>({ status: 'signedOut' });

export function useSession(): Session {
  return use(SessionContext);
}
