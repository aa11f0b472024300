import { z } from 'zod';

export const uuidSchema = z.uuid();

/** An Auth uid. The separators `/` and `_` cannot occur, so composite ids are unambiguous. */
export const memberIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

export function getDeliveryId(videoId: string, recipientId: string): string {
  return `${videoId}_${recipientId}`;
}

export function getConversationId(firstMemberId: string, secondMemberId: string): string {
  return [firstMemberId, secondMemberId].sort().join('_');
}
