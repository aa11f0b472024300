import { REQUEST_SCHEMAS } from '@domain/callables';
import { getSourceKey } from '@domain/media-keys';

import { getOutcome } from '../../tests/support/call-outcomes';
import { callAs, createTestMember, createTestUser } from '../../tests/support/test-server';

const OPEN_CALLABLES = ['checkInvite', 'redeemInvite', 'deleteAccount'];
const MEMBER_CALLABLES = Object.keys(REQUEST_SCHEMAS).filter(
  (name) => !OPEN_CALLABLES.includes(name),
);

const id = crypto.randomUUID();
// The schemas drop unknown fields, so this one request is valid for every callable.
const REQUEST = {
  requestId: id,
  code: 'AAAA0000',
  displayName: 'Maya',
  jobTitle: '',
  organization: '',
  bio: '',
  videoId: id,
  token: 'a'.repeat(22),
  platform: 'ios',
  key: getSourceKey({ ownerId: 'someone', videoId: id }),
  keys: [],
  sizeBytes: 1,
  fileName: 'plan.pdf',
  kind: 'message',
  recipientIds: ['someone'],
  hasShareLink: false,
  content: { title: 'Update', body: '', attachments: [] },
  replyTo: null,
  message: null,
  reaction: null,
  expiryDays: null,
  messageId: id,
  recipientId: 'someone',
  text: 'Hello',
  video: null,
  memberId: 'someone',
  throughMs: 0,
  count: 1,
  status: 'active',
  isBlocked: true,
  reportId: id,
  subject: { type: 'member', memberId: 'someone' },
  reason: 'spam',
  details: '',
};

describe.each([
  ['an anonymous caller', async () => null, 'signedOut'],
  ['a user without a Member', createTestUser, 'notActiveMember'],
  ['a deactivated member', () => createTestMember({ status: 'deactivated' }), 'notActiveMember'],
  ['a member being deleted', () => createTestMember({ status: 'deleting' }), 'notActiveMember'],
])('%s', (_, createCaller, expectedReason) => {
  let caller;

  beforeAll(async () => {
    caller = await createCaller();
  });

  test.each(MEMBER_CALLABLES)('is refused by %s', async (name) => {
    expect(await getOutcome(callAs(caller)(name, REQUEST))).toBe(expectedReason);
  });
});

test.each(Object.keys(REQUEST_SCHEMAS))('%s refuses a request that is no object', async (name) => {
  expect(await getOutcome(callAs(await createTestMember())(name, 'text'))).toBe('invalidInput');
});
