import { defineMemberCallable } from '../callable';
import { NO_PUSH_REGISTRATION } from './push-registration';

/** A token belongs to one account at a time, so registering takes it from any other account. */
export const registerPushToken = defineMemberCallable(
  'registerPushToken',
  ({ firestore, collections: { accounts } }, member, { token, platform }) =>
    firestore.runTransaction(async (transaction) => {
      const holders = await transaction.get(accounts.where('push_token', '==', token));
      for (const { ref } of holders.docs.filter(({ id }) => id !== member.id)) {
        transaction.update(ref, NO_PUSH_REGISTRATION);
      }
      transaction.update(accounts.doc(member.id), { push_token: token, push_platform: platform });
    }),
);
