import { orderBy, query, where, type Query } from 'firebase/firestore';

import type { Delivery } from '@domain/documents';

import type { Collections } from './collections';

export type DeliveryFilter = 'all' | 'unread' | 'sent';

export const DELIVERY_PAGE_SIZE = 20;
/** The first element of the key of every live list of deliveries. */
export const DELIVERY_LIST_KEY = 'deliveries';

function selectInbox({ deliveries }: Collections, memberId: string): Query<Delivery> {
  return query(deliveries, where('recipient_id', '==', memberId), where('in_inbox', '==', true));
}

/** Newest first. */
export function createInboxQuery(
  collections: Collections,
  memberId: string,
  filter: DeliveryFilter,
): Query<Delivery> {
  const constraints = {
    all: [],
    unread: [where('viewed_at', '==', null)],
    sent: [where('owner_id', '==', memberId)],
  }[filter];
  return query(selectInbox(collections, memberId), ...constraints, orderBy('created_at', 'desc'));
}

/** Unordered: an order would need a composite index for each word. */
export function createInboxSearchQuery(
  collections: Collections,
  memberId: string,
  searchWords: string[],
): Query<Delivery> {
  const constraints = searchWords.map((word) => where(`search_terms.${word}`, '==', true));
  return query(selectInbox(collections, memberId), ...constraints);
}

/** The replies to `videoId` that `memberId` sent or received, newest first. */
export function createRepliesQuery(
  { deliveries }: Collections,
  memberId: string,
  videoId: string,
): Query<Delivery> {
  return query(
    deliveries,
    where('recipient_id', '==', memberId),
    where('reply_to', '==', videoId),
    orderBy('created_at', 'desc'),
  );
}

/** Every delivery of a video, including its owner's. Watched ones come first, latest first. */
export function createAudienceQuery(
  { deliveries }: Collections,
  ownerId: string,
  videoId: string,
): Query<Delivery> {
  return query(
    deliveries,
    where('owner_id', '==', ownerId),
    where('video_id', '==', videoId),
    orderBy('viewed_at', 'desc'),
  );
}
