import type { ReactNode } from 'react';

import type { ConversationSummary } from './conversation-summaries';
import { useMessages } from './use-messages';

const MAX_CONVERSATION_COUNT = 5;

interface UnreadMessagePrefetchProps {
  summaries: ConversationSummary[];
}

/** Loads the newest unread conversations ahead, so that they open at once and also offline. */
export function UnreadMessagePrefetch({ summaries }: UnreadMessagePrefetchProps): ReactNode {
  return summaries
    .filter(({ unreadCount }) => unreadCount > 0)
    .slice(0, MAX_CONVERSATION_COUNT)
    .map(({ otherMemberId }) => <MessageListener key={otherMemberId} memberId={otherMemberId} />);
}

function MessageListener({ memberId }: { memberId: string }): null {
  useMessages(memberId);
  return null;
}
