import type { Invite } from '@domain/documents';
import { DAY_MS, INVITE_CODE_LENGTH, INVITE_LIFETIME_DAYS } from '@domain/limits';

import { generateRandomString } from '../random-string';

// 0, O, 1 and I are left out, because readers confuse them.
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export type InviteOrigin = Pick<Invite, 'issued_by' | 'organization_id' | 'role' | 'request_id'>;

/** Store the result with `create`, so that a colliding code fails and never overwrites. */
export function buildInvite(origin: InviteOrigin, nowMs: number): Invite {
  return {
    ...origin,
    code: generateRandomString(CODE_ALPHABET, INVITE_CODE_LENGTH),
    used_by: null,
    status: 'open',
    created_at: nowMs,
    expires_at: nowMs + INVITE_LIFETIME_DAYS * DAY_MS,
  };
}
