import { defineMemberCallable } from '../callable';
import { removePushToken } from './push-registration';

/** A token belongs to one account at a time, so registering takes it from any other account. */
export const registerPushToken = defineMemberCallable(
  'registerPushToken',
  async ({ collections: { accounts } }, member, { token, platform }) => {
    // Writing before the query means that two concurrent calls cannot both keep the token.
    await accounts.doc(member.id).update({ push_token: token, push_platform: platform });
    const holders = await accounts.where('push_token', '==', token).get();
    const otherHolders = holders.docs.filter(({ id }) => id !== member.id);
    await Promise.all(otherHolders.map(({ ref }) => removePushToken(ref, token)));
  },
);
