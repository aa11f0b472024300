import DataLoader from 'dataloader';

import type { Account } from '@domain/documents';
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
  // Like the real service, it reads the accounts of one send in a single request.
  const accountLoader = new DataLoader<string, Account | undefined>(
    async (memberIds) => {
      const references = memberIds.map((memberId) => collections.accounts.doc(memberId));
      const snapshots = await collections.accounts.firestore.getAll(...references);
      return snapshots.map((snapshot) => snapshot.data() as Account | undefined);
    },
    { cache: false },
  );

  return {
    async send(memberId, payload) {
      const account = await accountLoader.load(memberId);
      if (getPushRegistration(account, payload)) onSend({ memberId, payload });
    },
  };
}
