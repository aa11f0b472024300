import { getOutcome } from '../../../tests/support/call-outcomes';
import { readAccount, readDelivery, readMessages } from '../../../tests/support/stored-documents';
import {
  callAs,
  createTestMember,
  createTestMemberWithDevice,
  sendTestMessage,
  sendTestVideo,
  sentPushes,
} from '../../../tests/support/test-server';

let blocker;
let blocked;

function setBlocked(isBlocked, memberId = blocked.id) {
  return callAs(blocker)('setMemberBlocked', { memberId, isBlocked });
}

beforeEach(async () => {
  [blocker, blocked] = await Promise.all([createTestMemberWithDevice(), createTestMember()]);
  await setBlocked(true);
});

test('blocking twice lists the member once', async () => {
  await setBlocked(true);
  expect((await readAccount(blocker)).blocked_member_ids).toEqual([blocked.id]);
});

test('a video reaches the other recipients, but not the blocker', async () => {
  const colleague = await createTestMemberWithDevice();

  const { videoId } = await sendTestVideo(blocked, { recipients: [blocker, colleague] });

  expect(await readDelivery(videoId, blocker)).toBeUndefined();
  expect(await readDelivery(videoId, colleague)).toMatchObject({ in_inbox: true });
  expect(sentPushes.map(({ memberId }) => memberId)).toEqual([colleague.id]);
});

test('a video for the blocker alone cannot be delivered', () =>
  expect(sendTestVideo(blocked, { recipients: [blocker] })).rejects.toThrow(
    'This can’t be delivered.',
  ));

test('a reaction to the blocker’s video is not stored', async () => {
  const { videoId } = await sendTestVideo(blocker, { recipients: [blocked] });

  const reacting = callAs(blocked)('setReaction', { videoId, reaction: 'like' });

  expect(await getOutcome(reacting)).toBe('undeliverable');
  expect((await readDelivery(videoId, blocked)).reaction).toBeNull();
});

test('messages arrive again after unblocking', async () => {
  await setBlocked(false);
  await sendTestMessage(blocked, { recipient: blocker, text: 'Hello' });
  expect(await readMessages(blocked, blocker)).toHaveLength(1);
});

test('a member cannot block themselves', async () => {
  expect(await getOutcome(setBlocked(true, blocker.id))).toBe('notAllowed');
});

test('an unknown member cannot be blocked', async () => {
  expect(await getOutcome(setBlocked(true, 'nobody'))).toBe('memberUnavailable');
});
