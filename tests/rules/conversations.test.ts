import { collectionGroup, getDocs } from 'firebase/firestore';

import { CALLER, readCollection, readDocument } from './reads';
import { ACTIVE_MEMBERS, setUpRules } from './rules-environment';

const getAllowedIdentities = setUpRules('conversations', {
  'conversations/owner_peer': { member_ids: ['owner', 'peer'], unread_member_ids: ['peer'] },
  'conversations/owner_peer/messages/first': { sender_id: 'owner', text: 'Hello' },
});

describe.each([
  ['an existing conversation', 'owner_peer', ['owner', 'peer']],
  ['a conversation that does not exist yet', 'other_owner', ['owner', 'other']],
  ['the caller’s own conversation', `${CALLER}_zoe`, ACTIVE_MEMBERS],
  ['a conversation whose ids merely contain a member’s id', 'owner2_xpeer', []],
])('%s', (_, conversationId, expected) => {
  test(`is read by [${expected}]`, async () => {
    const operation = readDocument(`conversations/${conversationId}`);
    expect(await getAllowedIdentities(operation)).toEqual(expected);
  });

  test('shows its messages to the same members', async () => {
    const operation = readCollection(`conversations/${conversationId}/messages`);
    expect(await getAllowedIdentities(operation)).toEqual(expected);
  });
});

test.each([
  [{ member_ids: CALLER }, ACTIVE_MEMBERS],
  [{ unread_member_ids: CALLER }, ACTIVE_MEMBERS],
  [{ member_ids: 'owner' }, ['owner']],
  [{ unread_member_ids: 'peer' }, ['peer']],
  [{}, []],
])('the array-contains query %j is run by %j', async (filters, expected) => {
  const operation = readCollection('conversations', filters, 'array-contains');
  expect(await getAllowedIdentities(operation)).toEqual(expected);
});

test('nobody queries messages across conversations', async () => {
  const operation = (database) => getDocs(collectionGroup(database, 'messages'));
  expect(await getAllowedIdentities(operation)).toEqual([]);
});
