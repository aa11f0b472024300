import { callAs } from './test-server';

/** Resolves with the code. */
export async function createTestInvite(issuer) {
  const { code } = await callAs(issuer)('createInvite', { requestId: crypto.randomUUID() });
  return code;
}

/** Resolves with the codes. */
export async function createTestOrganizationInvites(admin, count = 1) {
  const request = { requestId: crypto.randomUUID(), count };
  return (await callAs(admin)('createOrganizationInvites', request)).codes;
}

// Each attempt has its own address and installation, so that tests do not share a rate limit.
function callWithCode(user, name, code) {
  const call = callAs(user, { ipAddress: crypto.randomUUID() });
  return call(name, { code, installationId: crypto.randomUUID() });
}

export const checkTestInvite = (code) => callWithCode(null, 'checkInvite', code);
export const redeemTestInvite = (user, code) => callWithCode(user, 'redeemInvite', code);
