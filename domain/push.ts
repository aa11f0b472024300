import { z } from 'zod';

import { memberIdSchema, uuidSchema } from './ids';

export const pushRegistrationSchema = z.object({
  token: z.string().min(1).max(1024),
  platform: z.enum(['ios', 'android']),
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

/** What a tap on the notification opens. `recipientId` guards against a switch of accounts. */
export const pushTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('video'), recipientId: memberIdSchema, videoId: uuidSchema }),
  z.object({ type: z.literal('message'), recipientId: memberIdSchema, senderId: memberIdSchema }),
]);
export type PushTarget = z.infer<typeof pushTargetSchema>;

export interface PushPayload {
  title: string;
  body: string;
  target: PushTarget;
}

export const ANDROID_CHANNEL_ID = 'default';
