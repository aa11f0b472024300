import type { DocumentReference } from 'firebase-admin/firestore';

import type { Account } from '@domain/documents';
import type { PushPayload, PushRegistration } from '@domain/push';

export const NO_PUSH_REGISTRATION = { push_token: null, push_platform: null } as const;

/** Returns null if the account has no device, or has turned off this type of notification. */
export function getPushRegistration(
  account: Account | undefined,
  { target }: PushPayload,
): PushRegistration | null {
  if (!account?.push_token || !account.push_platform) {
    return null;
  }
  const isEnabled = target.type === 'video' ? account.notify_videos : account.notify_messages;
  return isEnabled ? { token: account.push_token, platform: account.push_platform } : null;
}

/** Leaves the account unchanged if another device has registered since `token`. */
export function removePushToken(
  accountReference: DocumentReference<Account, Account>,
  token: string,
): Promise<void> {
  return accountReference.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(accountReference)).data()?.push_token === token) {
      transaction.update(accountReference, NO_PUSH_REGISTRATION);
    }
  });
}
