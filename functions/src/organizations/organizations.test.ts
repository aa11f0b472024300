import { getOutcome } from '../../../tests/support/call-outcomes';
import {
  readAccount,
  readDelivery,
  readInvite,
  readMember,
} from '../../../tests/support/stored-documents';
import {
  createTestInvite,
  createTestOrganizationInvites,
  redeemTestInvite,
} from '../../../tests/support/test-invites';
import { createTestOrganization } from '../../../tests/support/test-organization';
import {
  callAs,
  createTestMember,
  createTestUser,
  sendTestMessage,
  sendTestVideo,
  testContext,
} from '../../../tests/support/test-server';

let organization;
let admin;
let member;

beforeEach(async () => {
  organization = await createTestOrganization();
  admin = organization.admin;
  member = await organization.addMember();
});

function setStatus(target, status, caller = admin) {
  return callAs(caller)('setMemberStatus', { memberId: target.id, status });
}

function promoteToAdmin(target, caller = admin) {
  return callAs(caller)('promoteToAdmin', { memberId: target.id });
}

describe.each([
  ['the admin', () => admin, 'success'],
  ['an ordinary member', () => organization.addMember(), 'notAllowed'],
  ['an independent member', () => createTestMember(), 'notAllowed'],
  [
    'another organization’s admin',
    async () => (await createTestOrganization()).admin,
    'notAllowed',
  ],
  [
    'a deactivated admin',
    () => organization.addMember({ role: 'admin', status: 'deactivated' }),
    'notActiveMember',
  ],
  ['an anonymous caller', () => null, 'signedOut'],
])('as %s', (_, createCaller, expected) => {
  let caller;

  beforeEach(async () => {
    caller = await createCaller();
  });

  test(`promoting a member gives ${expected}`, async () => {
    expect(await getOutcome(promoteToAdmin(member, caller))).toBe(expected);
    expect((await readMember(member)).role).toBe(expected === 'success' ? 'admin' : 'member');
  });

  test.each([
    ['active', 'deactivated'],
    ['deactivated', 'active'],
  ])(`changing a member from %s to %s gives ${expected}`, async (before, after) => {
    const target = await organization.addMember({ status: before });

    expect(await getOutcome(setStatus(target, after, caller))).toBe(expected);
    expect((await readMember(target)).status).toBe(expected === 'success' ? after : before);
  });

  test(`revoking a code of a second admin gives ${expected}`, async () => {
    const issuer = await organization.addMember({ role: 'admin' });
    const [code] = await createTestOrganizationInvites(issuer);

    expect(await getOutcome(callAs(caller)('revokeInvite', { code }))).toBe(expected);
    expect((await readInvite(code)).status).toBe(expected === 'success' ? 'revoked' : 'open');
  });

  // Every active admin issues codes, for their own organization.
  test('issuing codes needs an active admin', async () => {
    const isActiveAdmin = caller?.role === 'admin' && caller.status === 'active';
    const outcome = await getOutcome(createTestOrganizationInvites(caller));
    expect(outcome).toBe(isActiveAdmin ? 'success' : expected);
  });
});

