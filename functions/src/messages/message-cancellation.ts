import type { DocumentReference } from 'firebase-admin/firestore';

import type { CallableResponse } from '@domain/callables';
import { getConversationId } from '@domain/ids';

import { getCollection } from '../collections';
import type { ServerContext } from '../server-context';

/** `accounts/{sender id}/cancelled_messages/{message id}` */
interface CancelledMessage {
  created_at: number;
}

export function getCancellationReference(
  { firestore }: ServerContext,
  senderId: string,
  messageId: string,
): DocumentReference<CancelledMessage, CancelledMessage> {
  const path = `accounts/${senderId}/cancelled_messages`;
  return getCollection<CancelledMessage>(firestore, path).doc(messageId);
}

/** Ensures that `messageId` is never delivered, unless it already has been. */
export function cancelMessage(
  context: ServerContext,
  senderId: string,
  { messageId, recipientId }: { messageId: string; recipientId: string },
): Promise<CallableResponse<'cancelSend'>['outcome']> {
  const messages = context.collections.getMessages(getConversationId(senderId, recipientId));
  return context.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(messages.doc(messageId))).exists) {
      return 'alreadySent';
    }
    transaction.set(getCancellationReference(context, senderId, messageId), {
      created_at: context.getTimeMs(),
    });
    return 'cancelled';
  });
}
