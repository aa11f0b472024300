import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import { changeMemberStatus } from '../members/member-status';
import { getManagedMember } from './admin-access';

export const setMemberStatus = defineMemberCallable('setMemberStatus', (context, admin, request) =>
  changeMemberStatus(context, request, async (transaction) => {
    const { memberId, status } = request;
    // An admin who cannot deactivate themselves always leaves the organization an admin.
    if (memberId === admin.id) {
      throw createRefusal('notAllowed');
    }
    await getManagedMember(context, transaction, admin.id, memberId);
    const account = (await transaction.get(context.collections.accounts.doc(memberId))).data();
    if (status === 'active' && account?.deactivated_by_operator) {
      throw createRefusal('deactivatedByOperator');
    }
  }),
);
