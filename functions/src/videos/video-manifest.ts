import type { DocumentReference } from 'firebase-admin/firestore';

import { getCollection } from '../collections';
import type { DatabaseContext } from '../server-context';

/**
 * `video_manifests/{video id}`, server only. It lets a transaction read a video's files and link by
 * id, where a query would lock a range that other videos' transactions write to.
 */
export interface VideoManifest {
  /** Includes the keys of files that have been removed. */
  file_keys?: string[];
  /** The newest link, which may be revoked. */
  share_token?: string;
}

export function getManifestRef(
  { firestore }: DatabaseContext,
  videoId: string,
): DocumentReference<VideoManifest, VideoManifest> {
  return getCollection<VideoManifest>(firestore, 'video_manifests').doc(videoId);
}
