import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { Delivery } from '@domain/documents';
import { getDeliveryId } from '@domain/ids';

import { forEachPage } from '../for-each-page';
import type { DatabaseContext } from '../server-context';

const CONCURRENCY = 16;

/** The member is listed in the sender's delivery and in those of the same send. */
async function removeFromRecipientLists(
  { firestore, collections }: DatabaseContext,
  { video_id, owner_id, recipient_id, recipient_ids }: Delivery,
): Promise<void> {
  const references = [owner_id, ...recipient_ids].map((memberId) =>
    collections.deliveries.doc(getDeliveryId(video_id, memberId)),
  );
  const batch = firestore.batch();
  for (const { exists, ref } of await firestore.getAll(...references, { fieldMask: [] })) {
    if (exists) batch.update(ref, { recipient_ids: FieldValue.arrayRemove(recipient_id) });
  }
  await batch.commit();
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
