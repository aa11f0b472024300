import { doc } from 'firebase/firestore';

import type { Member } from '@domain/documents';

import { useLiveDocument } from './use-live-document';
import { useServices } from './use-services';

/** Returns undefined while the member is loading, and null for a former member. */
export function useMember(memberId: string | null): Member | null | undefined {
  const { members } = useServices().backend.collections;
  const { data: member } = useLiveDocument(memberId ? doc(members, memberId) : null);
  return member?.status === 'deleting' ? null : member;
}
