import { createRefusal } from '@domain/refusals';
import { isShareLinkActive } from '@domain/share-links';

import { defineMemberCallable } from '../callable';
import { isVideoPublished } from '../videos/own-video';
import { getSenderDeliveryRef, readUnrevokedLink, writeShareLink } from './share-links';

export const createShareLink = defineMemberCallable(
  'createShareLink',
  (context, member, { videoId, expiryDays }) =>
    context.firestore.runTransaction(async (transaction) => {
      const { videos, shareLinks } = context.collections;
      const [videoSnapshot, link] = await Promise.all([
        transaction.get(videos.doc(videoId)),
        readUnrevokedLink(context, transaction, videoId),
      ]);
      const video = videoSnapshot.data();
      if (video && video.owner_id !== member.id) throw createRefusal('notAllowed');
      if (!isVideoPublished(video)) throw createRefusal('videoUnavailable');
      if (link && isShareLinkActive(link, context.getTimeMs())) return { token: link.token };

      if (link) transaction.update(shareLinks.doc(link.token), { revoked: true });
      const deliveryRef = getSenderDeliveryRef(context, video);
      if (deliveryRef) transaction.update(deliveryRef, { link_view_count: 0 });
      return { token: writeShareLink(context, transaction, video, expiryDays) };
    }),
);
