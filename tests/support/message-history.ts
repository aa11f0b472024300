import { getConversationId } from '@domain/ids';

import { sendTestMessage, testContext } from './test-server';

/** Starts a conversation with `count` unread messages. All but the last are written directly. */
export async function createMessageHistory(sender, recipient, count) {
  const { firestore, collections, getTimeMs } = testContext;
  const conversationId = getConversationId(sender.id, recipient.id);
  const startMs = getTimeMs() - count;
  await sendTestMessage(sender, { recipient, text: 'Newest' });

  const batch = firestore.batch();
  for (let index = 0; index < count - 1; index += 1) {
    const id = crypto.randomUUID();
    batch.set(collections.getMessages(conversationId).doc(id), {
      id,
      conversation_id: conversationId,
      sender_id: sender.id,
      text: `Message ${index}`,
      video_id: null,
      created_at: startMs + index,
      read_at: null,
    });
  }
  batch.update(collections.conversations.doc(conversationId), {
    unread_counts: { [sender.id]: 0, [recipient.id]: count },
  });
  await batch.commit();
}
