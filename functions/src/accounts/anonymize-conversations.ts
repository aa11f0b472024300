import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { Conversation } from '@domain/documents';

import { forEachPage, writeEachDocument } from '../for-each-page';
import type { DatabaseContext } from '../server-context';

const CONCURRENCY = 8;

async function anonymizeConversation(
  { firestore, collections, getTimeMs }: DatabaseContext,
  snapshot: QueryDocumentSnapshot<Conversation, Conversation>,
  memberId: string,
): Promise<void> {
  const { id, member_a, member_b, last_message } = snapshot.data();
  const otherId = member_a === memberId ? member_b : member_a;
  const messages = collections.getMessages(id);
  const otherMember = (await collections.members.doc(otherId).get()).data();
  if (!otherMember || otherMember.status === 'deleting') {
    // The conversation goes last, because a resumed deletion finds the messages through it.
    await firestore.recursiveDelete(messages);
    await snapshot.ref.delete();
    return;
  }

  // Nobody can answer these messages any more, so they stop counting as unread.
  await writeEachDocument(messages.where('sender_id', '==', memberId), (batch, message) =>
    batch.update(message.ref, { sender_id: null, read_at: message.data().read_at ?? getTimeMs() }),
  );
  await snapshot.ref.update({
    last_message: {
      ...last_message,
      sender_id: last_message.sender_id === otherId ? otherId : null,
    },
    unread_counts: { [otherId]: 0 },
    unread_member_ids: [],
  });
}

/** Detaches the member from their messages, and deletes the conversations that nobody can read. */
export function anonymizeConversations(context: DatabaseContext, memberId: string): Promise<void> {
  return forEachPage(
    context.collections.conversations.where('member_ids', 'array-contains', memberId),
    (snapshots) =>
      pMap(snapshots, (snapshot) => anonymizeConversation(context, snapshot, memberId), {
        concurrency: CONCURRENCY,
      }),
  );
}
