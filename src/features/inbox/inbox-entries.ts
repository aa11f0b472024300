import type { DeliveryFilter } from '@/services/delivery-queries';
import type { VideoDraft } from '@/services/drafts/draft-types';
import type { OutboxItem } from '@/services/outbox/outbox-types';
import type { Delivery } from '@domain/documents';

export type InboxFilter = DeliveryFilter | 'drafts';

export interface SendEntry {
  type: 'send';
  key: string;
  item: OutboxItem;
  draft: VideoDraft;
}

/** A send and the delivery that replaces it have the same `key`: the id of the video. */
export type InboxEntry =
  | SendEntry
  | { type: 'delivery'; key: string; delivery: Delivery }
  | { type: 'draft'; key: string; draft: VideoDraft };

/** The outbox items that become Inbox rows, newest first. A profile video never does. */
export function createSendEntries(items: OutboxItem[]): SendEntry[] {
  const entries = items.flatMap((item): SendEntry[] => {
    const { payload } = item;
    if (payload.type !== 'video' || payload.draft.destination.type === 'profile') return [];
    return [{ type: 'send', key: payload.draft.videoId, item, draft: payload.draft }];
  });
  const uniqueEntries = [...new Map(entries.map((entry) => [entry.key, entry])).values()];
  return uniqueEntries.sort((left, right) => right.item.created_at - left.item.created_at);
}

export function createDeliveryEntry(delivery: Delivery): InboxEntry {
  return { type: 'delivery', key: delivery.video_id, delivery };
}

/** Puts `sends` above `deliveries`, without the sends that the server has already delivered. */
export function mergeEntries(sends: SendEntry[], deliveries: Delivery[]): InboxEntry[] {
  const deliveredIds = new Set(deliveries.map((delivery) => delivery.video_id));
  return [
    ...sends.filter((send) => !deliveredIds.has(send.key)),
    ...deliveries.map(createDeliveryEntry),
  ];
}

export function getDraftRecipientIds({ destination, recipientIds }: VideoDraft): string[] {
  return destination.type === 'conversation' ? [destination.memberId] : recipientIds;
}

export function getDraftTitle({ destination, title }: VideoDraft): string {
  return destination.type === 'profile' ? 'Profile video' : title.trim() || 'Untitled video';
}
