import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import { getExpiryTimeMs } from './share-links';

export const setShareLinkExpiry = defineMemberCallable(
  'setShareLinkExpiry',
  async (context, member, { token, expiryDays }) => {
    const linkRef = context.collections.shareLinks.doc(token);
    const link = (await linkRef.get()).data();
    if (link?.owner_id !== member.id) throw createRefusal('notAllowed');
    if (link.revoked) throw createRefusal('shareLinkRevoked');
    await linkRef.update({ expires_at: getExpiryTimeMs(context, expiryDays) });
  },
);
