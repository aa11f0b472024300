import { doc } from 'firebase/firestore';

import type { Video } from '@domain/documents';

import { useLiveDocument } from './use-live-document';
import type { LiveResult } from './use-live-query';
import { useServices } from './use-services';

/** `data` is null if the video does not exist or the member may not see it. */
export function useVideo(videoId: string | null): LiveResult<Video | null> {
  const { videos } = useServices().backend.collections;
  return useLiveDocument(videoId ? doc(videos, videoId) : null);
}
