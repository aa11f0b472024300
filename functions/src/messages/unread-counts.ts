import type { Conversation } from '@domain/documents';

type UnreadFields = Pick<Conversation, 'unread_counts' | 'unread_member_ids'>;

/** Returns the conversation's two unread fields after adding `change` to one member's count. */
export function changeUnreadCount(
  unreadCounts: Conversation['unread_counts'],
  memberId: string,
  change: number,
): UnreadFields {
  const counts = {
    ...unreadCounts,
    [memberId]: Math.max(0, (unreadCounts[memberId] ?? 0) + change),
  };
  return {
    unread_counts: counts,
    unread_member_ids: Object.keys(counts).filter((id) => counts[id] !== 0),
  };
}
