import { getSourceKey, getThumbnailKey, getVideoKey } from '@domain/media-keys';

import {
  callAs,
  createTestMember,
  publishTestProfileVideo,
  sendTestVideo,
  uploadTestVideo,
} from '../../../tests/support/test-server';

let owner, colleague;

beforeEach(async () => {
  [owner, colleague] = await Promise.all([createTestMember(), createTestMember()]);
});

async function getSignedKeys(member, ...keys) {
  return Object.keys((await callAs(member)('getMediaUrls', { keys })).urls).sort();
}

test('gives a recipient a URL that serves ranges of the video', async () => {
  const key = getVideoKey(await sendTestVideo(owner, { recipients: [colleague] }));
  const { urls } = await callAs(colleague)('getMediaUrls', { keys: [key] });

  const response = await fetch(urls[key], { headers: { Range: 'bytes=4-7' } });

  expect([response.status, response.headers.get('Content-Type')]).toEqual([206, 'video/mp4']);
  expect(await response.text()).toBe('ftyp');
});

test('leaves out the keys of a video that was not sent to the caller', async () => {
  const receivedKey = getThumbnailKey(await sendTestVideo(owner, { recipients: [colleague] }));
  const otherKey = getThumbnailKey(await sendTestVideo(owner));

  expect(await getSignedKeys(colleague, receivedKey, otherKey)).toEqual([receivedKey]);
});

test('shows an unpublished profile take only to its owner', async () => {
  const key = getVideoKey(await uploadTestVideo(owner, { kind: 'profile' }));

  expect(await getSignedKeys(owner, key)).toEqual([key]);
  expect(await getSignedKeys(colleague, key)).toEqual([]);
});

test('shows a published profile video to every member', async () => {
  const key = getVideoKey(await publishTestProfileVideo(owner));

  expect(await getSignedKeys(colleague, key)).toEqual([key]);
});

test('never signs the raw upload', async () => {
  const key = getSourceKey(await sendTestVideo(owner));

  expect(await getSignedKeys(owner, key)).toEqual([]);
});

test('signs nothing of a deleted video', async () => {
  const video = await sendTestVideo(owner, { recipients: [colleague] });
  await callAs(owner)('deleteVideo', { videoId: video.videoId });

  expect(await getSignedKeys(colleague, getVideoKey(video))).toEqual([]);
});
