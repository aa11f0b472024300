import { doc, type DocumentReference } from 'firebase/firestore';
import { useEffect, type ReactNode } from 'react';

import { getConversationId, getDeliveryId } from '@domain/ids';

import { useAccountSession } from '@/hooks/use-account-session';
import { useCurrentMember } from '@/hooks/use-current-member';
import { useLiveDocument } from '@/hooks/use-live-document';
import { useOutboxItems } from '@/hooks/use-outbox-items';
import { useServices } from '@/hooks/use-services';
import { logIfRejected } from '@/services/account-storage/device-write';
import type { Collections } from '@/services/collections';
import type { OutboxItem } from '@/services/outbox/outbox-types';

/** The document that exists once the server has committed `item`. A profile video creates none. */
function getResultReference(
  collections: Collections,
  memberId: string,
  { local_id, payload }: OutboxItem,
): DocumentReference<unknown> | null {
  if (payload.type === 'message') {
    return doc(collections.getMessages(getConversationId(memberId, payload.recipientId)), local_id);
  }
  if (payload.type === 'video' && payload.draft.destination.type !== 'profile') {
    return doc(collections.deliveries, getDeliveryId(payload.draft.videoId, memberId));
  }
  return null;
}

function FailedSendListener({ item }: { item: OutboxItem }): null {
  const { collections } = useServices().backend;
  const { outbox } = useAccountSession();
  const member = useCurrentMember();
  const { data: result } = useLiveDocument(getResultReference(collections, member.id, item));
  const { local_id: localId, payload } = item;
  const isProfileVideo =
    payload.type === 'video' && payload.draft.videoId === member.profile_video_id;
  const isCommitted = Boolean(result) || isProfileVideo;

  useEffect(() => {
    if (isCommitted) void logIfRejected(`Completing item ${localId}`, outbox.retry(localId));
  }, [isCommitted, localId, outbox]);

  return null;
}

/**
 * A send fails on the phone if every reply is lost, even though the server has committed it. Once a
 * listener shows that it has, repeating the call completes the item and delivers nothing twice.
 */
export function LostReplyRecovery(): ReactNode {
  return useOutboxItems()
    .filter((item) => item.state === 'failed' && item.is_dispatched && item.failure_reason === null)
    .map((item) => <FailedSendListener key={item.local_id} item={item} />);
}
