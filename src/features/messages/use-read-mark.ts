import { useIsFocused } from 'expo-router';
import { doc } from 'firebase/firestore';
import { useEffect } from 'react';

import type { Message } from '@domain/documents';
import { getConversationId } from '@domain/ids';

import { useAccountSession } from '@/hooks/use-account-session';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useLiveDocument } from '@/hooks/use-live-document';
import { useServices } from '@/hooks/use-services';

/** Marks `messages` (newest first) as read while the member can see the conversation. */
export function useReadMark(otherMemberId: string, messages: Message[] = []): void {
  const { conversations } = useServices().backend.collections;
  const { memberId, outbox } = useAccountSession();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  // The count also covers unread messages that are older than the loaded page.
  const { data: conversation } = useLiveDocument(
    doc(conversations, getConversationId(memberId, otherMemberId)),
  );
  const hasUnreadMessages =
    (conversation?.unread_counts[memberId] ?? 0) > 0 ||
    messages.some((message) => message.sender_id === otherMemberId && message.read_at === null);
  const throughMs =
    isFocused && isForeground && hasUnreadMessages ? messages[0]?.created_at : undefined;

  useEffect(() => {
    if (throughMs !== undefined) {
      outbox
        .markConversationRead(otherMemberId, throughMs)
        .catch((error: unknown) => console.warn('Could not store the read mark', error));
    }
  }, [outbox, otherMemberId, throughMs]);
}
