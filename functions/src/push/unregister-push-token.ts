import { defineMemberCallable } from '../callable';
import { removePushToken } from './push-registration';

export const unregisterPushToken = defineMemberCallable(
  'unregisterPushToken',
  (context, member, { token }) =>
    removePushToken(context.collections.accounts.doc(member.id), token),
);
