import { FieldValue } from 'firebase-admin/firestore';

import { getDeliveryId } from '@domain/ids';

import { defineMemberCallable } from '../callable';

/** Succeeds without a delivery, because a queued mark can arrive after the video's deletion. */
export const markVideoViewed = defineMemberCallable(
  'markVideoViewed',
  (context, member, { videoId }) =>
    context.firestore.runTransaction(async (transaction) => {
      const { deliveries } = context.collections;
      const deliveryRef = deliveries.doc(getDeliveryId(videoId, member.id));
      const delivery = (await transaction.get(deliveryRef)).data();
      if (delivery?.viewed_at !== null) return;

      transaction.update(deliveryRef, { viewed_at: context.getTimeMs() });
      transaction.update(deliveries.doc(getDeliveryId(videoId, delivery.owner_id)), {
        watched_count: FieldValue.increment(1),
      });
    }),
);
