import type { Delivery, Video } from '@domain/documents';
import type { VideoIdentity } from '@domain/media-keys';

/** What Video detail needs before it can play. A delivery or the video itself supplies it. */
export interface VideoOverview extends VideoIdentity {
  title: string;
  durationMs: number;
  sentAtMs: number;
  /** Null for a profile video. */
  delivery: Delivery | null;
}

/** Each argument and the result are undefined while loading, and null if unavailable. */
export function createVideoOverview(
  delivery: Delivery | null | undefined,
  video: Video | null | undefined,
): VideoOverview | null | undefined {
  if (video === null || video?.status === 'deleted') return null;
  if (delivery) {
    return {
      ownerId: delivery.owner_id,
      videoId: delivery.video_id,
      title: delivery.title,
      durationMs: delivery.duration_ms,
      sentAtMs: delivery.created_at,
      delivery,
    };
  }
  if (video === undefined) return undefined;
  if (video.kind === 'message') return delivery;
  return {
    ownerId: video.owner_id,
    videoId: video.id,
    title: 'Profile video',
    durationMs: video.duration_ms,
    sentAtMs: video.sent_at ?? video.created_at,
    delivery: null,
  };
}
