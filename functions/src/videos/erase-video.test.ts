import { DAY_MS } from '@domain/limits';
import { getAttachmentKey, getSourceKey, getThumbnailKey, getVideoKey } from '@domain/media-keys';

import {
  buildSendRequest,
  createVideoIdentity,
  isObjectStored,
  readAttachments,
  readDelivery,
  readShareLink,
  readVideo,
} from '../../../tests/support/test-media';
import {
  callAs,
  createTestMember,
  sendTestMessage,
  sendTestVideo,
  testClock,
  testContext,
  uploadTestVideo,
} from '../../../tests/support/test-server';
import { retryFileRemovals } from '../media/media-files';
import { purgeUnsentVideos } from './purge-unsent-videos';

let owner, recipient, call;

beforeEach(async () => {
  [owner, recipient] = await Promise.all([createTestMember(), createTestMember()]);
  call = callAs(owner);
});

describe('deleteVideo', () => {
  let video;

  beforeEach(async () => {
    const attachments = [{ sample: 'site-report.pdf' }];
    const options = { recipients: [recipient], hasShareLink: true, body: 'Private', attachments };
    video = await sendTestVideo(owner, options);
  });

  function deleteVideo(caller = owner) {
    return callAs(caller)('deleteVideo', { videoId: video.videoId });
  }

  test('erases the content and keeps the status', async () => {
    await deleteVideo();

    expect(await readVideo(video)).toMatchObject({ status: 'deleted', title: '', body: '' });
    expect(await readAttachments(video)).toEqual([]);
  });

  test('removes it from every Inbox', async () => {
    await deleteVideo();

    expect(await readDelivery(video, recipient)).toBeUndefined();
    expect(await readDelivery(video, owner)).toBeUndefined();
  });

  test('revokes its link', async () => {
    await deleteVideo();

    expect(await readShareLink(video.shareToken)).toMatchObject({ revoked: true });
  });

  test('removes its media', async () => {
    const attachmentKey = getAttachmentKey(video, video.content.attachments[0]);
    const keys = [getVideoKey(video), getThumbnailKey(video), attachmentKey];

    await deleteVideo();

    expect(await Promise.all(keys.map(isObjectStored))).toEqual([false, false, false]);
  });

  test('leaves a removal that fails to the scheduled job', async () => {
    const deleteObject = jest.spyOn(testContext.mediaStore, 'delete');
    deleteObject.mockRejectedValue(new Error('Simulated storage failure.'));
    await deleteVideo();
    deleteObject.mockRestore();

    await retryFileRemovals(testContext);

    expect(await isObjectStored(getVideoKey(video))).toBe(false);
  });

  test('removes a delivery that a later message added', async () => {
    const colleague = await createTestMember();
    await sendTestMessage(owner, { recipient: colleague, video: { videoId: video.videoId } });

    await deleteVideo();

    expect(await readDelivery(video, colleague)).toBeUndefined();
  });

  test('refuses a recipient', async () => {
    await expect(deleteVideo(recipient)).rejects.toMatchObject({ reason: 'notAllowed' });
  });
});

describe('cancelSend', () => {
  function cancelSend({ videoId }, message = null) {
    return call('cancelSend', { videoId, message });
  }

  test('stops a send that arrives later', async () => {
    const video = await uploadTestVideo(owner);

    expect(await cancelSend(video)).toEqual({ outcome: 'cancelled' });

    await expect(call('sendVideo', buildSendRequest(video, [recipient]))).rejects.toMatchObject({
      reason: 'sendCancelled',
    });
  });

  test('stops an upload that arrives later', async () => {
    const video = createVideoIdentity(owner);

    await cancelSend(video);

    await expect(
      call('startUpload', { key: getSourceKey(video), sizeBytes: 1 }),
    ).rejects.toMatchObject({ reason: 'sendCancelled' });
  });

  test('reports a video that was already sent and keeps it', async () => {
    const video = await sendTestVideo(owner, { recipients: [recipient] });

    expect(await cancelSend(video)).toEqual({ outcome: 'alreadySent' });
    expect(await readDelivery(video, recipient)).toBeDefined();
  });

  test('agrees with a concurrent send on the outcome', async () => {
    const video = await uploadTestVideo(owner);

    const [sendResult, cancelResult] = await Promise.allSettled([
      call('sendVideo', buildSendRequest(video, [recipient])),
      cancelSend(video),
    ]);

    const isDelivered = (await readDelivery(video, recipient)) !== undefined;
    expect([sendResult.status, cancelResult.value.outcome]).toEqual(
      isDelivered ? ['fulfilled', 'alreadySent'] : ['rejected', 'cancelled'],
    );
  });

  test('reports a message that was already sent', async () => {
    const { messageId, videoId } = await sendTestMessage(owner, { recipient, video: {} });

    expect(await cancelSend({ videoId }, { messageId, recipientId: recipient.id })).toEqual({
      outcome: 'alreadySent',
    });
  });

  test('cancels a message without deleting the sent video that it carries', async () => {
    const video = await sendTestVideo(owner);
    const message = { messageId: crypto.randomUUID(), recipientId: recipient.id };

    expect(await cancelSend(video, message)).toEqual({ outcome: 'cancelled' });
    expect(await readVideo(video)).toMatchObject({ status: 'ready' });
  });
});

describe('purgeUnsentVideos', () => {
  // A date far in the past keeps the purge away from the videos of other test files.
  const UPLOAD_TIME_MS = Date.UTC(2001, 0, 1);

  async function purgeAfterDays(dayCount) {
    testClock.set(UPLOAD_TIME_MS + dayCount * DAY_MS);
    await purgeUnsentVideos(testContext);
  }

  beforeEach(() => testClock.set(UPLOAD_TIME_MS));

  test('removes the media of an upload that is more than 7 days old', async () => {
    const video = await uploadTestVideo(owner);

    await purgeAfterDays(7.1);

    expect(await isObjectStored(getVideoKey(video))).toBe(false);
  });

  test('makes a later send ask for a new upload', async () => {
    const video = await uploadTestVideo(owner);

    await purgeAfterDays(7.1);

    await expect(call('sendVideo', buildSendRequest(video, [recipient]))).rejects.toMatchObject({
      reason: 'uploadExpired',
    });
  });

  test('keeps a newer upload', async () => {
    const video = await uploadTestVideo(owner);

    await purgeAfterDays(6.9);

    expect(await readVideo(video)).toMatchObject({ status: 'ready' });
  });

  test('keeps a sent video', async () => {
    const video = await sendTestVideo(owner);

    await purgeAfterDays(7.1);

    expect(await readVideo(video)).toMatchObject({ status: 'ready' });
  });
});
