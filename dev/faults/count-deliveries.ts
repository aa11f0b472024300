import { getConversationId } from '@domain/ids';

import type { DevServer } from '../server/dev-server';
import type { PlannedSend } from './fault-scenario';

export interface AcceptedSend {
  kind: PlannedSend['kind'];
  /** The text of a message or the title of a video. It is unique, and survives Edit. */
  label: string;
  recipientId: string;
}

export interface DeliveryCounts {
  sends: number;
  delivered: number;
  lost: number;
  duplicated: number;
}

/** Reads the server's data, by content, so that a copy under another id counts as a duplicate. */
export async function countDeliveries(
  { context, sentPushes }: DevServer,
  senderId: string,
  sends: AcceptedSend[],
): Promise<DeliveryCounts> {
  const { collections } = context;
  const recipientIds = [...new Set(sends.map((send) => send.recipientId))];
  const [deliverySnapshot, linkSnapshot, messageSnapshots] = await Promise.all([
    collections.deliveries.where('owner_id', '==', senderId).get(),
    collections.shareLinks.where('owner_id', '==', senderId).get(),
    Promise.all(
      recipientIds.map((id) => collections.getMessages(getConversationId(senderId, id)).get()),
    ),
  ]);
  const deliveries = deliverySnapshot.docs.map((document) => document.data());
  const links = linkSnapshot.docs.map((document) => document.data());
  const messages = messageSnapshots.flatMap(({ docs }) => docs.map((document) => document.data()));

  /** Returns the number of copies of each thing that the send must create exactly once. */
  function countCopies({ kind, label, recipientId }: AcceptedSend): number[] {
    const pushCount = sentPushes.filter(
      ({ memberId, payload }) => memberId === recipientId && payload.body.endsWith(label),
    ).length;
    const conversationId = getConversationId(senderId, recipientId);
    const conversation = messages.filter((message) => message.conversation_id === conversationId);
    if (kind === 'text') {
      return [pushCount, conversation.filter(({ text }) => text === label).length];
    }
    const videoIds = deliveries
      .filter((delivery) => delivery.recipient_id === recipientId && delivery.title === label)
      .map((delivery) => delivery.video_id);
    const references = kind === 'inboxVideo' ? links : conversation;
    const referenceCount = references.filter((item) =>
      videoIds.includes(item.video_id ?? ''),
    ).length;
    return [pushCount, videoIds.length, referenceCount];
  }

  const copyCounts = sends.map(countCopies);
  const lost = copyCounts.filter((counts) => counts.includes(0)).length;
  const duplicated = copyCounts.filter((counts) => counts.some((count) => count > 1)).length;
  return { sends: sends.length, delivered: sends.length - lost, lost, duplicated };
}
