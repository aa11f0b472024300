import {
  FieldValue,
  type DocumentSnapshot,
  type Query,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';

import type { Invite } from '@domain/documents';
import { isInviteOpen } from '@domain/invites';
import { INVITE_ALLOWANCE } from '@domain/limits';

import type { DatabaseContext } from '../server-context';

/** The member's codes whose status is `open`, which includes those not yet marked expired. */
export function getOpenInvitesQuery(
  { collections }: DatabaseContext,
  memberId: string,
): Query<Invite, Invite> {
  return collections.invites.where('issued_by', '==', memberId).where('status', '==', 'open');
}

/**
 * Marks the member's overdue codes expired and returns the value for `invites_left`.
 * It writes, so it must be the last read of `transaction`.
 */
export async function recountInvitesLeft(
  context: DatabaseContext,
  transaction: Transaction,
  memberId: string,
): Promise<number> {
  // Locking the account serializes the transactions that count this member's codes.
  await transaction.get(context.collections.accounts.doc(memberId));
  const { docs } = await transaction.get(
    getOpenInvitesQuery(context, memberId).where('organization_id', '==', null),
  );
  const nowMs = context.getTimeMs();
  const overdueSnapshots = docs.filter((snapshot) => !isInviteOpen(snapshot.data(), nowMs));
  for (const { ref } of overdueSnapshots) {
    transaction.update(ref, { status: 'expired' });
  }
  return INVITE_ALLOWANCE - (docs.length - overdueSnapshots.length);
}

/** Adds the writes that close an open code and return it to its issuer's allowance. */
export function closeInvite(
  { collections }: DatabaseContext,
  batch: WriteBatch,
  snapshot: DocumentSnapshot<Invite, Invite>,
  changes: { status: 'revoked' } | { status: 'used'; used_by: string },
): void {
  // The batch fails if the code has changed since it was read, so a code closes only once.
  batch.update(snapshot.ref, changes, { lastUpdateTime: snapshot.updateTime });
  const invite = snapshot.data();
  if (invite?.issued_by && invite.organization_id === null) {
    batch.update(collections.accounts.doc(invite.issued_by), {
      invites_left: FieldValue.increment(1),
    });
  }
}
