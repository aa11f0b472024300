import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useDeliveryList } from '@/hooks/use-delivery-list';
import { useIsOnline } from '@/hooks/use-network-state';
import { useServices } from '@/hooks/use-services';
import { useVideoCaches } from '@/hooks/use-video-caches';
import { evictUnavailableVideos, listCachedVideos } from '@/services/video-eviction';
import { getVideoIdentity } from '@/utils/delivery-summary';
import type { Delivery } from '@domain/documents';

const CACHE_AUDIT_INTERVAL_MS = 60 * 60_000;

function excludeListed<Video extends { videoId: string }>(
  videos: Video[],
  deliveries: Delivery[],
): Video[] {
  const listedIds = new Set(deliveries.map((delivery) => delivery.video_id));
  return videos.filter(({ videoId }) => !listedIds.has(videoId));
}

/**
 * Removes deleted videos from the device. A video in the Inbox's loaded pages is checked when its
 * row disappears; every other cached video is checked at launch and then hourly.
 */
export function useDeletedVideoEviction(): void {
  const { callFunction } = useServices().backend;
  const caches = useVideoCaches();
  const { items: deliveries } = useDeliveryList('all');
  const previousDeliveriesRef = useRef(deliveries);

  const checkUnlistedVideos = useEffectEvent((previous: Delivery[], current: Delivery[]) => {
    const videos = excludeListed(previous.map(getVideoIdentity), current);
    evictUnavailableVideos(caches, callFunction, videos).catch((error: unknown) =>
      console.warn('Could not check unlisted videos; the next cache audit repeats it', error),
    );
  });
  useEffect(() => {
    checkUnlistedVideos(previousDeliveriesRef.current ?? [], deliveries ?? []);
    previousDeliveriesRef.current = deliveries;
  }, [deliveries]);

  useQuery({
    queryKey: ['videoCacheAudit'],
    queryFn: () => {
      const videos = excludeListed(listCachedVideos(caches), deliveries ?? []);
      return evictUnavailableVideos(caches, callFunction, videos);
    },
    enabled: useIsOnline(),
    staleTime: CACHE_AUDIT_INTERVAL_MS,
    refetchInterval: CACHE_AUDIT_INTERVAL_MS,
    gcTime: 0,
  });
}
