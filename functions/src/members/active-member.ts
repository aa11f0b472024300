import type { Transaction } from 'firebase-admin/firestore';

import type { Member } from '@domain/documents';
import { createRefusal } from '@domain/refusals';

import type { DatabaseContext } from '../server-context';

/** Reads the caller again, so that `transaction` cannot commit after they are deactivated. */
export async function getActiveMember(
  { collections }: DatabaseContext,
  transaction: Transaction,
  memberId: string,
): Promise<Member> {
  const member = (await transaction.get(collections.members.doc(memberId))).data();
  if (member?.status !== 'active') {
    throw createRefusal('notActiveMember');
  }
  return member;
}
