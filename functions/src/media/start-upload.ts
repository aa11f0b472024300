import type { CallableResponse } from '@domain/callables';
import { assertFileSize, createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import { getSnapshots } from '../collections';
import { enforceRateLimit } from '../rate-limits/rate-limiter';
import type { ServerContext } from '../server-context';
import { assertOwnVideo, ensureVideo } from '../videos/own-video';
import { addMediaFile, getMediaFileRef, getMultipartUpload, type MediaFile } from './media-files';
import type { MultipartUpload, StoredPart } from './media-store';
import { findMissingParts } from './upload-parts';
import { isUploadComplete, parseUploadTarget, type UploadTarget } from './upload-target';

type UploadState = CallableResponse<'startUpload'>;

const PART_URL_LIFETIME_MS = 60 * 60 * 1000;

async function signMissingParts(
  { mediaStore }: ServerContext,
  upload: MultipartUpload,
  fileSizeBytes: number,
  storedParts: StoredPart[],
): Promise<UploadState> {
  const missingParts = await Promise.all(
    findMissingParts(fileSizeBytes, storedParts).map(async ({ partNumber, offset, sizeBytes }) => {
      const options = { partNumber, sizeBytes, lifetimeMs: PART_URL_LIFETIME_MS };
      return { offset, sizeBytes, url: await mediaStore.getPartUrl(upload, options) };
    }),
  );
  return { isComplete: false, missingParts };
}

async function resumeUpload(
  context: ServerContext,
  file: MediaFile,
  sizeBytes: number,
): Promise<UploadState> {
  const upload = getMultipartUpload(file);
  if (!upload || file.status === 'discarded' || file.size_bytes !== sizeBytes) {
    throw createRefusal('uploadExpired');
  }
  const storedParts = await context.mediaStore.listParts(upload);
  // The bucket has closed the upload. `completeUpload` finds out whether the object exists.
  if (!storedParts) return { isComplete: false, missingParts: [] };
  return signMissingParts(context, upload, sizeBytes, storedParts);
}

/** Returns the file's record, which is a concurrent call's if that call committed first. */
function recordUpload(
  context: ServerContext,
  { ownerId, videoId, key }: UploadTarget,
  { uploadId }: MultipartUpload,
  sizeBytes: number,
): Promise<MediaFile> {
  return context.firestore.runTransaction(async (transaction) => {
    const [videoSnapshot, fileSnapshot] = await getSnapshots(
      transaction,
      context.collections.videos.doc(videoId),
      getMediaFileRef(context, key),
    );
    const video = videoSnapshot.data();
    assertOwnVideo(video, ownerId);
    if (video.sent_at !== null) throw createRefusal('notAllowed');

    const existingFile = fileSnapshot.data();
    if (existingFile) return existingFile;
    const file: MediaFile = {
      key,
      video_id: videoId,
      status: 'uploading',
      upload_id: uploadId,
      size_bytes: sizeBytes,
      mime: null,
      remove_at: null,
    };
    addMediaFile(context, transaction, file);
    return file;
  });
}

async function openUpload(
  context: ServerContext,
  target: UploadTarget,
  sizeBytes: number,
): Promise<UploadState> {
  const { mediaStore } = context;
  await enforceRateLimit(context, 'upload', target.ownerId);
  // The client never chooses the stored type, so the bucket cannot be made to serve a web page.
  const contentType = target.role === 'thumbnail' ? 'image/jpeg' : 'application/octet-stream';
  const upload = await mediaStore.createUpload(target.key, contentType);

  let file: MediaFile | undefined;
  try {
    file = await recordUpload(context, target, upload, sizeBytes);
  } finally {
    if (file?.upload_id !== upload.uploadId) await mediaStore.abortUpload(upload);
  }
  return file.upload_id === upload.uploadId
    ? signMissingParts(context, upload, sizeBytes, [])
    : resumeUpload(context, file, sizeBytes);
}

export const startUpload = defineMemberCallable(
  'startUpload',
  async (context, member, { key, sizeBytes }) => {
    const target = parseUploadTarget(member, key);
    assertFileSize(target.role, sizeBytes);

    const [video, fileSnapshot] = await Promise.all([
      ensureVideo(context, target),
      getMediaFileRef(context, key).get(),
    ]);
    assertOwnVideo(video, member.id);
    const file = fileSnapshot.data();
    if (file && file.size_bytes !== sizeBytes) throw createRefusal('uploadExpired');

    if (isUploadComplete(video, target.role, file)) return { isComplete: true, missingParts: [] };
    return file ? resumeUpload(context, file, sizeBytes) : openUpload(context, target, sizeBytes);
  },
);
