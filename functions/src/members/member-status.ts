import type { Transaction } from 'firebase-admin/firestore';

import type { CallableRequest } from '@domain/callables';

import { writeEachDocument } from '../for-each-page';
import { closeInvite, getOpenInvitesQuery } from '../invites/invite-allowance';
import { NO_PUSH_REGISTRATION } from '../push/push-registration';
import type { DatabaseContext } from '../server-context';

export type StatusChange = CallableRequest<'setMemberStatus'>;

/**
 * Deactivates or reactivates a member. `authorize` runs first in the same transaction; it throws
 * to refuse the change, and may add writes of its own.
 */
export async function changeMemberStatus(
  context: DatabaseContext,
  { memberId, status }: StatusChange,
  authorize: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const { members, accounts } = context.collections;
  await context.firestore.runTransaction(async (transaction) => {
    await authorize(transaction);
    transaction.update(members.doc(memberId), { status });
    if (status === 'deactivated') {
      // A deactivated member cannot call unregisterPushToken when they sign out.
      transaction.update(accounts.doc(memberId), NO_PUSH_REGISTRATION);
    }
  });
  if (status === 'deactivated') {
    await writeEachDocument(getOpenInvitesQuery(context, memberId), (batch, snapshot) =>
      closeInvite(context, batch, snapshot, { status: 'revoked' }),
    );
  }
}
