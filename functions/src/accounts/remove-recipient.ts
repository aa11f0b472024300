import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { Delivery } from '@domain/documents';
import { getDeliveryId } from '@domain/ids';

import { forEachPage } from '../for-each-page';
import type { DatabaseContext } from '../server-context';

const CONCURRENCY = 16;

/** `recipient_ids` is not indexed, because one send to 200 members would write 40,000 entries. */
function removeFromRecipientLists(
  { firestore, collections }: DatabaseContext,
  { video_id, recipient_id }: Delivery,
): Promise<void> {
  return forEachPage(collections.deliveries.where('video_id', '==', video_id), (snapshots) => {
    const batch = firestore.batch();
    for (const snapshot of snapshots) {
      if (snapshot.data().recipient_ids.includes(recipient_id)) {
        batch.update(snapshot.ref, { recipient_ids: FieldValue.arrayRemove(recipient_id) });
      }
    }
    return batch.commit();
  });
}

/** One transaction, so that a resumed deletion never lowers `watched_count` twice. */
function deleteDelivery(
  { firestore, collections: { deliveries } }: DatabaseContext,
  { video_id, owner_id, recipient_id }: Delivery,
): Promise<void> {
  const reference = deliveries.doc(getDeliveryId(video_id, recipient_id));
  const senderReference = deliveries.doc(getDeliveryId(video_id, owner_id));
  return firestore.runTransaction(async (transaction) => {
    const [delivery, senderDelivery] = await transaction.getAll(reference, senderReference);
    if (delivery?.data()?.viewed_at && senderDelivery?.exists) {
      transaction.update(senderReference, { watched_count: FieldValue.increment(-1) });
    }
    transaction.delete(reference);
  });
}

/** Removes the member from the videos that they received. Their own must be erased first. */
export function removeRecipient(context: DatabaseContext, memberId: string): Promise<void> {
  const receivedDeliveries = context.collections.deliveries.where('recipient_id', '==', memberId);
  return forEachPage(receivedDeliveries, (snapshots) =>
    pMap(
      snapshots.map((snapshot) => snapshot.data()),
      async (delivery) => {
        await removeFromRecipientLists(context, delivery);
        await deleteDelivery(context, delivery);
      },
      { concurrency: CONCURRENCY },
    ),
  );
}
