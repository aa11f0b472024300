import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Delivery } from '@domain/documents';

import { useAccountSession } from './use-account-session';
import { useOutboxItems } from './use-outbox-items';

// A mark leaves the outbox when the call returns, which can be before the listener reports it.
const OPENED_VIDEO_IDS_KEY = ['openedVideoIds'];

/** Returns a test for unread deliveries that counts marks which the server has not reported yet. */
export function useUnreadPredicate(): (delivery: Delivery) => boolean {
  const outboxItems = useOutboxItems();
  const { data: openedVideoIds = [] } = useQuery<string[]>({
    queryKey: OPENED_VIDEO_IDS_KEY,
    queryFn: skipToken,
  });

  return ({ video_id: videoId, viewed_at: viewedAt }) =>
    viewedAt === null &&
    !openedVideoIds.includes(videoId) &&
    !outboxItems.some(
      ({ payload }) => payload.type === 'videoViewed' && payload.videoId === videoId,
    );
}

/** Queues the viewed mark for `delivery` if it is unread. */
export function useMarkViewed(delivery: Delivery | null): void {
  const { outbox } = useAccountSession();
  const queryClient = useQueryClient();
  const isUnread = useUnreadPredicate();
  const unreadVideoId = delivery && isUnread(delivery) ? delivery.video_id : null;

  useEffect(() => {
    if (unreadVideoId === null) return;
    queryClient.setQueryData<string[]>(OPENED_VIDEO_IDS_KEY, (ids = []) => [...ids, unreadVideoId]);
    outbox
      .markVideoViewed(unreadVideoId)
      .catch((error: unknown) => console.warn(`Could not queue mark for ${unreadVideoId}`, error));
  }, [outbox, queryClient, unreadVideoId]);
}
