import type { Delivery } from '@domain/documents';

import { useDeliveryList } from './use-delivery-list';
import { useUnreadPredicate } from './use-viewed-marks';

/** The loaded pages of unread deliveries, newest first. The Unread filter shares the listener. */
export function useUnreadDeliveries(): Delivery[] {
  const { items = [] } = useDeliveryList('unread');
  return items.filter(useUnreadPredicate());
}
