import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import { getManagedMember } from './admin-access';

export const promoteToAdmin = defineMemberCallable(
  'promoteToAdmin',
  (context, admin, { memberId }) =>
    context.firestore.runTransaction(async (transaction) => {
      const member = await getManagedMember(context, transaction, admin.id, memberId);
      if (member.status !== 'active') {
        throw createRefusal('memberDeactivated');
      }
      transaction.update(context.collections.members.doc(memberId), { role: 'admin' });
    }),
);
