import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { CallableRequest } from '@domain/callables';
import type { Invite, Organization } from '@domain/documents';
import { isInviteOpen } from '@domain/invites';
import { createRefusal } from '@domain/refusals';

import type { Caller } from '../callable';
import { getAttemptCount, getRateLimitCounter, recordAttempt } from '../rate-limits/rate-limiter';
import type { ServerContext } from '../server-context';

export interface OpenInvite {
  snapshot: DocumentSnapshot<Invite, Invite>;
  invite: Invite;
  organization: Organization | null;
}

/** Throws a Refusal unless `code` is open. Past the limit of wrong codes, it refuses any code. */
export async function findOpenInvite(
  context: ServerContext,
  { ipAddress }: Caller,
  { code, installationId }: CallableRequest<'checkInvite'>,
): Promise<OpenInvite> {
  const { invites, organizations } = context.collections;
  const counters = [
    getRateLimitCounter(context, 'wrongCodeByInstallation', installationId),
    getRateLimitCounter(context, 'wrongCodeByAddress', ipAddress),
  ];
  const [snapshot, ...areLimitsReached] = await Promise.all([
    invites.doc(code).get(),
    ...counters.map(async (counter) => (await getAttemptCount(counter)) >= counter.limit),
  ]);
  if (areLimitsReached.includes(true)) {
    throw createRefusal('rateLimited');
  }

  const invite = snapshot.data();
  if (!invite || !isInviteOpen(invite, context.getTimeMs())) {
    await Promise.all(counters.map(recordAttempt));
    throw createRefusal('inviteNotValid');
  }
  const organization = invite.organization_id
    ? (await organizations.doc(invite.organization_id).get()).data()
    : null;
  return { snapshot, invite, organization: organization ?? null };
}
