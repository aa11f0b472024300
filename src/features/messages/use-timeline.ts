import type { Message } from '@domain/documents';
import { getConversationId } from '@domain/ids';

import { useAccountSession } from '@/hooks/use-account-session';
import { useLiveList, type LiveList } from '@/hooks/use-live-list';
import { useServices } from '@/hooks/use-services';
import { createMessagesQuery, MESSAGE_PAGE_SIZE } from '@/services/conversation-queries';

import { buildTimeline, type TimelineEntry } from './timeline';
import { usePendingMessages } from './use-pending-messages';

export interface Timeline {
  /** The server's messages, newest first. */
  messages: LiveList<Message>;
  entries: TimelineEntry[];
}

export function useTimeline(otherMemberId: string): Timeline {
  const { collections } = useServices().backend;
  const { memberId } = useAccountSession();
  const conversationId = getConversationId(memberId, otherMemberId);
  const messages = useLiveList(
    ['messages', conversationId],
    createMessagesQuery(collections, conversationId),
    { pageSize: MESSAGE_PAGE_SIZE },
  );
  const loadedMessages = messages.items ?? [];
  const pendingMessages = usePendingMessages(
    ({ id, recipientId }) =>
      recipientId !== otherMemberId || loadedMessages.some((message) => message.id === id),
  );

  const entries = buildTimeline({
    memberId,
    messages: loadedMessages,
    pendingMessages: pendingMessages.filter(({ recipientId }) => recipientId === otherMemberId),
    hasOlderMessages: messages.hasMore,
  });
  return { messages, entries };
}
