import type { Account, Member } from '@domain/documents';
import { INVITE_ALLOWANCE } from '@domain/limits';
import { createRefusal } from '@domain/refusals';

import { hasAuthUser } from '../accounts/auth-users';
import { defineSignedInCallable } from '../callable';
import { NO_PUSH_REGISTRATION } from '../push/push-registration';
import type { ServerContext } from '../server-context';
import { findOpenInvite, type OpenInvite } from './find-open-invite';
import { closeInvite } from './invite-allowance';

const NEW_ACCOUNT: Account = {
  ...NO_PUSH_REGISTRATION,
  invites_left: INVITE_ALLOWANCE,
  notify_videos: true,
  notify_messages: true,
  blocked_member_ids: [],
};

function buildMember(uid: string, { invite, organization }: OpenInvite, nowMs: number): Member {
  return {
    id: uid,
    auth_uid: uid,
    display_name: '',
    sort_name: '',
    title: null,
    organization: organization?.name ?? null,
    bio: null,
    profile_video_id: null,
    organization_id: invite.organization_id,
    role: invite.role,
    status: 'active',
    search_terms: {},
    created_at: nowMs,
  };
}

/** One atomic commit with preconditions. It takes no read lock, so rivals cannot deadlock. */
async function createMember(
  context: ServerContext,
  uid: string,
  openInvite: OpenInvite,
): Promise<void> {
  const { members, accounts } = context.collections;
  const batch = context.firestore.batch();
  closeInvite(context, batch, openInvite.snapshot, { status: 'used', used_by: uid });
  batch.create(members.doc(uid), buildMember(uid, openInvite, context.getTimeMs()));
  batch.create(accounts.doc(uid), NEW_ACCOUNT);
  try {
    await batch.commit();
  } catch (error) {
    const isStillOpen = (await openInvite.snapshot.ref.get()).data()?.status === 'open';
    throw isStillOpen ? error : createRefusal('inviteNotValid');
  }
}

export const redeemInvite = defineSignedInCallable(
  'redeemInvite',
  async (context, caller, request) => {
    const { uid } = caller.user;
    const memberReference = context.collections.members.doc(uid);
    const member = (await memberReference.get()).data();
    if (member?.status === 'active') {
      return;
    }
    if (member) {
      throw createRefusal('notActiveMember');
    }
    if (!(await hasAuthUser(context.auth, uid))) {
      throw createRefusal('signedOut');
    }

    try {
      await createMember(context, uid, await findOpenInvite(context, caller, request));
    } catch (error) {
      // A concurrent call by the same user may have created the Member.
      if (!(await memberReference.get()).exists) {
        throw error;
      }
    }
  },
);
