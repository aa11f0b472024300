import { z } from 'zod';

import { formatFileSize, joinDetails } from './format';
import { uuidSchema } from './ids';
import { MAX_ATTACHMENT_COUNTS, MAX_TEXT_LENGTHS } from './limits';
import { formatAttachmentLimitMessage, REFUSAL_MESSAGES } from './refusals';
import { createTextSchema } from './text';

export const ATTACHMENT_TYPES = ['image', 'document', 'link'] as const;
export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

export const DOCUMENT_MIME_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
} as const;

const LINK_SCHEME = /^https?:\/\//i;

function isWebAddress(url: string): boolean {
  return !/\s/.test(url) && z.url().safeParse(url).success;
}

export const linkUrlSchema = createTextSchema('A link', MAX_TEXT_LENGTHS.link)
  .regex(LINK_SCHEME, { error: REFUSAL_MESSAGES.linkSchemeInvalid, abort: true })
  .refine(isWebAddress, { error: REFUSAL_MESSAGES.linkMalformed })
  // Android opens a link only if its scheme is lower case.
  .overwrite((url) => url.replace(LINK_SCHEME, (scheme) => scheme.toLowerCase()));

export const fileNameSchema = createTextSchema('A file name', MAX_TEXT_LENGTHS.fileName).min(1);

const attachmentInputSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['image', 'document']), id: uuidSchema, fileName: fileNameSchema }),
  z.object({ type: z.literal('link'), id: uuidSchema, url: linkUrlSchema }),
]);
export type AttachmentInput = z.infer<typeof attachmentInputSchema>;

export const attachmentListSchema = z
  .array(attachmentInputSchema)
  .superRefine((attachments, context) => {
    for (const type of ATTACHMENT_TYPES) {
      if (countAttachments(attachments, type) > MAX_ATTACHMENT_COUNTS[type]) {
        context.addIssue({ code: 'custom', message: formatAttachmentLimitMessage(type) });
      }
    }
  });

export function countAttachments(
  attachments: readonly { type: AttachmentType }[],
  type: AttachmentType,
): number {
  return attachments.filter((attachment) => attachment.type === type).length;
}

export function getDocumentExtension(mime: string | null): string | undefined {
  return Object.entries(DOCUMENT_MIME_TYPES).find(([, value]) => value === mime)?.[0];
}

/** "PDF · 2.4 MB". The type is left out while `mime` is unknown. */
export function formatDocumentDetails(mime: string | null, sizeBytes: number): string {
  return joinDetails(getDocumentExtension(mime)?.toUpperCase(), formatFileSize(sizeBytes));
}

export function getLinkHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

export function removeLinkScheme(url: string): string {
  return url.replace(LINK_SCHEME, '');
}
