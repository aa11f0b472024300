import { useEffect, type ReactNode } from 'react';

import { useAccountSession } from '@/hooks/use-account-session';
import { useAttachments } from '@/hooks/use-attachments';
import { useDelivery } from '@/hooks/use-delivery';
import { useMember } from '@/hooks/use-member';
import { useNetworkState } from '@/hooks/use-network-state';
import { useServices } from '@/hooks/use-services';
import { useUnreadDeliveries } from '@/hooks/use-unread-deliveries';
import { useVideo } from '@/hooks/use-video';
import { removeExportedFiles } from '@/services/file-export';
import type { Delivery } from '@domain/documents';
import { getThumbnailKey, getVideoKey } from '@domain/media-keys';

import { useDeletedVideoEviction } from './use-deleted-video-eviction';

const PREFETCHED_VIDEO_COUNT = 5;

/** Prefetches the newest unread videos on Wi-Fi and evicts deleted ones. It renders nothing. */
export function VideoCacheSync(): ReactNode {
  const { fileStore } = useServices();
  const { isOnline, isWifi } = useNetworkState();
  const unreadDeliveries = useUnreadDeliveries();
  useDeletedVideoEviction();

  // Exported copies last until the next launch, or until sign-out unmounts this component.
  useEffect(() => {
    void removeExportedFiles(fileStore);
    return () => void removeExportedFiles(fileStore);
  }, [fileStore]);

  if (!isOnline || !isWifi) return null;
  return unreadDeliveries
    .slice(0, PREFETCHED_VIDEO_COUNT)
    .map((delivery) => <VideoPrefetch key={delivery.video_id} delivery={delivery} />);
}

/** Loads what Video detail reads, which stores it for offline use. */
function VideoPrefetch({ delivery }: { delivery: Delivery }): ReactNode {
  const { owner_id: ownerId, video_id: videoId } = delivery;
  const { mediaCache } = useAccountSession();
  useDelivery(videoId);
  useVideo(videoId);
  useAttachments(delivery.attachment_count > 0 ? videoId : null);
  useMember(ownerId);

  useEffect(() => {
    const video = { ownerId, videoId };
    void mediaCache.prefetch([getThumbnailKey(video), getVideoKey(video)]);
  }, [mediaCache, ownerId, videoId]);

  return null;
}
