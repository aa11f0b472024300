import { orderBy, query, where } from 'firebase/firestore';

import type { Member } from '@domain/documents';

import { useCurrentMember } from '@/hooks/use-current-member';
import { useLiveList, type LiveList } from '@/hooks/use-live-list';
import { useServices } from '@/hooks/use-services';

/** Every member of the signed-in admin's organization, including deactivated ones. */
export function useRoster(): LiveList<Member> {
  const { members } = useServices().backend.collections;
  const organizationId = useCurrentMember().organization_id;
  const list = useLiveList(
    ['roster', organizationId],
    query(members, where('organization_id', '==', organizationId), orderBy('sort_name')),
  );
  return { ...list, items: list.items?.filter(({ status }) => status !== 'deleting') };
}
