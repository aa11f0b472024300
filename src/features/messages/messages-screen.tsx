import type { FlashListRef } from '@shopify/flash-list';
import { useRouter, useScrollToTop } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useRef, type ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { LargeTitleHeader } from '@/components/screen-header';

import { ConversationRow } from './conversation-row';
import type { ConversationSummary } from './conversation-summaries';
import { UnreadMessagePrefetch } from './unread-message-prefetch';
import { useConversationSummaries } from './use-conversation-summaries';

export function MessagesScreen(): ReactNode {
  const router = useRouter();
  const list = useConversationSummaries();
  const listRef = useRef<FlashListRef<ConversationSummary>>(null);
  useScrollToTop(listRef);

  function startConversation(): void {
    router.push('/members?intent=message');
  }

  return (
    <Screen>
      <LargeTitleHeader
        title="Messages"
        actions={<IconButton icon={SquarePen} label="New message" onPress={startConversation} />}
      />
      <PagedList
        offlineDetail="Showing saved messages"
        list={list}
        listRef={listRef}
        label="Conversations"
        layout="conversation"
        getKey={(summary) => summary.otherMemberId}
        renderRow={(summary) => <ConversationRow {...summary} />}
        errorTitle="Couldn’t load conversations"
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title="No conversations"
            message="Send a colleague a note or a video."
            action={{ label: 'Find a member', onPress: startConversation }}
          />
        }
      />
      <UnreadMessagePrefetch summaries={list.items ?? []} />
    </Screen>
  );
}
