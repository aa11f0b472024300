import { normalizeInviteCode } from '@domain/invites';
import { INVITE_CODE_LENGTH } from '@domain/limits';

const LINK_CODE_PATTERN = new RegExp(`[?&]code=([A-Za-z0-9]{${INVITE_CODE_LENGTH}})\\b`);

/** Accepts a code as typed, or any text that contains an invite link, such as a whole invitation. */
export function extractInviteCode(text: string): string {
  return normalizeInviteCode(LINK_CODE_PATTERN.exec(text)?.[1] ?? text);
}
