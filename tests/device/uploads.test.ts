import { appendFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { MEGABYTE } from '@domain/limits';
import { getAttachmentKey } from '@domain/media-keys';
import { REFUSAL_MESSAGES } from '@domain/refusals';

import { eraseUnsentVideo } from '../../functions/src/videos/erase-video';
import {
  attachDocument,
  failCalls,
  getDrafts,
  getItems,
  holdUploads,
  listBucketKeys,
  listLocalFiles,
  readInbox,
  recordCalls,
  recoverFromFaults,
  setUpSender,
} from '../support/sending';
import { testContext } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const PART_BYTES = 5 * MEGABYTE;

/** Sends a clip that an MP4 `free` box pads to four parts, and cuts the upload before the last. */
async function setUpUploadCutAt75Percent() {
  const setup = await setUpSender();
  const { device, createVideoDraft } = setup;
  const draft = await createVideoDraft();
  const uri = device.fileStore.resolveUri('document', draft.clip.path);
  const freeBox = Buffer.alloc(4 * PART_BYTES - (await device.fileStore.getSize(uri))!);
  freeBox.writeUInt32BE(freeBox.length);
  freeBox.write('free', 4);
  await appendFile(fileURLToPath(uri), freeBox);

  device.hooks.uploadPart = async (part, send) => {
    if (part.offset < 3 * PART_BYTES) return send();
    await device.waitUntilIdle();
    throw new Error('The connection was cut.');
  };
  await device.session.outbox.sendDraft(draft.id);
  await waitUntil(() => getItems(device)[0]?.attempts === 1);
  await device.waitUntilIdle();

  const resentOffsets: number[] = [];
  device.hooks.uploadPart = (part, send) => {
    resentOffsets.push(part.offset);
    return send();
  };
  return { ...setup, resentOffsets };
}

async function setUpUploadedDraft() {
  const setup = await setUpSender();
  const { device, sender, createVideoDraft } = setup;
  const draft = await createVideoDraft();
  device.session.drafts.startUpload(draft.id);
  await device.waitUntilIdle();
  return { ...setup, draft, video: { ownerId: sender.id, videoId: draft.videoId } };
}

describe('an upload cut at 75%', () => {
  test('sends only the missing part', async () => {
    const { device, resentOffsets, readTitles } = await setUpUploadCutAt75Percent();

    device.advanceTime(2_000);
    await device.waitUntilIdle();

    expect(resentOffsets).toEqual([3 * PART_BYTES]);
    expect(await readTitles()).toEqual(['Site update']);
  });

  test('sends only the missing part after a restart', async () => {
    const { device, resentOffsets, readTitles } = await setUpUploadCutAt75Percent();

    await device.restart();
    await device.waitUntilIdle();

    expect(resentOffsets).toEqual([3 * PART_BYTES]);
    expect(await readTitles()).toEqual(['Site update']);
  });
});

test('an expired part URL is renewed within the same attempt', async () => {
  const { device, sendVideo, readTitles } = await setUpSender();
  device.hooks.uploadPart = async () => {
    device.clearFaults();
    return 403;
  };

  await sendVideo();
  await device.waitUntilIdle();

  expect(await readTitles()).toEqual(['Site update']);
});

test('a bucket that forbids every part fails the attempt', async () => {
  const { device, sendVideo } = await setUpSender();
  device.hooks.uploadPart = async () => 403;

  await sendVideo();
  await device.waitUntilIdle();

  expect(getItems(device)).toMatchObject([{ state: 'queued', attempts: 1 }]);
});

describe('the upload that starts in Compose', () => {
  test('leaves one call for Send', async () => {
    const { device, draft, recipient } = await setUpUploadedDraft();
    await attachDocument(device, draft.id);
    await device.waitUntilIdle();
    const calls = recordCalls(device);

    await device.session.outbox.sendDraft(draft.id);
    await device.waitUntilIdle();

    expect(calls).toEqual(['sendVideo']);
    expect(await readInbox(recipient.id)).toMatchObject([{ attachment_count: 1 }]);
  });

  test('is taken over by Send without a repeated request', async () => {
    const { device, createVideoDraft } = await setUpSender();
    const draft = await createVideoDraft();
    const calls = recordCalls(device);
    const releaseUploads = holdUploads(device);
    device.session.drafts.startUpload(draft.id);
    await device.waitUntilIdle();

    await device.session.outbox.sendDraft(draft.id);
    await device.waitUntilIdle();
    releaseUploads();
    await device.waitUntilIdle();

    expect(calls).toEqual([
      'startUpload',
      'startUpload',
      'completeUpload',
      'completeUpload',
      'processVideo',
      'sendVideo',
    ]);
  });

  test('shows the refusal of a file and keeps the draft', async () => {
    const { device, draft } = await setUpUploadedDraft();

    await attachDocument(device, draft.id, 'coffee.mp4');
    await device.waitUntilIdle();

    const [attachment] = getDrafts(device)[0]!.attachments;
    expect(device.session.transfers.getState()[attachment!.id]).toMatchObject({
      phase: 'failed',
      message: expect.stringContaining('“coffee.mp4” can’t be attached'),
    });
  });

  test('is retried after a failure', async () => {
    const { device, createVideoDraft } = await setUpSender();
    const draft = await createVideoDraft();
    failCalls(device, 'processVideo');

    device.session.drafts.startUpload(draft.id);
    await recoverFromFaults(device);

    expect(device.session.transfers.getState()[draft.videoId]).toMatchObject({ phase: 'ready' });
  });

  test('starts when the connection returns', async () => {
    const { device, createVideoDraft } = await setUpSender();
    const draft = await createVideoDraft();
    device.setOnline(false);
    device.session.drafts.startUpload(draft.id);

    device.setOnline(true);
    await device.waitUntilIdle();

    expect(device.session.transfers.getState()[draft.videoId]).toMatchObject({ phase: 'ready' });
  });

  test('loses a file that is removed', async () => {
    const { device, draft, video } = await setUpUploadedDraft();
    await attachDocument(device, draft.id);
    await device.waitUntilIdle();
    const { id } = getDrafts(device)[0]!.attachments[0]!;

    await device.session.drafts.removeAttachment(draft.id, id);
    await device.waitUntilIdle();

    const key = getAttachmentKey(video, { type: 'document', id });
    expect(await testContext.mediaStore.getSize(key)).toBeNull();
  });

  test('is replaced when the clip changes', async () => {
    const { device, draft, video, recipient } = await setUpUploadedDraft();

    await device.session.drafts.replaceClip(draft.id, await device.prepareClip('coffee'));
    await device.session.outbox.sendDraft(draft.id);
    await device.waitUntilIdle();

    const [delivery] = await readInbox(recipient.id);
    expect(delivery!.duration_ms).toBeCloseTo(18_000, -3);
    expect(await listBucketKeys(video)).toEqual([]);
  });

  test('is removed once online when the draft is discarded offline', async () => {
    const { device, draft, video } = await setUpUploadedDraft();
    device.setOnline(false);

    await device.session.drafts.discard(draft.id);
    expect(await listLocalFiles(device)).toEqual([]);

    await device.restart();
    device.setOnline(true);
    await device.waitUntilIdle();
    expect(await listBucketKeys(video)).toEqual([]);
  });
});

describe('an upload that the server has purged', () => {
  test('is sent again under a new id', async () => {
    const { device, draft, recipient } = await setUpUploadedDraft();
    await eraseUnsentVideo(testContext, draft.videoId, 'uploadExpired');

    await device.session.outbox.sendDraft(draft.id);
    await device.waitUntilIdle();

    const inbox = await readInbox(recipient.id);
    expect(inbox).toMatchObject([{ title: 'Site update' }]);
    expect(inbox[0]!.video_id).not.toBe(draft.videoId);
  });

  test('is repeated when the draft reopens', async () => {
    const { device, draft } = await setUpUploadedDraft();
    await eraseUnsentVideo(testContext, draft.videoId, 'uploadExpired');
    await device.restart();

    device.session.drafts.startUpload(draft.id);
    await device.waitUntilIdle();

    const { videoId } = getDrafts(device)[0]!;
    expect(device.session.transfers.getState()).toEqual({
      [videoId]: { phase: 'ready', mime: null },
    });
  });
});

test('a send whose file has vanished fails with the cause', async () => {
  const { device, createVideoDraft } = await setUpSender();
  const draft = await createVideoDraft();
  await device.fileStore.remove(device.fileStore.resolveUri('document', draft.clip.path));

  await device.session.outbox.sendDraft(draft.id);
  await device.waitUntilIdle();

  expect(getItems(device)).toMatchObject([
    { state: 'failed', failure_message: REFUSAL_MESSAGES.localFileMissing },
  ]);
});