describe('an organization’s codes', () => {
  test('come 100 at a time, outside the admin’s allowance', async () => {
    const codes = await createTestOrganizationInvites(admin, 100);
    await callAs(admin)('refreshInvites', {});

    expect(new Set(codes).size).toBe(100);
    expect((await readAccount(admin)).invites_left).toBe(5);
  });

  test.each([
    [0, 'Create at least 1 code.'],
    [101, 'You can create up to 100 codes at once.'],
  ])('cannot be issued %i at a time', (count, expectedMessage) =>
    expect(createTestOrganizationInvites(admin, count)).rejects.toThrow(expectedMessage),
  );

  test('are issued once for a repeated request', async () => {
    const request = { requestId: crypto.randomUUID(), count: 10 };
    const first = await callAs(admin)('createOrganizationInvites', request);
    expect(await callAs(admin)('createOrganizationInvites', request)).toEqual(first);
  });

  test('make their redeemer an ordinary, verified member', async () => {
    const [code] = await createTestOrganizationInvites(admin);
    const user = await createTestUser();

    await redeemTestInvite(user, code);

    expect(await readMember(user)).toMatchObject({
      organization: organization.name,
      organization_id: organization.id,
      role: 'member',
    });
  });

  test('bring in 40 members, who all receive one video', async () => {
    const codes = await createTestOrganizationInvites(admin, 40);
    const recipients = await Promise.all(codes.map(createTestUser));
    await Promise.all(recipients.map((user, index) => redeemTestInvite(user, codes[index])));

    const { videoId } = await sendTestVideo(admin, { recipients });

    const roster = testContext.collections.members.where('organization_id', '==', organization.id);
    const rosterIds = (await roster.get()).docs.map(({ id }) => id);
    expect(rosterIds).toEqual(expect.arrayContaining(recipients.map(({ id }) => id)));
    const deliveries = await Promise.all(recipients.map((user) => readDelivery(videoId, user)));
    expect(deliveries).toMatchObject(Array(40).fill({ in_inbox: true, viewed_at: null }));
  });
});

describe('personal codes', () => {
  test('do not admit to the issuer’s organization', async () => {
    const user = await createTestUser();
    await redeemTestInvite(user, await createTestInvite(admin));
    expect(await readMember(user)).toMatchObject({ organization_id: null, role: 'member' });
  });

  test('cannot be revoked by the issuer’s admin', async () => {
    const code = await createTestInvite(member);
    expect(await getOutcome(callAs(admin)('revokeInvite', { code }))).toBe('notAllowed');
  });
});

describe('deactivation', () => {
  test('revokes the member’s open codes and restores their allowance', async () => {
    await promoteToAdmin(member);
    const codes = [
      await createTestInvite(member),
      ...(await createTestOrganizationInvites(member)),
    ];

    await setStatus(member, 'deactivated');

    const invites = await Promise.all(codes.map(readInvite));
    expect(invites.map(({ status }) => status)).toEqual(['revoked', 'revoked']);
    expect((await readAccount(member)).invites_left).toBe(5);
  });

  test('removes the member’s push token', async () => {
    await callAs(member)('registerPushToken', { token: crypto.randomUUID(), platform: 'ios' });
    await setStatus(member, 'deactivated');
    expect((await readAccount(member)).push_token).toBeNull();
  });

  test('stops the member’s links until they are reactivated', async () => {
    const { shareToken } = await sendTestVideo(member);
    const shareUrl = `${testContext.shareBaseUrl}/${shareToken}`;

    await setStatus(member, 'deactivated');
    expect(await (await fetch(shareUrl)).text()).toContain('This video is no longer available');

    await setStatus(member, 'active');
    expect(await (await fetch(shareUrl)).text()).toContain('<video');
  });

  test('is undone by reactivation', async () => {
    await setStatus(member, 'deactivated');
    await setStatus(member, 'active');

    const sending = sendTestMessage(member, { recipient: admin, text: 'Back' });
    expect(await getOutcome(sending)).toBe('success');
  });

  test('is refused for the admin themselves', async () => {
    expect(await getOutcome(setStatus(admin, 'deactivated'))).toBe('notAllowed');
  });

  test('leaves one admin when two deactivate each other at once', async () => {
    await promoteToAdmin(member);

    const outcomes = await Promise.all([
      getOutcome(setStatus(member, 'deactivated', admin)),
      getOutcome(setStatus(admin, 'deactivated', member)),
    ]);

    expect(outcomes.sort()).toEqual(['notActiveMember', 'success']);
  });

  test('keeps the member from being promoted', async () => {
    await setStatus(member, 'deactivated');
    expect(await getOutcome(promoteToAdmin(member))).toBe('memberDeactivated');
  });
});

test('an admin has no power over an independent member', async () => {
  expect(await getOutcome(setStatus(await createTestMember(), 'deactivated'))).toBe('notAllowed');
});

test('an admin cannot revive an account that is being deleted', async () => {
  const target = await organization.addMember({ status: 'deleting' });
  expect(await getOutcome(setStatus(target, 'active'))).toBe('memberUnavailable');
});
