import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import { enforceRateLimit } from '../rate-limits/rate-limiter';
import { readReportedContent } from './reported-content';
import { getReports } from './reports';

export const createReport = defineMemberCallable(
  'createReport',
  async (context, member, { reportId, subject, reason, details }) => {
    const reference = getReports(context).doc(`${member.id}_${reportId}`);
    if ((await reference.get()).exists) {
      return;
    }
    await enforceRateLimit(context, 'report', member.id);
    const content = await readReportedContent(context, member.id, subject);
    if (content.author_id === member.id) {
      throw createRefusal('notAllowed');
    }
    await reference.set({
      ...content,
      id: reportId,
      reporter_id: member.id,
      subject,
      reason,
      details,
      created_at: context.getTimeMs(),
    });
  },
);
