import { skipToken, useQuery } from '@tanstack/react-query';
import { getDocsFromServer, orderBy, query } from 'firebase/firestore';

import { ConnectionError } from '@/services/connection-error';
import type { ListData } from '@/services/live-query/live-list';
import { getListQueryKey } from '@/services/live-query/query-keys';
import type { Attachment } from '@domain/documents';

import type { LiveResult } from './use-live-query';
import { useIsOnline } from './use-network-state';
import { useServices } from './use-services';

/**
 * All attachments of a video, in the sender's order. They never change, so they are read once and
 * stored. A listener would also be denied when the video is deleted, and the emulator then drops
 * that deletion for the client's other listeners.
 */
export function useAttachments(videoId: string | null): LiveResult<Attachment[]> {
  const { collections } = useServices().backend;
  const isOnline = useIsOnline();

  async function readAttachments(id: string): Promise<ListData<Attachment>> {
    const { docs } = await getDocsFromServer(
      query(collections.getAttachments(id), orderBy('position')),
    );
    return { items: docs.map((snapshot) => snapshot.data()), hasMore: false, isLoadingMore: false };
  }

  const { data, error, refetch } = useQuery({
    queryKey: getListQueryKey(['attachments', videoId]),
    queryFn: videoId ? () => readAttachments(videoId) : skipToken,
    enabled: isOnline,
  });
  return {
    data: data?.items,
    error: data || isOnline ? error : new ConnectionError(),
    retry: () => void refetch(),
  };
}
