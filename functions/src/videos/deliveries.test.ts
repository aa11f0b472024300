import { readDelivery } from '../../../tests/support/test-media';
import {
  callAs,
  createTestMember,
  sendTestMessage,
  sendTestVideo,
  testClock,
} from '../../../tests/support/test-server';

let sender, recipient, colleague, video, videoId;

beforeEach(async () => {
  [sender, recipient, colleague] = await Promise.all([
    createTestMember(),
    createTestMember(),
    createTestMember(),
  ]);
  video = await sendTestVideo(sender, { recipients: [recipient], hasShareLink: true });
  videoId = video.videoId;
});

describe('markVideoViewed', () => {
  function markViewed(member) {
    return callAs(member)('markVideoViewed', { videoId });
  }

  test('keeps the time of the first view', async () => {
    const firstViewMs = Date.now();
    testClock.set(firstViewMs);
    await markViewed(recipient);
    testClock.advance(1_000);

    await markViewed(recipient);

    expect(await readDelivery(video, recipient)).toMatchObject({ viewed_at: firstViewMs });
  });

  test('counts each recipient once, and never the sender', async () => {
    await Promise.all([markViewed(recipient), markViewed(recipient), markViewed(sender)]);

    expect(await readDelivery(video, sender)).toMatchObject({ watched_count: 1 });
  });

  test('creates no delivery for a member who has none', async () => {
    await markViewed(colleague);

    expect(await readDelivery(video, colleague)).toBeUndefined();
  });
});

describe('setReaction', () => {
  function setReaction(member, reaction) {
    return callAs(member)('setReaction', { videoId, reaction });
  }

  test.each(['done', null])('replaces the earlier reaction with %s', async (reaction) => {
    await setReaction(recipient, 'like');

    await setReaction(recipient, reaction);

    expect(await readDelivery(video, recipient)).toMatchObject({ reaction });
  });

  test('refuses a recipient whom the sender has blocked', async () => {
    await callAs(sender)('setMemberBlocked', { memberId: recipient.id, isBlocked: true });

    await expect(setReaction(recipient, 'like')).rejects.toMatchObject({ reason: 'undeliverable' });
  });

  test('refuses a member who did not get the video', async () => {
    await expect(setReaction(colleague, 'like')).rejects.toMatchObject({
      reason: 'videoUnavailable',
    });
  });

  test('refuses the sender', async () => {
    await expect(setReaction(sender, 'like')).rejects.toMatchObject({ reason: 'notAllowed' });
  });
});

describe('removeFromInbox', () => {
  test('hides only the caller’s row', async () => {
    await callAs(recipient)('removeFromInbox', { videoId });

    expect(await readDelivery(video, recipient)).toMatchObject({ in_inbox: false });
    expect(await readDelivery(video, sender)).toMatchObject({ in_inbox: true });
  });

  test('refuses the sender', async () => {
    await expect(callAs(sender)('removeFromInbox', { videoId })).rejects.toMatchObject({
      reason: 'notAllowed',
    });
  });
});

describe('attaching a sent video to a message', () => {
  test('keeps the new and the earlier recipients unknown to each other', async () => {
    await sendTestMessage(sender, { recipient: colleague, video: { videoId } });

    expect((await readDelivery(video, colleague)).recipient_ids).toEqual([colleague.id]);
    expect((await readDelivery(video, recipient)).recipient_ids).toEqual([recipient.id]);
  });

  test('shows the sender every recipient', async () => {
    await sendTestMessage(sender, { recipient: colleague, video: { videoId } });

    expect((await readDelivery(video, sender)).recipient_ids).toEqual([recipient.id, colleague.id]);
  });

  test('shows the new recipient none of the sender’s counts', async () => {
    await callAs(recipient)('markVideoViewed', { videoId });

    await sendTestMessage(sender, { recipient: colleague, video: { videoId } });

    expect(await readDelivery(video, colleague)).toMatchObject({
      watched_count: 0,
      link_view_count: null,
    });
  });

  test('keeps the viewed state of a member who has it already', async () => {
    await callAs(recipient)('markVideoViewed', { videoId });

    await sendTestMessage(sender, { recipient, video: { videoId } });

    expect((await readDelivery(video, recipient)).viewed_at).not.toBeNull();
  });
});
