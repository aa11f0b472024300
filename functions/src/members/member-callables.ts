import { deleteAccount } from '../accounts/delete-account';
import { checkInvite } from '../invites/check-invite';
import { createInvite } from '../invites/create-invite';
import { redeemInvite } from '../invites/redeem-invite';
import { refreshInvites } from '../invites/refresh-invites';
import { revokeInvite } from '../invites/revoke-invite';
import { markConversationRead } from '../messages/mark-conversation-read';
import { sendMessage } from '../messages/send-message';
import { createReport } from '../moderation/create-report';
import { setMemberBlocked } from '../moderation/set-member-blocked';
import { createOrganizationInvites } from '../organizations/create-organization-invites';
import { promoteToAdmin } from '../organizations/promote-to-admin';
import { setMemberStatus } from '../organizations/set-member-status';
import { registerPushToken } from '../push/register-push-token';
import { unregisterPushToken } from '../push/unregister-push-token';
import { updateProfile } from './update-profile';

export const MEMBER_CALLABLES = {
  checkInvite,
  redeemInvite,
  createInvite,
  revokeInvite,
  refreshInvites,
  updateProfile,
  registerPushToken,
  unregisterPushToken,
  deleteAccount,
  sendMessage,
  markConversationRead,
  createOrganizationInvites,
  promoteToAdmin,
  setMemberStatus,
  setMemberBlocked,
  createReport,
};
