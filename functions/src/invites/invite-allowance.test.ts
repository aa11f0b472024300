import { DAY_MS } from '@domain/limits';

import { countOutcomes, getOutcome } from '../../../tests/support/call-outcomes';
import { readAccount, readDocuments, readInvite } from '../../../tests/support/stored-documents';
import { createTestInvite, redeemTestInvite } from '../../../tests/support/test-invites';
import {
  callAs,
  createTestMember,
  createTestUser,
  testClock,
  testContext,
} from '../../../tests/support/test-server';

let member;

beforeEach(async () => {
  member = await createTestMember();
});

async function createInvites(count) {
  const codes = [];
  while (codes.length < count) codes.push(await createTestInvite(member));
  return codes;
}

async function getInvitesLeft() {
  return (await readAccount(member)).invites_left;
}

function readIssuedInvites() {
  return readDocuments(testContext.collections.invites.where('issued_by', '==', member.id));
}

describe('createInvite', () => {
  test('issues an open code that lasts 14 days and uses one invite', async () => {
    const invite = await readInvite(await createTestInvite(member));

    expect(invite).toMatchObject({ status: 'open', issued_by: member.id, role: 'member' });
    expect(invite.expires_at - invite.created_at).toBe(14 * DAY_MS);
    expect(await getInvitesLeft()).toBe(4);
  });

  test('writes codes of 8 characters without 0, O, 1 and I', async () => {
    expect((await createInvites(5)).join('')).toMatch(/^[A-HJ-NP-Z2-9]{40}$/);
  });

  test('returns the same code for a repeated request, also with none left', async () => {
    await createInvites(4);
    const request = { requestId: crypto.randomUUID() };
    const first = await callAs(member)('createInvite', request);

    expect(await callAs(member)('createInvite', request)).toEqual(first);
    expect(await readIssuedInvites()).toHaveLength(5);
  });

  test('does not return another member’s code for the same request id', async () => {
    const request = { requestId: crypto.randomUUID() };
    const first = await callAs(member)('createInvite', request);
    expect(await callAs(await createTestMember())('createInvite', request)).not.toEqual(first);
  });

  test('refuses concurrent calls with none left', async () => {
    await createInvites(5);

    const calls = Array.from({ length: 5 }, () => createTestInvite(member));

    expect(await countOutcomes(calls)).toEqual({ noInvitesLeft: 5 });
    expect(await getInvitesLeft()).toBe(0);
  });

  test('gives the last invite to one of several concurrent calls', async () => {
    await createInvites(4);

    const calls = Array.from({ length: 5 }, () => createTestInvite(member));

    expect(await countOutcomes(calls)).toEqual({ success: 1, noInvitesLeft: 4 });
    expect(await readIssuedInvites()).toHaveLength(5);
  });

  test('reclaims expired codes', async () => {
    await createInvites(5);
    testClock.advance(14 * DAY_MS);

    await createTestInvite(member);

    expect(await getInvitesLeft()).toBe(4);
  });
});

describe('refreshInvites', () => {
  test('marks only overdue codes expired and recounts', async () => {
    const oldCode = await createTestInvite(member);
    testClock.advance(10 * DAY_MS);
    const newCode = await createTestInvite(member);
    testClock.advance(4 * DAY_MS);

    await callAs(member)('refreshInvites', {});

    expect((await readInvite(oldCode)).status).toBe('expired');
    expect((await readInvite(newCode)).status).toBe('open');
    expect(await getInvitesLeft()).toBe(4);
  });
});

describe('revokeInvite', () => {
  test('revokes the code and frees one invite, however often it is called', async () => {
    const [code] = await createInvites(2);

    await callAs(member)('revokeInvite', { code });
    await callAs(member)('revokeInvite', { code });

    expect((await readInvite(code)).status).toBe('revoked');
    expect(await getInvitesLeft()).toBe(4);
  });

  test('says that a used code has been used', async () => {
    const code = await createTestInvite(member);
    await redeemTestInvite(await createTestUser(), code);

    expect(await getOutcome(callAs(member)('revokeInvite', { code }))).toBe('inviteAlreadyUsed');
  });

  test('refuses another member’s code and an unknown code alike', async () => {
    const codes = [await createTestInvite(await createTestMember()), 'AAAA0000'];
    const calls = codes.map((code) => callAs(member)('revokeInvite', { code }));
    expect(await countOutcomes(calls)).toEqual({ notAllowed: 2 });
  });
});
