import { MAX_ATTACHMENT_COUNTS, MAX_FILE_BYTES, MAX_RECIPIENT_COUNT, MEGABYTE } from './limits';

/** Refusals whose text never varies, by reason. */
export const REFUSAL_MESSAGES = {
  signedOut: 'Sign in to continue.',
  notActiveMember: 'Your account isn’t active.',
  notAllowed: 'You don’t have permission to do that.',
  recentSignInRequired: 'Enter your password again to continue.',
  rateLimited: 'Too many attempts. Wait a few minutes, then try again.',

  inviteNotValid: 'Invite not valid',
  noInvitesLeft: 'You have no invites left. Revoke an open invite to create another.',
  inviteAlreadyUsed: 'This invite has already been used.',
  memberUnavailable: 'This member is no longer on Briefcast.',
  memberDeactivated: 'Reactivate this member first.',
  messageUnavailable: 'This message is no longer available.',
  deactivatedByOperator:
    'Briefcast deactivated this member, so only Briefcast can reactivate them.',
  lastAdmin: 'You’re the only admin. Make another member an admin first.',

  videoTooLong: 'Video exceeds 45 seconds',
  videoTooShort: 'Video is shorter than 1 second.',
  videoTruncated: 'This video file is incomplete. Record it again.',
  videoAudioOnly: 'This file has sound but no video.',
  videoUnreadable: 'This file isn’t a video that Briefcast can read. Use an MP4 or MOV file.',
  videoCodecUnsupported: 'This video’s format isn’t supported. Use H.264 or HEVC.',
  audioCodecUnsupported: 'This video’s sound format isn’t supported. Use AAC.',
  videoEditUnsupported:
    'This video still holds footage that was cut from it. Trim or export it again, then send it.',
  thumbnailUnreadable: 'This video’s preview picture can’t be read. Record it again.',
  videoNotReady: 'This video hasn’t finished uploading.',
  videoUnavailable: 'This video is no longer available',
  videoNotOwned: 'You can only send your own videos.',
  profileVideoNotSendable: 'A profile video can be shared by link, but not sent.',
  shareLinkRevoked: 'This link has been revoked. Create a new one.',
  uploadIncomplete: 'The upload didn’t finish. Try again.',
  uploadExpired: 'The upload has expired. Try again.',
  sendCancelled: 'This send was cancelled.',
  cancelNeedsConnection: 'This may already have been sent. Go online to cancel or edit it.',
  localFileMissing: 'A file is no longer on this phone. Remove it or record again.',
  deviceWriteFailed: 'Couldn’t save on this phone. Free up some space, then try again.',

  recipientRequired: 'Add a recipient or create a share link.',
  tooManyRecipients: `You can send a video to at most ${MAX_RECIPIENT_COUNT} members.`,
  recipientIsSender: 'You can’t send this to yourself.',
  // The same text covers a member who has left, is deactivated, or has blocked the sender.
  undeliverable: 'This can’t be delivered.',
  messageEmpty: 'Write a message or attach a video.',
  linkSchemeInvalid: 'A link must start with http:// or https://',
  linkMalformed: 'This doesn’t look like a web address.',
} as const;

export type FixedReason = keyof typeof REFUSAL_MESSAGES;

export type RefusalReason =
  | FixedReason
  | 'invalidInput'
  | 'tooManyAttachments'
  | 'fileEmpty'
  | 'fileTooLarge'
  | 'fileTypeUnsupported';

/** An expected rejection. `message` is shown to the member, and no automatic retry follows. */
export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string) {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
  }
}

export function createRefusal(reason: FixedReason): Refusal {
  return new Refusal(reason, REFUSAL_MESSAGES[reason]);
}

export function formatAttachmentLimitMessage(type: keyof typeof MAX_ATTACHMENT_COUNTS): string {
  return `You can attach up to ${MAX_ATTACHMENT_COUNTS[type]} ${type}s.`;
}

const ALLOWED_FILE_TYPES = {
  image: 'JPEG, PNG, WebP or GIF',
  document: 'PDF, DOCX, XLSX or PPTX',
} as const;

export function createFileTypeRefusal(type: 'image' | 'document', fileName: string): Refusal {
  return new Refusal(
    'fileTypeUnsupported',
    `“${fileName}” can’t be attached. Use a ${ALLOWED_FILE_TYPES[type]} file.`,
  );
}

/** Throws a Refusal if the file is empty or exceeds the limit for `role`. */
export function assertFileSize(
  role: keyof typeof MAX_FILE_BYTES,
  sizeBytes: number,
  fileName?: string,
): void {
  const subject = fileName === undefined ? 'This file' : `“${fileName}”`;
  if (sizeBytes === 0) {
    throw new Refusal('fileEmpty', `${subject} is empty.`);
  }
  if (sizeBytes > MAX_FILE_BYTES[role]) {
    const maxMegabytes = MAX_FILE_BYTES[role] / MEGABYTE;
    throw new Refusal('fileTooLarge', `${subject} is larger than ${maxMegabytes} MB.`);
  }
}
