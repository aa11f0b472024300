import type { CollectionReference } from 'firebase-admin/firestore';

import type { ReportReason, ReportSubject } from '@domain/reports';

import { getCollection } from '../collections';
import type { DatabaseContext } from '../server-context';

/** What was reported, as it was at that time. It outlives the subject and its author. */
export interface ReportedContent {
  /** Null if the author had already deleted their account. */
  author_id: string | null;
  video_id: string | null;
  subject_text: string;
}

/** `reports/{reporter id}_{id}`: read only by the operator. */
export interface Report extends ReportedContent {
  id: string;
  reporter_id: string;
  subject: ReportSubject;
  reason: ReportReason;
  details: string;
  created_at: number;
}

export function getReports({ firestore }: DatabaseContext): CollectionReference<Report, Report> {
  return getCollection(firestore, 'reports');
}
