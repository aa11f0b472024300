import { CALLER, readCollection, readDocument } from './reads';
import { ACTIVE_MEMBERS, INACTIVE_USERS, setUpRules } from './rules-environment';

function buildVideo(videoId, status, recipientIds) {
  const deliveries = recipientIds.map((id) => [
    `deliveries/${videoId}_${id}`,
    { video_id: videoId, owner_id: 'owner', recipient_id: id },
  ]);
  return {
    [`videos/${videoId}`]: { owner_id: 'owner', status },
    [`videos/${videoId}/attachments/first`]: { type: 'link' },
    ...Object.fromEntries(deliveries),
  };
}

const getAllowedIdentities = setUpRules('videos', {
  ...buildVideo('sent', 'ready', ['owner', 'peer', ...INACTIVE_USERS]),
  ...buildVideo('unsent', 'ready', []),
  ...buildVideo('profile', 'ready', []),
  // A deletion that has not reached the deliveries yet.
  ...buildVideo('deleted', 'deleted', ['peer']),
  'share_links/token': { owner_id: 'owner', video_id: 'sent' },
});

describe.each([
  ['sent', ['owner', 'peer']],
  ['unsent', ['owner']],
  ['profile', ACTIVE_MEMBERS],
  ['deleted', ['owner']],
  ['missing', []],
])('a %s video', (videoId, expected) => {
  test(`is read by [${expected}]`, async () => {
    expect(await getAllowedIdentities(readDocument(`videos/${videoId}`))).toEqual(expected);
  });

  test('shows its attachments to the same members', async () => {
    const operation = readCollection(`videos/${videoId}/attachments`);
    expect(await getAllowedIdentities(operation)).toEqual(expected);
  });
});

test.each([
  [{ owner_id: 'owner' }, ['owner']],
  [{ owner_id: CALLER }, ACTIVE_MEMBERS],
  [{ status: 'ready' }, []],
])('the videos query %j is run by %j', async (filters, expected) => {
  expect(await getAllowedIdentities(readCollection('videos', filters))).toEqual(expected);
});

describe('deliveries', () => {
  test('the recipient and the video’s owner read a delivery', async () => {
    const operation = readDocument('deliveries/sent_peer');
    expect(await getAllowedIdentities(operation)).toEqual(['owner', 'peer']);
  });

  test('a recipient cannot read the sender’s delivery', async () => {
    expect(await getAllowedIdentities(readDocument('deliveries/sent_owner'))).toEqual(['owner']);
  });

  test('active members read their own delivery, even if it is missing', async () => {
    const operation = readDocument(`deliveries/sent_${CALLER}`);
    expect(await getAllowedIdentities(operation)).toEqual(ACTIVE_MEMBERS);
  });

  test('nobody else learns that a delivery is missing', async () => {
    expect(await getAllowedIdentities(readDocument('deliveries/sent_other'))).toEqual(['other']);
  });

  test.each([
    [{ recipient_id: CALLER, in_inbox: true }, ACTIVE_MEMBERS],
    [{ recipient_id: CALLER, in_inbox: true, viewed_at: null }, ACTIVE_MEMBERS],
    [{ recipient_id: CALLER, owner_id: CALLER }, ACTIVE_MEMBERS],
    [{ recipient_id: CALLER, reply_to: 'sent' }, ACTIVE_MEMBERS],
    [{ recipient_id: CALLER, 'search_terms.week': true }, ACTIVE_MEMBERS],
    [{ recipient_id: 'peer' }, ['peer']],
    [{ owner_id: 'owner', video_id: 'sent' }, ['owner']],
    [{ video_id: 'sent' }, []],
  ])('the query %j is run by %j', async (filters, expected) => {
    expect(await getAllowedIdentities(readCollection('deliveries', filters))).toEqual(expected);
  });
});

describe('share links', () => {
  test('only the video’s owner reads a link', async () => {
    expect(await getAllowedIdentities(readDocument('share_links/token'))).toEqual(['owner']);
  });

  test.each([
    [{ owner_id: 'owner', video_id: 'sent' }, ['owner']],
    [{ owner_id: CALLER, video_id: 'sent' }, ACTIVE_MEMBERS],
    [{ video_id: 'sent' }, []],
  ])('the query %j is run by %j', async (filters, expected) => {
    expect(await getAllowedIdentities(readCollection('share_links', filters))).toEqual(expected);
  });
});
