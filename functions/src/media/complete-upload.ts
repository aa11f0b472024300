import { createRefusal } from '@domain/refusals';

import { defineMemberCallable } from '../callable';
import type { ServerContext } from '../server-context';
import { getMediaFileRef, getMultipartUpload, type MediaFile } from './media-files';
import type { MediaStore } from './media-store';
import { findMissingParts } from './upload-parts';
import { isUploadComplete, parseUploadTarget, readUpload } from './upload-target';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Compares the stored parts with the size that `startUpload` checked against the limit. */
async function assembleObject(mediaStore: MediaStore, file: MediaFile): Promise<void> {
  const upload = getMultipartUpload(file);
  const storedParts = upload && (await mediaStore.listParts(upload));
  if (upload && storedParts && findMissingParts(file.size_bytes, storedParts).length === 0) {
    await mediaStore.completeUpload(upload, storedParts);
    return;
  }
  // An earlier call may have assembled the object and ended before recording it.
  if ((await mediaStore.getSize(file.key)) !== file.size_bytes) {
    throw createRefusal(storedParts ? 'uploadIncomplete' : 'uploadExpired');
  }
}

async function assertThumbnailType(mediaStore: MediaStore, key: string): Promise<void> {
  const signature = await mediaStore.read(key, { start: 0, end: JPEG_SIGNATURE.length });
  if (!signature.equals(JPEG_SIGNATURE)) throw createRefusal('thumbnailUnreadable');
}

function markStored(context: ServerContext, key: string): Promise<void> {
  const fileRef = getMediaFileRef(context, key);
  return context.firestore.runTransaction(async (transaction) => {
    const file = (await transaction.get(fileRef)).data();
    if (file?.status === 'uploading') transaction.update(fileRef, { status: 'stored' });
  });
}

export const completeUpload = defineMemberCallable(
  'completeUpload',
  async (context, member, { key }) => {
    const target = parseUploadTarget(member, key);
    const { video, file } = await readUpload(context, target);
    if (isUploadComplete(video, target.role, file)) return;
    if (file?.status !== 'uploading') throw createRefusal('uploadIncomplete');

    await assembleObject(context.mediaStore, file);
    if (target.role === 'thumbnail') await assertThumbnailType(context.mediaStore, key);
    await markStored(context, key);
  },
);
