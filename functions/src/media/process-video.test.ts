import { getSourceKey, getVideoKey } from '@domain/media-keys';

import { createMp4 } from '../../../tests/support/synthetic-mp4';
import {
  interceptMediaStore,
  isObjectStored,
  readVideo,
  uploadSource,
} from '../../../tests/support/test-media';
import { callAs, createTestMember, testClock } from '../../../tests/support/test-server';
import { PROCESSING_DEADLINE_MS } from './process-video';

let owner;

beforeEach(async () => {
  owner = await createTestMember();
});

async function uploadClip(durationMs = 3_000) {
  return uploadSource(owner, await createMp4({ durationMs }));
}

function processVideo({ videoId }, caller = owner) {
  return callAs(caller)('processVideo', { videoId, kind: 'message' });
}

/** Starts a call that never gets past reading the source, like a function that has died. */
function startDeadCall(video) {
  return new Promise((resolve) => {
    interceptMediaStore('read', () => new Promise(() => resolve()));
    processVideo(video);
  });
}

test('stores the measured facts and sets the status to ready', async () => {
  const video = await uploadClip();

  await processVideo(video);

  expect(await readVideo(video)).toMatchObject({
    status: 'ready',
    duration_ms: 3_000,
    width: 540,
    height: 960,
    codec: 'avc',
    sent_at: null,
  });
});

test('replaces the raw upload with the processed file', async () => {
  const video = await uploadClip();

  await processVideo(video);

  expect(await isObjectStored(getVideoKey(video))).toBe(true);
  expect(await isObjectStored(getSourceKey(video))).toBe(false);
});

test('answers a repeated call like the first', async () => {
  const video = await uploadClip();
  await processVideo(video);

  expect(await processVideo(video)).toEqual({ durationMs: 3_000 });
});

test('fails a clip of 45,001 ms and removes its raw upload', async () => {
  const video = await uploadClip(45_001);

  await expect(processVideo(video)).rejects.toThrow('Video exceeds 45 seconds');

  expect(await readVideo(video)).toMatchObject({ status: 'failed' });
  expect(await isObjectStored(getSourceKey(video))).toBe(false);
});

test('repeats the refusal of a failed clip', async () => {
  const video = await uploadClip(45_001);
  await expect(processVideo(video)).rejects.toThrow();

  await expect(processVideo(video)).rejects.toThrow('Video exceeds 45 seconds');
});

test('can be retried at once after a storage failure', async () => {
  const video = await uploadClip();
  interceptMediaStore('write', () => Promise.reject(new Error('Connection reset.')));
  await expect(processVideo(video)).rejects.toThrow('Connection reset.');

  expect(await processVideo(video)).toEqual({ durationMs: 3_000 });
});

test('reports a transient error while another call is processing', async () => {
  const video = await uploadClip();
  testClock.set(Date.now());
  await startDeadCall(video);

  await expect(processVideo(video)).rejects.toMatchObject({ code: 'unavailable' });
});

test('takes over from a dead call after the deadline', async () => {
  const video = await uploadClip();
  await startDeadCall(video);
  testClock.advance(PROCESSING_DEADLINE_MS);

  expect(await processVideo(video)).toEqual({ durationMs: 3_000 });
});

test('leaves no media when the send is cancelled during the remux', async () => {
  const video = await uploadClip();
  interceptMediaStore('write', async (runOriginal) => {
    await callAs(owner)('cancelSend', { videoId: video.videoId, message: null });
    await runOriginal();
  });

  await expect(processVideo(video)).rejects.toMatchObject({ reason: 'sendCancelled' });

  expect(await isObjectStored(getVideoKey(video))).toBe(false);
  expect(await isObjectStored(getSourceKey(video))).toBe(false);
});

test('refuses another member’s video', async () => {
  const video = await uploadClip();

  await expect(processVideo(video, await createTestMember())).rejects.toMatchObject({
    reason: 'videoNotOwned',
  });
});
