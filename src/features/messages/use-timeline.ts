import type { Message } from '@domain/documents';

import { useAccountSession } from '@/hooks/use-account-session';
import type { LiveList } from '@/hooks/use-live-list';

import { buildTimeline, type TimelineEntry } from './timeline';
import { useMessages } from './use-messages';
import { usePendingMessages } from './use-pending-messages';

export interface Timeline {
  /** The server's messages, newest first. */
  messages: LiveList<Message>;
  entries: TimelineEntry[];
}

export function useTimeline(otherMemberId: string): Timeline {
  const { memberId } = useAccountSession();
  const messages = useMessages(otherMemberId);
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
