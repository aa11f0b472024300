import { orderBy, query, where, type Query } from 'firebase/firestore';

import type { Invite } from '@domain/documents';

import type { Collections } from './collections';

function selectOwnInvites({ invites }: Collections, memberId: string): Query<Invite> {
  return query(invites, where('issued_by', '==', memberId), where('organization_id', '==', null));
}

export function createOpenInvitesQuery(collections: Collections, memberId: string): Query<Invite> {
  return query(selectOwnInvites(collections, memberId), where('status', '==', 'open'));
}

/** Newest first. */
export function createInviteHistoryQuery(
  collections: Collections,
  memberId: string,
): Query<Invite> {
  return query(selectOwnInvites(collections, memberId), orderBy('created_at', 'desc'));
}

/** The organization's open codes, newest first. */
export function createOrganizationInvitesQuery(
  { invites }: Collections,
  organizationId: string | null,
): Query<Invite> {
  return query(
    invites,
    where('organization_id', '==', organizationId),
    where('status', '==', 'open'),
    // A code that makes its user an admin must not end up in a shared list.
    where('role', '==', 'member'),
    orderBy('expires_at', 'desc'),
  );
}
