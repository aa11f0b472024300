import type { OutboxItem } from '@/services/outbox/outbox-types';

/** A message of which this device has only its own copy. */
export interface PendingMessage {
  /** Equals the id of the server's copy. */
  id: string;
  recipientId: string;
  text: string | null;
  /** Set for a video that has been sent before; a new recording is in `item.payload.draft`. */
  videoId: string | null;
  item: OutboxItem;
  /** The server has accepted it, but the listener has not delivered the server's copy yet. */
  isConfirmed: boolean;
}

/** Returns null if `item` is not a send to a conversation. */
export function convertToPendingMessage(
  item: OutboxItem,
  isConfirmed: boolean,
): PendingMessage | null {
  const { payload } = item;
  const base = { id: item.local_id, item, isConfirmed };
  if (payload.type === 'message') {
    const { recipientId, text, videoId } = payload;
    return { ...base, recipientId, text: text || null, videoId };
  }
  if (payload.type === 'video' && payload.draft.destination.type === 'conversation') {
    return { ...base, recipientId: payload.draft.destination.memberId, text: null, videoId: null };
  }
  return null;
}
