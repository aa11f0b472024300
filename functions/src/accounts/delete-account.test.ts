import { doc, getDoc } from 'firebase/firestore';

import { RECENT_SIGN_IN_MS } from '@domain/limits';

import { getOutcome } from '../../../tests/support/call-outcomes';
import { readMember } from '../../../tests/support/stored-documents';
import { createTestBackend } from '../../../tests/support/test-backend';
import { createTestInvite, redeemTestInvite } from '../../../tests/support/test-invites';
import { createTestOrganization } from '../../../tests/support/test-organization';
import {
  callAs,
  createTestMember,
  createTestUser,
  sendTestMessage,
  testContext,
} from '../../../tests/support/test-server';
import { hasAuthUser } from './auth-users';

function deleteAccount(user) {
  return getOutcome(callAs(user)('deleteAccount', {}));
}

function deleteWithOldSignIn(user) {
  const authTimeMs = Date.now() - RECENT_SIGN_IN_MS - 1;
  return getOutcome(callAs(user, { user: { uid: user.id, authTimeMs } })('deleteAccount', {}));
}

describe.each([
  ['an active member', () => createTestMember()],
  ['a deactivated member', () => createTestMember({ status: 'deactivated' })],
  ['a user without a Member', () => createTestUser()],
])('%s', (_, createUser) => {
  test('deletes their Member and Auth user', async () => {
    const user = await createUser();

    await deleteAccount(user);

    expect(await readMember(user)).toBeUndefined();
    expect(await hasAuthUser(testContext.auth, user.id)).toBe(false);
  });

  test('must have entered the password recently', async () => {
    const user = await createUser();

    expect(await deleteWithOldSignIn(user)).toBe('recentSignInRequired');
    expect(await hasAuthUser(testContext.auth, user.id)).toBe(true);
  });
});

test('an anonymous caller is refused', async () => {
  expect(await deleteAccount(null)).toBe('signedOut');
});

test('a late repeat of the call succeeds', async () => {
  const member = await createTestMember();
  await deleteAccount(member);
  expect(await deleteWithOldSignIn(member)).toBe('success');
});

test('the old token can read, write and redeem nothing', async () => {
  const [member, colleague] = await Promise.all([createTestMember(), createTestMember()]);
  const { firestore } = await createTestBackend(member);

  await deleteAccount(member);

  await expect(getDoc(doc(firestore, 'members', colleague.id))).rejects.toMatchObject({
    code: 'permission-denied',
  });
  const sending = sendTestMessage(member, { recipient: colleague, text: 'Hello' });
  expect(await getOutcome(sending)).toBe('notActiveMember');
  const redemption = redeemTestInvite(member, await createTestInvite(colleague));
  expect(await getOutcome(redemption)).toBe('signedOut');
});

describe('the last admin', () => {
  let organization;

  beforeEach(async () => {
    organization = await createTestOrganization();
  });

  test('must name a successor first', async () => {
    const successor = await organization.addMember();
    expect(await deleteAccount(organization.admin)).toBe('lastAdmin');

    await callAs(organization.admin)('promoteToAdmin', { memberId: successor.id });
    expect(await deleteAccount(organization.admin)).toBe('success');
  });

  test('cannot count a deactivated admin as the successor', async () => {
    await organization.addMember();
    await organization.addMember({ role: 'admin', status: 'deactivated' });
    expect(await deleteAccount(organization.admin)).toBe('lastAdmin');
  });

  test('may leave when no other active member is left', async () => {
    await organization.addMember({ status: 'deactivated' });
    expect(await deleteAccount(organization.admin)).toBe('success');
  });

  test('stays when two admins leave at once', async () => {
    await organization.addMember();
    const admins = [organization.admin, await organization.addMember({ role: 'admin' })];

    const outcomes = await Promise.all(admins.map(deleteAccount));

    expect(outcomes.sort()).toEqual(['lastAdmin', 'success']);
  });
});
