import { useState } from 'react';

import type { Invite } from '@domain/documents';
import { isInviteOpen } from '@domain/invites';
import { MAX_ORGANIZATION_INVITE_BATCH_SIZE } from '@domain/limits';

import { useCurrentMember } from '@/hooks/use-current-member';
import { useLiveList, type LiveList } from '@/hooks/use-live-list';
import { useServices } from '@/hooks/use-services';
import { createOrganizationInvitesQuery } from '@/services/invite-queries';

/** The organization's open codes, newest first. */
export function useOrganizationInvites(): LiveList<Invite> {
  const { collections } = useServices().backend;
  const organizationId = useCurrentMember().organization_id;
  const [openedAtMs] = useState(Date.now);
  const list = useLiveList(
    ['organizationInvites', organizationId],
    createOrganizationInvitesQuery(collections, organizationId),
    { pageSize: MAX_ORGANIZATION_INVITE_BATCH_SIZE },
  );
  return { ...list, items: list.items?.filter((invite) => isInviteOpen(invite, openedAtMs)) };
}
