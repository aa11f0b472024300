/** The contract between the app and the functions. Every mutation is safe to repeat. */
import { z } from 'zod';

import { fileNameSchema } from './attachments';
import { memberIdSchema, uuidSchema } from './ids';
import { inviteCodeSchema } from './invites';
import { MAX_MEDIA_URL_BATCH_SIZE, MAX_ORGANIZATION_INVITE_BATCH_SIZE } from './limits';
import { parseMediaKey } from './media-keys';
import { profileSchema } from './members';
import { messageTextSchema } from './messages';
import { pushRegistrationSchema } from './push';
import { REFUSAL_MESSAGES } from './refusals';
import { REPORT_REASONS, reportDetailsSchema, reportSubjectSchema } from './reports';
import { expiryDaysSchema, shareTokenSchema } from './share-links';
import { REACTIONS, videoAudienceSchema, videoContentSchema, videoKindSchema } from './videos';

const mediaKeySchema = z.string().refine((key) => parseMediaKey(key) !== null);
const emptyRequest = z.object({});
const videoRequest = z.object({ videoId: uuidSchema });
const memberRequest = z.object({ memberId: memberIdSchema });
const mediaRequest = z.object({ key: mediaKeySchema });
// Wrong codes are counted per installation, so an office behind one address is not locked out.
const inviteAttemptRequest = z.object({ code: inviteCodeSchema, installationId: uuidSchema });

export const REQUEST_SCHEMAS = {
  checkInvite: inviteAttemptRequest,
  redeemInvite: inviteAttemptRequest,
  createInvite: z.object({ requestId: uuidSchema }),
  revokeInvite: z.object({ code: inviteCodeSchema }),
  refreshInvites: emptyRequest,

  updateProfile: profileSchema,
  setProfileVideo: videoRequest,
  registerPushToken: pushRegistrationSchema,
  unregisterPushToken: pushRegistrationSchema.pick({ token: true }),
  deleteAccount: emptyRequest,

  startUpload: mediaRequest.extend({ sizeBytes: z.int().nonnegative() }),
  completeUpload: mediaRequest,
  deleteUpload: mediaRequest,
  verifyAttachment: mediaRequest.extend({ fileName: fileNameSchema }),
  processVideo: videoRequest.extend({ kind: videoKindSchema }),
  getMediaUrls: z.object({ keys: z.array(mediaKeySchema).max(MAX_MEDIA_URL_BATCH_SIZE) }),

  sendVideo: videoAudienceSchema.safeExtend({
    videoId: uuidSchema,
    content: videoContentSchema,
    replyTo: uuidSchema.nullable(),
  }),
  /** Reserves the ids against delivery and deletes the video if it has never been sent. */
  cancelSend: z.object({
    videoId: uuidSchema.nullable(),
    message: z.object({ messageId: uuidSchema, recipientId: memberIdSchema }).nullable(),
  }),
  deleteVideo: videoRequest,
  markVideoViewed: videoRequest,
  setReaction: videoRequest.extend({ reaction: z.enum(REACTIONS).nullable() }),
  removeFromInbox: videoRequest,

  /** Returns the active link if there is one. */
  createShareLink: videoRequest.extend({ expiryDays: expiryDaysSchema }),
  setShareLinkExpiry: z.object({ token: shareTokenSchema, expiryDays: expiryDaysSchema }),
  revokeShareLink: z.object({ token: shareTokenSchema }),

  sendMessage: z
    .object({
      messageId: uuidSchema,
      recipientId: memberIdSchema,
      text: messageTextSchema,
      /** `content` is null for a video that has been sent before. */
      video: videoRequest.extend({ content: videoContentSchema.nullable() }).nullable(),
    })
    .refine(({ text, video }) => text !== '' || video !== null, {
      error: REFUSAL_MESSAGES.messageEmpty,
    }),
  /** Marks the messages from `memberId` whose `created_at` is at most `throughMs`. */
  markConversationRead: memberRequest.extend({ throughMs: z.int() }),

  createOrganizationInvites: z.object({
    requestId: uuidSchema,
    count: z
      .int()
      .min(1, { error: 'Create at least 1 code.' })
      .max(MAX_ORGANIZATION_INVITE_BATCH_SIZE, {
        error: `You can create up to ${MAX_ORGANIZATION_INVITE_BATCH_SIZE} codes at once.`,
      }),
  }),
  promoteToAdmin: memberRequest,
  setMemberStatus: memberRequest.extend({ status: z.enum(['active', 'deactivated']) }),

  setMemberBlocked: memberRequest.extend({ isBlocked: z.boolean() }),
  createReport: z.object({
    reportId: uuidSchema,
    subject: reportSubjectSchema,
    reason: z.enum(REPORT_REASONS),
    details: reportDetailsSchema,
  }),
};

export interface UploadPart {
  offset: number;
  sizeBytes: number;
  url: string;
}

/** A callable that is not listed here returns nothing. */
interface CallableResponses {
  checkInvite: { organizationName: string | null };
  createInvite: { code: string };
  createOrganizationInvites: { codes: string[] };
  startUpload: { isComplete: boolean; missingParts: UploadPart[] };
  verifyAttachment: { mime: string };
  processVideo: { durationMs: number };
  /** A key that the caller may not read is left out of `urls`. */
  getMediaUrls: { urls: Record<string, string>; lifetimeMs: number };
  sendVideo: { undeliveredIds: string[]; shareToken: string | null };
  cancelSend: { outcome: 'cancelled' | 'alreadySent' };
  createShareLink: { token: string };
}

export type CallableName = keyof typeof REQUEST_SCHEMAS;
export type CallableRequest<Name extends CallableName> = z.infer<(typeof REQUEST_SCHEMAS)[Name]>;
export type CallableResponse<Name extends CallableName> = Name extends keyof CallableResponses
  ? CallableResponses[Name]
  : void;
