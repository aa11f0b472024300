import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { doc } from 'firebase/firestore';

import { getDocumentQueryKey } from '@/services/live-query/query-keys';
import type { Delivery } from '@domain/documents';
import { getDeliveryId } from '@domain/ids';

import { useCurrentMember } from './use-current-member';
import { useLiveDocument } from './use-live-document';
import { useServices } from './use-services';

/** The signed-in member's delivery of a video: undefined while loading, null if there is none. */
export function useDelivery(videoId: string | null): Delivery | null | undefined {
  const { deliveries } = useServices().backend.collections;
  const memberId = useCurrentMember().id;
  return useLiveDocument(videoId ? doc(deliveries, getDeliveryId(videoId, memberId)) : null).data;
}

/** Opens Video detail and hands it the delivery, so that playback waits for no database read. */
export function useOpenDelivery(mode: 'push' | 'replace' = 'push'): (delivery: Delivery) => void {
  const { deliveries } = useServices().backend.collections;
  const queryClient = useQueryClient();
  const router = useRouter();

  return (delivery) => {
    const { path } = doc(deliveries, getDeliveryId(delivery.video_id, delivery.recipient_id));
    queryClient.setQueryData(getDocumentQueryKey(path), delivery);
    router[mode](`/videos/${delivery.video_id}`);
  };
}
