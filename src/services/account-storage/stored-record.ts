import { z } from 'zod';

import type { VideoDraft } from '../drafts/draft-types';
import type { OutboxItem } from '../outbox/outbox-types';

/**
 * A video keeps one record from recording to delivery. Send and Edit replace the record's value
 * in a single write, so no crash can leave both a draft and an outbox item, or neither.
 */
export type StoredRecord =
  { kind: 'draft'; draft: VideoDraft } | { kind: 'outboxItem'; item: OutboxItem };

const FORMAT_VERSION = 1;

// These schemas check the shape only. A limit that changes must not make a record unreadable.
const draftSchema: z.ZodType<VideoDraft> = z.object({
  id: z.string(),
  videoId: z.string(),
  destination: z.discriminatedUnion('type', [
    z.object({ type: z.enum(['inbox', 'profile']) }),
    z.object({ type: z.literal('conversation'), memberId: z.string() }),
  ]),
  clip: z.object({ path: z.string(), thumbnailPath: z.string(), durationMs: z.number() }),
  attachments: z.array(
    z.discriminatedUnion('type', [
      z.object({ type: z.literal('link'), id: z.string(), url: z.string() }),
      z.object({
        type: z.enum(['image', 'document']),
        id: z.string(),
        path: z.string(),
        fileName: z.string(),
        sizeBytes: z.number(),
      }),
    ]),
  ),
  title: z.string(),
  body: z.string(),
  notes: z.string(),
  recipientIds: z.array(z.string()),
  hasShareLink: z.boolean(),
  replyTo: z.string().nullable(),
  updatedAt: z.number(),
});

const itemSchema: z.ZodType<OutboxItem> = z.object({
  local_id: z.string(),
  payload: z.discriminatedUnion('type', [
    z.object({ type: z.literal('video'), draft: draftSchema }),
    z.object({
      type: z.literal('message'),
      recipientId: z.string(),
      text: z.string(),
      videoId: z.string().nullable(),
    }),
    z.object({ type: z.enum(['videoViewed', 'discardUpload']), videoId: z.string() }),
    z.object({ type: z.literal('conversationRead'), memberId: z.string(), throughMs: z.number() }),
  ]),
  file_paths: z.array(z.string()),
  // No attempt outlives the process.
  state: z
    .enum(['queued', 'sending', 'failed'])
    .transform((state) => (state === 'sending' ? 'queued' : state)),
  attempts: z.int(),
  failure_message: z.string().nullable(),
  failure_reason: z.string().nullable(),
  is_dispatched: z.boolean(),
  created_at: z.number(),
});

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  record: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('draft'), draft: draftSchema }),
    z.object({ kind: z.literal('outboxItem'), item: itemSchema }),
  ]),
});

/** Throws if `record` is malformed, so nothing is written that could not be read back. */
export function serializeRecord(record: StoredRecord): string {
  return JSON.stringify(envelopeSchema.parse({ version: FORMAT_VERSION, record }));
}

/** Throws if `text` is damaged or has another format version. */
export function parseRecord(text: string): StoredRecord {
  return envelopeSchema.parse(JSON.parse(text)).record;
}
