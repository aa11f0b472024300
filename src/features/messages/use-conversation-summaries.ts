import { getConversationId } from '@domain/ids';

import { useAccountSession } from '@/hooks/use-account-session';
import { useLiveList, type LiveList } from '@/hooks/use-live-list';
import { useOutboxItems } from '@/hooks/use-outbox-items';
import { useServices } from '@/hooks/use-services';
import { createConversationsQuery } from '@/services/conversation-queries';

import { buildConversationSummaries, type ConversationSummary } from './conversation-summaries';
import { usePendingMessages } from './use-pending-messages';

export function useConversationSummaries(): LiveList<ConversationSummary> {
  const { collections } = useServices().backend;
  const { memberId } = useAccountSession();
  const outboxItems = useOutboxItems();
  const list = useLiveList(
    ['conversations', memberId],
    createConversationsQuery(collections, memberId),
  );
  const conversations = list.items ?? [];
  const pendingMessages = usePendingMessages(({ id, recipientId, item }) =>
    conversations.some(
      (conversation) =>
        conversation.id === getConversationId(memberId, recipientId) &&
        (conversation.last_message.id === id || conversation.last_message_at >= item.created_at),
    ),
  );

  const items = buildConversationSummaries({
    memberId,
    conversations,
    pendingMessages,
    outboxItems,
  });
  return { ...list, items: list.items || items.length > 0 ? items : undefined };
}
