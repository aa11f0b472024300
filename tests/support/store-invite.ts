import { buildInvite } from '../../functions/src/invites/build-invite';
import { testContext } from './test-server';

const OPERATOR_ORIGIN = {
  issued_by: null,
  organization_id: null,
  role: 'member',
  request_id: null,
};

/** Writes an invite directly, by default an open one with no issuer. */
export async function storeInvite(overrides = {}) {
  const invite = { ...buildInvite(OPERATOR_ORIGIN, testContext.getTimeMs()), ...overrides };
  await testContext.collections.invites.doc(invite.code).create(invite);
  return invite;
}
