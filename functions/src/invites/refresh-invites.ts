import { defineMemberCallable } from '../callable';
import { recountInvitesLeft } from './invite-allowance';

export const refreshInvites = defineMemberCallable('refreshInvites', (context, member) =>
  context.firestore.runTransaction(async (transaction) => {
    const invitesLeft = await recountInvitesLeft(context, transaction, member.id);
    transaction.update(context.collections.accounts.doc(member.id), { invites_left: invitesLeft });
  }),
);
