import type { Member, Video } from '@domain/documents';
import { parseMediaKey, type MediaRole, type VideoIdentity } from '@domain/media-keys';
import { createRefusal } from '@domain/refusals';

import type { ServerContext } from '../server-context';
import { assertOwnVideo } from '../videos/own-video';
import { getMediaFileRef, type MediaFile } from './media-files';

export type UploadRole = Exclude<MediaRole, 'video'>;

export interface UploadTarget extends VideoIdentity {
  key: string;
  role: UploadRole;
}

/** Throws a Refusal unless `key` names a file that `member` may upload. */
export function parseUploadTarget(member: Member, key: string): UploadTarget {
  const parsedKey = parseMediaKey(key);
  if (parsedKey?.ownerId !== member.id || parsedKey.role === 'video') {
    throw createRefusal('notAllowed');
  }
  return { ...parsedKey, role: parsedKey.role, key };
}

export async function readUpload(
  context: ServerContext,
  { ownerId, videoId, key }: UploadTarget,
): Promise<{ video: Video; file: MediaFile | undefined }> {
  const [videoSnapshot, fileSnapshot] = await Promise.all([
    context.collections.videos.doc(videoId).get(),
    getMediaFileRef(context, key).get(),
  ]);
  const video = videoSnapshot.data();
  assertOwnVideo(video, ownerId);
  return { video, file: fileSnapshot.data() };
}

/** A sent video takes no more files, and the source is removed once it has been processed. */
export function isUploadComplete(
  video: Video,
  role: UploadRole,
  file: MediaFile | undefined,
): boolean {
  const isProcessed = video.status === 'ready' || video.refusal_reason !== null;
  return video.sent_at !== null || file?.status === 'stored' || (role === 'source' && isProcessed);
}
