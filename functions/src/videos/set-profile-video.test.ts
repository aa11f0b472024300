import { getVideoKey } from '@domain/media-keys';

import { isObjectStored, readShareLink, readVideo } from '../../../tests/support/test-media';
import {
  callAs,
  createTestMember,
  publishTestProfileVideo,
  testContext,
  uploadTestVideo,
} from '../../../tests/support/test-server';

let member, call, firstVideo;

beforeEach(async () => {
  member = await createTestMember();
  call = callAs(member);
  firstVideo = await publishTestProfileVideo(member);
});

async function readProfileVideoId() {
  return (await testContext.collections.members.doc(member.id).get()).get('profile_video_id');
}

test('puts the new video on the profile', async () => {
  const { videoId } = await publishTestProfileVideo(member);

  expect(await readProfileVideoId()).toBe(videoId);
});

test('deletes the old video with its media and link', async () => {
  const { token } = await call('createShareLink', {
    videoId: firstVideo.videoId,
    expiryDays: null,
  });

  await publishTestProfileVideo(member);

  expect(await readVideo(firstVideo)).toMatchObject({ status: 'deleted' });
  expect(await isObjectStored(getVideoKey(firstVideo))).toBe(false);
  expect(await readShareLink(token)).toMatchObject({ revoked: true });
});

test('keeps the current video when its call is repeated', async () => {
  await call('setProfileVideo', { videoId: firstVideo.videoId });

  expect(await readVideo(firstVideo)).toMatchObject({ status: 'ready' });
});

test('keeps the newer video when an older call is repeated', async () => {
  const { videoId } = await publishTestProfileVideo(member);

  await call('setProfileVideo', { videoId: firstVideo.videoId });

  expect(await readProfileVideoId()).toBe(videoId);
});

test('refuses a video that was recorded as a message', async () => {
  const { videoId } = await uploadTestVideo(member);

  await expect(call('setProfileVideo', { videoId })).rejects.toMatchObject({
    reason: 'notAllowed',
  });
});

test('deleting the video takes it off the profile', async () => {
  await call('deleteVideo', { videoId: firstVideo.videoId });

  expect(await readProfileVideoId()).toBeNull();
});
