import { createUnreadConversationsQuery } from '@/services/conversation-queries';
import { getUnreadCount } from '@/utils/conversation-state';

import { useAccountSession } from './use-account-session';
import { useLiveList } from './use-live-list';
import { useOutboxItems } from './use-outbox-items';
import { useServices } from './use-services';

/** Exceeds the largest count that the tab badge shows, so the bound never shows as a wrong count. */
const MAX_CONVERSATION_COUNT = 20;

export function useUnreadMessageCount(): number {
  const { collections } = useServices().backend;
  const { memberId } = useAccountSession();
  const outboxItems = useOutboxItems();
  const { items: conversations = [] } = useLiveList(
    ['unreadConversations', memberId],
    createUnreadConversationsQuery(collections, memberId),
    { pageSize: MAX_CONVERSATION_COUNT, isPersisted: true },
  );
  return conversations.reduce(
    (total, conversation) => total + getUnreadCount(conversation, memberId, outboxItems),
    0,
  );
}
