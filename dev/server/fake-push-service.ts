import type { PushPayload } from '@domain/push';

import type { Collections } from '../../functions/src/collections';
import { getPushRegistration } from '../../functions/src/push/push-registration';
import type { PushService } from '../../functions/src/push/push-service';

export interface SentPush {
  memberId: string;
  payload: PushPayload;
}

/** Hands each push to `onSend` if the real service would deliver it to a device. */
export function createFakePushService(
  collections: Collections,
  onSend: (push: SentPush) => void,
): PushService {
  return {
    async send(memberId, payload) {
      const account = (await collections.accounts.doc(memberId).get()).data();
      if (getPushRegistration(account, payload)) onSend({ memberId, payload });
    },
  };
}
