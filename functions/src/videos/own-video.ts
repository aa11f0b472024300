import { GrpcStatus } from 'firebase-admin/firestore';

import type { Video } from '@domain/documents';
import { getThumbnailKey, getVideoKey, type VideoIdentity } from '@domain/media-keys';
import { createRefusal } from '@domain/refusals';

import type { ServerContext } from '../server-context';

export function getVideoIdentity(video: Video): VideoIdentity {
  return { ownerId: video.owner_id, videoId: video.id };
}

/**
 * Refuses a video that is unknown, another member's, or deleted before it was sent. One that was
 * deleted afterwards passes, so that a repeated send gets the answer of the first.
 */
export function assertOwnVideo(video: Video | undefined, ownerId: string): asserts video is Video {
  if (video && video.owner_id !== ownerId) {
    throw createRefusal('videoNotOwned');
  }
  if (!video || (video.status === 'deleted' && video.sent_at === null)) {
    throw createRefusal(video?.refusal_reason ?? 'uploadExpired');
  }
}

export function assertVideoReady(video: Video): void {
  if (video.status !== 'ready') {
    throw createRefusal(video.refusal_reason ?? 'videoNotReady');
  }
}

/** Sent to members or published on a profile, and not deleted since. */
export function isVideoPublished(video: Video | undefined): video is Video & { sent_at: number } {
  return video?.status === 'ready' && video.sent_at !== null;
}

/** Creates the document unless it exists. Parallel uploads would contend in a transaction. */
export async function ensureVideo(context: ServerContext, identity: VideoIdentity): Promise<Video> {
  const videoRef = context.collections.videos.doc(identity.videoId);
  const existingVideo = (await videoRef.get()).data();
  if (existingVideo) return existingVideo;

  const video: Video = {
    id: identity.videoId,
    owner_id: identity.ownerId,
    kind: 'message',
    title: '',
    body: '',
    duration_ms: 0,
    width: 0,
    height: 0,
    media_key: getVideoKey(identity),
    thumb_key: getThumbnailKey(identity),
    status: 'uploading',
    reply_to: null,
    created_at: context.getTimeMs(),
    sent_at: null,
    codec: null,
    processing_deadline_at: null,
    refusal_reason: null,
  };
  try {
    await videoRef.create(video);
    return video;
  } catch (error) {
    if ((error as { code?: unknown }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
    return ensureVideo(context, identity);
  }
}

/** Gives an id that the server has not seen a document, so that deleting it stops a late upload. */
export async function reserveOwnVideo(
  context: ServerContext,
  identity: VideoIdentity,
): Promise<void> {
  const video = await ensureVideo(context, identity);
  if (video.owner_id !== identity.ownerId) throw createRefusal('notAllowed');
}
