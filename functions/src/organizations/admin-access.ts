import type { Transaction } from 'firebase-admin/firestore';

import type { Member } from '@domain/documents';
import { createRefusal } from '@domain/refusals';

import { getActiveMember } from '../members/active-member';
import type { DatabaseContext } from '../server-context';

export function isAdminOf(member: Member, organizationId: string | null): boolean {
  return (
    member.role === 'admin' && organizationId !== null && member.organization_id === organizationId
  );
}

/** Throws a Refusal unless `adminId` is an active admin of the organization of `memberId`. */
export async function getManagedMember(
  context: DatabaseContext,
  transaction: Transaction,
  adminId: string,
  memberId: string,
): Promise<Member> {
  const admin = await getActiveMember(context, transaction, adminId);
  const member = (await transaction.get(context.collections.members.doc(memberId))).data();
  if (!isAdminOf(admin, (member ?? admin).organization_id)) {
    throw createRefusal('notAllowed');
  }
  if (!member || member.status === 'deleting') {
    throw createRefusal('memberUnavailable');
  }
  return member;
}

/** True if `member` is the only active admin of an organization that has other active members. */
export async function needsSuccessor(
  { collections }: DatabaseContext,
  transaction: Transaction,
  member: Member,
): Promise<boolean> {
  if (member.status !== 'active' || !isAdminOf(member, member.organization_id)) {
    return false;
  }
  const activeMembers = collections.members
    .where('organization_id', '==', member.organization_id)
    .where('status', '==', 'active');
  const admins = await transaction.get(activeMembers.where('role', '==', 'admin').limit(2));
  return admins.size === 1 && (await transaction.get(activeMembers.limit(2))).size > 1;
}
