/** Reads what the server has stored, bypassing the rules. A missing document is undefined. */
import { getConversationId, getDeliveryId } from '@domain/ids';

import { testContext } from './test-server';

const { collections } = testContext;

async function readDocument(reference) {
  return (await reference.get()).data();
}

export async function readDocuments(query) {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

export const readMember = ({ id }) => readDocument(collections.members.doc(id));
export const readAccount = ({ id }) => readDocument(collections.accounts.doc(id));
export const readInvite = (code) => readDocument(collections.invites.doc(code));
export const readVideo = (videoId) => readDocument(collections.videos.doc(videoId));

export function readDelivery(videoId, recipient) {
  return readDocument(collections.deliveries.doc(getDeliveryId(videoId, recipient.id)));
}

export function readConversation(first, second) {
  return readDocument(collections.conversations.doc(getConversationId(first.id, second.id)));
}

/** Oldest first. */
export function readMessages(first, second) {
  const messages = collections.getMessages(getConversationId(first.id, second.id));
  return readDocuments(messages.orderBy('created_at'));
}
