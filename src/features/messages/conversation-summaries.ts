import type { Conversation } from '@domain/documents';

import type { OutboxItem } from '@/services/outbox/outbox-types';
import { getOtherMemberId, getUnreadCount } from '@/utils/conversation-state';

import type { PendingMessage } from './pending-message';

/** One row of the Messages tab. Flat, so that a shallow comparison tells whether it changed. */
export interface ConversationSummary {
  otherMemberId: string;
  isOwn: boolean;
  text: string | null;
  videoId: string | null;
  /** The title of a recording that is still on the device. */
  draftTitle: string | null;
  updatedAt: number;
  unreadCount: number;
  sendState: 'delivered' | 'pending' | 'failed';
}

interface SummaryInput {
  memberId: string;
  conversations: Conversation[];
  /** Oldest first. */
  pendingMessages: PendingMessage[];
  outboxItems: OutboxItem[];
}

function applyPendingMessage(
  summary: ConversationSummary | undefined,
  { recipientId, text, videoId, item, isConfirmed }: PendingMessage,
): ConversationSummary {
  const hasFailure = item.state === 'failed' || summary?.sendState === 'failed';
  const progressState = isConfirmed ? 'delivered' : 'pending';
  const sendState = hasFailure ? 'failed' : progressState;
  // A failed message holds up nothing, so newer messages can follow it.
  if (summary && item.state === 'failed' && summary.updatedAt > item.created_at) {
    return { ...summary, sendState };
  }
  return {
    otherMemberId: recipientId,
    isOwn: true,
    text,
    videoId,
    draftTitle: item.payload.type === 'video' ? item.payload.draft.title : null,
    updatedAt: Math.max(item.created_at, summary?.updatedAt ?? 0),
    unreadCount: summary?.unreadCount ?? 0,
    sendState,
  };
}

/** Newest first, including conversations whose first message is still in the outbox. */
export function buildConversationSummaries(input: SummaryInput): ConversationSummary[] {
  const { memberId, conversations, pendingMessages, outboxItems } = input;
  const summaries = new Map<string, ConversationSummary>();

  for (const conversation of conversations) {
    const otherMemberId = getOtherMemberId(conversation, memberId);
    summaries.set(otherMemberId, {
      otherMemberId,
      isOwn: conversation.last_message.sender_id === memberId,
      text: conversation.last_message.text,
      videoId: conversation.last_message.video_id,
      draftTitle: null,
      updatedAt: conversation.last_message_at,
      unreadCount: getUnreadCount(conversation, memberId, outboxItems),
      sendState: 'delivered',
    });
  }
  for (const message of pendingMessages) {
    const { recipientId } = message;
    summaries.set(recipientId, applyPendingMessage(summaries.get(recipientId), message));
  }
  return [...summaries.values()].sort((first, second) => second.updatedAt - first.updatedAt);
}
