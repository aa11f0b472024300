import type { Query, QueryClient } from '@tanstack/react-query';

import { getVideoIdentity } from '@/utils/delivery-summary';
import type { Delivery, Video } from '@domain/documents';
import { MAX_MEDIA_URL_BATCH_SIZE } from '@domain/limits';
import { getVideoKey, parseMediaKey, type VideoIdentity } from '@domain/media-keys';

import type { CallFunction } from './backend';
import { DELIVERY_LIST_KEY } from './delivery-queries';
import { removeExportedFiles } from './file-export';
import type { FileStore } from './file-store';
import type { ListData } from './live-query/live-list';
import { getListQueryKey } from './live-query/query-keys';
import type { MediaCache } from './media-cache/media-cache';

/** Every place on the device that can hold a copy of a video or of its details. */
export interface VideoCaches {
  queryClient: QueryClient;
  mediaCache: MediaCache;
  fileStore: FileStore;
}

const DELIVERY_LISTS = { queryKey: getListQueryKey([DELIVERY_LIST_KEY]) };

/** A query that is on screen has a listener, which keeps it correct. */
function isUnobserved(query: Query): boolean {
  return query.getObserversCount() === 0;
}

export async function evictVideo(
  { queryClient, mediaCache, fileStore }: VideoCaches,
  videoId: string,
): Promise<void> {
  queryClient.removeQueries({
    predicate: (query) => isUnobserved(query) && query.queryHash.includes(videoId),
  });
  queryClient.setQueriesData<ListData<Delivery>>(
    { ...DELIVERY_LISTS, predicate: isUnobserved },
    (list) => list && { ...list, items: list.items.filter((item) => item.video_id !== videoId) },
  );
  await Promise.all([mediaCache.removeVideo(videoId), removeExportedFiles(fileStore, videoId)]);
}

function getCachedDocuments<Data>(queryClient: QueryClient, collectionName: string): Data[] {
  return queryClient
    .getQueriesData<Data | null>({
      predicate: ({ queryKey: [kind, path] }) =>
        kind === 'document' && String(path).startsWith(`${collectionName}/`),
    })
    .flatMap(([, data]) => (data ? [data] : []));
}

/** The videos of which the device holds a file, a row or a document. Each is listed once. */
export function listCachedVideos({ queryClient, mediaCache }: VideoCaches): VideoIdentity[] {
  const deliveryLists = queryClient.getQueriesData<ListData<Delivery>>(DELIVERY_LISTS);
  const videos = [
    ...mediaCache.listKeys().flatMap((key) => parseMediaKey(key) ?? []),
    ...deliveryLists.flatMap(([, list]) => list?.items ?? []).map(getVideoIdentity),
    ...getCachedDocuments<Delivery>(queryClient, 'deliveries').map(getVideoIdentity),
    ...getCachedDocuments<Video>(queryClient, 'videos').map((video) => ({
      ownerId: video.owner_id,
      videoId: video.id,
    })),
  ];
  return [...new Map(videos.map((video) => [video.videoId, video])).values()];
}

/** Evicts each of `videos` that the server no longer lets the member play. Returns their ids. */
export async function evictUnavailableVideos(
  caches: VideoCaches,
  callFunction: CallFunction,
  videos: VideoIdentity[],
): Promise<string[]> {
  const evictedIds: string[] = [];
  for (let start = 0; start < videos.length; start += MAX_MEDIA_URL_BATCH_SIZE) {
    const batch = videos.slice(start, start + MAX_MEDIA_URL_BATCH_SIZE);
    const { urls } = await callFunction('getMediaUrls', { keys: batch.map(getVideoKey) });
    for (const { videoId } of batch.filter((video) => !(getVideoKey(video) in urls))) {
      await evictVideo(caches, videoId);
      evictedIds.push(videoId);
    }
  }
  return evictedIds;
}
