import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useDelivery } from '@/hooks/use-delivery';
import { useVideo } from '@/hooks/use-video';
import { uuidSchema } from '@domain/ids';

import { DeleteVideoSheet } from './delete-video-sheet';
import { VideoDetailContent } from './video-detail-content';
import { VideoDetailSkeleton, VideoLoadError, VideoUnavailable } from './video-detail-states';
import { createVideoOverview, type VideoOverview } from './video-overview';

export function VideoDetailScreen(): ReactNode {
  // A deep link can put any text in the parameter.
  const { data: videoId } = uuidSchema.safeParse(useLocalSearchParams().videoId);
  return videoId ? <VideoDetail key={videoId} videoId={videoId} /> : <VideoUnavailable />;
}

function VideoDetail({ videoId }: { videoId: string }): ReactNode {
  const video = useVideo(videoId);
  const overview = createVideoOverview(useDelivery(videoId), video.data);
  // Held here because the listeners report the deletion before the call returns.
  const [videoToDelete, setVideoToDelete] = useState<VideoOverview | null>(null);

  function renderState(): ReactNode {
    if (overview) {
      return <VideoDetailContent overview={overview} onDelete={() => setVideoToDelete(overview)} />;
    }
    if (overview === null) return <VideoUnavailable videoId={videoId} />;
    return video.error ? (
      <VideoLoadError error={video.error} onRetry={video.retry} />
    ) : (
      <VideoDetailSkeleton />
    );
  }

  return (
    <>
      {renderState()}
      <DeleteVideoSheet video={videoToDelete} onClose={() => setVideoToDelete(null)} />
    </>
  );
}
