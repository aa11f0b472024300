import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import { buildInvite, type InviteOrigin } from '../invites/build-invite';
import { getRequestedCodes } from '../invites/requested-codes';
import { getActiveMember } from '../members/active-member';
import { isAdminOf } from './admin-access';

export const createOrganizationInvites = defineMemberCallable(
  'createOrganizationInvites',
  (context, { id: adminId }, { requestId, count }) =>
    context.firestore.runTransaction(async (transaction) => {
      const admin = await getActiveMember(context, transaction, adminId);
      if (!isAdminOf(admin, admin.organization_id)) {
        throw createRefusal('notAllowed');
      }
      const earlierCodes = await getRequestedCodes(context, transaction, adminId, requestId);
      if (earlierCodes.length > 0) {
        return { codes: earlierCodes };
      }

      const origin: InviteOrigin = {
        issued_by: adminId,
        organization_id: admin.organization_id,
        role: 'member',
        request_id: requestId,
      };
      const invites = Array.from({ length: count }, () => buildInvite(origin, context.getTimeMs()));
      for (const invite of invites) {
        transaction.create(context.collections.invites.doc(invite.code), invite);
      }
      return { codes: invites.map(({ code }) => code).sort() };
    }),
);
