import { z } from 'zod';

import { memberIdSchema, uuidSchema } from './ids';
import { MAX_TEXT_LENGTHS } from './limits';
import { createTextSchema } from './text';

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'inappropriate',
  'impersonation',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportSubjectSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('member'), memberId: memberIdSchema }),
  z.object({ type: z.literal('video'), videoId: uuidSchema }),
  z.object({ type: z.literal('message'), senderId: memberIdSchema, messageId: uuidSchema }),
]);
export type ReportSubject = z.infer<typeof reportSubjectSchema>;

export const reportDetailsSchema = createTextSchema('Details', MAX_TEXT_LENGTHS.reportDetails);
