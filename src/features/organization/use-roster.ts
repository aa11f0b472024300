import type { Member } from '@domain/documents';

import { useCurrentMember } from '@/hooks/use-current-member';
import { useLiveList, type LiveList } from '@/hooks/use-live-list';
import { useServices } from '@/hooks/use-services';
import { createRosterQuery } from '@/services/member-queries';

/** Every member of the signed-in admin's organization, including deactivated ones. */
export function useRoster(): LiveList<Member> {
  const { collections } = useServices().backend;
  const organizationId = useCurrentMember().organization_id;
  const list = useLiveList(
    ['roster', organizationId],
    createRosterQuery(collections, organizationId),
  );
  return { ...list, items: list.items?.filter(({ status }) => status !== 'deleting') };
}
