import { getThumbnailKey, getVideoKey } from '@domain/media-keys';

import { createMessageHistory } from '../../../tests/support/message-history';
import {
  readAccount,
  readConversation,
  readDelivery,
  readDocuments,
  readInvite,
  readMember,
  readMessages,
  readVideo,
} from '../../../tests/support/stored-documents';
import { createTestInvite, redeemTestInvite } from '../../../tests/support/test-invites';
import {
  callAs,
  createTestMember,
  createTestUser,
  publishTestProfileVideo,
  sendTestMessage,
  sendTestVideo,
  testContext,
  uploadTestVideo,
} from '../../../tests/support/test-server';
import { hasAuthUser } from './auth-users';
import { resumeAccountDeletions } from './resume-account-deletions';

const { auth, firestore, collections, mediaStore } = testContext;

let member;
let colleague;

beforeEach(async () => {
  [member, colleague] = await Promise.all([createTestMember(), createTestMember()]);
});

afterEach(() => jest.restoreAllMocks());

function deleteAccount(user = member) {
  return callAs(user)('deleteAccount', {});
}

/** Copies the documents of a sent video, which is faster than uploading `count` clips. */
async function copySentVideo(videoId, count) {
  const video = await readVideo(videoId);
  const deliveries = await readDocuments(collections.deliveries.where('video_id', '==', videoId));
  const batch = firestore.batch();
  for (let index = 0; index < count; index += 1) {
    const id = crypto.randomUUID();
    batch.set(collections.videos.doc(id), { ...video, id });
    for (const delivery of deliveries) {
      const reference = collections.deliveries.doc(`${id}_${delivery.recipient_id}`);
      batch.set(reference, { ...delivery, video_id: id });
    }
  }
  await batch.commit();
}

test('deletes sent, unsent and profile videos with their media', async () => {
  const videos = [
    await sendTestVideo(member, { recipients: [colleague] }),
    await uploadTestVideo(member),
    await publishTestProfileVideo(member),
  ];

  await deleteAccount();

  for (const video of videos) {
    expect(await readVideo(video.videoId)).toMatchObject({ status: 'deleted', title: '' });
    expect(await mediaStore.getSize(getVideoKey(video))).toBeNull();
    expect(await mediaStore.getSize(getThumbnailKey(video))).toBeNull();
  }
  expect(await readDelivery(videos[0].videoId, colleague)).toBeUndefined();
});

test('revokes share links', async () => {
  const { shareToken } = await sendTestVideo(member);
  await deleteAccount();
  expect((await collections.shareLinks.doc(shareToken).get()).get('revoked')).toBe(true);
});

test('deletes open codes and takes the member’s id off used ones', async () => {
  const user = await createTestUser();
  const joiningCode = await createTestInvite(colleague);
  await redeemTestInvite(user, joiningCode);
  const [openCode, usedCode] = [await createTestInvite(user), await createTestInvite(user)];
  await redeemTestInvite(await createTestUser(), usedCode);

  await deleteAccount(user);

  expect(await readInvite(openCode)).toBeUndefined();
  expect(await readInvite(usedCode)).toMatchObject({ status: 'used', issued_by: null });
  expect(await readInvite(joiningCode)).toMatchObject({ status: 'used', used_by: null });
});

test('corrects the recipient lists and watched counts of received videos', async () => {
  const viewer = await createTestMember();
  const { videoId } = await sendTestVideo(colleague, { recipients: [member, viewer] });
  await callAs(member)('markVideoViewed', { videoId });
  await callAs(viewer)('markVideoViewed', { videoId });

  await deleteAccount();

  expect(await readDelivery(videoId, member)).toBeUndefined();
  expect((await readDelivery(videoId, viewer)).recipient_ids).toEqual([viewer.id]);
  expect(await readDelivery(videoId, colleague)).toMatchObject({
    recipient_ids: [viewer.id],
    watched_count: 1,
  });
});

test('keeps the watched count of a video that the member never opened', async () => {
  const { videoId } = await sendTestVideo(colleague, { recipients: [member] });
  await deleteAccount();
  expect((await readDelivery(videoId, colleague)).watched_count).toBe(0);
});

test('anonymizes the member’s messages and leaves no unread count', async () => {
  await sendTestMessage(colleague, { recipient: member, text: 'Question' });
  await sendTestMessage(member, { recipient: colleague, text: 'Answer' });

  await deleteAccount();

  expect(await readMessages(member, colleague)).toMatchObject([
    { sender_id: colleague.id, text: 'Question' },
    { sender_id: null, text: 'Answer' },
  ]);
  expect(await readConversation(member, colleague)).toMatchObject({
    last_message: { sender_id: null, text: 'Answer' },
    unread_counts: { [colleague.id]: 0 },
    unread_member_ids: [],
  });
});

test('deletes a conversation once both members have left', async () => {
  await sendTestMessage(member, { recipient: colleague, text: 'Goodbye' });

  await deleteAccount(member);
  await deleteAccount(colleague);

  expect(await readConversation(member, colleague)).toBeUndefined();
  expect(await readMessages(member, colleague)).toEqual([]);
});

test('deletes the account document and takes the member off block lists', async () => {
  await callAs(colleague)('setMemberBlocked', { memberId: member.id, isBlocked: true });

  await deleteAccount();

  expect(await readAccount(member)).toBeUndefined();
  expect((await readAccount(colleague)).blocked_member_ids).toEqual([]);
});

test('finishes for a member with 2,000 messages and 200 videos', async () => {
  await createMessageHistory(member, colleague, 2000);
  const { videoId } = await sendTestVideo(member, { recipients: [colleague] });
  await copySentVideo(videoId, 199);

  await deleteAccount();

  const messages = await readMessages(member, colleague);
  expect(messages.filter(({ sender_id }) => sender_id === null)).toHaveLength(2000);
  const videos = await readDocuments(collections.videos.where('owner_id', '==', member.id));
  expect(videos.filter(({ status }) => status === 'deleted')).toHaveLength(200);
  expect(await readDocuments(collections.deliveries.where('owner_id', '==', member.id))).toEqual(
    [],
  );
  expect(await readMember(member)).toBeUndefined();
});

describe('an interrupted deletion', () => {
  let receivedVideoId;

  beforeEach(async () => {
    ({ videoId: receivedVideoId } = await sendTestVideo(colleague, { recipients: [member] }));
    await callAs(member)('markVideoViewed', { videoId: receivedVideoId });
    jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable.'));
    await expect(deleteAccount()).rejects.toThrow('Auth is unavailable.');
  });

  test('has already ended the member’s access', async () => {
    expect((await readMember(member)).status).toBe('deleting');
  });

  test.each([
    ['a second call', () => deleteAccount()],
    ['the scheduled job', () => resumeAccountDeletions(getContextForMember())],
  ])('is finished by %s, without counting twice', async (_, resume) => {
    await resume();

    expect(await readMember(member)).toBeUndefined();
    expect(await hasAuthUser(auth, member.id)).toBe(false);
    expect((await readDelivery(receivedVideoId, colleague)).watched_count).toBe(0);
  });

  /** Keeps the job away from the `deleting` members of test files that run in parallel. */
  function getContextForMember() {
    const members = Object.create(collections.members);
    members.where = (...filter) =>
      collections.members.where('id', '==', member.id).where(...filter);
    return { ...testContext, collections: { ...collections, members } };
  }
});
