import { randomBytes } from 'node:crypto';

import { MAX_FILE_BYTES, RATE_LIMITS } from '@domain/limits';
import { getAttachmentKey, getSourceKey, getThumbnailKey, getVideoKey } from '@domain/media-keys';

import { uploadMedia } from '../../../dev/upload-media';
import {
  createVideoIdentity,
  interceptMediaStore,
  isObjectStored,
  PDF_BYTES,
  readVideo,
  uploadAttachment,
} from '../../../tests/support/test-media';
import {
  callAs,
  createTestMember,
  sendTestVideo,
  testClock,
  testContext,
} from '../../../tests/support/test-server';
import { getRateLimitCounter } from '../rate-limits/rate-limiter';
import { PART_SIZE_BYTES } from './upload-parts';

const THREE_PART_FILE = randomBytes(2 * PART_SIZE_BYTES + 10);

let owner, call, video, key;

beforeEach(async () => {
  owner = await createTestMember();
  call = callAs(owner);
  video = createVideoIdentity(owner);
  key = getSourceKey(video);
});

function startUpload(bytes = PDF_BYTES) {
  return call('startUpload', { key, sizeBytes: bytes.length });
}

function putPart({ url, offset, sizeBytes }, bytes = PDF_BYTES) {
  return fetch(url, { method: 'PUT', body: bytes.subarray(offset, offset + sizeBytes) });
}

describe('startUpload', () => {
  test('creates the video with status uploading', async () => {
    await startUpload();

    expect(await readVideo(video)).toMatchObject({ status: 'uploading', owner_id: owner.id });
  });

  test('returns only the parts that are still missing', async () => {
    const { missingParts } = await startUpload(THREE_PART_FILE);
    await putPart(missingParts[1], THREE_PART_FILE);

    expect((await startUpload(THREE_PART_FILE)).missingParts).toMatchObject([
      { offset: 0, sizeBytes: PART_SIZE_BYTES },
      { offset: 2 * PART_SIZE_BYTES, sizeBytes: 10 },
    ]);
  });

  test('gives concurrent calls for one key the same upload', async () => {
    const states = await Promise.all([startUpload(), startUpload()]);

    const uploadIds = states.map(({ missingParts }) =>
      new URL(missingParts[0].url).searchParams.get('uploadId'),
    );
    expect(uploadIds[0]).toBe(uploadIds[1]);
  });

  test('offers no URL for a completed file', async () => {
    await uploadMedia(call, key, PDF_BYTES);

    expect(await startUpload()).toEqual({ isComplete: true, missingParts: [] });
  });

  test('asks for a new id when the size of a file changes', async () => {
    await startUpload();

    await expect(startUpload(THREE_PART_FILE)).rejects.toMatchObject({ reason: 'uploadExpired' });
  });

  test.each([
    [0, 'fileEmpty'],
    [26_214_401, 'fileTooLarge'],
  ])('refuses a document of %i bytes', async (sizeBytes, reason) => {
    key = getAttachmentKey(video, { type: 'document', id: crypto.randomUUID() });

    await expect(call('startUpload', { key, sizeBytes })).rejects.toMatchObject({ reason });
  });

  test('refuses a key under another member', async () => {
    key = getSourceKey(createVideoIdentity(await createTestMember()));

    await expect(startUpload()).rejects.toMatchObject({ reason: 'notAllowed' });
  });

  test('refuses the id of another member’s video', async () => {
    const { videoId } = await sendTestVideo(await createTestMember());
    key = getSourceKey({ ownerId: owner.id, videoId });

    await expect(startUpload()).rejects.toMatchObject({ reason: 'videoNotOwned' });
  });

  test('refuses the key of the processed video', async () => {
    key = getVideoKey(video);

    await expect(startUpload()).rejects.toMatchObject({ reason: 'notAllowed' });
  });

  test('refuses a member who is past the rate limit', async () => {
    testClock.set(Date.now());
    const { reference } = getRateLimitCounter(testContext, 'upload', owner.id);
    await reference.set({ count: RATE_LIMITS.upload });

    await expect(startUpload()).rejects.toMatchObject({ reason: 'rateLimited' });
  });
});

describe('completeUpload', () => {
  test('joins the parts in order', async () => {
    await uploadMedia(call, key, THREE_PART_FILE);

    expect((await testContext.mediaStore.read(key)).equals(THREE_PART_FILE)).toBe(true);
  });

  test('refuses while a part is missing', async () => {
    const { missingParts } = await startUpload(THREE_PART_FILE);
    await putPart(missingParts[2], THREE_PART_FILE);

    await expect(call('completeUpload', { key })).rejects.toMatchObject({
      reason: 'uploadIncomplete',
    });
  });

  test('recovers when the bucket’s reply to the completion was lost', async () => {
    interceptMediaStore('completeUpload', async (runOriginal) => {
      await runOriginal();
      throw new Error('Connection reset.');
    });
    await expect(uploadMedia(call, key, PDF_BYTES)).rejects.toThrow('Connection reset.');

    await uploadMedia(call, key, PDF_BYTES);

    expect(await startUpload()).toMatchObject({ isComplete: true });
  });

  test('refuses a thumbnail that is not a JPEG', async () => {
    await expect(uploadMedia(call, getThumbnailKey(video), PDF_BYTES)).rejects.toMatchObject({
      reason: 'thumbnailUnreadable',
    });
  });
});

describe('verifyAttachment', () => {
  test('accepts a PDF of exactly 25 MB', async () => {
    const bytes = Buffer.concat([PDF_BYTES], MAX_FILE_BYTES.document);
    const { key } = await uploadAttachment(video, { fileName: 'REPORT.PDF', bytes });

    expect(await call('verifyAttachment', { key, fileName: 'REPORT.PDF' })).toEqual({
      mime: 'application/pdf',
    });
  });

  test('names the file and the allowed types when it refuses', async () => {
    const fileName = 'table.pdf';
    const { key } = await uploadAttachment(video, { fileName, bytes: Buffer.from('a,b\n1,2\n') });

    await expect(call('verifyAttachment', { key, fileName })).rejects.toThrow(
      '“table.pdf” can’t be attached. Use a PDF, DOCX, XLSX or PPTX file.',
    );
  });
});

describe('deleteUpload', () => {
  test('removes a stored file', async () => {
    const { key } = await uploadAttachment(video, { fileName: 'report.pdf' });

    await call('deleteUpload', { key });

    expect(await isObjectStored(key)).toBe(false);
  });

  test('aborts an upload in progress', async () => {
    const { missingParts } = await startUpload();

    await call('deleteUpload', { key });

    expect((await putPart(missingParts[0])).status).toBe(404);
  });

  test('refuses a file of a sent video', async () => {
    const key = getThumbnailKey(await sendTestVideo(owner));

    await expect(call('deleteUpload', { key })).rejects.toMatchObject({ reason: 'notAllowed' });
  });
});
