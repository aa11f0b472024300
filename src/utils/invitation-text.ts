import { createURL } from 'expo-linking';

import type { Invite } from '@domain/documents';
import { formatInviteCode } from '@domain/invites';

import { formatShortDate } from './format-time';

/** Opens Welcome with `code` filled in. */
function createInviteLink(code: string): string {
  return createURL(`welcome?code=${code}`);
}

export function formatInvitationText({ code, expires_at }: Invite): string {
  return [
    'Join me on Briefcast, video messaging for work.',
    `Your invite code is ${formatInviteCode(code)}. It works once, until ${formatShortDate(expires_at)}.`,
    `If you have the app, this link fills it in: ${createInviteLink(code)}`,
  ].join('\n');
}
