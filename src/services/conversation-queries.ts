import { orderBy, query, where, type Query } from 'firebase/firestore';

import type { Conversation, Message } from '@domain/documents';

import type { Collections } from './collections';

export const MESSAGE_PAGE_SIZE = 30;

export function createConversationsQuery(
  collections: Collections,
  memberId: string,
): Query<Conversation> {
  return query(
    collections.conversations,
    where('member_ids', 'array-contains', memberId),
    orderBy('last_message_at', 'desc'),
  );
}

export function createUnreadConversationsQuery(
  collections: Collections,
  memberId: string,
): Query<Conversation> {
  return query(collections.conversations, where('unread_member_ids', 'array-contains', memberId));
}

/** Newest first. */
export function createMessagesQuery(
  collections: Collections,
  conversationId: string,
): Query<Message> {
  return query(collections.getMessages(conversationId), orderBy('created_at', 'desc'));
}
