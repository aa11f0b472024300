import { getDeliveryId } from '@domain/ids';
import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import { getReachableMemberIds } from '../members/reachable-members';

export const setReaction = defineMemberCallable(
  'setReaction',
  async (context, member, { videoId, reaction }) => {
    const deliveryRef = context.collections.deliveries.doc(getDeliveryId(videoId, member.id));
    const delivery = (await deliveryRef.get()).data();
    if (!delivery) throw createRefusal('videoUnavailable');
    if (delivery.owner_id === member.id) throw createRefusal('notAllowed');

    // Taking a reaction back is always allowed.
    if (reaction !== null) {
      const reachableIds = await getReachableMemberIds(context, member.id, [delivery.owner_id]);
      if (reachableIds.length === 0) throw createRefusal('undeliverable');
    }
    await deliveryRef.update({ reaction });
  },
);
