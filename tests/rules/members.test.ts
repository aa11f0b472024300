import { deleteField, doc, updateDoc } from 'firebase/firestore';

import { CALLER, readCollection, readDocument } from './reads';
import { ACTIVE_MEMBERS, INACTIVE_USERS, setUpRules } from './rules-environment';

const account = {
  invites_left: 5,
  push_token: 'token',
  notify_videos: true,
  notify_messages: true,
  blocked_member_ids: [],
};

const getAllowedIdentities = setUpRules('members', {
  ...Object.fromEntries(
    [...ACTIVE_MEMBERS, ...INACTIVE_USERS].map((id) => [`accounts/${id}`, account]),
  ),
  'organizations/harbor': { name: 'Harbor Labs' },
  'invites/PERSONAL': { issued_by: 'owner', organization_id: null },
  'invites/HARBOR22': { issued_by: null, organization_id: 'harbor' },
  'invites/OPERATOR': { issued_by: null, organization_id: null },
});

describe('members', () => {
  test('active members read a profile', async () => {
    expect(await getAllowedIdentities(readDocument('members/owner'))).toEqual(ACTIVE_MEMBERS);
  });

  test('every signed-in user reads their own document, even if it is missing', async () => {
    expect(await getAllowedIdentities(readDocument(`members/${CALLER}`))).toEqual([
      ...ACTIVE_MEMBERS,
      ...INACTIVE_USERS,
    ]);
  });

  test.each([
    { status: 'active' },
    { status: 'active', 'search_terms.n': true },
    { organization_id: 'harbor' },
  ])('active members query by %j', async (filters) => {
    expect(await getAllowedIdentities(readCollection('members', filters))).toEqual(ACTIVE_MEMBERS);
  });
});

describe('accounts', () => {
  function updateAccount(changes, memberId) {
    return (database, identity) =>
      updateDoc(doc(database, 'accounts', memberId ?? identity), changes);
  }

  test('only its owner reads an account', async () => {
    expect(await getAllowedIdentities(readDocument('accounts/owner'))).toEqual(['owner']);
  });

  test('the owner must be active to read it', async () => {
    expect(await getAllowedIdentities(readDocument(`accounts/${CALLER}`))).toEqual(ACTIVE_MEMBERS);
  });

  test('nobody searches accounts by push token', async () => {
    const operation = readCollection('accounts', { push_token: 'token' });
    expect(await getAllowedIdentities(operation)).toEqual([]);
  });

  test('only its owner changes the notification settings', async () => {
    const operation = updateAccount({ notify_videos: false, notify_messages: false }, 'owner');
    expect(await getAllowedIdentities(operation)).toEqual(['owner']);
  });

  test('the owner must be active to change them', async () => {
    const operation = updateAccount({ notify_videos: false });
    expect(await getAllowedIdentities(operation)).toEqual(ACTIVE_MEMBERS);
  });

  test.each([
    ['raises invites_left', { invites_left: 99 }],
    ['raises invites_left along with a setting', { invites_left: 99, notify_videos: false }],
    ['sets push_token', { push_token: 'another' }],
    ['sets blocked_member_ids', { blocked_member_ids: ['peer'] }],
    ['adds a field', { deactivated_by_operator: false }],
    ['stores text in a setting', { notify_messages: 'yes' }],
    ['removes a setting', { notify_videos: deleteField() }],
  ])('nobody %s', async (_, changes) => {
    expect(await getAllowedIdentities(updateAccount(changes))).toEqual([]);
  });
});

describe('organizations', () => {
  test('active members read an organization', async () => {
    const operation = readDocument('organizations/harbor');
    expect(await getAllowedIdentities(operation)).toEqual(ACTIVE_MEMBERS);
  });

  test('nobody lists the organizations', async () => {
    expect(await getAllowedIdentities(readCollection('organizations'))).toEqual([]);
  });
});

describe('invites', () => {
  test.each([
    ['a personal code', 'PERSONAL', ['owner']],
    ['an organization’s code', 'HARBOR22', ['admin']],
    ['an operator’s code', 'OPERATOR', []],
    ['an unknown code', 'UNKNOWN2', []],
  ])('%s (%s) is read by %j', async (_, code, expected) => {
    expect(await getAllowedIdentities(readDocument(`invites/${code}`))).toEqual(expected);
  });

  test.each([
    [{ issued_by: CALLER, organization_id: null }, ACTIVE_MEMBERS],
    [{ issued_by: 'owner' }, ['owner']],
    [{ organization_id: 'harbor', status: 'open' }, ['admin']],
    [{ organization_id: null }, []],
    [{ status: 'open' }, []],
  ])('the query %j is run by %j', async (filters, expected) => {
    expect(await getAllowedIdentities(readCollection('invites', filters))).toEqual(expected);
  });
});
