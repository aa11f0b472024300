import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import { getSenderDeliveryRef } from './share-links';

export const revokeShareLink = defineMemberCallable(
  'revokeShareLink',
  (context, member, { token }) =>
    context.firestore.runTransaction(async (transaction) => {
      const { videos, shareLinks } = context.collections;
      const link = (await transaction.get(shareLinks.doc(token))).data();
      if (link?.owner_id !== member.id) throw createRefusal('notAllowed');
      if (link.revoked) return;

      const video = (await transaction.get(videos.doc(link.video_id))).data();
      const deliveryRef = video && getSenderDeliveryRef(context, video);
      if (deliveryRef) transaction.update(deliveryRef, { link_view_count: null });
      transaction.update(shareLinks.doc(token), { revoked: true });
    }),
);
