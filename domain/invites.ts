import { z } from 'zod';

import type { Invite } from './documents';
import { INVITE_CODE_LENGTH } from './limits';

/** Ignores case, spaces and every kind of dash. */
export function normalizeInviteCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}

export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), {
    error: `A code has ${INVITE_CODE_LENGTH} characters: A–Z and 0–9.`,
  });

/** "K7Q2M9XA" is shown as "K7Q2 M9XA". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)} ${code.slice(INVITE_CODE_LENGTH / 2)}`;
}

export function isInviteOpen(invite: Invite, nowMs: number): boolean {
  return invite.status === 'open' && nowMs < invite.expires_at;
}
