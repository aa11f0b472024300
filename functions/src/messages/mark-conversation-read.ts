import { getConversationId } from '@domain/ids';

import { defineMemberCallable } from '../callable';
import { changeUnreadCount } from './unread-counts';

const PAGE_SIZE = 400;

export const markConversationRead = defineMemberCallable(
  'markConversationRead',
  async ({ firestore, collections, getTimeMs }, reader, { memberId, throughMs }) => {
    const conversationId = getConversationId(reader.id, memberId);
    const conversationReference = collections.conversations.doc(conversationId);
    const unreadPage = collections
      .getMessages(conversationId)
      .where('sender_id', '==', memberId)
      .where('read_at', '==', null)
      .where('created_at', '<=', throughMs)
      .limit(PAGE_SIZE);

    /** Returns the number of messages that it marked. */
    function markPage(): Promise<number> {
      return firestore.runTransaction(async (transaction) => {
        const conversation = (await transaction.get(conversationReference)).data();
        if (!conversation?.unread_member_ids.includes(reader.id)) {
          return 0;
        }
        const { docs } = await transaction.get(unreadPage);
        for (const { ref } of docs) {
          transaction.update(ref, { read_at: getTimeMs() });
        }
        transaction.update(
          conversationReference,
          changeUnreadCount(conversation.unread_counts, reader.id, -docs.length),
        );
        return docs.length;
      });
    }

    let markedCount: number;
    do {
      markedCount = await markPage();
    } while (markedCount === PAGE_SIZE);
  },
);
