import { randomUUID } from 'node:crypto';

import { getThumbnailKey, getVideoKey } from '@domain/media-keys';
import { REFUSAL_MESSAGES } from '@domain/refusals';

import { SYSTEM_CLOCK } from '@/services/clock';
import { openMediaCache } from '@/services/media-cache/open-media-cache';

import { addTestCleanup } from '../support/cleanup';
import { createDeviceFor, recordCalls } from '../support/sending';
import { createTestMember, sendTestVideo } from '../support/test-server';

const FILE_URI = /^file:/;

async function setUpReceivedVideo() {
  const [sender, recipient] = await Promise.all([createTestMember(), createTestMember()]);
  const video = await sendTestVideo(sender, { recipients: [recipient] });
  const device = await createDeviceFor(recipient);
  return { device, video, videoKey: getVideoKey(video), thumbnailKey: getThumbnailKey(video) };
}

test('a thumbnail that was shown once is available offline after a restart', async () => {
  const { device, thumbnailKey } = await setUpReceivedVideo();
  await device.session.mediaCache.getDisplayUri(thumbnailKey);

  device.setOnline(false);
  await device.restart();

  expect(await device.session.mediaCache.getDisplayUri(thumbnailKey)).toMatch(FILE_URI);
});

test('a video that is not cached streams from a signed URL', async () => {
  const { device, videoKey } = await setUpReceivedVideo();

  const response = await fetch(await device.session.mediaCache.getDisplayUri(videoKey));

  expect((await response.arrayBuffer()).byteLength).toBeGreaterThan(10_000);
  expect(device.session.mediaCache.listKeys()).toEqual([]);
});

test('a prefetched video opens without a request', async () => {
  const { device, videoKey } = await setUpReceivedVideo();
  const unknownKey = getVideoKey({ ownerId: 'nobody', videoId: randomUUID() });
  await device.session.mediaCache.prefetch([unknownKey, videoKey]);

  device.setOnline(false);

  expect(await device.session.mediaCache.getDisplayUri(videoKey)).toMatch(FILE_URI);
});

test('a file that the operating system has purged is downloaded again', async () => {
  const { device, thumbnailKey } = await setUpReceivedVideo();
  const { mediaCache } = device.session;
  await device.fileStore.remove(await mediaCache.getFileUri(thumbnailKey));

  expect(await device.fileStore.getSize(await mediaCache.getFileUri(thumbnailKey))).toBeGreaterThan(
    0,
  );
});

test('removing a video removes all of its files', async () => {
  const { device, video, videoKey, thumbnailKey } = await setUpReceivedVideo();
  await device.session.mediaCache.prefetch([videoKey, thumbnailKey]);

  await device.session.mediaCache.removeVideo(video.videoId);
  await device.restart();

  expect(device.session.mediaCache.listKeys()).toEqual([]);
});

test('clearing the cache also stops a download that is under way', async () => {
  const { device, videoKey, thumbnailKey } = await setUpReceivedVideo();
  const { mediaCache } = device.session;
  await mediaCache.prefetch([thumbnailKey]);
  device.hooks.call = (_name, send) => mediaCache.clear().then(send);

  await mediaCache.prefetch([videoKey]);
  await device.restart();

  expect(device.session.mediaCache.listKeys()).toEqual([]);
});

describe('signed URLs', () => {
  test('that are requested together take one call, and are then reused', async () => {
    const { device, videoKey, thumbnailKey } = await setUpReceivedVideo();
    const { mediaStore } = device.appProcess.services;
    const calls = recordCalls(device);

    const [url] = await Promise.all([videoKey, thumbnailKey].map(mediaStore.getUrl));

    expect(await mediaStore.getUrl(videoKey)).toBe(url);
    expect(calls).toEqual(['getMediaUrls']);
  });

  test('are requested in batches that the server accepts', async () => {
    const { device, videoKey } = await setUpReceivedVideo();
    const keys = Array.from({ length: 60 }, () =>
      getVideoKey({ ownerId: 'nobody', videoId: randomUUID() }),
    );
    const calls = recordCalls(device);

    const results = await Promise.allSettled(
      [...keys, videoKey].map(device.appProcess.services.mediaStore.getUrl),
    );

    expect(results.at(-1)!.status).toBe('fulfilled');
    expect(calls).toHaveLength(2);
  });

  test('are renewed before they expire', async () => {
    const { device, videoKey } = await setUpReceivedVideo();
    const calls = recordCalls(device);
    await device.session.mediaCache.getDisplayUri(videoKey);

    device.advanceTime(31 * 60_000);
    await device.session.mediaCache.getDisplayUri(videoKey);

    expect(calls).toHaveLength(2);
  });

  test('are not handed to the next account', async () => {
    const { device, videoKey } = await setUpReceivedVideo();
    await device.session.mediaCache.getDisplayUri(videoKey);

    device.session.close();
    device.auth.currentUser = { uid: (await createTestMember()).id };

    await expect(device.appProcess.services.mediaStore.getUrl(videoKey)).rejects.toThrow(
      REFUSAL_MESSAGES.videoUnavailable,
    );
  });
});

describe('eviction', () => {
  /** A cache with room for two copies of the sample clip. */
  async function setUpSmallCache() {
    const member = await createTestMember();
    const device = await createDeviceFor(member);
    const clipBytes = (await device.fileStore.getSize(await device.copySample('coffee.mp4')))!;
    const capacity = { thumbnailBytes: clipBytes, otherBytes: 2 * clipBytes };
    const createIdentity = () => ({ ownerId: member.id, videoId: randomUUID() });

    async function openCache() {
      const options = {
        ...device.appProcess.services,
        memberId: member.id,
        clock: SYSTEM_CLOCK,
        capacity,
      };
      const cache = await openMediaCache(options);
      addTestCleanup(async () => cache.close());
      async function addFile(getKey = getVideoKey) {
        const key = getKey(createIdentity());
        await cache.addFile(key, await device.copySample('coffee.mp4'));
        return key;
      }
      return { cache, addFile };
    }
    return openCache;
  }

  test('removes the least recently used file, also after a restart', async () => {
    const openCache = await setUpSmallCache();
    const firstLaunch = await openCache();
    const reusedKey = await firstLaunch.addFile();
    await firstLaunch.addFile();
    await firstLaunch.cache.getFileUri(reusedKey);
    firstLaunch.cache.close();

    const { cache, addFile } = await openCache();
    const newKey = await addFile();

    expect(cache.listKeys()).toEqual([reusedKey, newKey]);
  });

  test('never removes a thumbnail to make room for a video', async () => {
    const { cache, addFile } = await (await setUpSmallCache())();
    const thumbnailKey = await addFile(getThumbnailKey);

    for (let count = 0; count < 3; count += 1) await addFile();

    expect(cache.listKeys()).toHaveLength(3);
    expect(cache.listKeys()).toContain(thumbnailKey);
  });
});
