import { z } from 'zod';

import { attachmentListSchema } from './attachments';
import { memberIdSchema } from './ids';
import { MAX_RECIPIENT_COUNT, MAX_TEXT_LENGTHS } from './limits';
import { REFUSAL_MESSAGES } from './refusals';
import { createTextSchema } from './text';

export const videoKindSchema = z.enum(['message', 'profile']);
export type VideoKind = z.infer<typeof videoKindSchema>;

export const REACTIONS = ['like', 'love', 'celebrate', 'laugh', 'done'] as const;
export type Reaction = (typeof REACTIONS)[number];

/** What the member adds to a clip in Compose. */
export const videoContentSchema = z.object({
  title: createTextSchema('The title', MAX_TEXT_LENGTHS.title).min(1, { error: 'Add a title.' }),
  body: createTextSchema('The text', MAX_TEXT_LENGTHS.body),
  attachments: attachmentListSchema,
});
export type VideoContent = z.infer<typeof videoContentSchema>;

export const videoAudienceSchema = z
  .object({
    recipientIds: z
      .array(memberIdSchema)
      .max(MAX_RECIPIENT_COUNT, { error: REFUSAL_MESSAGES.tooManyRecipients }),
    hasShareLink: z.boolean(),
  })
  .refine(({ recipientIds, hasShareLink }) => recipientIds.length > 0 || hasShareLink, {
    error: REFUSAL_MESSAGES.recipientRequired,
    path: ['recipientIds'],
  });

export const speakerNotesSchema = createTextSchema('Notes', MAX_TEXT_LENGTHS.notes);
