import { parseArgs } from 'node:util';

import { z } from 'zod';

import { getReports, type Report } from '../../functions/src/moderation/reports';
import { parseArgument, runOperatorCommand } from './run-operator-command';

const limitSchema = z.coerce.number().int().min(1).max(1_000);

/** JSON keeps members' text on one line. It leaves DEL and C1 controls, which terminals obey. */
function formatReport({ created_at, id, reason, subject, ...details }: Report): string {
  const line = JSON.stringify({
    created_at: new Date(created_at),
    id,
    reason,
    subject,
    ...details,
  });
  return line.replace(/\p{Cc}/gu, (control) => `\\u00${control.charCodeAt(0).toString(16)}`);
}

runOperatorCommand(async (context) => {
  const { values } = parseArgs({
    options: { limit: { type: 'string', default: '50' }, before: { type: 'string' } },
  });
  const limit = parseArgument('--limit', limitSchema, values.limit);
  const before = parseArgument('--before', z.coerce.date().optional(), values.before);

  const newestFirst = getReports(context).orderBy('created_at', 'desc').limit(limit);
  const { docs } = await (before ? newestFirst.startAfter(before.getTime()) : newestFirst).get();
  return docs.length > 0 ? docs.map((snapshot) => formatReport(snapshot.data())) : ['No reports.'];
});
