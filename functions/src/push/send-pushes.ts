import { warn } from 'firebase-functions/logger';

import type { PushPayload } from '@domain/push';

import type { ServerContext } from '../server-context';

/** Sends each payload to its `target.recipientId`. Never rejects: the send has been committed. */
export async function sendPushes(
  { pushService }: ServerContext,
  payloads: readonly PushPayload[],
): Promise<void> {
  const results = await Promise.allSettled(
    payloads.map(async (payload) => pushService.send(payload.target.recipientId, payload)),
  );
  const failures = results.filter((result) => result.status === 'rejected');
  if (failures.length > 0) {
    warn(`${failures.length} of ${payloads.length} pushes failed.`, failures[0]?.reason);
  }
}
