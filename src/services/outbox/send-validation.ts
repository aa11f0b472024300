import { messageTextSchema } from '@domain/messages';
import { createRefusal } from '@domain/refusals';
import { videoAudienceSchema, videoContentSchema } from '@domain/videos';

import { getDraftContent } from '../drafts/draft-content';
import type { VideoDraft } from '../drafts/draft-types';
import { parseInput } from '../parse-input';
import type { MessageInput } from './outbox-types';

function assertNotSender(senderId: string, recipientIds: string[]): void {
  if (recipientIds.includes(senderId)) throw createRefusal('recipientIsSender');
}

/** Throws the Refusal that the server would give, while the draft is still on the screen. */
export function assertDraftSendable(senderId: string, draft: VideoDraft): void {
  const { destination, recipientIds, hasShareLink } = draft;
  if (destination.type === 'profile') return;
  parseInput(videoContentSchema, getDraftContent(draft));
  if (destination.type === 'conversation') return assertNotSender(senderId, [destination.memberId]);
  parseInput(videoAudienceSchema, { recipientIds, hasShareLink });
  assertNotSender(senderId, recipientIds);
}

/** Returns the message with its text trimmed, or throws a Refusal. */
export function parseMessage(senderId: string, message: MessageInput): MessageInput {
  const { recipientId, videoId } = message;
  const text = parseInput(messageTextSchema, message.text);
  if (text === '' && videoId === null) throw createRefusal('messageEmpty');
  assertNotSender(senderId, [recipientId]);
  return { recipientId, text, videoId };
}
