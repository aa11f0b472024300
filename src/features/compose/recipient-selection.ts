import type { Delivery } from '@domain/documents';
import { MAX_RECIPIENT_COUNT } from '@domain/limits';

/** Appends the ids that are new. Returns null if the result would exceed the recipient limit. */
export function mergeRecipientIds(currentIds: string[], addedIds: string[]): string[] | null {
  const mergedIds = [...new Set([...currentIds, ...addedIds])];
  return mergedIds.length > MAX_RECIPIENT_COUNT ? null : mergedIds;
}

/** The sender and the other recipients of the video that `delivery` brought. */
export function getReplyAllIds(delivery: Delivery): string[] {
  return [delivery.owner_id, ...delivery.recipient_ids].filter(
    (memberId) => memberId !== delivery.recipient_id,
  );
}
