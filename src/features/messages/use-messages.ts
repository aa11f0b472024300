import type { Message } from '@domain/documents';
import { getConversationId } from '@domain/ids';

import { useAccountSession } from '@/hooks/use-account-session';
import { useLiveList, type LiveList } from '@/hooks/use-live-list';
import { useServices } from '@/hooks/use-services';
import { createMessagesQuery, MESSAGE_PAGE_SIZE } from '@/services/conversation-queries';

/** The server's messages in the conversation with `otherMemberId`, newest first. */
export function useMessages(otherMemberId: string): LiveList<Message> {
  const { collections } = useServices().backend;
  const conversationId = getConversationId(useAccountSession().memberId, otherMemberId);
  return useLiveList(
    ['messages', conversationId],
    createMessagesQuery(collections, conversationId),
    { pageSize: MESSAGE_PAGE_SIZE },
  );
}
