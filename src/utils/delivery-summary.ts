import type { Delivery } from '@domain/documents';
import { formatCount } from '@domain/format';
import type { VideoIdentity } from '@domain/media-keys';

export interface DeliverySummary {
  kind: 'watched' | 'unwatched' | 'link' | 'unshared' | 'reply' | 'attachments' | 'audience';
  text: string;
}

export function getVideoIdentity(delivery: Delivery): VideoIdentity {
  return { ownerId: delivery.owner_id, videoId: delivery.video_id };
}

/** Whether this is the delivery that the sender has of their own video. */
export function isSenderDelivery(delivery: Delivery): boolean {
  return delivery.owner_id === delivery.recipient_id;
}

export function formatWatchedCount({ watched_count, recipient_ids }: Delivery): string {
  return `Watched by ${watched_count} of ${recipient_ids.length}`;
}

/** The recipients as one of them sees them: "To you and 6 others". */
export function formatAudience(delivery: Delivery): string {
  const otherCount = delivery.recipient_ids.length - 1;
  return otherCount > 0 ? `To you and ${formatCount(otherCount, 'other')}` : 'To you';
}

function summarizeSentVideo(delivery: Delivery): DeliverySummary {
  if (delivery.recipient_ids.length > 0) {
    return delivery.watched_count > 0
      ? { kind: 'watched', text: formatWatchedCount(delivery) }
      : { kind: 'unwatched', text: 'Not watched yet' };
  }
  // Without a view count, the link was revoked or every recipient has left.
  return delivery.link_view_count === null
    ? { kind: 'unshared', text: 'Only you can watch it' }
    : { kind: 'link', text: formatCount(delivery.link_view_count, 'view') };
}

/** The last line of a row. In a list of replies, saying "Reply" would add nothing. */
export function summarizeDelivery(delivery: Delivery, isInReplyList = false): DeliverySummary {
  if (isSenderDelivery(delivery)) return summarizeSentVideo(delivery);

  if (delivery.reply_to !== null && !isInReplyList) {
    const isReplyToMember = delivery.reply_to_owner_id === delivery.recipient_id;
    return { kind: 'reply', text: isReplyToMember ? 'Reply to your video' : 'Reply to a video' };
  }
  if (delivery.attachment_count > 0) {
    return { kind: 'attachments', text: formatCount(delivery.attachment_count, 'attachment') };
  }
  return { kind: 'audience', text: formatAudience(delivery) };
}
