import { doc } from 'firebase/firestore';

import type { Account } from '@domain/documents';

import { useAccountSession } from './use-account-session';
import { useLiveDocument } from './use-live-document';
import { useServices } from './use-services';

/** The private part of the signed-in member, or undefined while it is loading. */
export function useAccount(): Account | undefined {
  const { accounts } = useServices().backend.collections;
  const { memberId } = useAccountSession();
  return useLiveDocument(doc(accounts, memberId)).data ?? undefined;
}
