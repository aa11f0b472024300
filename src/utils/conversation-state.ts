import type { Conversation } from '@domain/documents';

import type { OutboxItem } from '@/services/outbox/outbox-types';

export function getOtherMemberId(conversation: Conversation, memberId: string): string {
  return conversation.member_a === memberId ? conversation.member_b : conversation.member_a;
}

/** The server's unread count for `memberId`, or 0 if a queued read mark covers every message. */
export function getUnreadCount(
  conversation: Conversation,
  memberId: string,
  outboxItems: OutboxItem[],
): number {
  const otherMemberId = getOtherMemberId(conversation, memberId);
  const isReadMarkQueued = outboxItems.some(
    ({ payload }) =>
      payload.type === 'conversationRead' &&
      payload.memberId === otherMemberId &&
      payload.throughMs >= conversation.last_message_at,
  );
  return isReadMarkQueued ? 0 : (conversation.unread_counts[memberId] ?? 0);
}
