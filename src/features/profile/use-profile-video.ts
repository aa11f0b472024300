import type { Member } from '@domain/documents';
import { getThumbnailKey, getVideoKey } from '@domain/media-keys';

import type { MediaSource } from '@/hooks/use-media-source-uri';
import { useOutboxItems } from '@/hooks/use-outbox-items';
import { useVideo } from '@/hooks/use-video';
import type { OutboxItem } from '@/services/outbox/outbox-types';

export interface ProfileVideo {
  source: MediaSource;
  poster: MediaSource;
  durationMs?: number;
}

export interface PendingProfileVideo extends ProfileVideo {
  item: OutboxItem;
}

/** The keys derive from the member, so the poster loads without waiting for the video document. */
export function usePublishedProfileVideo(member: Member): ProfileVideo | null {
  const videoId = member.profile_video_id;
  const { data: video } = useVideo(videoId);
  if (!videoId) return null;
  const identity = { ownerId: member.id, videoId };
  return {
    source: { key: getVideoKey(identity) },
    poster: { key: getThumbnailKey(identity) },
    durationMs: video?.duration_ms,
  };
}

/** The signed-in member's newest profile video that is still in the outbox. */
export function usePendingProfileVideo(): PendingProfileVideo | null {
  const pendingVideos = useOutboxItems().flatMap((item) => {
    const { payload } = item;
    if (payload.type !== 'video' || payload.draft.destination.type !== 'profile') return [];
    const { path, thumbnailPath, durationMs } = payload.draft.clip;
    return { item, source: { path }, poster: { path: thumbnailPath }, durationMs };
  });
  return pendingVideos.at(-1) ?? null;
}
