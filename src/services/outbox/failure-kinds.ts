import { Refusal, type RefusalReason } from '@domain/refusals';

const TEMPORARY_REASONS: RefusalReason[] = [
  // The functions SDK calls without a token if the network fails while it refreshes one.
  'signedOut',
  // The next attempt sends the missing parts.
  'uploadIncomplete',
];

export function isRefusalFor(error: unknown, reason: RefusalReason): boolean {
  return error instanceof Refusal && error.reason === reason;
}

/** True if repeating the request would give the same answer, so no automatic retry follows. */
export function isPermanentRefusal(error: unknown): error is Refusal {
  return error instanceof Refusal && !TEMPORARY_REASONS.includes(error.reason);
}
