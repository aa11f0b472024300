import DataLoader from 'dataloader';
import type { Firestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import type { Account } from '@domain/documents';
import type { PushPayload } from '@domain/push';

import { createCollections } from '../collections';
import { MAX_GORUSH_BATCH_SIZE, postNotifications, type GorushConfig } from './gorush-client';
import { getPushRegistration, removePushToken } from './push-registration';
import type { PushService } from './push-service';

interface MemberPush {
  memberId: string;
  payload: PushPayload;
}

// gorush passes on the APNs reason or the FCM message as text.
const INVALID_TOKEN_ERROR =
  /Unregistered|BadDeviceToken|ExpiredToken|NotRegistered|entity was not found|not a valid FCM registration token/i;

async function sendBatch(
  firestore: Firestore,
  config: GorushConfig,
  memberPushes: readonly MemberPush[],
): Promise<void> {
  const { accounts } = createCollections(firestore);
  const snapshots = await firestore.getAll(
    ...memberPushes.map(({ memberId }) => firestore.doc(accounts.doc(memberId).path)),
  );
  const pushes = memberPushes.flatMap(({ memberId, payload }, index) => {
    const account = snapshots[index]?.data() as Account | undefined;
    const registration = getPushRegistration(account, payload);
    return registration ? [{ memberId, registration, payload }] : [];
  });
  if (pushes.length === 0) {
    return;
  }

  const errors = await postNotifications(config, pushes);
  await Promise.all(
    pushes.map(async ({ memberId, registration }, index) => {
      const error = errors[index];
      if (error && INVALID_TOKEN_ERROR.test(error)) {
        await removePushToken(accounts.doc(memberId), registration.token);
      } else if (error) {
        warn(`The push to member ${memberId} failed: ${error}`);
      }
    }),
  );
}

export function createGorushPushService({
  firestore,
  ...config
}: GorushConfig & { firestore: Firestore }): PushService {
  // Pushes that start in the same tick share one read and one gateway request.
  const batcher = new DataLoader<MemberPush, void>(
    async (memberPushes) => {
      await sendBatch(firestore, config, memberPushes);
      return memberPushes.map(() => undefined);
    },
    { cache: false, maxBatchSize: MAX_GORUSH_BATCH_SIZE },
  );

  return {
    async send(memberId, payload) {
      if (config.gatewayUrl !== '') {
        await batcher.load({ memberId, payload });
      }
    },
  };
}
