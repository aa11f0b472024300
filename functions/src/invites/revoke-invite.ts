import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import { isAdminOf } from '../organizations/admin-access';
import { closeInvite } from './invite-allowance';

export const revokeInvite = defineMemberCallable(
  'revokeInvite',
  async (context, member, { code }) => {
    const snapshot = await context.collections.invites.doc(code).get();
    const invite = snapshot.data();
    // An unknown code gets the same answer as another member's, so this cannot test codes.
    if (!invite || (invite.issued_by !== member.id && !isAdminOf(member, invite.organization_id))) {
      throw createRefusal('notAllowed');
    }
    if (invite.status === 'used') {
      throw createRefusal('inviteAlreadyUsed');
    }
    if (invite.status === 'open') {
      const batch = context.firestore.batch();
      closeInvite(context, batch, snapshot, { status: 'revoked' });
      await batch.commit();
    }
  },
);
