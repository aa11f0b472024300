import type { Transaction } from 'firebase-admin/firestore';

import { createRefusal } from '@domain/refusals';

import type { ServerContext } from '../server-context';

/**
 * Returns the `recipientIds` that are active and have not blocked the sender, in one batched read.
 * Within `transaction`, neither side can start deleting their account before the send commits.
 */
export async function getReachableMemberIds(
  { firestore, collections }: ServerContext,
  senderId: string,
  recipientIds: readonly string[],
  transaction?: Transaction,
): Promise<string[]> {
  const references = [
    firestore.doc(collections.members.doc(senderId).path),
    ...recipientIds.flatMap((id) => [
      firestore.doc(collections.members.doc(id).path),
      firestore.doc(collections.accounts.doc(id).path),
    ]),
  ];
  const options = { fieldMask: ['status', 'blocked_member_ids'] };
  const [sender, ...snapshots] = await (transaction
    ? transaction.getAll(...references, options)
    : firestore.getAll(...references, options));
  if (sender?.get('status') !== 'active') {
    throw createRefusal('notActiveMember');
  }

  return recipientIds.filter((_, index) => {
    const [member, account] = snapshots.slice(index * 2, index * 2 + 2);
    const blockedIds: string[] = account?.get('blocked_member_ids') ?? [];
    return member?.get('status') === 'active' && !blockedIds.includes(senderId);
  });
}
