import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

import { getCollection } from '../collections';
import type { DatabaseContext, ServerContext } from '../server-context';
import { getManifestRef } from '../videos/video-manifest';
import type { MultipartUpload } from './media-store';

/** `media_files/{key}`, server only. It exists before its object and outlives it. */
export interface MediaFile {
  key: string;
  video_id: string;
  status: 'uploading' | 'stored' | 'discarded';
  /** The bucket's id of the multipart upload; null for the file that the server writes. */
  upload_id: string | null;
  size_bytes: number;
  /** The type found in the stored bytes; null until they have been inspected. */
  mime: string | null;
  /** For a discarded file, the time from which nothing can write its object any more. */
  remove_at: number | null;
}

const COLLECTION_PATH = 'media_files';
const REMOVAL_CONCURRENCY = 8;
const REMOVAL_BATCH_SIZE = 5_000;

export function getMediaFileRef(
  { firestore }: DatabaseContext,
  key: string,
): DocumentReference<MediaFile, MediaFile> {
  return getCollection<MediaFile>(firestore, COLLECTION_PATH).doc(key.replaceAll('/', '_'));
}

export function getMultipartUpload({ key, upload_id }: MediaFile): MultipartUpload | null {
  return upload_id === null ? null : { key, uploadId: upload_id };
}

export function addMediaFile(
  context: DatabaseContext,
  transaction: Transaction,
  file: MediaFile,
): void {
  transaction.set(getMediaFileRef(context, file.key), file);
  const manifest = { file_keys: FieldValue.arrayUnion(file.key) };
  transaction.set(getManifestRef(context, file.video_id), manifest, { merge: true });
}

export async function readVideoFiles(
  context: DatabaseContext,
  transaction: Transaction,
  videoId: string,
): Promise<MediaFile[]> {
  const keys = (await transaction.get(getManifestRef(context, videoId))).data()?.file_keys ?? [];
  if (keys.length === 0) return [];
  const snapshots = await transaction.getAll(...keys.map((key) => getMediaFileRef(context, key)));
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
}

/** Records the removal in `transaction`, so that it is retried until it succeeds. */
export function discardFiles(
  context: DatabaseContext,
  transaction: Transaction,
  files: MediaFile[],
  removeAtMs = context.getTimeMs(),
): MediaFile[] {
  return files.map((file) => {
    const discardedFile: MediaFile = { ...file, status: 'discarded', remove_at: removeAtMs };
    transaction.set(getMediaFileRef(context, file.key), discardedFile);
    return discardedFile;
  });
}

async function removeFile(context: ServerContext, file: MediaFile): Promise<void> {
  // Aborting first means that no concurrent completion can create the object after its deletion.
  const upload = getMultipartUpload(file);
  if (upload) await context.mediaStore.abortUpload(upload);
  await context.mediaStore.delete(file.key);
  if (file.remove_at !== null && file.remove_at <= context.getTimeMs()) {
    await getMediaFileRef(context, file.key).delete();
  }
}

/** Never rejects: `retryFileRemovals` repeats a removal that fails. */
export async function removeDiscardedFiles(
  context: ServerContext,
  files: MediaFile[],
): Promise<void> {
  await pMap(
    files,
    (file) =>
      removeFile(context, file).catch((error: unknown) =>
        logger.warn(`Removal of ${file.key} failed and will be retried.`, error),
      ),
    { concurrency: REMOVAL_CONCURRENCY },
  );
}

export async function retryFileRemovals(context: ServerContext): Promise<void> {
  const snapshot = await getCollection<MediaFile>(context.firestore, COLLECTION_PATH)
    .where('remove_at', '<=', context.getTimeMs())
    .limit(REMOVAL_BATCH_SIZE)
    .get();
  const files = snapshot.docs.map((document) => document.data());
  await removeDiscardedFiles(context, files);
}
