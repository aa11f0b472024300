import { useEffect, useState } from 'react';

import type { Invite } from '@domain/documents';
import { isInviteOpen } from '@domain/invites';

import { useCallable } from '@/hooks/use-callable';
import { useCurrentMember } from '@/hooks/use-current-member';
import { useLiveList } from '@/hooks/use-live-list';
import { useIsOnline } from '@/hooks/use-network-state';
import { useServices } from '@/hooks/use-services';
import { createInviteHistoryQuery, createOpenInvitesQuery } from '@/services/invite-queries';

interface Invites {
  /** Undefined while loading. */
  lists: { open: Invite[]; earlier: Invite[] } | undefined;
  error: Error | null;
  retry(): void;
  loadMore(): void;
}

/** The member's own invites, without the codes that they issued as an organization's admin. */
export function useInvites(): Invites {
  const { collections } = useServices().backend;
  const memberId = useCurrentMember().id;
  const isOnline = useIsOnline();
  const [openedAtMs] = useState(Date.now);

  // An open invite can be older than the first page of the history, so it has its own query.
  const open = useLiveList(
    ['openInvites', memberId],
    createOpenInvitesQuery(collections, memberId),
  );
  const history = useLiveList(
    ['invites', memberId],
    createInviteHistoryQuery(collections, memberId),
  );

  // The server frees the allowance of expired codes when asked.
  const { mutate: refreshInvites } = useCallable('refreshInvites');
  useEffect(() => {
    if (isOnline) refreshInvites({});
  }, [isOnline, refreshInvites]);

  return {
    lists: open.items &&
      history.items && {
        open: open.items
          .filter((invite) => isInviteOpen(invite, openedAtMs))
          .sort((first, second) => second.created_at - first.created_at),
        earlier: history.items.filter((invite) => !isInviteOpen(invite, openedAtMs)),
      },
    error: open.error ?? history.error,
    retry: history.retry,
    loadMore: history.loadMore,
  };
}
