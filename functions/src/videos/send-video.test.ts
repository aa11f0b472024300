import { RATE_LIMITS } from '@domain/limits';

import { createMp4 } from '../../../tests/support/synthetic-mp4';
import {
  buildSendRequest,
  readDelivery,
  readShareLink,
  readVideo,
  uploadSource,
} from '../../../tests/support/test-media';
import {
  callAs,
  createTestMember,
  createTestMemberWithDevice,
  sendTestVideo,
  sentPushes,
  testClock,
  testContext,
  uploadTestVideo,
} from '../../../tests/support/test-server';
import { getRateLimitCounter } from '../rate-limits/rate-limiter';

let sender, first, second, video;

beforeEach(async () => {
  [sender, first, second] = await Promise.all([
    createTestMember({ display_name: 'Maya Okafor' }),
    createTestMemberWithDevice(),
    createTestMemberWithDevice(),
  ]);
  video = await uploadTestVideo(sender, { title: 'Site visit', body: 'The pad is ready.' });
});

function sendVideo(recipients, overrides) {
  return callAs(sender)('sendVideo', buildSendRequest(video, recipients, overrides));
}

describe('a first send', () => {
  test('gives each recipient an unread Inbox row', async () => {
    await sendVideo([first, second]);

    expect(await readDelivery(video, second)).toMatchObject({
      title: 'Site visit',
      owner_name: 'Maya Okafor',
      duration_ms: 12_000,
      viewed_at: null,
      in_inbox: true,
      recipient_ids: [first.id, second.id],
      search_terms: { site: true, oka: true },
    });
  });

  test('gives the sender a row that is already viewed', async () => {
    await sendVideo([first]);

    expect(await readDelivery(video, sender)).toMatchObject({
      viewed_at: expect.any(Number),
      watched_count: 0,
      link_view_count: null,
    });
  });

  test('publishes the title and text', async () => {
    await sendVideo([first]);

    expect(await readVideo(video)).toMatchObject({
      title: 'Site visit',
      body: 'The pad is ready.',
      sent_at: expect.any(Number),
    });
  });

  test('pushes once to a recipient who is listed twice', async () => {
    await sendVideo([first, first]);

    expect(sentPushes.map(({ payload }) => payload)).toEqual([
      {
        title: 'Maya Okafor',
        body: 'Sent you a video: Site visit',
        target: { type: 'video', recipientId: first.id, videoId: video.videoId },
      },
    ]);
  });

  test('can create a link without recipients', async () => {
    const { shareToken } = await sendVideo([], { hasShareLink: true });

    expect(await readShareLink(shareToken)).toMatchObject({
      video_id: video.videoId,
      expires_at: null,
      view_count: 0,
    });
  });
});

describe('a repeated send', () => {
  test('gets the same response', async () => {
    const recipients = [first, { id: 'former-member' }];
    const response = await sendVideo(recipients, { hasShareLink: true });

    expect(await sendVideo(recipients, { hasShareLink: true })).toEqual(response);
  });

  test('sends one push, also when both calls run at once', async () => {
    await Promise.all([sendVideo([first]), sendVideo([first])]);

    expect(sentPushes).toHaveLength(1);
  });

  test('does not bring back a video that was deleted in between', async () => {
    await sendVideo([first]);
    await callAs(sender)('deleteVideo', { videoId: video.videoId });

    await sendVideo([first]);

    expect(await readDelivery(video, first)).toBeUndefined();
  });
});

describe.each([
  ['has left', async () => ({ id: 'former-member' })],
  ['is deactivated', () => createTestMember({ status: 'deactivated' })],
  ['blocks the sender', () => createTestMember({ account: { blocked_member_ids: [sender.id] } })],
])('a recipient who %s', (_state, createUnreachableMember) => {
  test('is skipped and reported while the others get the video', async () => {
    const unreachable = await createUnreachableMember();

    const { undeliveredIds } = await sendVideo([first, unreachable]);

    expect(undeliveredIds).toEqual([unreachable.id]);
    expect(await readDelivery(video, unreachable)).toBeUndefined();
    expect(await readDelivery(video, first)).toMatchObject({ recipient_ids: [first.id] });
  });

  test('makes the send undeliverable if nobody else is left', async () => {
    await expect(sendVideo([await createUnreachableMember()])).rejects.toMatchObject({
      reason: 'undeliverable',
    });
  });
});

describe('a reply', () => {
  test('records the original and its owner', async () => {
    const { videoId } = await sendTestVideo(first, { recipients: [sender] });

    await sendVideo([first], { replyTo: videoId });

    expect(await readDelivery(video, first)).toMatchObject({
      reply_to: videoId,
      reply_to_owner_id: first.id,
    });
  });

  test('is still delivered after the original was deleted', async () => {
    const { videoId } = await sendTestVideo(first, { recipients: [sender] });
    await callAs(first)('deleteVideo', { videoId });

    await sendVideo([first], { replyTo: videoId });

    expect(await readDelivery(video, first)).toBeDefined();
  });

  test('is refused for a video that the sender may not see', async () => {
    const { videoId } = await sendTestVideo(first, { recipients: [second] });

    await expect(sendVideo([first], { replyTo: videoId })).rejects.toMatchObject({
      reason: 'notAllowed',
    });
  });
});

describe('the send is refused', () => {
  test('to the sender', async () => {
    await expect(sendVideo([sender])).rejects.toMatchObject({ reason: 'recipientIsSender' });
  });

  test('for another member’s video', async () => {
    const request = buildSendRequest(video, [second]);

    await expect(callAs(first)('sendVideo', request)).rejects.toMatchObject({
      reason: 'videoNotOwned',
    });
  });

  test('for a profile video', async () => {
    video = await uploadTestVideo(sender, { kind: 'profile' });

    await expect(sendVideo([first])).rejects.toMatchObject({ reason: 'profileVideoNotSendable' });
  });

  test('for a video that has not been processed', async () => {
    const { videoId } = await uploadSource(sender, await createMp4());

    await expect(sendVideo([first], { videoId })).rejects.toMatchObject({
      reason: 'videoNotReady',
    });
  });

  test('past the rate limit', async () => {
    testClock.set(Date.now());
    const { reference } = getRateLimitCounter(testContext, 'send', sender.id);
    await reference.set({ count: RATE_LIMITS.send });

    await expect(sendVideo([first])).rejects.toMatchObject({ reason: 'rateLimited' });
  });
});
