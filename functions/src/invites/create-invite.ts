import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import { getActiveMember } from '../members/active-member';
import { buildInvite } from './build-invite';
import { recountInvitesLeft } from './invite-allowance';
import { getRequestedCodes } from './requested-codes';

export const createInvite = defineMemberCallable('createInvite', (context, member, { requestId }) =>
  context.firestore.runTransaction(async (transaction) => {
    const { invites, accounts } = context.collections;
    await getActiveMember(context, transaction, member.id);
    const [earlierCode] = await getRequestedCodes(context, transaction, member.id, requestId);
    if (earlierCode) {
      return { code: earlierCode };
    }

    const invitesLeft = await recountInvitesLeft(context, transaction, member.id);
    if (invitesLeft <= 0) {
      throw createRefusal('noInvitesLeft');
    }
    const invite = buildInvite(
      { issued_by: member.id, organization_id: null, role: 'member', request_id: requestId },
      context.getTimeMs(),
    );
    transaction.create(invites.doc(invite.code), invite);
    transaction.update(accounts.doc(member.id), { invites_left: invitesLeft - 1 });
    return { code: invite.code };
  }),
);
