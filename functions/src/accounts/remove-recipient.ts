import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { Delivery } from '@domain/documents';
import { getDeliveryId } from '@domain/ids';

import { forEachPage, writeEachDocument } from '../for-each-page';
import type { DatabaseContext } from '../server-context';

const CONCURRENCY = 16;

/** One transaction, so that a resumed deletion never lowers `watched_count` twice. */
function deleteDelivery(
  { firestore, collections }: DatabaseContext,
  snapshot: QueryDocumentSnapshot<Delivery, Delivery>,
): Promise<void> {
  const { video_id, owner_id, recipient_id } = snapshot.data();
  const senderReference = collections.deliveries.doc(getDeliveryId(video_id, owner_id));
  return firestore.runTransaction(async (transaction) => {
    const [delivery, senderDelivery] = await transaction.getAll(snapshot.ref, senderReference);
    if (delivery?.data()?.viewed_at && senderDelivery?.exists && owner_id !== recipient_id) {
      transaction.update(senderReference, { watched_count: FieldValue.increment(-1) });
    }
    transaction.delete(snapshot.ref);
  });
}

/** Deletes the member's deliveries and takes them off the recipient lists of other members. */
export async function removeRecipient(context: DatabaseContext, memberId: string): Promise<void> {
  const { deliveries } = context.collections;
  await forEachPage(deliveries.where('recipient_id', '==', memberId), (snapshots) =>
    pMap(snapshots, (snapshot) => deleteDelivery(context, snapshot), { concurrency: CONCURRENCY }),
  );
  await writeEachDocument(
    deliveries.where('recipient_ids', 'array-contains', memberId),
    (batch, { ref }) => batch.update(ref, { recipient_ids: FieldValue.arrayRemove(memberId) }),
  );
}
