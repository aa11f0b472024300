import type { Member } from '@domain/documents';

import { useSession } from './use-session';

export function useCurrentMember(): Member {
  const session = useSession();
  if (!('member' in session)) {
    throw new Error(`useCurrentMember was called while the session status is ${session.status}`);
  }
  return session.member;
}
