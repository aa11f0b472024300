import { orderBy, query, where } from 'firebase/firestore';
import { useState } from 'react';

import type { Invite } from '@domain/documents';
import { isInviteOpen } from '@domain/invites';
import { MAX_ORGANIZATION_INVITE_BATCH_SIZE } from '@domain/limits';

import { useCurrentMember } from '@/hooks/use-current-member';
import { useLiveList, type LiveList } from '@/hooks/use-live-list';
import { useServices } from '@/hooks/use-services';

/** The organization's open codes, newest first. */
export function useOrganizationInvites(): LiveList<Invite> {
  const { invites } = useServices().backend.collections;
  const organizationId = useCurrentMember().organization_id;
  const [openedAtMs] = useState(Date.now);
  const list = useLiveList(
    ['organizationInvites', organizationId],
    query(
      invites,
      where('organization_id', '==', organizationId),
      where('status', '==', 'open'),
      // A code that makes its user an admin must not end up in a shared list.
      where('role', '==', 'member'),
      orderBy('expires_at', 'desc'),
    ),
    { pageSize: MAX_ORGANIZATION_INVITE_BATCH_SIZE },
  );
  return { ...list, items: list.items?.filter((invite) => isInviteOpen(invite, openedAtMs)) };
}
