import { DAY_MS, RATE_LIMIT_WINDOW_MS, RATE_LIMITS } from '@domain/limits';

import { countOutcomes, getOutcome } from '../../../tests/support/call-outcomes';
import { readAccount, readInvite, readMember } from '../../../tests/support/stored-documents';
import {
  checkTestInvite,
  createTestInvite,
  createTestOrganizationInvites,
  redeemTestInvite,
} from '../../../tests/support/test-invites';
import { createTestOrganization } from '../../../tests/support/test-organization';
import {
  callAs,
  createTestMember,
  createTestUser,
  testClock,
  testContext,
} from '../../../tests/support/test-server';
import { getRateLimitCounter } from '../rate-limits/rate-limiter';

// Generated codes never contain 0.
const UNKNOWN_CODE = 'AAAA0000';

let issuer;
let code;
let user;

beforeEach(async () => {
  [issuer, user] = await Promise.all([createTestMember(), createTestUser()]);
  code = await createTestInvite(issuer);
});

describe('checkInvite', () => {
  test('accepts an open code without using it', async () => {
    expect(await checkTestInvite(code)).toEqual({ organizationName: null });
    expect((await readInvite(code)).status).toBe('open');
  });

  test('ignores case, spaces and hyphens', async () => {
    const typedCode = ` ${code.slice(0, 4)} - ${code.slice(4)} `.toLowerCase();
    expect(await getOutcome(checkTestInvite(typedCode))).toBe('success');
  });

  test('names the organization of its code', async () => {
    const { admin, name } = await createTestOrganization();
    const [organizationCode] = await createTestOrganizationInvites(admin);
    expect(await checkTestInvite(organizationCode)).toEqual({ organizationName: name });
  });

  test.each(['', 'ABC', 'ABCDEFGHJ', 'ABCD/EFG'])('explains the malformed code "%s"', (text) =>
    expect(checkTestInvite(text)).rejects.toThrow('A code has 8 characters: A–Z and 0–9.'),
  );
});

describe.each([
  ['unknown', () => (code = UNKNOWN_CODE)],
  ['used', async () => redeemTestInvite(await createTestUser(), code)],
  ['revoked', () => callAs(issuer)('revokeInvite', { code })],
  ['expired', async () => testClock.set((await readInvite(code)).created_at + 14 * DAY_MS)],
])('a code that is %s', (_, invalidateCode) => {
  beforeEach(async () => {
    await invalidateCode();
  });

  test('fails the check', () => expect(checkTestInvite(code)).rejects.toThrow('Invite not valid'));

  test('creates no member', async () => {
    await expect(redeemTestInvite(user, code)).rejects.toThrow('Invite not valid');
    expect(await readMember(user)).toBeUndefined();
  });
});

describe('redeemInvite', () => {
  test('creates an active member without a profile, with five invites', async () => {
    await redeemTestInvite(user, code);

    expect(await readMember(user)).toMatchObject({
      auth_uid: user.id,
      display_name: '',
      status: 'active',
      role: 'member',
      organization_id: null,
    });
    expect((await readAccount(user)).invites_left).toBe(5);
  });

  test('marks the code used and returns it to the issuer’s allowance', async () => {
    await redeemTestInvite(user, code);

    expect(await readInvite(code)).toMatchObject({ status: 'used', used_by: user.id });
    expect((await readAccount(issuer)).invites_left).toBe(5);
  });

  test('accepts a code in the last millisecond of its 14 days', async () => {
    testClock.set((await readInvite(code)).created_at + 14 * DAY_MS - 1);
    expect(await getOutcome(redeemTestInvite(user, code))).toBe('success');
  });

  test('succeeds again when the reply was lost', async () => {
    await redeemTestInvite(user, code);
    await redeemTestInvite(user, code);
    expect((await readAccount(issuer)).invites_left).toBe(5);
  });

  test('succeeds for each concurrent call of one user', async () => {
    const calls = [1, 2, 3].map(() => redeemTestInvite(user, code));
    expect(await countOutcomes(calls)).toEqual({ success: 3 });
  });

  test('leaves the code open if the caller is already a member', async () => {
    await redeemTestInvite(await createTestMember(), code);
    expect((await readInvite(code)).status).toBe('open');
  });

  test('gives one member and 49 refusals for 50 concurrent redemptions', async () => {
    const users = await Promise.all(Array.from({ length: 50 }, createTestUser));
    const ipAddress = crypto.randomUUID();

    const outcomes = await countOutcomes(
      users.map((rival) =>
        callAs(rival, { ipAddress })('redeemInvite', { code, installationId: crypto.randomUUID() }),
      ),
    );

    expect(outcomes).toEqual({ success: 1, inviteNotValid: 49 });
    const members = (await Promise.all(users.map(readMember))).filter(Boolean);
    expect(members.map(({ id }) => id)).toEqual([(await readInvite(code)).used_by]);
  });

  test('refuses a signed-out caller', async () => {
    expect(await getOutcome(redeemTestInvite(null, code))).toBe('signedOut');
  });

  test('refuses the token of a deleted user', async () => {
    await testContext.auth.deleteUser(user.id);

    expect(await getOutcome(redeemTestInvite(user, code))).toBe('signedOut');
    expect((await readInvite(code)).status).toBe('open');
  });

  test('does not reactivate a deactivated member', async () => {
    const member = await createTestMember({ status: 'deactivated' });
    expect(await getOutcome(redeemTestInvite(member, code))).toBe('notActiveMember');
  });
});

describe('wrong codes', () => {
  let ipAddress;
  let installationId;

  function checkFromOffice(checkedCode, id = installationId) {
    const request = { code: checkedCode, installationId: id };
    return getOutcome(callAs(null, { ipAddress })('checkInvite', request));
  }

  beforeEach(async () => {
    ipAddress = crypto.randomUUID();
    installationId = crypto.randomUUID();
    testClock.set(Date.now());
    for (let attempt = 0; attempt < RATE_LIMITS.wrongCodeByInstallation; attempt += 1) {
      expect(await checkFromOffice(UNKNOWN_CODE)).toBe('inviteNotValid');
    }
  });

  test('lock the installation out, even with a right code', async () => {
    expect(await checkFromOffice(code)).toBe('rateLimited');
  });

  test('count against redemption too', async () => {
    const redemption = callAs(user)('redeemInvite', { code, installationId });
    expect(await getOutcome(redemption)).toBe('rateLimited');
  });

  test('do not lock out a colleague at the same address', async () => {
    expect(await checkFromOffice(code, crypto.randomUUID())).toBe('success');
  });

  test('are forgotten in the next window', async () => {
    testClock.advance(RATE_LIMIT_WINDOW_MS);
    expect(await checkFromOffice(code)).toBe('success');
  });

  test('from many installations lock the address out', async () => {
    const { reference, limit } = getRateLimitCounter(testContext, 'wrongCodeByAddress', ipAddress);
    await reference.update({ count: limit - 1 });

    expect(await checkFromOffice(UNKNOWN_CODE, crypto.randomUUID())).toBe('inviteNotValid');
    expect(await checkFromOffice(code, crypto.randomUUID())).toBe('rateLimited');
  });
});
