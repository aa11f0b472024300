import { createHash } from 'node:crypto';

import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';

import { RATE_LIMIT_WINDOW_MS, RATE_LIMITS } from '@domain/limits';
import { createRefusal } from '@domain/refusals';

import { getCollection } from '../collections';
import type { ServerContext } from '../server-context';

export type RateLimitName = keyof typeof RATE_LIMITS;

/** `rate_limits/{name}_{subject hash}_{window index}` */
interface CounterDocument {
  count: number;
  /** A Timestamp, because a Firestore TTL policy deletes the document. */
  expires_at: Timestamp;
}

/** The attempts of one subject in the current window. */
export interface RateLimitCounter {
  limit: number;
  reference: DocumentReference<CounterDocument, CounterDocument>;
  windowEndMs: number;
}

/** `subject` is a member id, an installation id or an IP address. Only its hash is stored. */
export function getRateLimitCounter(
  context: ServerContext,
  name: RateLimitName,
  subject: string,
): RateLimitCounter {
  const windowIndex = Math.floor(context.getTimeMs() / RATE_LIMIT_WINDOW_MS);
  const subjectHash = createHash('sha256').update(subject).digest('hex');
  const counters = getCollection<CounterDocument>(context.firestore, 'rate_limits');
  return {
    limit: RATE_LIMITS[name],
    reference: counters.doc(`${name}_${subjectHash}_${windowIndex}`),
    windowEndMs: (windowIndex + 1) * RATE_LIMIT_WINDOW_MS,
  };
}

export async function getAttemptCount({ reference }: RateLimitCounter): Promise<number> {
  return (await reference.get()).data()?.count ?? 0;
}

/** An increment outside a transaction, so that concurrent attempts never abort each other. */
export async function recordAttempt(counter: RateLimitCounter): Promise<void> {
  await counter.reference.set(
    { count: FieldValue.increment(1), expires_at: Timestamp.fromMillis(counter.windowEndMs) },
    { merge: true },
  );
}

/** Counts one attempt, and throws a Refusal if the member has exceeded the limit. */
export async function enforceRateLimit(
  context: ServerContext,
  name: 'send' | 'upload' | 'report',
  memberId: string,
): Promise<void> {
  const counter = getRateLimitCounter(context, name, memberId);
  // Reading after the write keeps a burst of concurrent attempts within the limit.
  await recordAttempt(counter);
  if ((await getAttemptCount(counter)) > counter.limit) {
    throw createRefusal('rateLimited');
  }
}
