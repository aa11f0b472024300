import { definePublicCallable } from '../callable';
import { findOpenInvite } from './find-open-invite';

export const checkInvite = definePublicCallable('checkInvite', async (context, caller, request) => {
  const { organization } = await findOpenInvite(context, caller, request);
  return { organizationName: organization?.name ?? null };
});
