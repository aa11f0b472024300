import { doc } from 'firebase/firestore';

import type { PagedListSource } from '@/components/paged-list';
import { useAccountSession } from '@/hooks/use-account-session';
import { useLiveDocument } from '@/hooks/use-live-document';
import { useServices } from '@/hooks/use-services';

export function useBlockedMemberIds(): PagedListSource<string> {
  const { accounts } = useServices().backend.collections;
  const { memberId } = useAccountSession();
  const { data: account, error, retry } = useLiveDocument(doc(accounts, memberId));
  return { items: account?.blocked_member_ids, error, retry };
}
