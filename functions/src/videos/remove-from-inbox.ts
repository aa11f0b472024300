import { getDeliveryId } from '@domain/ids';
import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';

/** The delivery stays, so that the video still opens from a conversation or a reply. */
export const removeFromInbox = defineMemberCallable(
  'removeFromInbox',
  async (context, member, { videoId }) => {
    const deliveryRef = context.collections.deliveries.doc(getDeliveryId(videoId, member.id));
    const delivery = (await deliveryRef.get()).data();
    if (!delivery) return;
    // The Inbox row is the sender's only way to the video's link and its Delete action.
    if (delivery.owner_id === member.id) throw createRefusal('notAllowed');
    await deliveryRef.update({ in_inbox: false });
  },
);
