import { FieldValue } from 'firebase-admin/firestore';

import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';

export const setMemberBlocked = defineMemberCallable(
  'setMemberBlocked',
  async ({ collections: { members, accounts } }, member, { memberId, isBlocked }) => {
    if (memberId === member.id) {
      throw createRefusal('notAllowed');
    }
    if (isBlocked && !(await members.doc(memberId).get()).exists) {
      throw createRefusal('memberUnavailable');
    }
    await accounts.doc(member.id).update({
      blocked_member_ids: isBlocked
        ? FieldValue.arrayUnion(memberId)
        : FieldValue.arrayRemove(memberId),
    });
  },
);
