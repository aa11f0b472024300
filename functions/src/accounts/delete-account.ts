import { RECENT_SIGN_IN_MS } from '@domain/limits';
import { createRefusal } from '@domain/refusals';

import { defineSignedInCallable, type SignedInUser } from '../callable';
import { needsSuccessor } from '../organizations/admin-access';
import type { ServerContext } from '../server-context';
import { deleteAuthUser, hasAuthUser } from './auth-users';
import { eraseAccount } from './erase-account';

function assertRecentSignIn(context: ServerContext, { authTimeMs }: SignedInUser): void {
  if (context.getTimeMs() - authTimeMs > RECENT_SIGN_IN_MS) {
    throw createRefusal('recentSignInRequired');
  }
}

/** From this commit on, the member has no access. Returns false if the user has no Member. */
function markMemberDeleting(context: ServerContext, user: SignedInUser): Promise<boolean> {
  const reference = context.collections.members.doc(user.uid);
  return context.firestore.runTransaction(async (transaction) => {
    const member = (await transaction.get(reference)).data();
    if (member && member.status !== 'deleting') {
      assertRecentSignIn(context, user);
      if (await needsSuccessor(context, transaction, member)) {
        throw createRefusal('lastAdmin');
      }
      transaction.update(reference, { status: 'deleting' });
    }
    return member !== undefined;
  });
}

export const deleteAccount = defineSignedInCallable('deleteAccount', async (context, { user }) => {
  if (await markMemberDeleting(context, user)) {
    await eraseAccount(context, user.uid);
  } else if (await hasAuthUser(context.auth, user.uid)) {
    assertRecentSignIn(context, user);
    await deleteAuthUser(context.auth, user.uid);
  }
});
