import type { Transaction } from 'firebase-admin/firestore';

import type { CallableRequest } from '@domain/callables';
import type { Conversation, Member, Message } from '@domain/documents';
import { getConversationId } from '@domain/ids';
import type { PushPayload } from '@domain/push';
import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import { getSnapshots } from '../collections';
import { getReachableMemberIds } from '../members/reachable-members';
import { sendPushes } from '../push/send-pushes';
import { enforceRateLimit } from '../rate-limits/rate-limiter';
import type { ServerContext } from '../server-context';
import { prepareVideoDelivery } from '../videos/prepare-video-delivery';
import { getCancellationReference } from './message-cancellation';
import { changeUnreadCount } from './unread-counts';

function buildConversation(
  previous: Conversation | undefined,
  message: Message,
  senderId: string,
  recipientId: string,
): Conversation {
  const [memberA, memberB] =
    senderId < recipientId ? [senderId, recipientId] : [recipientId, senderId];
  const { id, sender_id, text, video_id } = message;
  return {
    id: message.conversation_id,
    member_a: memberA,
    member_b: memberB,
    member_ids: [memberA, memberB],
    last_message: { id, sender_id, text, video_id },
    last_message_at: message.created_at,
    ...changeUnreadCount(previous?.unread_counts ?? { [senderId]: 0 }, recipientId, 1),
  };
}

/** Returns the push to send, or null if an earlier call has delivered the message. */
async function deliverMessage(
  context: ServerContext,
  transaction: Transaction,
  sender: Member,
  { messageId, recipientId, text, video }: CallableRequest<'sendMessage'>,
): Promise<PushPayload | null> {
  const conversationId = getConversationId(sender.id, recipientId);
  const conversationReference = context.collections.conversations.doc(conversationId);
  const messageReference = context.collections.getMessages(conversationId).doc(messageId);
  const cancellationReference = getCancellationReference(context, sender.id, messageId);
  const [[conversation, earlierMessage, cancellation], reachableIds] = await Promise.all([
    getSnapshots(transaction, conversationReference, messageReference, cancellationReference),
    getReachableMemberIds(context, sender.id, [recipientId], transaction),
  ]);
  if (earlierMessage.data()?.sender_id === sender.id) {
    return null;
  }
  if (earlierMessage.exists) {
    throw createRefusal('notAllowed');
  }
  if (cancellation.exists) {
    throw createRefusal('sendCancelled');
  }
  if (reachableIds.length === 0) {
    throw createRefusal('undeliverable');
  }
  const videoDelivery =
    video &&
    (await prepareVideoDelivery(context, transaction, {
      ...video,
      sender,
      recipientIds: [recipientId],
      replyTo: null,
    }));

  const previous = conversation.data();
  const message: Message = {
    id: messageId,
    conversation_id: conversationId,
    sender_id: sender.id,
    text: text || null,
    video_id: video?.videoId ?? null,
    created_at: Math.max(context.getTimeMs(), (previous?.last_message_at ?? 0) + 1),
    read_at: null,
  };
  videoDelivery?.write();
  transaction.create(messageReference, message);
  transaction.set(
    conversationReference,
    buildConversation(previous, message, sender.id, recipientId),
  );
  return {
    title: sender.display_name,
    body: text || `Video: ${videoDelivery?.title}`,
    target: { type: 'message', recipientId, senderId: sender.id },
  };
}

export const sendMessage = defineMemberCallable('sendMessage', async (context, sender, request) => {
  if (request.recipientId === sender.id) {
    throw createRefusal('recipientIsSender');
  }
  await enforceRateLimit(context, 'send', sender.id);
  const push = await context.firestore.runTransaction((transaction) =>
    deliverMessage(context, transaction, sender, request),
  );
  if (push) {
    await sendPushes(context, [push]);
  }
});
