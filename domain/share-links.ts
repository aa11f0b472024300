import { z } from 'zod';

import type { ShareLink } from './documents';
import { SHARE_LINK_EXPIRY_DAYS, SHARE_TOKEN_LENGTH } from './limits';

export const shareTokenSchema = z
  .string()
  .regex(new RegExp(`^[A-Za-z0-9]{${SHARE_TOKEN_LENGTH}}$`));

/** Null means that the link never expires. */
export const expiryDaysSchema = z.literal(SHARE_LINK_EXPIRY_DAYS).nullable();
export type ExpiryDays = z.infer<typeof expiryDaysSchema>;

export function isShareLinkActive(link: ShareLink, nowMs: number): boolean {
  return !link.revoked && (link.expires_at === null || nowMs < link.expires_at);
}

export function buildShareUrl(shareBaseUrl: string, token: string): string {
  return `${shareBaseUrl.replace(/\/$/, '')}/${token}`;
}
