export interface VideoIdentity {
  ownerId: string;
  videoId: string;
}

/** `source` is the raw upload and `video` is the processed file that members play. */
export type MediaRole = 'source' | 'video' | 'thumbnail' | 'image' | 'document';

export interface ParsedMediaKey extends VideoIdentity {
  role: MediaRole;
}

/** Every file of a video is stored under this prefix. */
function getVideoKeyPrefix({ ownerId, videoId }: VideoIdentity): string {
  return `videos/${ownerId}/${videoId}/`;
}

export function getSourceKey(video: VideoIdentity): string {
  return `${getVideoKeyPrefix(video)}source`;
}

export function getVideoKey(video: VideoIdentity): string {
  return `${getVideoKeyPrefix(video)}video.mp4`;
}

export function getThumbnailKey(video: VideoIdentity): string {
  return `${getVideoKeyPrefix(video)}thumbnail.jpg`;
}

export function getAttachmentKey(
  video: VideoIdentity,
  attachment: { type: 'image' | 'document'; id: string },
): string {
  return `${getVideoKeyPrefix(video)}${attachment.type}-${attachment.id}`;
}

const UUID = '[0-9a-f-]{36}';
const FILE_NAME = `source|video\\.mp4|thumbnail\\.jpg|(?:image|document)-${UUID}`;
const KEY_PATTERN = new RegExp(`^videos/([A-Za-z0-9-]{1,128})/(${UUID})/(${FILE_NAME})$`);

/** Returns null if `key` is not one that the functions above produce. */
export function parseMediaKey(key: string): ParsedMediaKey | null {
  const [, ownerId, videoId, fileName] = KEY_PATTERN.exec(key) ?? [];
  if (!ownerId || !videoId || !fileName) {
    return null;
  }
  return { ownerId, videoId, role: fileName.split(/[.-]/)[0] as MediaRole };
}
