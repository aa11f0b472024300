import {
  createInboxQuery,
  DELIVERY_LIST_KEY,
  DELIVERY_PAGE_SIZE,
  type DeliveryFilter,
} from '@/services/delivery-queries';
import type { Delivery } from '@domain/documents';

import { useCurrentMember } from './use-current-member';
import { useLiveList, type LiveList } from './use-live-list';
import { useServices } from './use-services';

/** The signed-in member's Inbox, newest first. */
export function useDeliveryList(filter: DeliveryFilter): LiveList<Delivery> {
  const { collections } = useServices().backend;
  const memberId = useCurrentMember().id;
  return useLiveList([DELIVERY_LIST_KEY, filter], createInboxQuery(collections, memberId, filter), {
    pageSize: DELIVERY_PAGE_SIZE,
  });
}
